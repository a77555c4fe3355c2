import type { Order } from '@grocer/core/orders/order';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { HANDOVER_LABELS } from './handover-labels';
import { HandoverSheet } from './handover/HandoverSheet';

type DeliverButtonProps = { order: Order } & Pick<ButtonProps, 'kind' | 'large'>;

/** Always confirms, because the next order's button takes this one's position and a double tap would hit it. */
export function DeliverButton({ order, ...buttonProps }: DeliverButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = HANDOVER_LABELS[order.fulfilment].button;
  return (
    <>
      <Button {...buttonProps} label={label} writes onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <HandoverSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
