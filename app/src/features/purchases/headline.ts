import type { OrderSummary } from '@grocer/core/orders/order';
import { type OrderStatus, STATUS_LABELS } from '@grocer/core/orders/status';

/** The statuses whose staff label would not read well to a customer. */
const CUSTOMER_HEADLINES: Partial<Record<OrderStatus, string>> = {
  new: 'Order received',
  preparing: 'Being prepared',
  ready: 'Packed and ready',
};

export function getHeadline({ status, paymentKind, paymentState }: OrderSummary): string {
  if (status === 'new' && paymentKind === 'card' && paymentState !== 'paid') return 'Payment needed';
  return CUSTOMER_HEADLINES[status] ?? STATUS_LABELS[status];
}
