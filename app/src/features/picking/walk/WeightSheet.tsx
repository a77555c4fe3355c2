import { pickingApi } from '@grocer/core/picking/api';
import { getChargeableWeight, isAboveChargeableWeight, isUnlikelyWeight } from '@grocer/core/picking/weight';
import { formatQuantity, type Quantity } from '@grocer/core/quantity';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../../ui/Banner';
import { FormSheet } from '../../../ui/form/FormSheet';
import { useForm } from '../../../ui/form/use-form';
import { QuantityField } from '../../catalog/QuantityField';
import { usePickingAction } from '../queries';
import { UnlikelyWeightSheet } from './UnlikelyWeightSheet';
import type { LineSheetProps } from './sheet-types';

const weightSchema = z.object({ qty: pickingApi.pick.input.shape.qty.positive('Enter a weight above 0.') });

export function WeightSheet({
  line: { order, item },
  scannedWeight,
  onDone,
  onClose,
}: LineSheetProps & { scannedWeight: Quantity | undefined }): ReactElement {
  const pickItem = usePickingAction(pickingApi.pick);
  const [unlikelyWeight, setUnlikelyWeight] = useState<Quantity>();
  const saveWeight = (qty: Quantity): Promise<void> =>
    pickItem({ orderId: order.id, itemId: item.id, qty }).then(onDone);
  const form = useForm({
    schema: weightSchema,
    defaults: { qty: scannedWeight },
    onSubmit: async ({ qty }) => (isUnlikelyWeight(item, qty) ? setUnlikelyWeight(qty) : saveWeight(qty)),
  });
  const weight = weightSchema.safeParse(useWatch({ control: form.control })).data?.qty ?? 0;
  const chargeableText = formatQuantity(getChargeableWeight(item), item);

  return (
    <FormSheet
      title={`Weigh ${item.name}`}
      form={form}
      submit={{ label: 'Save weight', large: true }}
      onClose={onClose}
    >
      <QuantityField
        form={form}
        name="qty"
        label="Weight"
        hint={`Aim for ${formatQuantity(item.qty, item)}, and at most ${chargeableText}.`}
        product={item}
        autoFocus
      />
      {isAboveChargeableWeight(item, weight) && (
        <Banner
          title={`Only ${chargeableText} can be charged`}
          detail="Take some off, or the customer gets the rest free."
        />
      )}
      {unlikelyWeight !== undefined && (
        <UnlikelyWeightSheet
          weight={unlikelyWeight}
          expected={item}
          onConfirm={() => saveWeight(unlikelyWeight)}
          onClose={() => setUnlikelyWeight(undefined)}
        />
      )}
    </FormSheet>
  );
}
