import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { useOpenOrderSheet } from '../../navigation/OrderSheetHost';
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
  const openOrderSheet = useOpenOrderSheet();
  return (
    <Button
      {...buttonProps}
      label={HANDOVER_LABELS[order.fulfilment].button}
      writes
      opensSheet
      onPress={() => openOrderSheet(HandoverSheet, order)}
    />
  );
}
