import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CartStepper } from '../cart/CartStepper';
import { ProductPicture } from '../catalog/ProductPicture';
import { useLiveStock } from '../catalog/use-live-stock';
import { useOpenProduct } from '../catalog/use-open-product';
import { OfferBadges } from '../offers/OfferBadges';
import { useProductOffers } from '../offers/RunningOffersProvider';
import { describeSize } from './describe-size';
import { Price } from './Price';

const PICTURE_WIDTHS = { grid: '100%', list: 72 } as const;
const SOLD_OUT_STYLE = { opacity: 0.4 };

/** A tile or a row, as the store's layout says. */
export const ProductCard = memo(function ProductCard({ product }: { product: ShopProduct }): ReactElement {
  const openProduct = useOpenProduct();
  const format = useFormat();
  const { productView } = useStore().store.layout;
  const styles = productView === 'grid' ? gridStyles : listStyles;
  const isSoldOut = useLiveStock(product).stock <= 0;
  const offers = useProductOffers(product);
  const badges = <OfferBadges offers={offers} regularPrice={product.price} style={styles.badges} />;

  return (
    <Card role="article" aria-label={product.name} pad="none" gap="none" style={styles.card}>
      <Touchable role="link" onPress={() => openProduct(product)} style={styles.link}>
        <View style={isSoldOut && SOLD_OUT_STYLE}>
          <ProductPicture
            image={product.images[0]}
            categoryIcon={product.categoryIcon}
            width={PICTURE_WIDTHS[productView]}
          />
        </View>
        {productView === 'grid' && badges}
        <View style={styles.details}>
          {productView === 'list' && badges}
          <Price product={product} />
          <Text size="small" numberOfLines={2}>
            {product.name}
          </Text>
          <Text size="caption" muted numberOfLines={1}>
            {describeSize({ ...product, price: offers.currentPrice }, format)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.stepper}>
        <CartStepper product={product} variant="card" />
      </View>
    </Card>
  );
});

const gridStyles = StyleSheet.create({
  card: { flexGrow: 1 },
  link: { flexGrow: 1, padding: space.xs },
  details: { gap: 2, padding: space.sm },
  badges: { position: 'absolute', top: space.sm, start: space.sm, end: space.sm },
  // Covers the square picture, so that the stepper sits in the picture's bottom corner.
  stepper: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    padding: space.sm,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});

const listStyles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  details: { flex: 1 },
  badges: { marginBottom: space.xs },
  stepper: { paddingEnd: space.md },
});
