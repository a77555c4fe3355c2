import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import { type ForwardStatus, getNextStatus } from '@grocer/core/orders/status';
import { isAwaitingCardPayment } from '@grocer/core/payments/payment-state';
import type { ReactElement } from 'react';
import { useMemberStore } from '../../data/current-store';
import { Button, type ButtonProps } from '../../ui/Button';
import { FailedOrderButtons } from '../doorstep/FailedOrderButtons';
import { AssignRiderButton } from './AssignRiderButton';
import { DeliverButton } from './DeliverButton';
import { useAdvanceOrder } from './queries';

const STEP_LABELS: Record<Exclude<ForwardStatus, 'delivered'>, string> = {
  preparing: 'Accept',
  ready: 'Mark ready',
  out: 'Send out',
};

type NextStepButtonProps = { order: Order | ListedOrder } & Pick<ButtonProps, 'kind'>;

/** The action that advances `order` to its next status. */
export function NextStepButton({ order, kind }: NextStepButtonProps): ReactElement | null {
  const advanceOrder = useAdvanceOrder();
  const status = getNextStatus(order, useMemberStore());

  if (!status) return null;
  if (order.failedAttemptReason !== null) return <FailedOrderButtons order={order} kind={kind} />;
  const needsRider = order.fulfilment === 'delivery' && !order.riderId;
  if ((status === 'out' || status === 'delivered') && needsRider)
    return <AssignRiderButton order={order} kind={kind} />;
  if (status === 'delivered') return <DeliverButton order={order} kind={kind} />;
  const isCardUnpaid = isAwaitingCardPayment(order);
  return (
    <Button
      kind={kind}
      writes
      disabled={isCardUnpaid}
      label={isCardUnpaid ? 'Accept once paid' : STEP_LABELS[status]}
      onPress={() => advanceOrder({ orderId: order.id, status })}
    />
  );
}
