import type { dispatchApi, RidingTimes } from '@grocer/core/dispatch/api';
import type { Output } from '@grocer/core/endpoint';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { stores } from '../../db/tables/stores';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';

export function getRidingTimes({
  store,
  roadRouter,
}: MemberContext): Promise<Output<typeof dispatchApi.getRidingTimes>> {
  const { ridingSpeedKmh, stopMinutes } = store;
  return Promise.resolve({ ridingSpeedKmh, stopMinutes, hasRoadTimes: roadRouter !== undefined });
}

export function updateRidingTimes(ctx: MemberContext, ridingTimes: RidingTimes): Promise<RidingTimes> {
  return transact(ctx, async (tx) => {
    await tx.update(stores).set(ridingTimes).where(eq(stores.id, ctx.store.id));
    announceChange(tx, ctx.store.id, 'store');
    return ridingTimes;
  });
}
