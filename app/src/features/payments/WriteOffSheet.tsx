import type { Order } from '@grocer/core/orders/order';
import { paymentsApi } from '@grocer/core/payments/api';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { useFormat } from '../../data/use-format';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useWriteOffOrder } from './queries';

export function WriteOffSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const writeOffOrder = useWriteOffOrder();
  const amountLabel = useFormat().money(order.due);
  const form = useForm({
    schema: paymentsApi.writeOff.input,
    defaults: { reason: '' },
    async onSubmit({ reason }) {
      await writeOffOrder({ orderId: order.id, reason });
      onClose();
      showDone('Write-off recorded');
    },
  });

  return (
    <FormSheet
      title={`Write off ${amountLabel}?`}
      form={form}
      submit={{ label: `Write off ${amountLabel}`, kind: 'danger' }}
      onClose={onClose}
    >
      <Text muted>
        The customer will owe nothing on order #{order.number}. No money moves, and your revenue falls by{' '}
        {amountLabel}. This can't be undone.
      </Text>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="The customer sees it on the credit note."
        autoFocus
      />
    </FormSheet>
  );
}
