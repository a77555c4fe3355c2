import { BASE_KIND_LABELS, BASE_KINDS } from '@grocer/core/catalog/kinds';
import { type ProductType, productTypeFields } from '@grocer/core/catalog/product-type';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../../ui/Confirm';
import { FormSheet } from '../../../ui/form/FormSheet';
import { ChipsField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { ToggleField } from '../../../ui/form/ToggleField';
import { useForm } from '../../../ui/form/use-form';
import { useCreateProductType, useDeleteProductType, useUpdateProductType } from '../queries';

const KIND_OPTIONS = BASE_KINDS.map((value) => ({ value, label: BASE_KIND_LABELS[value] }));

interface ProductTypeSheetProps {
  /** Undefined to create a type. */
  type: ProductType | undefined;
  onClose: () => void;
}

export function ProductTypeSheet({ type, onClose }: ProductTypeSheetProps): ReactElement {
  const createType = useCreateProductType();
  const updateType = useUpdateProductType();
  const deleteType = useDeleteProductType();
  const form = useForm({
    schema: productTypeFields,
    defaults: type ?? { name: '', baseKind: 'grocery', sellByWeight: false },
    onSubmit: (fields) =>
      (type ? updateType({ ...fields, typeId: type.id }) : createType(fields)).then(onClose),
  });

  return (
    <FormSheet
      title={type ? 'Edit type' : 'New type'}
      form={form}
      submit={{ label: 'Save' }}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" placeholder="Deli counter" autoFocus={!type} />
      <ChipsField form={form} name="baseKind" label="Kind" options={KIND_OPTIONS} />
      <ToggleField
        form={form}
        name="sellByWeight"
        label="Sold by weight"
        hint="Customers can order part of a kilogram or a pound."
      />
      {type && (
        <ConfirmButton
          label="Delete type"
          question={`Delete ${type.name}?`}
          consequence="It will no longer be offered for new products."
          onPress={() => deleteType({ typeId: type.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
