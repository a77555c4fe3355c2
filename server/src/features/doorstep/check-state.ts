import { getNextStatus } from '@grocer/core/orders/status';
import { Refusal } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';

/** Refuses unless the order's next step is its handover, and the caller is staff or its rider. */
export function checkAtHandover({ role, userId, store }: MemberContext, order: OrderRow): void {
  if (!isStaff(role) && order.riderId !== userId) {
    throw new Refusal('forbidden', 'A rider can only do this for their own deliveries.');
  }
  if (getNextStatus(order, store) !== 'delivered') {
    throw new Refusal('wrong_state', "This order isn't waiting to be handed over.");
  }
}

export function checkAttemptFailed(
  order: OrderRow,
): asserts order is OrderRow & { failedAttemptReason: string } {
  if (order.failedAttemptReason === null) {
    throw new Refusal('wrong_state', "This order isn't waiting to be rebooked or returned.");
  }
}
