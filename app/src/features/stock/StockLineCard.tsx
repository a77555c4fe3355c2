import type { Product } from '@grocer/core/catalog/product';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/form/DateTimeField';
import { FieldRow } from '../../ui/form/FieldRow';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { describeProduct } from '../catalog/describe-product';
import { ProductPicture } from '../catalog/ProductPicture';
import { QuantityField } from '../catalog/QuantityField';
import type { StockLinesForm } from './use-stock-lines-form';

interface StockLineCardProps {
  form: StockLinesForm;
  index: number;
  product: Product;
  hasUseBy: boolean;
  onQuantitySubmit: () => void;
  onRemove: () => void;
}

export function StockLineCard({
  form,
  index,
  product,
  hasUseBy,
  onQuantitySubmit,
  onRemove,
}: StockLineCardProps): ReactElement {
  const format = useFormat();
  return (
    <Card pad="md" gap="sm" role="group" aria-label={product.name}>
      <Row gap="md">
        <ProductPicture image={product.images[0]} categoryIcon={product.categoryIcon} width={40} />
        <Stack fill gap="none">
          <Text bold>{product.name}</Text>
          <Text size="small" muted>
            {describeProduct(product)}
          </Text>
        </Stack>
        <Button label={`Remove ${product.name}`} kind="plain" icon={X} iconOnly onPress={onRemove} />
      </Row>
      <FieldRow>
        <QuantityField
          form={form}
          name={`items.${index}.qty`}
          label="Quantity"
          product={product}
          onSubmitEditing={onQuantitySubmit}
        />
        {hasUseBy && (
          <DateField
            form={form}
            name={`items.${index}.useBy`}
            label="Use by (optional)"
            min={format.today()}
          />
        )}
      </FieldRow>
    </Card>
  );
}
