import { OPEN_STATUSES, type OrderStatus } from '@grocer/core/orders/status';
import { inArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { placementRollups, rollupQueue } from '../../db/tables/analytics';
import { orders } from '../../db/tables/orders';

export type StatusCount = { status: OrderStatus; orderCount: number };

/**
 * Counts a store's whole history by status without scanning it. In the statement's snapshot, each order is
 * exactly one of: open, closed and still in the queue, or closed and in the rollups.
 */
export async function countAllOrders(db: Db, storeId: string, branchId?: string): Promise<StatusCount[]> {
  const { rows } = await db.execute<StatusCount>(sql`
    select status, sum(order_count)::int as "orderCount"
    from (
      select branch_id, status, order_count from ${placementRollups} where store_id = ${storeId}
      union all
      select branch_id, status, 1 from ${orders}
      where store_id = ${storeId} and ${inArray(orders.status, OPEN_STATUSES)}
      union all
      select branch_id, status, 1 from ${orders}
      where store_id = ${storeId}
        and id = any(array(select order_id from ${rollupQueue} where store_id = ${storeId} and is_closing))
    ) counts
    ${branchId ? sql`where branch_id = ${branchId}` : undefined}
    group by status`);
  return rows;
}
