import type { ProductType } from '@grocer/core/catalog/product-type';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { SelectField } from '../../../ui/form/SelectField';
import { describeProductType } from '../describe-product-type';
import { getDefaultUnit, type ProductForm } from './product-form';

export function TypeField({ form, types }: { form: ProductForm; types: ProductType[] }): ReactElement {
  const { subscribe } = form;

  // Switches between "each" and "kg" with the type, but keeps any other unit that was typed.
  const updateUnit = useEffectEvent(() => {
    const { typeId, unit } = form.getValues();
    const sellByWeight = types.some((type) => type.id === typeId && type.sellByWeight);
    if (unit === getDefaultUnit(!sellByWeight))
      form.setValue('unit', getDefaultUnit(sellByWeight), { shouldDirty: true });
  });
  useEffect(
    () =>
      subscribe({
        name: 'typeId',
        formState: { values: true },
        callback({ type: eventType }) {
          if (eventType === 'change') updateUnit();
        },
      }),
    [subscribe],
  );

  const options = types.map((type) => ({
    value: type.id,
    label: type.name,
    detail: describeProductType(type),
  }));
  return <SelectField form={form} name="typeId" label="Type" options={options} />;
}
