import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { MAX_QUEUE_ORDERS, type pickingApi, type QueuedOrder } from '@grocer/core/picking/api';
import { countPickedItems } from '@grocer/core/picking/walk';
import { and, not } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isAwaitingCard, isAwaitingPacking } from '../../db/order-conditions';
import { attachItems } from '../../db/order-items';
import { orders } from '../../db/tables/orders';
import { filterOrders } from '../orders/filter-orders';

export async function listQueue(
  ctx: MemberContext,
  { branchId }: Input<typeof pickingApi.listQueue>,
): Promise<Page<QueuedOrder>> {
  const rows = await ctx.db
    .select()
    .from(orders)
    .where(and(filterOrders(ctx, { branchId }), isAwaitingPacking, not(isAwaitingCard)))
    .orderBy(orders.slotStartsAt, orders.slotId, orders.number)
    .limit(MAX_QUEUE_ORDERS);
  const queuedOrders = await attachItems(ctx.db, ctx.store.id, rows);
  return wholeList(queuedOrders.map((order) => ({ ...order, ...countPickedItems(order.items) })));
}
