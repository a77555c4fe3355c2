import type { Output } from '@grocer/core/endpoint';
import type { OrderFilters, ordersApi } from '@grocer/core/orders/api';
import { count } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { orders } from '../../db/tables/orders';
import { filterOrders } from './filter-orders';

export async function countOrders(
  ctx: MemberContext,
  filters: OrderFilters,
): Promise<Output<typeof ordersApi.count>> {
  const rows = await ctx.db
    .select({ status: orders.status, orders: count() })
    .from(orders)
    .where(filterOrders(ctx, filters))
    .groupBy(orders.status);
  return Object.fromEntries(rows.map((row) => [row.status, row.orders]));
}
