import { sum } from '../decimal';
import { ORDER_STATUSES, type OrderStatus } from './status';

/** The statuses that have a tab on the orders board. */
export const BOARD_STATUSES = ORDER_STATUSES.filter((status) => status !== 'returned');
export type BoardStatus = (typeof BOARD_STATUSES)[number];

/** Returns the statuses of the orders that are listed under `status`. */
export function getListedStatuses(status: OrderStatus): OrderStatus[] {
  return status === 'cancelled' ? ['cancelled', 'returned'] : [status];
}

export function getListedCount(counts: Partial<Record<OrderStatus, number>>, status: BoardStatus): number {
  return sum(getListedStatuses(status).map((listedStatus) => counts[listedStatus] ?? 0));
}
