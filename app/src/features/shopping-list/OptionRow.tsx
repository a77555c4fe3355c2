import { formatQuantity } from '@grocer/core/quantity';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { ListOption } from '@grocer/core/shopping-list/api';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import { SplitRow } from '../../ui/SplitRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ProductPicture } from '../catalog/ProductPicture';
import { useProductOffers } from '../offers/RunningOffersProvider';
import { describeSize } from '../shop/describe-size';
import { Price } from '../shop/Price';

export function OptionRow({
  option: { product, qty },
  onPress,
}: {
  option: ListOption;
  onPress: () => void;
}): ReactElement {
  const isSoldOut = product.stock <= 0;
  return (
    <Touchable disabled={isSoldOut} onPress={onPress}>
      <Row pad="md">
        <ProductSummary
          product={product}
          trailing={
            isSoldOut ? (
              <Badge label="Sold out" />
            ) : (
              <Badge label={formatQuantity(qty, product)} icon={Plus} />
            )
          }
        />
      </Row>
    </Touchable>
  );
}

export function ProductSummary({
  product,
  trailing,
}: {
  product: ShopProduct;
  trailing: ReactNode;
}): ReactElement {
  const format = useFormat();
  const { currentPrice } = useProductOffers(product);
  return (
    <Row fill gap="md">
      <ProductPicture image={product.images[0]} categoryIcon={product.categoryIcon} width={56} />
      <SplitRow fill trailing={trailing}>
        <Text size="small" numberOfLines={2}>
          {product.name}
        </Text>
        <Price product={product} />
        <Text size="caption" muted numberOfLines={1}>
          {describeSize({ ...product, price: currentPrice }, format)}
        </Text>
      </SplitRow>
    </Row>
  );
}
