import type { Product } from '@grocer/core/catalog/product';
import { stockApi } from '@grocer/core/stock/api';
import { MOVE_REASON_LABELS } from '@grocer/core/stock/move-reasons';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet } from '../../ui/form/FormSheet';
import { ChipsField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { QuantityField } from '../catalog/QuantityField';
import { useAdjustStock } from './queries';

// The sign comes from the direction, because a phone's decimal keypad has no minus key.
const DIRECTIONS = {
  add: { title: 'Add stock', sign: 1, reasons: ['restock', 'correction'] },
  remove: { title: 'Remove stock', sign: -1, reasons: ['waste', 'correction'] },
} as const;

const { shape } = stockApi.adjust.input;
const schema = z.object({ ...shape, delta: shape.delta.positive('Enter a quantity above 0.') });

interface AdjustStockSheetProps {
  product: Product;
  branchId: string;
  direction: keyof typeof DIRECTIONS;
  onClose: () => void;
}

export function AdjustStockSheet({
  product,
  branchId,
  direction,
  onClose,
}: AdjustStockSheetProps): ReactElement {
  const { title, sign, reasons } = DIRECTIONS[direction];
  const adjustStock = useAdjustStock();
  const form = useForm({
    schema,
    defaults: { delta: undefined, reason: reasons[0], note: '' },
    onSubmit: ({ delta, ...fields }) =>
      adjustStock({ ...fields, productId: product.id, branchId, delta: sign * delta }).then(onClose),
  });

  return (
    <FormSheet title={title} form={form} submit={{ label: title }} onClose={onClose}>
      <QuantityField form={form} name="delta" label="Quantity" product={product} autoFocus />
      <ChipsField
        form={form}
        name="reason"
        label="Reason"
        options={reasons.map((value) => ({ value, label: MOVE_REASON_LABELS[value] }))}
      />
      <TextField form={form} name="note" label="Note (optional)" />
    </FormSheet>
  );
}
