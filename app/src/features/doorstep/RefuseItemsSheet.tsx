import { doorstepApi } from '@grocer/core/doorstep/api';
import type { Order } from '@grocer/core/orders/order';
import { formatQuantity, type Quantity } from '@grocer/core/quantity';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { showDone } from '../../data/toast';
import { Field } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { useField } from '../../ui/form/use-field';
import { useForm } from '../../ui/form/use-form';
import { Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { GoodsRow } from './GoodsRow';
import { useRefuseItems } from './queries';
import { ReasonField } from './ReasonField';

const REASONS = ['Damaged', 'Not fresh', 'Wrong item', 'Not wanted', 'No proof of age'];

export function RefuseItemsSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const refuseItems = useRefuseItems();
  const form = useForm({
    schema: doorstepApi.refuseItems.input,
    defaults: { lines: [], reason: '' },
    async onSubmit(values) {
      await refuseItems({ ...values, orderId: order.id });
      onClose();
      showDone('Taken off the bill');
    },
  });
  const { onChange, error } = useField(form, 'lines');
  const lines = useWatch({ control: form.control, name: 'lines' });
  const suppliedItems = order.items.filter(({ suppliedQty }) => suppliedQty > 0);

  function setRefusedQty(itemId: string, qty: Quantity): void {
    const otherLines = lines.filter((line) => line.itemId !== itemId);
    onChange(qty > 0 ? [...otherLines, { itemId, qty }] : otherLines);
  }

  return (
    <FormSheet
      title="What was refused?"
      form={form}
      submit={{ label: 'Take off the bill', large: true }}
      onClose={onClose}
    >
      <ReasonField form={form} name="reason" presets={REASONS} />
      <Field label="Items to take back" error={error}>
        <Stack gap="sm">
          {suppliedItems.map((item) => (
            <GoodsRow key={item.id} goods={item} qty={item.suppliedQty}>
              <Stepper
                collapsible
                filled
                label={item.name}
                value={lines.find(({ itemId }) => itemId === item.id)?.qty ?? 0}
                max={item.suppliedQty}
                step={item.sellByWeight ? item.suppliedQty : 1}
                formatValue={(qty) => formatQuantity(qty, item)}
                onChange={(qty) => setRefusedQty(item.id, qty)}
              />
            </GoodsRow>
          ))}
        </Stack>
      </Field>
    </FormSheet>
  );
}
