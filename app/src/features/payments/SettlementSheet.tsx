import type { Money } from '@grocer/core/money';
import { paymentsApi } from '@grocer/core/payments/api';
import type { ReactElement } from 'react';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { useForm } from '../../ui/form/use-form';

interface SettlementSheetProps {
  title: string;
  label: string;
  /** The outstanding amount, which is the field's initial value. */
  amount: Money;
  onSubmit: (amount: Money) => Promise<unknown>;
  onClose: () => void;
}

export function SettlementSheet({
  title,
  label,
  amount,
  onSubmit,
  onClose,
}: SettlementSheetProps): ReactElement {
  const form = useForm({
    schema: paymentsApi.recordPayment.input,
    defaults: { amount },
    onSubmit: (values) => onSubmit(values.amount).then(onClose),
  });
  return (
    <FormSheet title={title} form={form} submit={{ label: title }} onClose={onClose}>
      <MoneyField
        form={form}
        name="amount"
        label={label}
        hint="Do this once the money has changed hands. It can't be undone."
      />
    </FormSheet>
  );
}
