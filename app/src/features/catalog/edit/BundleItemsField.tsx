import type { Product } from '@grocer/core/catalog/product';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../../ui/Button';
import { Card, Section } from '../../../ui/Card';
import { Row, Stack } from '../../../ui/Stack';
import { ProductPickerSheet } from '../ProductPickerSheet';
import { QuantityField } from '../QuantityField';
import type { ProductForm } from './product-form';

export function BundleItemsField({ form }: { form: ProductForm }): ReactElement {
  const { fields: items, append, remove } = useFieldArray({ control: form.control, name: 'bundleItems' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addItem({ id: productId, name, unit, sellByWeight }: Product): void {
    const index = items.findIndex((item) => item.productId === productId);
    if (index >= 0) form.setFocus(`bundleItems.${index}.qty`);
    else append({ productId, name, unit, sellByWeight, qty: 1 }, { shouldFocus: false });
  }

  return (
    <Section title="In this bundle">
      <Card gap="lg">
        {items.map((item, index) => (
          <Row key={item.id} align="flex-end">
            <Stack fill>
              <QuantityField form={form} name={`bundleItems.${index}.qty`} label={item.name} product={item} />
            </Stack>
            <Button
              label={`Remove ${item.name}`}
              kind="plain"
              icon={X}
              iconOnly
              onPress={() => remove(index)}
            />
          </Row>
        ))}
        <Button
          label="Add a product"
          kind="soft"
          icon={Plus}
          opensSheet
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && <ProductPickerSheet onPick={addItem} onClose={() => setIsPickerOpen(false)} />}
    </Section>
  );
}
