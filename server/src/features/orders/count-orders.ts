import type { Output } from '@grocer/core/endpoint';
import type { OrderFilters, ordersApi } from '@grocer/core/orders/api';
import { count } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { orders } from '../../db/tables/orders';
import { countAllOrders, type StatusCount } from '../analytics/count-all-orders';
import { filterOrders } from './filter-orders';

export async function countOrders(
  ctx: MemberContext,
  filters: OrderFilters,
): Promise<Output<typeof ordersApi.count>> {
  const { branchId, ...otherFilters } = filters;
  const rows = Object.values(otherFilters).some(Boolean)
    ? await countFilteredOrders(ctx, filters)
    : await countAllOrders(ctx.db, ctx.store.id, branchId);
  return Object.fromEntries(rows.map(({ status, orderCount }) => [status, orderCount]));
}

function countFilteredOrders(ctx: MemberContext, filters: OrderFilters): Promise<StatusCount[]> {
  return ctx.db
    .select({ status: orders.status, orderCount: count() })
    .from(orders)
    .where(filterOrders(ctx, filters))
    .groupBy(orders.status);
}
