import type { Order } from '@grocer/core/orders/order';
import { MAX_BAG_COUNT, pickingApi } from '@grocer/core/picking/api';
import { plural } from '@grocer/core/words';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { showDone } from '../../data/toast';
import { usePrint } from '../../data/use-download';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { usePickingAction } from './queries';
import { UnpackBanner } from './UnpackBanner';

export function PackSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const packOrder = usePickingAction(pickingApi.pack);
  const printSlip = usePrint(pickingApi.printPackingSlip);
  const [bagCount, setBagCount] = useState(order.bagCount ?? 1);

  async function finishPacking(): Promise<void> {
    await packOrder({ orderId: order.id, bagCount });
    onClose();
    showDone(`Order #${order.number} is packed`);
  }

  async function finishAndPrint(): Promise<void> {
    await finishPacking();
    await printSlip({ orderId: order.id });
  }

  return (
    <Sheet
      title={`Pack order #${order.number}`}
      onClose={onClose}
      footer={
        <>
          <Button
            large
            label="Finish and print slip"
            kind="secondary"
            icon={Printer}
            writes
            onPress={finishAndPrint}
          />
          <Button large label="Finish" writes onPress={finishPacking} />
        </>
      }
    >
      <UnpackBanner order={order} />
      <Field label={`Bags for ${order.contactName}`}>
        <Stepper
          large
          label="bags"
          value={bagCount}
          min={1}
          max={MAX_BAG_COUNT}
          formatValue={(count) => plural(count, 'bag')}
          onChange={setBagCount}
        />
      </Field>
    </Sheet>
  );
}
