import type { Money } from '@grocer/core/money';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PaymentBadge } from '../payments/PaymentBadge';

/** The cash to collect at the door, or else how the order is paid. */
export function PaymentDue({ order }: { order: Order }): ReactElement {
  if (order.paymentState === 'cod_due') return <LargeAmount label="Cash to collect" amount={order.due} />;
  return (
    <Row justify="space-between" wrap>
      <Text bold>{order.paymentState === 'pending' ? order.paymentLabel : 'No cash to collect'}</Text>
      <PaymentBadge order={order} />
    </Row>
  );
}

export function LargeAmount({ label, amount }: { label: string; amount: Money }): ReactElement {
  const formattedAmount = useFormat().money(amount);
  return (
    <Row justify="space-between" wrap accessible role="group" aria-label={`${label}: ${formattedAmount}`}>
      <Text bold>{label}</Text>
      <Text size="display" figures>
        {formattedAmount}
      </Text>
    </Row>
  );
}
