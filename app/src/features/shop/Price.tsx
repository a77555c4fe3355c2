import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Row } from '../../ui/Stack';
import { Text, type TextProps } from '../../ui/Text';

export function Price({ product, size }: { product: ShopProduct } & Pick<TextProps, 'size'>): ReactElement {
  return (
    <Row gap="none" align="baseline">
      <Text size={size} bold figures>
        {useFormat().money(product.price)}
      </Text>
      {product.sellByWeight && (
        <Text size="small" muted>
          /{product.unit}
        </Text>
      )}
    </Row>
  );
}
