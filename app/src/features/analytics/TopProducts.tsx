import type { TopProduct } from '@grocer/core/analytics/api';
import { formatQuantity } from '@grocer/core/quantity';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { RowGroup, Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { ProductPicture } from '../catalog/ProductPicture';

interface TopProductsProps {
  products: TopProduct[];
  branchId: string | undefined;
}

export function TopProducts({ products, branchId }: TopProductsProps): ReactElement {
  const go = useGo();
  const format = useFormat();
  return (
    <Section
      title="Top products"
      action={
        <Text size="small" muted>
          By sales, before refunds
        </Text>
      }
    >
      <RowGroup>
        {products.length === 0 && (
          <ListRow title="Nothing delivered yet" subtitle="A product counts once its order is delivered." />
        )}
        {products.map(({ productId, ...product }) => (
          <ListRow
            key={productId}
            title={product.name}
            subtitle={`${formatQuantity(product.qty, product)} sold`}
            leading={<ProductPicture image={product.image} categoryIcon={product.categoryIcon} />}
            trailing={
              <Text bold figures>
                {format.money(product.amount)}
              </Text>
            }
            onPress={product.archived ? undefined : () => go.to('EditProduct', { productId, branchId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
