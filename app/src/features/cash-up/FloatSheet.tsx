import { cashUpApi, type RiderCash } from '@grocer/core/cash-up/api';
import type { ReactElement } from 'react';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { useForm } from '../../ui/form/use-form';
import { useSetFloat } from './queries';

export function FloatSheet({ cash, onClose }: { cash: RiderCash; onClose: () => void }): ReactElement {
  const setFloat = useSetFloat();
  const form = useForm({
    schema: cashUpApi.setFloat.input,
    defaults: { float: cash.float },
    onSubmit: ({ float }) => setFloat({ riderId: cash.riderId, float }).then(onClose),
  });

  return (
    <FormSheet title={`Float for ${cash.riderName}`} form={form} submit={{ label: 'Save' }} onClose={onClose}>
      <MoneyField
        form={form}
        name="float"
        label="Float"
        hint="All the change that they have been given since the last count."
        autoFocus
      />
    </FormSheet>
  );
}
