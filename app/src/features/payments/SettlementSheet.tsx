import type { Money } from '@grocer/core/money';
import { paymentsApi } from '@grocer/core/payments/api';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { ToggleField } from '../../ui/form/ToggleField';
import { useForm } from '../../ui/form/use-form';

interface SettlementSheetProps {
  title: string;
  label: string;
  defaults: { amount: Money; isCash: boolean };
  onSubmit: (values: z.output<typeof paymentsApi.recordPayment.input>) => Promise<unknown>;
  onClose: () => void;
}

export function SettlementSheet({
  title,
  label,
  defaults,
  onSubmit,
  onClose,
}: SettlementSheetProps): ReactElement {
  const form = useForm({
    schema: paymentsApi.recordPayment.input,
    defaults,
    onSubmit: (values) => onSubmit(values).then(onClose),
  });
  return (
    <FormSheet title={title} form={form} submit={{ label: title }} onClose={onClose}>
      <MoneyField
        form={form}
        name="amount"
        label={label}
        hint="Do this once the money has changed hands. It can't be undone."
      />
      <ToggleField
        form={form}
        name="isCash"
        label="Cash at the counter"
        hint="It counts in the day's cash-up."
      />
    </FormSheet>
  );
}
