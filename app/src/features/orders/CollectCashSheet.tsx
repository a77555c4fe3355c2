import { type Money, money } from '@grocer/core/money';
import type { Order } from '@grocer/core/orders/order';
import { splitTenderedCash, suggestTenderedAmounts } from '@grocer/core/riders/cash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { Banner } from '../../ui/Banner';
import { Chips } from '../../ui/Chips';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { ToggleField } from '../../ui/form/ToggleField';
import { useForm } from '../../ui/form/use-form';
import { HANDOVER_LABELS } from './handover-labels';
import { LargeAmount, PaymentDue } from './PaymentDue';

const cashForm = z.object({ tendered: money, isChangeKept: z.boolean() });

interface CollectCashSheetProps {
  order: Order;
  onSubmit: (cashCollected: Money) => Promise<void>;
  onClose: () => void;
}

export function CollectCashSheet({ order, onSubmit, onClose }: CollectCashSheetProps): ReactElement {
  const format = useFormat();
  const { due } = order;
  const labels = HANDOVER_LABELS[order.fulfilment];
  const form = useForm({
    schema: cashForm,
    defaults: { tendered: due, isChangeKept: false },
    onSubmit: (values) =>
      onSubmit(values.isChangeKept ? values.tendered : splitTenderedCash(due, values.tendered).collected),
  });
  const tendered = money.safeParse(useWatch({ control: form.control, name: 'tendered' })).data;
  const { change, shortfall } = splitTenderedCash(due, tendered ?? due);
  const suggestions = suggestTenderedAmounts(due, useStore().store.currency).map((value) => ({
    value,
    label: value === due ? 'Exact' : format.money(value),
  }));

  return (
    <FormSheet
      title={`${labels.title} #${order.number}`}
      form={form}
      submit={{ label: labels.submit, large: true }}
      onClose={onClose}
    >
      <PaymentDue order={order} />
      <MoneyField form={form} name="tendered" label="Cash received" />
      <Chips
        large
        label="Usual amounts"
        options={suggestions}
        value={tendered}
        onChange={(amount) => form.setValue('tendered', amount, { shouldValidate: true })}
      />
      {shortfall > 0 ? (
        <Banner
          title={`${format.money(shortfall)} short`}
          detail="Only the cash received is recorded as paid."
        />
      ) : (
        <LargeAmount label="Change to give" amount={change} />
      )}
      {change > 0 && (
        <ToggleField
          form={form}
          name="isChangeKept"
          label="No change given"
          hint={`Records all ${format.money(due + change)} as collected.`}
        />
      )}
    </FormSheet>
  );
}
