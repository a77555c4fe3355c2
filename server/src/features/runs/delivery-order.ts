import type { Place } from '@grocer/core/addresses/point';
import type { OrderRow } from '../../db/tables/orders';

export type DeliveryOrderRow = OrderRow & Place;

/** Narrows the row of a delivery order. The `orders_destination` constraint guarantees its address. */
export function toDeliveryOrder(order: OrderRow): DeliveryOrderRow {
  const { address, lat, lng } = order;
  if (address === null || lat === null || lng === null)
    throw new Error(`Expected a delivery order, but order ${order.id} has no address`);
  return { ...order, address, lat, lng };
}
