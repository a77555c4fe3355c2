import type { cashUpApi, RiderCash } from '@grocer/core/cash-up/api';
import type { Input } from '@grocer/core/endpoint';
import type { MemberContext } from '../../context';
import { riderFloats } from '../../db/tables/cash';
import { transact } from '../../db/transact';
import { publishRunChange } from '../runs/publish-run-change';
import { lockRiderCash } from './lock-rider-cash';
import { findRiderCash } from './rider-cash';

export function setFloat(
  ctx: MemberContext,
  { riderId, float: amount }: Input<typeof cashUpApi.setFloat>,
): Promise<RiderCash> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    await lockRiderCash(tx, ctx, riderId);
    await tx
      .insert(riderFloats)
      .values({ storeId, riderId, amount })
      .onConflictDoUpdate({ target: [riderFloats.storeId, riderFloats.riderId], set: { amount } });
    await publishRunChange(tx, { storeId, riderId });
    return findRiderCash(tx, storeId, riderId);
  });
}
