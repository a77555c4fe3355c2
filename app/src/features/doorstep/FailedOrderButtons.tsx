import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import { type ReactElement, useState } from 'react';
import { useFullOrder } from '../../data/use-full-order';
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
  const [openSheet, setOpenSheet] = useState<'return' | 'rebook'>();
  const fullOrder = useFullOrder(order, true);
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <ButtonRow>
        <Button label="Mark returned" kind="secondary" writes onPress={() => setOpenSheet('return')} />
        <Button label="Rebook" kind={kind} writes onPress={() => setOpenSheet('rebook')} />
      </ButtonRow>
      {openSheet === 'return' && fullOrder && <ReturnSheet order={fullOrder} onClose={closeSheet} />}
      {openSheet === 'rebook' && fullOrder && <RebookSheet order={fullOrder} onClose={closeSheet} />}
    </>
  );
}
