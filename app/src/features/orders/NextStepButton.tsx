import type { Order } from '@grocer/core/orders/order';
import { type ForwardStatus, nextStatus } from '@grocer/core/orders/status';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { Button, type ButtonProps } from '../../ui/Button';
import { AssignRiderButton } from './AssignRiderButton';
import { CollectCashSheet } from './CollectCashSheet';
import { useAdvanceOrder } from './queries';

const STEP_LABELS: Record<ForwardStatus, string> = {
  preparing: 'Accept',
  ready: 'Mark ready',
  out: 'Send out',
  delivered: 'Delivered',
};

type NextStepButtonProps = { order: Order } & Pick<ButtonProps, 'kind' | 'large'>;

/** The one thing to do next with an order. */
export function NextStepButton({ order, ...look }: NextStepButtonProps): ReactElement | null {
  const advance = useAdvanceOrder();
  const [collecting, setCollecting] = useState(false);
  const status = nextStatus(order.status, useStore().store);

  if (!status) return null;
  if (status === 'out' && !order.riderId) return <AssignRiderButton order={order} {...look} />;
  const takesCash = status === 'delivered' && order.paymentState === 'cod_due';
  return (
    <>
      <Button
        {...look}
        writes
        label={STEP_LABELS[status]}
        onPress={() => (takesCash ? setCollecting(true) : advance({ orderId: order.id, status }))}
      />
      {collecting && <CollectCashSheet order={order} onClose={() => setCollecting(false)} />}
    </>
  );
}
