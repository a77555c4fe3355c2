import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { type FieldProps, useField } from '../../ui/form/use-field';
import { OptionSheet } from '../../ui/OptionSheet';
import { Row, Stack } from '../../ui/Stack';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { useCategories } from '../catalog/queries';
import { SelectionList } from './SelectionList';

/** The form holds a `ProductSelection`. */
export function ProductSelectionField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, onChange, error } = useField(form, name);
  const selection: ProductSelection = value;
  const categories = useCategories().data?.items ?? [];
  const [openPicker, setOpenPicker] = useState<keyof ProductSelection>();
  const closePicker = (): void => setOpenPicker(undefined);

  function addId(field: keyof ProductSelection, id: string): void {
    onChange({ ...selection, [field]: [...new Set([...selection[field], id])] });
  }

  function removeId(field: keyof ProductSelection, removedId: string): void {
    onChange({ ...selection, [field]: selection[field].filter((id) => id !== removedId) });
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Stack gap="sm">
        <SelectionList selection={selection} categories={categories} onRemove={removeId} />
        <Row wrap>
          <Button
            label="Product"
            kind="soft"
            icon={Plus}
            opensSheet
            onPress={() => setOpenPicker('productIds')}
          />
          {categories.length > 0 && (
            <Button
              label="Category"
              kind="soft"
              icon={Plus}
              opensSheet
              onPress={() => setOpenPicker('categoryIds')}
            />
          )}
        </Row>
      </Stack>
      {openPicker === 'productIds' && (
        <ProductPickerSheet
          includesBundles
          onPick={({ id }) => addId('productIds', id)}
          onClose={closePicker}
        />
      )}
      {openPicker === 'categoryIds' && (
        <OptionSheet
          label="Choose a category"
          options={categories.map((category) => ({ value: category.id, label: category.name }))}
          value={undefined}
          onChange={(id) => addId('categoryIds', id)}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}
