import type { Order } from '@grocer/core/orders/order';
import type { PagedQuery } from '../../data/use-paged-query';
import { useOrders } from '../orders/queries';

/** The orders that the signed-in user placed, newest first. */
export function usePurchases(): PagedQuery<Order> {
  return useOrders({ mine: 'placed' });
}
