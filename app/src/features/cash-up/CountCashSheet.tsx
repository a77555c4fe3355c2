import { cashUpApi, type RiderCash } from '@grocer/core/cash-up/api';
import { money } from '@grocer/core/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { showDone } from '../../data/toast';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { TextField } from '../../ui/form/TextField';
import { ToggleField } from '../../ui/form/ToggleField';
import { useForm } from '../../ui/form/use-form';
import { CashTotalRows, DifferenceRow } from './CashTotalRows';
import { useCreateCashUp } from './queries';

const schema = cashUpApi.create.input.omit({ expected: true });

export function CountCashSheet({ cash, onClose }: { cash: RiderCash; onClose: () => void }): ReactElement {
  const createCashUp = useCreateCashUp();
  const { riderId, riderName, expected, isOnShift } = cash;
  const form = useForm({
    schema,
    defaults: { note: '', shouldEndShift: true },
    async onSubmit(values) {
      await createCashUp({ ...values, riderId, expected });
      onClose();
      showDone('Count saved');
    },
  });
  const counted = money.safeParse(useWatch({ control: form.control, name: 'counted' })).data;

  return (
    <FormSheet
      title={`Cash from ${riderName}`}
      form={form}
      submit={{ label: 'Save count' }}
      onClose={onClose}
    >
      <CashTotalRows totals={cash} />
      <MoneyField
        form={form}
        name="counted"
        label="Counted"
        hint="Everything handed in, float included."
        autoFocus
      />
      {counted !== undefined && <DifferenceRow difference={counted - expected} />}
      <TextField form={form} name="note" label="Note" hint="Optional. Say why, if it doesn't add up." />
      {isOnShift && <ToggleField form={form} name="shouldEndShift" label="End their shift" />}
    </FormSheet>
  );
}
