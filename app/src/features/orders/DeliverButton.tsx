import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import { type ReactElement, useState } from 'react';
import { useFullOrder } from '../../data/use-full-order';
import { Button, type ButtonProps } from '../../ui/Button';
import { createLazyComponent } from '../../ui/lazy-component';
import { HANDOVER_LABELS } from './handover-labels';

const HandoverSheet = createLazyComponent(
  'HandoverSheet',
  async () => (await import('./handover/HandoverSheet')).HandoverSheet,
);

type DeliverButtonProps = { order: Order | ListedOrder } & Pick<ButtonProps, 'kind' | 'large'>;

/** Always confirms, because the next order's button takes this one's position and a double tap would hit it. */
export function DeliverButton({ order, ...buttonProps }: DeliverButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fullOrder = useFullOrder(order, isSheetOpen);
  const label = HANDOVER_LABELS[order.fulfilment].button;
  return (
    <>
      <Button
        {...buttonProps}
        label={label}
        writes
        busy={isSheetOpen && !fullOrder}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && fullOrder && <HandoverSheet order={fullOrder} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
