import { getDefaultUnit } from '@grocer/core/catalog/default-unit';
import type { ProductType } from '@grocer/core/catalog/product-type';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useStore } from '../../../data/current-store';
import { SelectField } from '../../../ui/form/SelectField';
import { describeProductType } from '../describe-product-type';
import type { ProductForm } from './product-form';

export function TypeField({ form, types }: { form: ProductForm; types: ProductType[] }): ReactElement {
  const { subscribe } = form;
  const { units } = useStore().store;

  // Switches between "each" and the store's unit of weight with the type, but keeps any other unit that was typed.
  const updateUnit = useEffectEvent(() => {
    const { typeId, unit } = form.getValues();
    const sellByWeight = types.some((type) => type.id === typeId && type.sellByWeight);
    if (unit === getDefaultUnit(!sellByWeight, units))
      form.setValue('unit', getDefaultUnit(sellByWeight, units), { shouldDirty: true });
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
