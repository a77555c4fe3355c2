import type { Product } from '@grocer/core/catalog/product';
import { addQuantities, formatQuantity } from '@grocer/core/quantity';
import type { BranchStock } from '@grocer/core/stock/api';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useStockLevel } from './queries';

export function StockSummary({ product, branchId }: { product: Product; branchId: string }): ReactElement {
  return (
    <Loaded query={useStockLevel(product.id, branchId)} skeleton={<Skeleton rows={1} height={80} />}>
      {(level) => (
        <Card>
          <Row justify="space-between" gap="md" wrap>
            {getFigures(level).map(({ label, qty }) => (
              <Stack
                key={label}
                gap="none"
                accessible
                role="group"
                aria-label={`${label}: ${formatQuantity(qty, product)}`}
              >
                <Text size="small" muted>
                  {label}
                </Text>
                <Text size="title" figures>
                  {formatQuantity(qty, product)}
                </Text>
              </Stack>
            ))}
          </Row>
        </Card>
      )}
    </Loaded>
  );
}

function getFigures({ stock, unpicked }: BranchStock): { label: string; qty: number }[] {
  return [
    { label: 'On the shelf', qty: addQuantities(stock, unpicked) },
    { label: 'To be picked', qty: unpicked },
    { label: 'Left to sell', qty: stock },
  ];
}
