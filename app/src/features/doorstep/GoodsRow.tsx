import type { OrderItem } from '@grocer/core/orders/order';
import { formatQuantity, type Quantity } from '@grocer/core/quantity';
import type { ReactElement, ReactNode } from 'react';
import { SplitRow } from '../../ui/SplitRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ProductPicture } from '../catalog/ProductPicture';

interface GoodsRowProps {
  goods: Pick<OrderItem, 'name' | 'unit' | 'sellByWeight' | 'image' | 'categoryIcon'>;
  qty: Quantity;
  detail?: string;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function GoodsRow({ goods, qty, detail, children }: GoodsRowProps): ReactElement {
  return (
    <Row gap="md">
      <ProductPicture image={goods.image} categoryIcon={goods.categoryIcon} />
      <SplitRow fill trailing={children}>
        <Text>
          {formatQuantity(qty, goods)} × {goods.name}
        </Text>
        {detail !== undefined && (
          <Text size="small" muted>
            {detail}
          </Text>
        )}
      </SplitRow>
    </Row>
  );
}
