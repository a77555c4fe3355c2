import type { Product } from '@grocer/core/catalog/product';
import { formatQuantity } from '@grocer/core/quantity';
import { stockStatus } from '@grocer/core/stock/stock-status';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { useLiveStock } from './use-live-stock';

export function StockBadge({ product }: { product: Product }): ReactElement {
  const { stock, lowStock = 0 } = useLiveStock(product);
  const quantity = formatQuantity(Math.abs(stock), product);
  switch (stockStatus(stock, lowStock)) {
    case 'in':
      return <Badge label={`${quantity} in stock`} />;
    case 'low':
      return <Badge tone="amber" label={`Low: ${quantity} left`} />;
    case 'out':
      return <Badge tone="red" label={stock < 0 ? `${quantity} short` : 'Out of stock'} />;
  }
}
