import type { OrderSummary } from '../orders/order';
import { isAwaitingCardPayment } from './payment-state';

type Balance = Pick<OrderSummary, 'due' | 'toRepay'>;

/** Returns the part of an order's balance that staff settle by hand, because no later step will settle it. */
export function getManualSettlement(
  order: Balance & Pick<OrderSummary, 'paymentKind' | 'paymentState'>,
): Balance {
  const isCollectedLater = ['paid', 'cod_due'].includes(order.paymentState) || isAwaitingCardPayment(order);
  return {
    due: isCollectedLater ? 0 : order.due,
    toRepay: order.paymentKind === 'wallet' ? 0 : order.toRepay,
  };
}
