import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStore } from '../../data/current-store';
import { NumberField } from '../../ui/form/NumberField';
import type { FieldProps } from '../../ui/form/use-field';

/** A product's tax rate. The form holds null for the store's default rate. */
export function TaxRateField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactElement {
  const { defaultTaxRate, pricesIncludeTax } = useStore().store.billing;
  return (
    <NumberField
      {...props}
      label="Tax rate"
      unit="%"
      placeholder={String(defaultTaxRate)}
      hint={`${pricesIncludeTax ? 'Included in' : 'Added to'} the price. Leave empty for your usual ${defaultTaxRate}%.`}
    />
  );
}
