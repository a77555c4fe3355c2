import type { LinePrice } from '@grocer/core/checkout/price-order';
import type { Actor } from '../../context';
import { createId } from '../../db/create-id';
import { createMultiTableInserter, inserter } from '../../db/inserter';
import { one } from '../../db/rows';
import { orderEvents } from '../../db/tables/order-events';
import { type OrderItemRow, orderItems, type OrderRow, orders } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { summarise } from '../orders/present-order';
import { orderAudience } from '../orders/visibility';
import type { FrozenLine } from './freeze-lines';

type PricedLine = FrozenLine & LinePrice;

const insertOrderRows = createMultiTableInserter({ orders, orderItems, orderEvents });
const insertItems = inserter(orderItems);

/** Inserts a new order with its lines and its first timeline entry, and publishes its live event. */
export async function insertOrder(
  tx: Tx,
  { userId }: Actor,
  values: typeof orders.$inferInsert,
  lines: PricedLine[],
): Promise<{ order: OrderRow; items: OrderItemRow[] }> {
  const { storeId, createdAt } = values;
  const orderId = createId();
  const rows = await insertOrderRows(tx, {
    orders: [{ ...values, id: orderId }],
    orderItems: lines.map((line) => toItemValues(storeId, orderId, line)),
    orderEvents: [{ storeId, orderId, kind: 'status', status: 'new', userId, at: createdAt }],
  });
  const order = one(rows.orders);
  publish(tx, orderAudience(order), {
    table: 'orders',
    eventType: 'INSERT',
    new: summarise(order),
    old: null,
  });
  return { order, items: rows.orderItems };
}

export async function insertLines(tx: Tx, { storeId, id }: OrderRow, lines: PricedLine[]): Promise<void> {
  await insertItems(
    tx,
    lines.map((line) => toItemValues(storeId, id, line)),
  );
}

function toItemValues(storeId: string, orderId: string, line: PricedLine): typeof orderItems.$inferInsert {
  return {
    ...line,
    storeId,
    orderId,
    suppliedQty: line.qty,
    billedQty: line.qty,
    estimatedTotal: line.total,
  };
}
