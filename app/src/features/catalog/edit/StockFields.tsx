import type { Product } from '@grocer/core/catalog/product';
import type { ReactElement } from 'react';
import { useStore } from '../../../data/current-store';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { Card, Section } from '../../../ui/Card';
import { NumberField } from '../../../ui/form/NumberField';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { StockBadge } from '../StockBadge';
import { useStockBranch } from '../StockBranch';
import type { ProductForm } from './product-form';

interface StockFieldsProps {
  form: ProductForm;
  branchId: string;
  product: Product | undefined;
  hasBundleType: boolean;
  unit: string | undefined;
}

export function StockFields({
  form,
  branchId,
  product,
  hasBundleType,
  unit,
}: StockFieldsProps): ReactElement {
  const go = useGo();
  const branch = useStockBranch(branchId);
  const hasSeveralBranches = useStore().store.branches.length > 1;

  return (
    <Section title={hasSeveralBranches ? `Stock at ${branch.name}` : 'Stock'}>
      <Card gap="lg">
        {product && (
          <Row justify="space-between" wrap>
            <StockBadge product={product} />
            {!hasBundleType && (
              <Button
                label="Adjust stock"
                kind="soft"
                onPress={() => go.to('ProductStock', { productId: product.id, branchId })}
              />
            )}
          </Row>
        )}
        {hasBundleType && (
          <Text size="small" muted>
            A bundle's stock comes from the products in it.
          </Text>
        )}
        {!product && !hasBundleType && (
          <NumberField form={form} name="stock" label="Opening stock" placeholder="0" unit={unit} />
        )}
        <NumberField
          form={form}
          name="lowStock"
          label="Low stock at"
          placeholder="0"
          unit={unit}
          hint="At this level or below, it is listed as low."
        />
      </Card>
    </Section>
  );
}
