import type { Fulfilment } from '../orders/fulfilment';
import type { PaymentKind } from './payment-state';

/** A wallet belongs to an account, and a card's payment page opens only for the order's customer. */
export function isAccountRequired(kind: PaymentKind): boolean {
  return kind === 'card' || kind === 'wallet';
}

/** Staff repay the refunds of any other kind by hand. */
export function isRefundedAutomatically(kind: PaymentKind): boolean {
  return kind === 'card' || kind === 'wallet';
}

export function getPaymentLabel(
  { kind, label }: { kind: PaymentKind; label: string },
  fulfilment: Fulfilment,
): string {
  return kind === 'cod' && fulfilment === 'collection' ? 'Cash at the counter' : label;
}
