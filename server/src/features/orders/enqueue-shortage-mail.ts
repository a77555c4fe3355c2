import type { Actor } from '../../context';
import { listOrderItems } from '../../db/order-items';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import type { Queue } from '../../jobs/job';

export type OrderKey = Record<'storeId' | 'orderId', string>;

/** Consumed by the `picking` feature. */
export const shortageMailQueue: Queue<OrderKey> = { name: 'mail-shortages' };

/** Call it before packing or advancing `order`. Whichever of the two ends its picking sends the mail. */
export async function enqueueShortageMail(tx: Tx, { jobs }: Actor, order: OrderRow): Promise<void> {
  if (order.status !== 'preparing' || order.bagCount !== null) return;
  const items = await listOrderItems(tx, order);
  if (items.some((item) => item.isShort))
    await jobs.enqueue(tx, shortageMailQueue, { storeId: order.storeId, orderId: order.id });
}
