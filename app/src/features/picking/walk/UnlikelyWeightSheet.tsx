import type { OrderItem } from '@grocer/core/orders/order';
import { formatQuantity, type Quantity } from '@grocer/core/quantity';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../ui/Confirm';

interface UnlikelyWeightSheetProps {
  weight: Quantity;
  expected: Pick<OrderItem, 'qty' | 'unit' | 'sellByWeight'>;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function UnlikelyWeightSheet({
  weight,
  expected,
  onConfirm,
  onClose,
}: UnlikelyWeightSheetProps): ReactElement {
  return (
    <ConfirmSheet
      question={`Is ${formatQuantity(weight, expected)} right?`}
      consequence={`That is much ${weight > expected.qty ? 'more' : 'less'} than the ${formatQuantity(expected.qty, expected)} needed.`}
      label="Yes, that's the weight"
      writes
      onPress={onConfirm}
      onClose={onClose}
    />
  );
}
