import { doorstepApi } from '@grocer/core/doorstep/api';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { FormSheet } from '../../ui/form/FormSheet';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { SlotField } from '../delivery/SlotField';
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

  return (
    <FormSheet title={`Rebook #${order.number}`} form={form} submit={{ label: 'Rebook' }} onClose={onClose}>
      <Text muted>The order stays packed and goes back to Ready. There is no second delivery fee.</Text>
      <SlotField form={form} branchId={order.branchId} />
    </FormSheet>
  );
}
