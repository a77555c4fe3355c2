import type { TimelineEntry } from '@grocer/core/orders/order';
import type { OrderStatus } from '@grocer/core/orders/status';
import { and, eq, inArray, not } from 'drizzle-orm';
import { isAwaitingCard } from '../../db/order-conditions';
import { orderEvents } from '../../db/tables/order-events';
import { type OrderRow, orders } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';

export interface OrderEvent {
  storeId: string;
  orderId: string;
  kind: TimelineEntry['kind'];
  status: OrderStatus;
  actorId: string | null;
  at: Date;
  /** The order as it is now, which may be later than the event. */
  order: Pick<OrderRow, 'number' | 'status' | 'fulfilment' | 'customerId' | 'riderId'>;
}

/**
 * Marks up to `limit` events as notified, and returns them. An unpaid card order's events stay
 * unclaimed until it is paid or cancelled.
 */
export async function claimOrderEvents(tx: Tx, limit: number): Promise<OrderEvent[]> {
  const events = await tx
    .select({
      id: orderEvents.id,
      storeId: orderEvents.storeId,
      orderId: orderEvents.orderId,
      kind: orderEvents.kind,
      status: orderEvents.status,
      actorId: orderEvents.userId,
      at: orderEvents.at,
      order: {
        number: orders.number,
        status: orders.status,
        fulfilment: orders.fulfilment,
        customerId: orders.customerId,
        riderId: orders.riderId,
      },
    })
    .from(orderEvents)
    .innerJoin(orders, and(eq(orders.storeId, orderEvents.storeId), eq(orders.id, orderEvents.orderId)))
    .where(and(not(orderEvents.notified), not(isAwaitingCard)))
    .orderBy(orderEvents.id)
    .limit(limit)
    .for('no key update', { of: orderEvents, skipLocked: true });

  const eventIds = events.map(({ id }) => id);
  await tx
    .update(orderEvents)
    .set({ notified: true })
    .where(and(not(orderEvents.notified), inArray(orderEvents.id, eventIds)));
  return events;
}
