import type { Charge } from '@grocer/core/cards/charge';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { openPaymentPage } from './payment-page';

export function ChargeStatus({ charge }: { charge: Charge }): ReactElement {
  const amount = useFormat().money(charge.amount);
  if (charge.status === 'cancelled') {
    return (
      <EmptyState
        icon={CircleX}
        title="Payment cancelled"
        detail="Nothing is charged, and any hold on your card is released."
      />
    );
  }
  if (charge.orderId && charge.status !== 'pending') {
    return (
      <EmptyState
        icon={CircleCheck}
        title={charge.isIncrease ? 'One more step' : 'Payment confirmed'}
        detail={
          charge.isIncrease
            ? 'Your card is approved. Continue to add the items to your order.'
            : 'The shop can now start on your order.'
        }
      />
    );
  }
  if (charge.status === 'captured') {
    return (
      <EmptyState
        icon={CircleCheck}
        title={`${amount} added`}
        detail="It's in your wallet, ready to spend."
      />
    );
  }
  return (
    <EmptyState
      icon={Hourglass}
      title="Waiting for your payment"
      detail={`This updates by itself once your card is approved for ${amount}.`}
      action={
        charge.paymentUrl !== null && (
          <Button label="Open the payment page" writes onPress={() => openPaymentPage(charge)} />
        )
      }
    />
  );
}
