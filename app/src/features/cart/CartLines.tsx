import type { PricedCart } from '@grocer/core/cart/price-cart';
import { getNetAmount } from '@grocer/core/checkout/discounts';
import { sum } from '@grocer/core/decimal';
import type { Multibuy } from '@grocer/core/offers/offer-index';
import type { Quantity } from '@grocer/core/quantity';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFormat } from '../../data/use-format';
import { RowGroup } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ProductPicture } from '../catalog/ProductPicture';
import { useOpenProduct } from '../catalog/use-open-product';
import { OfferPrice } from '../offers/OfferPrice';
import { CartStepper } from './CartStepper';
import { ItemPreferencesButton } from './ItemPreferencesButton';
import { MultibuyProgress } from './MultibuyProgress';

/** With less room than this, at a font scale of 1, the stepper wraps below the product. */
const MIN_PRODUCT_WIDTH = 150;

interface CartLinesProps {
  cart: PricedCart;
  hasProductLinks?: boolean;
}

export function CartLines({ cart: { lines }, hasProductLinks = false }: CartLinesProps): ReactElement | null {
  if (lines.length === 0) return null;
  const getMultibuyQty = (multibuy: Multibuy): Quantity =>
    sum(lines.filter((line) => line.multibuy === multibuy).map((line) => line.qty));
  return (
    <RowGroup>
      {lines.map((line) => (
        <MemoizedCartLineRow
          key={line.id}
          line={line}
          multibuyQty={line.multibuy ? getMultibuyQty(line.multibuy) : 0}
          isLink={hasProductLinks}
        />
      ))}
    </RowGroup>
  );
}

interface CartLineRowProps {
  line: PricedCart['lines'][number];
  /** The cart's total quantity of the products in `line.multibuy`. */
  multibuyQty: Quantity;
  isLink: boolean;
}

// Props are compared by value, because pricing the cart creates a new object for every line.
const MemoizedCartLineRow = memo(
  CartLineRow,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

function CartLineRow({ line, multibuyQty, isLink }: CartLineRowProps): ReactElement {
  const openProduct = useOpenProduct();
  const format = useFormat();
  const productStyle = [styles.product, { flexBasis: MIN_PRODUCT_WIDTH * useWindowDimensions().fontScale }];
  const offerDiscounts = line.discounts.filter((discount) => !discount.isCode);
  const unitPrice = format.unitPrice({ ...line, price: line.currentPrice });

  const summary = (
    <>
      <ProductPicture image={line.images[0]} categoryIcon={line.categoryIcon} width={56} />
      <Stack fill gap="none">
        <Text size="small" numberOfLines={2}>
          {line.name}
        </Text>
        <OfferPrice price={getNetAmount(line.amount, offerDiscounts)} regularPrice={line.amount} />
        {line.qty !== 1 && (
          <Text size="caption" muted>
            {line.sellByWeight ? unitPrice : `${unitPrice} each`}
          </Text>
        )}
        {line.multibuy && <MultibuyProgress multibuy={line.multibuy} cartQty={multibuyQty} />}
      </Stack>
    </>
  );

  return (
    <View role="group" aria-label={line.name}>
      <Row pad="md" wrap justify="flex-end">
        {isLink ? (
          <Touchable role="link" onPress={() => openProduct(line)} style={productStyle}>
            {summary}
          </Touchable>
        ) : (
          <View style={productStyle}>{summary}</View>
        )}
        <CartStepper product={line} variant="line" />
      </Row>
      <ItemPreferencesButton item={line} />
    </View>
  );
}

const styles = StyleSheet.create({
  product: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
