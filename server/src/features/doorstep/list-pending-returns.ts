import type { doorstepApi, PendingReturns, RefusedItem } from '@grocer/core/doorstep/api';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { PAGE_SIZE } from '@grocer/core/page';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { refusedItems } from '../../db/tables/doorstep';
import { orderItems, orders } from '../../db/tables/orders';
import { type BranchScope, getBranchScope, isInBranches } from '../analytics/report-scope';
import { presentOrders } from '../orders/present-order';

/** The condition on `status` is implied by the other, and lets a query use `orders_by_status`. */
export const hasFailedAttempt = and(eq(orders.status, 'out'), isNotNull(orders.failedAttemptReason));

export function matchPendingRefusedItems(scope: BranchScope): SQL | undefined {
  return and(isInBranches(refusedItems, scope), isNull(refusedItems.outcome));
}

export async function listPendingReturns(
  ctx: MemberContext,
  { branchId }: Input<typeof doorstepApi.listPendingReturns>,
): Promise<PendingReturns> {
  const scope = await getBranchScope(ctx, branchId);
  return {
    failedOrders: await listFailedOrders(ctx, scope),
    refusedItems: await listRefusedItems(ctx.db, scope),
  };
}

async function listFailedOrders(ctx: MemberContext, scope: BranchScope): Promise<Order[]> {
  const rows = await ctx.db
    .select()
    .from(orders)
    .where(and(isInBranches(orders, scope), hasFailedAttempt))
    .orderBy(orders.slotStartsAt, orders.number)
    .limit(PAGE_SIZE);
  return presentOrders(ctx, rows);
}

async function listRefusedItems(db: Db, scope: BranchScope): Promise<RefusedItem[]> {
  const { storeId, id, orderId, itemId, qty, reason, refusedAt } = refusedItems;
  const rows = await db
    .select({ id, qty, reason, refusedAt, item: orderItems, orderNumber: orders.number })
    .from(refusedItems)
    .innerJoin(orders, and(eq(orders.storeId, storeId), eq(orders.id, orderId)))
    .innerJoin(
      orderItems,
      and(eq(orderItems.storeId, storeId), eq(orderItems.orderId, orderId), eq(orderItems.id, itemId)),
    )
    .where(matchPendingRefusedItems(scope))
    .orderBy(refusedAt, id)
    .limit(PAGE_SIZE);
  return rows.map(({ item, ...row }) => ({ ...item, ...row, refusedAt: row.refusedAt.toISOString() }));
}
