import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useOpenOrderSheet } from '../../navigation/OrderSheetHost';
import { Button, type ButtonProps } from '../../ui/Button';
import { createLazyComponent } from '../../ui/lazy-component';

const RiderSheet = createLazyComponent('RiderSheet', async () => (await import('./RiderSheet')).RiderSheet);

export function AssignRiderButton({
  order,
  kind,
}: { order: Order | ListedOrder } & Pick<ButtonProps, 'kind'>): ReactElement {
  const openOrderSheet = useOpenOrderSheet();
  return (
    <Button
      kind={kind}
      writes
      opensSheet
      icon={Bike}
      label={order.riderId ? 'Change rider' : 'Assign rider'}
      onPress={() => openOrderSheet(RiderSheet, order)}
    />
  );
}
