import type { OrderSummary } from '@grocer/core/orders/order';
import { getManualSettlement } from '@grocer/core/payments/manual-settlement';
import type { PaymentState } from '@grocer/core/payments/payment-state';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/tokens';

const STATE_BADGES: Record<PaymentState, { label: string; tone: Tone }> = {
  pending: { label: 'Waiting for payment', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  cod_due: { label: 'Cash to collect', tone: 'amber' },
  collected: { label: 'Cash collected', tone: 'green' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  failed: { label: 'Not paid', tone: 'neutral' },
};

export function PaymentBadge({ order }: { order: OrderSummary }): ReactElement {
  const format = useFormat();
  const { due, toRepay } = getManualSettlement(order);
  // Neither "Refunded" before the money is repaid, nor "Paid" after the bank took it back.
  const isStateMisleading =
    (order.paymentState === 'refunded' && toRepay > 0) ||
    (order.paymentState === 'paid' && order.chargedBack > 0);
  return (
    <>
      {!isStateMisleading && <Badge {...STATE_BADGES[order.paymentState]} />}
      {order.chargedBack > 0 && <Badge label="Disputed" tone="red" />}
      {order.writtenOff > 0 && (
        <Badge label={`${format.money(order.writtenOff)} written off`} tone="neutral" />
      )}
      {toRepay > 0 && <Badge label={`${format.money(toRepay)} to repay`} tone="red" />}
      {due > 0 && order.paymentState !== 'pending' && (
        <Badge label={`${format.money(due)} owed`} tone="red" />
      )}
    </>
  );
}
