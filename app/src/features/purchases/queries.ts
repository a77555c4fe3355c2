import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { PagedQuery } from '../../data/use-paged-query';
import { useOrders } from '../orders/queries';

/** The orders that the signed-in user placed, newest first. */
export function usePurchases(): PagedQuery<ListedOrder> {
  return useOrders({ mine: 'placed' });
}
