import type { Product } from '@grocer/core/catalog/product';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberField } from '../../ui/form/NumberField';
import type { FieldProps } from '../../ui/form/use-field';

interface QuantityFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  product: Pick<Product, 'unit' | 'sellByWeight'>;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** A quantity of `product`. The unit is shown only for goods sold by weight. */
export function QuantityField<Values extends FieldValues>({
  product,
  ...field
}: QuantityFieldProps<Values>): ReactElement {
  return <NumberField {...field} unit={product.sellByWeight ? product.unit : undefined} />;
}
