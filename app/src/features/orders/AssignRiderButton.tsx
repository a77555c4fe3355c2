import type { OrderSummary } from '@grocer/core/orders/order';
import Bike from 'lucide-react-native/icons/bike';
import { type ReactElement, useState } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import { createLazyComponent } from '../../ui/lazy-component';

const RiderSheet = createLazyComponent('RiderSheet', async () => (await import('./RiderSheet')).RiderSheet);

export function AssignRiderButton({
  order,
  kind,
}: { order: OrderSummary } & Pick<ButtonProps, 'kind'>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        kind={kind}
        writes
        icon={Bike}
        label={order.riderId ? 'Change rider' : 'Assign rider'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RiderSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
