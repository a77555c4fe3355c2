import { amendmentsApi } from '@grocer/core/amendments/api';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { useAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SlotField } from '../delivery/SlotField';

export function ChangeSlotSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const format = useFormat();
  const changeSlot = useAction(amendmentsApi.changeSlot, ['orders']);
  const form = useForm({
    schema: amendmentsApi.changeSlot.input,
    defaults: { slotId: order.slotId, slotDate: order.slotDate },
    async onSubmit(choice) {
      const movedOrder = await changeSlot({ orderId: order.id, ...choice });
      onClose();
      showDone(`Now due ${format.slot(movedOrder)}`);
    },
  });

  return (
    <Sheet title="Change the time" onClose={onClose} footer={<SubmitButton form={form} label="Save time" />}>
      <Text muted>Booked for {format.slot(order)}.</Text>
      <SlotField form={form} branchId={order.branchId} />
    </Sheet>
  );
}
