import { money } from '@grocer/core/money';
import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { AmountRow } from '../../ui/AmountRow';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { useForm } from '../../ui/form/use-form';
import { useAdvanceOrder } from './queries';

const cashTaken = z.object({ cashCollected: money });

export function CollectCashSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const advance = useAdvanceOrder();
  const form = useForm({
    schema: cashTaken,
    defaults: { cashCollected: order.total },
    onSubmit: (cash) => advance({ ...cash, orderId: order.id, status: 'delivered' }).then(onClose),
  });

  return (
    <FormSheet
      title={`Deliver #${order.number}`}
      form={form}
      submit={{ label: 'Mark delivered', large: true }}
      onClose={onClose}
    >
      <AmountRow label="Cash to collect" amount={order.total} total />
      <MoneyField
        form={form}
        name="cashCollected"
        label="Cash collected"
        hint="What you keep, after giving change."
      />
    </FormSheet>
  );
}
