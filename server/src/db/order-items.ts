import { and, eq, type SQL, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Db } from './connect';
import { prepared } from './prepared';
import { found } from './rows';
import { type OrderItemRow, orderItems, type OrderRow } from './tables/orders';

const selectItems = prepared((db) =>
  db
    .select()
    .from(orderItems)
    .where(
      and(
        eq(orderItems.storeId, sql.placeholder('storeId')),
        sql`${orderItems.orderId} = any(${sql.placeholder('orderIds')})`,
      ),
    )
    .orderBy(orderItems.orderId, orderItems.id),
);

export function listOrderItems(db: Db, { storeId, id }: OrderRow): Promise<OrderItemRow[]> {
  return selectItems(db, { storeId, orderIds: [id] });
}

/** Adds `items` to each of `orders`, with one query. */
export async function attachItems<Row extends OrderRow>(
  db: Db,
  storeId: string,
  orders: Row[],
): Promise<(Row & { items: OrderItemRow[] })[]> {
  const items = await selectItems(db, { storeId, orderIds: orders.map(({ id }) => id) });
  const itemsByOrderId = groupBy(items, ({ orderId }) => orderId);
  return orders.map((order) => ({ ...order, items: itemsByOrderId[order.id] ?? [] }));
}

export function getItemById(items: readonly OrderItemRow[], itemId: string): OrderItemRow {
  return found(
    items.filter(({ id }) => id === itemId),
    'item',
  );
}

export function matchOrderItem({ storeId, orderId, id }: OrderItemRow): SQL | undefined {
  return and(eq(orderItems.storeId, storeId), eq(orderItems.orderId, orderId), eq(orderItems.id, id));
}
