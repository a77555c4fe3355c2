import { doorstepApi } from '@grocer/core/doorstep/api';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { FormSheet } from '../../ui/form/FormSheet';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useFailAttempt } from './queries';
import { ReasonField } from './ReasonField';

const REASONS = [
  'Nobody home',
  'Address not found',
  "Can't get in",
  'Order refused',
  "Can't pay",
  'No proof of age',
];

export function FailAttemptSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const failAttempt = useFailAttempt();
  const form = useForm({
    schema: doorstepApi.failAttempt.input,
    defaults: { reason: '' },
    async onSubmit({ reason }) {
      await failAttempt({ orderId: order.id, reason });
      onClose();
      showDone(`#${order.number} goes back to the shop`);
    },
  });

  return (
    <FormSheet
      title={`Can't deliver #${order.number}?`}
      form={form}
      submit={{ label: 'Mark not delivered', kind: 'danger', large: true }}
      onClose={onClose}
    >
      <Text muted>It leaves the run, and the bags go back to the shop.</Text>
      <ReasonField form={form} name="reason" presets={REASONS} />
    </FormSheet>
  );
}
