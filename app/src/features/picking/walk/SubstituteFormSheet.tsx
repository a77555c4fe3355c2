import type { Product } from '@grocer/core/catalog/product';
import { pickingApi } from '@grocer/core/picking/api';
import { formatItem } from '@grocer/core/picking/item-changes';
import { getMissingQty, getNewAllergens, isSameMeasure } from '@grocer/core/picking/substitutes';
import { isUnlikelyWeight } from '@grocer/core/picking/weight';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormSheet } from '../../../ui/form/FormSheet';
import { ToggleField } from '../../../ui/form/ToggleField';
import { useForm } from '../../../ui/form/use-form';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { ProductPicture } from '../../catalog/ProductPicture';
import { QuantityField } from '../../catalog/QuantityField';
import { AllergenWarning } from '../AllergenWarning';
import { usePickingAction } from '../queries';
import { UnlikelyWeightSheet } from './UnlikelyWeightSheet';
import type { LineSheetProps } from './sheet-types';

type SubstituteValues = z.output<typeof pickingApi.addSubstitute.input>;

export function SubstituteFormSheet({
  line,
  product,
  onDone,
  onClose,
}: LineSheetProps & { product: Product }): ReactElement {
  const addSubstitute = usePickingAction(pickingApi.addSubstitute);
  const [unlikelyValues, setUnlikelyValues] = useState<SubstituteValues>();
  const { order, item } = line;
  const shortage = { ...item, qty: getMissingQty(item) };
  const isComparable = isSameMeasure(item, product);
  const newAllergens = getNewAllergens(line.product.containedAllergens, product.containedAllergens);
  const defaultCount = isComparable ? shortage.qty : 1;

  const saveSubstitute = (values: SubstituteValues): Promise<void> =>
    addSubstitute({ ...values, orderId: order.id, itemId: item.id }).then(onDone);
  const form = useForm({
    schema: pickingApi.addSubstitute.input,
    defaults: {
      productId: product.id,
      qty: product.sellByWeight ? undefined : defaultCount,
      replacesAll: false,
      acceptNewAllergens: newAllergens.length > 0,
    },
    async onSubmit(values) {
      if (product.sellByWeight && isComparable && isUnlikelyWeight(shortage, values.qty))
        setUnlikelyValues(values);
      else await saveSubstitute(values);
    },
  });
  const qty = useWatch({ control: form.control, name: 'qty' });
  const submit =
    newAllergens.length > 0
      ? ({ label: 'Substitute anyway', kind: 'danger' } as const)
      : { label: 'Add substitute' };

  return (
    <FormSheet title={product.name} form={form} submit={{ ...submit, large: true }} onClose={onClose}>
      <Row gap="md">
        <ProductPicture image={product.images[0]} categoryIcon={product.categoryIcon} width={64} />
        <Text muted>
          Instead of {formatItem(shortage.qty, item)}. The customer pays no more than for what it replaces.
        </Text>
      </Row>
      <AllergenWarning newAllergens={newAllergens} replacedName={item.name} />
      <QuantityField
        form={form}
        name="qty"
        label={product.sellByWeight ? 'Weight' : 'Quantity'}
        product={product}
        autoFocus={product.sellByWeight}
      />
      {isComparable && !product.sellByWeight && qty < shortage.qty && (
        <ToggleField
          form={form}
          name="replacesAll"
          label={`This makes up for all ${shortage.qty}`}
          hint="For example, one large pack for two small ones."
        />
      )}
      {unlikelyValues && (
        <UnlikelyWeightSheet
          weight={unlikelyValues.qty}
          expected={shortage}
          onConfirm={() => saveSubstitute(unlikelyValues)}
          onClose={() => setUnlikelyValues(undefined)}
        />
      )}
    </FormSheet>
  );
}
