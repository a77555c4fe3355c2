import {
  type Category,
  CATEGORY_ICONS,
  categoryFields,
  type CategoryIcon,
} from '@grocer/core/catalog/category';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ConfirmButton } from '../../../ui/Confirm';
import { Field } from '../../../ui/form/Field';
import { FormSheet } from '../../../ui/form/FormSheet';
import { TextField } from '../../../ui/form/TextField';
import { useForm } from '../../../ui/form/use-form';
import { IconTile } from '../../../ui/IconTile';
import { Row } from '../../../ui/Stack';
import { themedStyles } from '../../../ui/theme';
import { radius, size } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { CATEGORY_LOOKS } from '../category-looks';
import { useCreateCategory, useDeleteCategory, useUpdateCategory } from '../queries';

interface CategorySheetProps {
  /** Omit to create a category. */
  category?: Category | undefined;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSaved, onClose }: CategorySheetProps): ReactElement {
  const createCategory = useCreateCategory();
  const updateCategory = useUpdateCategory();
  const deleteCategory = useDeleteCategory();
  const form = useForm({
    schema: categoryFields,
    defaults: category ?? { name: '', icon: 'basket' },
    async onSubmit(fields) {
      const savedCategory = category
        ? await updateCategory({ ...fields, categoryId: category.id })
        : await createCategory(fields);
      onSaved?.(savedCategory);
      onClose();
    },
  });
  const { field: iconField } = useController({ control: form.control, name: 'icon' });

  return (
    <FormSheet
      title={category ? 'Edit category' : 'New category'}
      form={form}
      submit={{ label: 'Save' }}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" autoFocus={!category} />
      <IconPicker value={iconField.value} onChange={iconField.onChange} />
      {category && (
        <ConfirmButton
          label="Delete category"
          question={`Delete ${category.name}?`}
          consequence="Its products stay in the shop, with no category."
          onPress={() => deleteCategory({ categoryId: category.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}

function IconPicker({
  value,
  onChange,
}: {
  value: CategoryIcon | undefined;
  onChange: (icon: CategoryIcon) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Field label="Icon" hint="Also shown for products that have no picture.">
      <Row wrap role="radiogroup" aria-label="Icon">
        {CATEGORY_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={icon}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.option, icon === value && styles.selected]}
          >
            <IconTile {...CATEGORY_LOOKS[icon]} size={size.target} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  option: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.control + 4 },
  selected: { borderColor: theme.accent },
}));
