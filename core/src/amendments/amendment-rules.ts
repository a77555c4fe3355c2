import type { Money } from '../money';
import type { Order, OrderItem } from '../orders/order';
import { isBillFinal } from '../payments/payment-state';
import { isStaff, type Role } from '../team/roles';

type PickingProgress = Pick<Order, 'status' | 'pickerId' | 'bagCount'> & {
  items: Pick<OrderItem, 'pickedQty'>[];
};

/**
 * Whether picking is known not to have started. A shop may pack an accepted order without recording any pick,
 * so only its staff can tell for an order in `preparing`.
 */
export function isAmendable({ status, pickerId, bagCount, items }: PickingProgress, role: Role): boolean {
  if (status === 'new') return true;
  const hasPickingStarted =
    pickerId !== null || bagCount !== null || items.some((item) => item.pickedQty !== null);
  return status === 'preparing' && isStaff(role) && !hasPickingStarted;
}

export function canAddItems(order: Order, role: Role): boolean {
  return isAmendable(order, role) && !isBillFinal(order) && !isHoldTooSmall(order, order.maxTotal);
}

export function isHoldTooSmall(order: Pick<Order, 'paymentKind' | 'held'>, maxTotal: Money): boolean {
  return order.paymentKind === 'card' && order.held < maxTotal;
}
