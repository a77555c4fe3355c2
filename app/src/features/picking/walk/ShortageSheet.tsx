import { pickingApi } from '@grocer/core/picking/api';
import type { WalkLine } from '@grocer/core/picking/walk';
import { formatQuantity } from '@grocer/core/quantity';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Field } from '../../../ui/form/Field';
import { FormSheet } from '../../../ui/form/FormSheet';
import { MultiChipsField } from '../../../ui/form/MultiChipsField';
import { ToggleField } from '../../../ui/form/ToggleField';
import { useField } from '../../../ui/form/use-field';
import { type Form, useForm } from '../../../ui/form/use-form';
import { Stepper } from '../../../ui/Stepper';
import { QuantityField } from '../../catalog/QuantityField';
import { usePickingAction } from '../queries';
import type { LineSheetProps } from './sheet-types';

interface ShortageFieldProps {
  form: Form<z.input<typeof pickingApi.pick.input>>;
  line: WalkLine;
}

export function ShortageSheet({ line, onDone, onClose }: LineSheetProps): ReactElement {
  const pickItem = usePickingAction(pickingApi.pick);
  const { order, item } = line;
  const isBundle = item.components.length > 0;
  const form = useForm({
    schema: pickingApi.pick.input.refine(({ qty }) => qty < item.qty, {
      error: `Enter less than the ${formatQuantity(item.qty, item)} ordered.`,
      path: ['qty'],
    }),
    defaults: { qty: 0, missingProductIds: isBundle ? [] : [item.productId], markSoldOut: true },
    onSubmit: (values) => pickItem({ ...values, orderId: order.id, itemId: item.id }).then(onDone),
  });
  const foundQty = useWatch({ control: form.control, name: 'qty' });

  return (
    <FormSheet
      title={item.name}
      form={form}
      submit={{ label: foundQty === 0 ? 'Mark as missing' : 'Mark as short', large: true }}
      onClose={onClose}
    >
      <FoundQuantityField form={form} line={line} />
      {isBundle && (
        <MultiChipsField
          form={form}
          name="missingProductIds"
          label="What ran out?"
          hint="Put the other parts of an incomplete bundle back on the shelf."
          options={line.components.map(({ productId, name }) => ({ value: productId, label: name }))}
          large
        />
      )}
      <ToggleField
        form={form}
        name="markSoldOut"
        label="There is no more in the shop"
        hint="Shows it as sold out until more comes in."
      />
    </FormSheet>
  );
}

function FoundQuantityField({ form, line: { item } }: ShortageFieldProps): ReactElement | null {
  const { value, onChange } = useField(form, 'qty');
  const label = `Found, out of ${formatQuantity(item.qty, item)}`;
  if (item.sellByWeight) return <QuantityField form={form} name="qty" label={label} product={item} />;
  if (item.qty === 1) return null;
  return (
    <Field label={label}>
      <Stepper large label="found" value={Number(value)} max={item.qty - 1} onChange={onChange} />
    </Field>
  );
}
