import type { Order } from '@grocer/core/orders/order';
import { splitTenderedCash } from '@grocer/core/riders/cash';
import type { ReactElement } from 'react';
import { showDone } from '../../../data/toast';
import { FormSheet } from '../../../ui/form/FormSheet';
import { useForm } from '../../../ui/form/use-form';
import { Text } from '../../../ui/Text';
import { HANDOVER_LABELS } from '../handover-labels';
import { PaymentDue } from '../PaymentDue';
import { useAdvanceOrder } from '../queries';
import { AgeCheckField } from './AgeCheckField';
import { CashFields } from './CashFields';
import { handoverSchema } from './handover-form';
import { ProofField } from './ProofField';

export function HandoverSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const advanceOrder = useAdvanceOrder();
  const labels = HANDOVER_LABELS[order.fulfilment];
  const isCashDue = order.paymentState === 'cod_due';
  const form = useForm({
    schema: handoverSchema,
    defaults: { pin: '', tendered: order.due, isChangeKept: false },
    async onSubmit({ pin, ageCheck, tendered, isChangeKept }) {
      const cashKept = isChangeKept ? tendered : splitTenderedCash(order.due, tendered).collected;
      const cashCollected = isCashDue ? cashKept : undefined;
      await advanceOrder({ orderId: order.id, status: 'delivered', cashCollected, pin, ageCheck });
      onClose();
      showDone(`#${order.number} ${labels.done}`);
    },
  });

  return (
    <FormSheet
      title={`${labels.title} #${order.number}`}
      form={form}
      submit={{ label: labels.submit, large: true }}
      onClose={onClose}
    >
      <Text muted>
        {order.contactName}, {order.address ?? order.phone}
      </Text>
      {order.minimumAge !== null && <AgeCheckField form={form} order={order} />}
      <ProofField form={form} order={order} />
      <PaymentDue order={order} />
      {isCashDue && <CashFields form={form} order={order} />}
    </FormSheet>
  );
}
