import { type BulkChanges, bulkUpdate, pricePercent } from '@grocer/core/catalog/bulk-update';
import { positiveMoney } from '@grocer/core/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '../../../ui/form/FormSheet';
import { MoneyField, NumberField } from '../../../ui/form/NumberField';
import { ChipsField, SelectField } from '../../../ui/form/SelectField';
import { useForm } from '../../../ui/form/use-form';
import { TaxRateField } from '../../billing/TaxRateField';
import { useCategoryOptions } from '../use-category-options';

interface BulkSheetProps {
  submit: { label: string };
  onApply: (changes: BulkChanges) => Promise<void>;
  onClose: () => void;
}

const PRICE_MODES = [
  { value: 'raise', label: 'Raise by' },
  { value: 'lower', label: 'Lower by' },
  { value: 'set', label: 'Set to' },
];
const VISIBILITY_OPTIONS = [
  { value: true, label: 'Show' },
  { value: false, label: 'Hide' },
];

const priceChange = z
  .discriminatedUnion('mode', [
    z.object({
      mode: z.enum(['raise', 'lower']),
      pricePercent: pricePercent.positive('Enter a percentage above 0.'),
    }),
    z.object({ mode: z.literal('set'), price: positiveMoney }),
  ])
  .transform((change): BulkChanges => {
    if (change.mode === 'set') return { price: change.price };
    return { pricePercent: change.mode === 'raise' ? change.pricePercent : -change.pricePercent };
  });

export function BulkPriceSheet({ onApply, ...sheet }: BulkSheetProps): ReactElement {
  const form = useForm({ schema: priceChange, defaults: { mode: 'raise' }, onSubmit: onApply });
  const mode = useWatch({ control: form.control, name: 'mode' });
  return (
    <FormSheet title="Change prices" form={form} {...sheet}>
      <ChipsField form={form} name="mode" label="Change" options={PRICE_MODES} />
      {mode === 'set' ? (
        <MoneyField form={form} name="price" label="New price" />
      ) : (
        <NumberField form={form} name="pricePercent" label="Percentage" unit="%" />
      )}
    </FormSheet>
  );
}

export function BulkCategorySheet({ onApply, ...sheet }: BulkSheetProps): ReactElement {
  const options = useCategoryOptions({ value: null, label: 'No category' });
  const form = useForm({
    schema: z.object({ categoryId: bulkUpdate.shape.categoryId.unwrap() }),
    defaults: {},
    onSubmit: onApply,
  });
  return (
    <FormSheet title="Change category" form={form} {...sheet}>
      <SelectField form={form} name="categoryId" label="New category" options={options} />
    </FormSheet>
  );
}

export function BulkTaxSheet({ onApply, ...sheet }: BulkSheetProps): ReactElement {
  const form = useForm({
    schema: z.object({ taxRate: bulkUpdate.shape.taxRate.unwrap() }),
    defaults: { taxRate: null },
    onSubmit: onApply,
  });
  return (
    <FormSheet title="Change tax rate" form={form} {...sheet}>
      <TaxRateField form={form} name="taxRate" />
    </FormSheet>
  );
}

export function BulkVisibilitySheet({ onApply, ...sheet }: BulkSheetProps): ReactElement {
  const form = useForm({
    schema: z.object({ active: z.boolean('Choose one.') }),
    defaults: {},
    onSubmit: onApply,
  });
  return (
    <FormSheet title="Show or hide" form={form} {...sheet}>
      <ChipsField
        form={form}
        name="active"
        label="In the shop"
        hint="Customers can't see or order hidden products."
        options={VISIBILITY_OPTIONS}
      />
    </FormSheet>
  );
}
