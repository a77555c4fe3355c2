import { ordersApi } from '@grocer/core/orders/api';
import { isListedOrder, type ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import { useQuery } from './use-query';

/** Returns a full `order` as it is, and fetches a listed one while `isNeeded`. */
export function useFullOrder(order: Order | ListedOrder, isNeeded: boolean): Order | undefined {
  const isListed = isListedOrder(order);
  const query = useQuery(ordersApi.get, isListed && isNeeded ? { orderId: order.id } : null, {
    refetchOn: ['orders'],
  });
  return isListed ? query.data : order;
}
