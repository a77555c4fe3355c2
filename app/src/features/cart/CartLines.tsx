import type { PricedCart } from '@grocer/core/cart/price-cart';
import { getNetAmount } from '@grocer/core/checkout/discounts';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFormat } from '../../data/use-format';
import { RowGroup } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ProductPicture } from '../catalog/ProductPicture';
import { OfferPrice } from '../offers/OfferPrice';
import { CartStepper } from './CartStepper';
import { ItemPreferencesButton } from './ItemPreferencesButton';
import { MultibuyProgress } from './MultibuyProgress';

/** With less room than this, at a font scale of 1, the stepper wraps below the product. */
const MIN_PRODUCT_WIDTH = 150;

interface CartLinesProps {
  cart: PricedCart;
  /** Without it, the products are not links. */
  onOpenProduct?: ((productId: string) => void) | undefined;
}

export function CartLines({ cart, onOpenProduct }: CartLinesProps): ReactElement | null {
  if (cart.lines.length === 0) return null;
  return (
    <RowGroup>
      {cart.lines.map((line) => (
        <View key={line.id} role="group" aria-label={line.name}>
          <CartLineRow line={line} cart={cart} onOpenProduct={onOpenProduct} />
          <ItemPreferencesButton item={line} />
        </View>
      ))}
    </RowGroup>
  );
}

function CartLineRow({
  line,
  cart,
  onOpenProduct,
}: CartLinesProps & { line: PricedCart['lines'][number] }): ReactElement {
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
        {line.multibuy && <MultibuyProgress multibuy={line.multibuy} cart={cart} />}
      </Stack>
    </>
  );

  return (
    <Row pad="md" wrap justify="flex-end">
      {onOpenProduct ? (
        <Touchable role="link" onPress={() => onOpenProduct(line.id)} style={productStyle}>
          {summary}
        </Touchable>
      ) : (
        <View style={productStyle}>{summary}</View>
      )}
      <CartStepper product={line} variant="line" />
    </Row>
  );
}

const styles = StyleSheet.create({
  product: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
