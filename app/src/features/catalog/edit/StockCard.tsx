import { isBundle } from '@grocer/core/catalog/kinds';
import type { Product } from '@grocer/core/catalog/product';
import type { ReactElement } from 'react';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { SplitRow } from '../../../ui/SplitRow';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { StockBadge } from '../StockBadge';
import { useStockBranch } from '../StockBranch';

export function StockCard({ product }: { product: Product }): ReactElement {
  const go = useGo();
  const branch = useStockBranch(product.branchId);
  return (
    <Card>
      <SplitRow
        trailing={
          !isBundle(product) && (
            <Button
              label="Adjust stock"
              kind="soft"
              onPress={() => go.to('ProductStock', { productId: product.id, branchId: branch.id })}
            />
          )
        }
      >
        <Stack gap="xs" align="flex-start">
          <Text size="small" muted>
            At {branch.name}
            {isBundle(product) && ', from the products in it'}
          </Text>
          <StockBadge product={product} />
        </Stack>
      </SplitRow>
    </Card>
  );
}
