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

export async function recordPlacement(tx: Tx, actor: Actor, order: OrderRow): Promise<void> {
  await addToTimeline(tx, actor, order, { kind: 'status' });
  publish(tx, orderAudience(order), {
    table: 'orders',
    eventType: 'INSERT',
    new: summarise(order),
    old: null,
  });
}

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
  await addToTimeline(tx, actor, order, { ...change, riderId });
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

async function addToTimeline(
  tx: Tx,
  { userId, clock }: Actor,
  { storeId, id: orderId, status }: OrderRow,
  { kind, note, riderId }: Omit<OrderChange, 'set'> & { riderId?: string | null },
): Promise<void> {
  if (kind === null) return;
  await insertEvents(tx, [{ storeId, orderId, kind, status, note, riderId, userId, at: clock.now() }]);
}
