import type { PricedCart } from '@grocer/core/cart/price-cart';
import { getNetAmount } from '@grocer/core/checkout/discounts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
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

export function CartLines({ cart }: { cart: PricedCart }): ReactElement | null {
  if (cart.lines.length === 0) return null;
  return (
    <RowGroup>
      {cart.lines.map((line) => (
        <View key={line.id} role="group" aria-label={line.name}>
          <CartLineRow line={line} cart={cart} />
          <ItemPreferencesButton item={line} />
        </View>
      ))}
    </RowGroup>
  );
}

function CartLineRow({ line, cart }: { line: PricedCart['lines'][number]; cart: PricedCart }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const offerDiscounts = line.discounts.filter((discount) => !discount.isCode);
  const unitPrice = `${format.money(line.currentPrice)}${line.sellByWeight ? `/${line.unit}` : ' each'}`;

  return (
    <Row pad="md">
      <Touchable
        role="link"
        onPress={() => go.to('ShopProduct', { productId: line.id })}
        style={styles.product}
      >
        <ProductPicture image={line.images[0]} categoryIcon={line.categoryIcon} width={56} />
        <Stack fill gap="none">
          <Text size="small" numberOfLines={2}>
            {line.name}
          </Text>
          <OfferPrice price={getNetAmount(line.amount, offerDiscounts)} regularPrice={line.amount} />
          {line.qty !== 1 && (
            <Text size="caption" muted>
              {unitPrice}
            </Text>
          )}
          {line.multibuy && <MultibuyProgress multibuy={line.multibuy} cart={cart} />}
        </Stack>
      </Touchable>
      <CartStepper product={line} variant="line" />
    </Row>
  );
}

const styles = StyleSheet.create({
  product: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
