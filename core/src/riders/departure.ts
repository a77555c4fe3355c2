import type { Order } from '../orders/order';
import { getNextStatus, type Workflow } from '../orders/status';
import { isClaimed } from '../picking/walk';

/** Whether Start run takes the order out. Where `ready` is skipped, that excludes one still in a picker's walk. */
export function isReadyToDepart(
  order: Pick<Order, 'status' | 'fulfilment' | 'crateNumber'>,
  workflow: Workflow,
): boolean {
  return getNextStatus(order, workflow) === 'out' && !isClaimed(order);
}
