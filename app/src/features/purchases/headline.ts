import type { Order, OrderSummary } from '@grocer/core/orders/order';
import { getStatusLabel, isAwaitingCollection, type OrderStatus } from '@grocer/core/orders/status';
import { isAwaitingCardPayment } from '@grocer/core/payments/payment-state';

/** The statuses whose staff label would not read well to a customer. */
const CUSTOMER_HEADLINES: Partial<Record<OrderStatus, string>> = {
  new: 'Order received',
  preparing: 'Being prepared',
  ready: 'Packed and ready',
  returned: 'Returned to the shop',
};

export function getHeadline(order: OrderSummary & Pick<Order, 'failedAttemptReason'>): string {
  if (isAwaitingCardPayment(order)) return 'Payment needed';
  if (order.failedAttemptReason !== null) return "We couldn't deliver";
  if (isAwaitingCollection(order)) return getStatusLabel(order);
  return CUSTOMER_HEADLINES[order.status] ?? getStatusLabel(order);
}
