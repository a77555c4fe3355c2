import { money } from '@grocer/core/money';
import { splitTenderedCash, suggestTenderedAmounts } from '@grocer/core/riders/cash';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from '../../../data/current-store';
import { useFormat } from '../../../data/use-format';
import { Banner } from '../../../ui/Banner';
import { Chips } from '../../../ui/Chips';
import { MoneyField } from '../../../ui/form/NumberField';
import { ToggleField } from '../../../ui/form/ToggleField';
import { LargeAmount } from '../PaymentDue';
import type { HandoverFieldProps } from './handover-form';

export function CashFields({ form, order: { due } }: HandoverFieldProps): ReactElement {
  const format = useFormat();
  const tendered = money.safeParse(useWatch({ control: form.control, name: 'tendered' })).data;
  const { change, shortfall } = splitTenderedCash(due, tendered ?? due);
  const suggestions = suggestTenderedAmounts(due, useStore().store.currency).map((value) => ({
    value,
    label: value === due ? 'Exact' : format.money(value),
  }));

  // A refused item lowers `due` while the sheet is open.
  const { resetField } = form;
  useEffect(() => resetField('tendered', { defaultValue: due }), [resetField, due]);

  return (
    <>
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
    </>
  );
}
