import type { Order } from '@grocer/core/orders/order';
import { isAwaitingCardPayment } from '@grocer/core/payments/payment-state';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { PayNowCard } from '../cards/PayNowCard';
import { usePaymentMethods } from '../payment-methods/queries';

/** Tells the customer how to pay for their order. It renders nothing unless they have to act. */
export function PaymentPrompt({ order }: { order: Order }): ReactElement | null {
  if (isAwaitingCardPayment(order)) return <PayNowCard order={order} />;
  return order.paymentKind === 'custom' && order.due > 0 ? <PaymentInstructions order={order} /> : null;
}

function PaymentInstructions({ order }: { order: Order }): ReactElement {
  const amountDue = useFormat().money(order.due);
  const method = usePaymentMethods().data?.items.find(({ id }) => id === order.paymentMethodId);
  return (
    <Card gap="xs">
      <Text bold>
        {amountDue} to pay by {order.paymentLabel}
      </Text>
      <Text muted selectable>
        {method?.instructions || 'The shop marks your order paid when it has the money.'}
      </Text>
    </Card>
  );
}
