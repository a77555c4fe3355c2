import type { OrderSummary } from '@grocer/core/orders/order';
import type { PaymentState } from '@grocer/core/payments/payment-state';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/tokens';

const LOOKS: Record<PaymentState, { label: string; tone: Tone }> = {
  pending: { label: 'Waiting for payment', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  cod_due: { label: 'Cash to collect', tone: 'amber' },
  collected: { label: 'Cash collected', tone: 'green' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  failed: { label: 'Not paid', tone: 'neutral' },
};

export function PaymentBadge({ order }: { order: OrderSummary }): ReactElement {
  return <Badge {...LOOKS[order.paymentState]} />;
}
