import type { TimelineEntry } from '@grocer/core/orders/order';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../../context';
import { inserter } from '../../db/inserter';
import { one } from '../../db/rows';
import { orderEvents } from '../../db/tables/order-events';
import { type OrderRow, orders } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { queueRollupChange } from '../analytics/queue-rollup-change';
import { syncStop } from '../runs/sync-stop';
import { summarise } from './present-order';
import { orderAudience } from './visibility';

interface OrderChange {
  set: Partial<OrderRow>;
  /** The kind of its timeline entry. Null adds no entry. */
  kind: TimelineEntry['kind'] | null;
  note?: string;
}

const insertEvents = inserter(orderEvents);

/** The only writer of a locked order: updates its row, timeline and stop, and publishes the live events. */
export async function changeOrder(
  tx: Tx,
  actor: Actor,
  before: OrderRow,
  change: OrderChange,
): Promise<OrderRow> {
  const { storeId, id: orderId, number } = before;
  const order = one(
    await tx
      .update(orders)
      .set({ ...change.set, version: before.version + 1 })
      .where(and(eq(orders.storeId, storeId), eq(orders.id, orderId)))
      .returning(),
  );
  const isAssignment = change.kind === 'assigned' || change.kind === 'unassigned';
  const riderId = isAssignment ? (order.riderId ?? before.riderId) : null;
  if (change.kind !== null) {
    const event = { storeId, orderId, kind: change.kind, status: order.status, note: change.note, riderId };
    await insertEvents(tx, [{ ...event, userId: actor.userId, at: actor.clock.now() }]);
  }
  await syncStop(tx, before, order);
  await queueRollupChange(tx, before, order);

  const old = summarise(before);
  publish(tx, orderAudience(order), { table: 'orders', eventType: 'UPDATE', new: summarise(order), old });
  if (order.status !== before.status) {
    const userIds = [order.customerId, order.riderId].filter((userId) => userId !== actor.userId);
    const { status, fulfilment } = order;
    publish(tx, { storeId, userIds }, { type: 'order_status', orderId, number, status, fulfilment });
  }
  if (order.riderId !== before.riderId) {
    publish(tx, { storeId, userIds: [order.riderId] }, { type: 'assigned', orderId, number });
    publish(tx, { storeId, userIds: [before.riderId] }, { type: 'changed', topic: 'assignments' });
  }
  return order;
}
