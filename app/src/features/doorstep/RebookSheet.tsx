import { doorstepApi } from '@grocer/core/doorstep/api';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { FormSheet } from '../../ui/form/FormSheet';
import { useField } from '../../ui/form/use-field';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { SlotPicker } from '../delivery/SlotPicker';
import { useRebookOrder } from './queries';

export function RebookSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const rebookOrder = useRebookOrder();
  const form = useForm({
    schema: doorstepApi.rebook.input,
    defaults: { slotId: '', slotDate: '' },
    async onSubmit(slot) {
      await rebookOrder({ ...slot, orderId: order.id });
      onClose();
      showDone(`#${order.number} rebooked`);
    },
  });
  const slotId = useField(form, 'slotId');
  const slotDate = useField(form, 'slotDate');

  return (
    <FormSheet title={`Rebook #${order.number}`} form={form} submit={{ label: 'Rebook' }} onClose={onClose}>
      <Text muted>The order stays packed and goes back to Ready. There is no second delivery fee.</Text>
      <SlotPicker
        branchId={order.branchId}
        value={{ slotId: slotId.value, slotDate: slotDate.value }}
        error={slotId.error}
        onChange={(slot) => {
          slotDate.onChange(slot.date);
          slotId.onChange(slot.slotId);
        }}
      />
    </FormSheet>
  );
}
