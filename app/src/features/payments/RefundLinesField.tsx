import type { BillLine } from '@grocer/core/billing/bill-line';
import type { OrderItem } from '@grocer/core/orders/order';
import type { paymentsApi } from '@grocer/core/payments/api';
import { formatQuantity, type Quantity } from '@grocer/core/quantity';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useFormat } from '../../data/use-format';
import { Field } from '../../ui/form/Field';
import { useField } from '../../ui/form/use-field';
import type { Form } from '../../ui/form/use-form';
import { IconTile } from '../../ui/IconTile';
import { Row, Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { ProductPicture } from '../catalog/ProductPicture';

const PICTURE_WIDTH = 48;

export type RefundValues = z.input<typeof paymentsApi.refund.input>;

interface RefundLinesFieldProps {
  form: Form<RefundValues>;
  refundableLines: BillLine[];
  orderItems: OrderItem[];
}

export function RefundLinesField({ form, refundableLines, orderItems }: RefundLinesFieldProps): ReactElement {
  const format = useFormat();
  const { onChange, error } = useField(form, 'lines');
  const selections = useWatch({ control: form.control, name: 'lines' }) ?? [];

  function setQuantity({ itemId }: BillLine, qty: Quantity): void {
    const otherSelections = selections.filter((selection) => selection.itemId !== itemId);
    onChange(qty > 0 ? [...otherSelections, { itemId, qty }] : otherSelections);
  }

  return (
    <Field label="Items to refund" error={error}>
      <Stack gap="sm">
        {refundableLines.map((line) => (
          <Row key={line.itemId ?? 'fee'} gap="md">
            <LinePicture item={orderItems.find(({ id }) => id === line.itemId)} />
            <Stack fill gap="none">
              <Text>{line.name}</Text>
              <Text size="small" muted>
                {!line.isFee && `${formatQuantity(line.qty, line)} for `}
                {format.money(line.total)}
              </Text>
            </Stack>
            <Stepper
              collapsible
              label={line.name}
              value={selections.find(({ itemId }) => itemId === line.itemId)?.qty ?? 0}
              max={line.qty}
              step={line.sellByWeight ? line.qty : 1}
              formatValue={(qty) => formatQuantity(qty, line)}
              onChange={(qty) => setQuantity(line, qty)}
            />
          </Row>
        ))}
      </Stack>
    </Field>
  );
}

/** `item` is undefined for a fee. */
function LinePicture({ item }: { item: OrderItem | undefined }): ReactElement {
  if (!item) return <IconTile icon={ReceiptText} size={PICTURE_WIDTH} />;
  return <ProductPicture image={item.image} categoryIcon={item.categoryIcon} width={PICTURE_WIDTH} />;
}
