import { ordersApi } from '@grocer/core/orders/api';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { useOpenOrderSheet } from '../../navigation/OrderSheetHost';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useCancelOrder } from './queries';

export function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const openOrderSheet = useOpenOrderSheet();
  return (
    <Button
      label="Cancel order"
      kind="danger"
      writes
      opensSheet
      onPress={() => openOrderSheet(CancelSheet, order)}
    />
  );
}

function CancelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const cancel = useCancelOrder();
  const form = useForm({
    schema: ordersApi.cancel.input,
    defaults: { reason: '' },
    onSubmit: ({ reason }) => cancel({ orderId: order.id, reason }).then(onClose),
  });

  return (
    <FormSheet
      title={`Cancel order #${order.number}?`}
      form={form}
      submit={{ label: 'Cancel order', kind: 'danger' }}
      onClose={onClose}
    >
      <Text muted>The items go back on sale and anything paid is returned. This can't be undone.</Text>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="The shop and the customer both see it."
        autoFocus
      />
    </FormSheet>
  );
}
