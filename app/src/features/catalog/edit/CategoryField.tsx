import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../ui/Button';
import { SelectField } from '../../../ui/form/SelectField';
import { Row, Stack } from '../../../ui/Stack';
import { CategorySheet } from '../organize/CategorySheet';
import { useCategoryOptions } from '../use-category-options';
import type { ProductForm } from './product-form';

export function CategoryField({ form }: { form: ProductForm }): ReactElement {
  const options = useCategoryOptions({ value: null, label: 'No category' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row align="flex-end">
      <Stack fill>
        <SelectField form={form} name="categoryId" label="Category" options={options} />
      </Stack>
      <Button
        label="New category"
        kind="plain"
        icon={Plus}
        iconOnly
        writes
        opensSheet
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CategorySheet
          onSaved={({ id }) => form.setValue('categoryId', id, { shouldDirty: true })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
