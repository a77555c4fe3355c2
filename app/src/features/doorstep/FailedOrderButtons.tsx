import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { useOpenOrderSheet } from '../../navigation/OrderSheetHost';
import { Button, type ButtonProps } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { createLazyComponent } from '../../ui/lazy-component';

const RebookSheet = createLazyComponent(
  'RebookSheet',
  async () => (await import('./RebookSheet')).RebookSheet,
);
const ReturnSheet = createLazyComponent(
  'ReturnSheet',
  async () => (await import('./ReturnSheet')).ReturnSheet,
);

export function FailedOrderButtons({
  order,
  kind,
}: { order: Order | ListedOrder } & Pick<ButtonProps, 'kind'>): ReactElement {
  const openOrderSheet = useOpenOrderSheet();
  return (
    <ButtonRow>
      <Button
        label="Mark returned"
        kind="secondary"
        writes
        opensSheet
        onPress={() => openOrderSheet(ReturnSheet, order)}
      />
      <Button
        label="Rebook"
        kind={kind}
        writes
        opensSheet
        onPress={() => openOrderSheet(RebookSheet, order)}
      />
    </ButtonRow>
  );
}
