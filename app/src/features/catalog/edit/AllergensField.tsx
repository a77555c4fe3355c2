import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../../ui/form/Field';
import { AllergenChips } from '../AllergenChips';
import type { ProductForm } from './product-form';

export function AllergensField({ form }: { form: ProductForm }): ReactElement {
  const { value = [], onChange } = useController({ control: form.control, name: 'allergens' }).field;
  return (
    <Field label="Allergens">
      <AllergenChips value={value} onChange={onChange} />
    </Field>
  );
}
