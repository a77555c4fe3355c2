import type { Input } from '@grocer/core/endpoint';
import { notFound } from '@grocer/core/refusal';
import type { ridersApi } from '@grocer/core/riders/api';
import { STAFF } from '@grocer/core/team/roles';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { stops } from '../../db/tables/runs';
import { transact, type Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { lockAssignedOrders } from './lock-assigned-orders';

export function markSeen(
  ctx: MemberContext,
  { orderIds }: Input<typeof ridersApi.markSeen>,
): Promise<Record<string, never>> {
  return transact(ctx, async (tx) => {
    const assignedOrders = await lockAssignedOrders(tx, ctx);
    if (!assignedOrders.some(({ id }) => orderIds.includes(id))) throw notFound('order');
    await markStopsSeen(tx, ctx, orderIds);
    publish(
      tx,
      { storeId: ctx.store.id, roles: STAFF, userIds: [ctx.userId] },
      { type: 'changed', topic: 'runs' },
    );
    return {};
  });
}

/** The caller must hold the locks of the orders in `orderIds`. */
export async function markStopsSeen(
  tx: Tx,
  { store, userId, clock }: MemberContext,
  orderIds: string[],
): Promise<void> {
  await tx
    .update(stops)
    .set({ seenAt: sql`coalesce(${stops.seenAt}, ${clock.now()})` })
    .where(and(eq(stops.storeId, store.id), eq(stops.riderId, userId), inArray(stops.orderId, orderIds)));
}
