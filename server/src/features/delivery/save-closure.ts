import type { deliveryApi } from '@grocer/core/delivery/api';
import type { Closure, ClosurePeriod } from '@grocer/core/delivery/closure';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, type SQL } from 'drizzle-orm';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { type ClosureRow, closures } from '../../db/tables/delivery';
import { changeDeliverySetup } from './change-delivery-setup';
import { attachBookedOrders, selectUpcomingClosures } from './list-closures';

const MAX_UPCOMING_CLOSURES = 200;

export function createClosure(
  ctx: MemberContext,
  fields: Input<typeof deliveryApi.createClosure>,
): Promise<Closure> {
  const storeId = ctx.store.id;
  return changeDeliverySetup(ctx, async (tx) => {
    checkEndDate(ctx, fields);
    const upcomingClosures = await selectUpcomingClosures(tx, ctx.store, ctx.clock.now());
    if (upcomingClosures.length >= MAX_UPCOMING_CLOSURES) {
      throw new Refusal('limit_reached', `You can plan up to ${MAX_UPCOMING_CLOSURES} closures ahead.`);
    }
    const rows = await tx
      .insert(closures)
      .values({ ...fields, storeId })
      .returning();
    return one(await attachBookedOrders(tx, storeId, rows));
  });
}

export function updateClosure(
  ctx: MemberContext,
  { closureId, ...fields }: Input<typeof deliveryApi.updateClosure>,
): Promise<Closure> {
  const storeId = ctx.store.id;
  return changeDeliverySetup(ctx, async (tx) => {
    checkEndDate(ctx, fields);
    const rows = await tx.update(closures).set(fields).where(matchClosure(storeId, closureId)).returning();
    return found(await attachBookedOrders(tx, storeId, rows), 'closure');
  });
}

export function deleteClosure(
  ctx: MemberContext,
  { closureId }: Input<typeof deliveryApi.deleteClosure>,
): Promise<ClosureRow> {
  return changeDeliverySetup(ctx, async (tx) =>
    found(await tx.delete(closures).where(matchClosure(ctx.store.id, closureId)).returning(), 'closure'),
  );
}

function matchClosure(storeId: string, closureId: string): SQL | undefined {
  return and(eq(closures.storeId, storeId), eq(closures.id, closureId));
}

function checkEndDate(ctx: MemberContext, { endDate }: ClosurePeriod): void {
  if (endDate < getStoreDate(ctx)) {
    throw new Refusal('invalid_input', 'That day has already passed.', 'endDate');
  }
}
