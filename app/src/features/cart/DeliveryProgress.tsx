import type { PricedCart } from '@grocer/core/cart/price-cart';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../data/use-format';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

/** Progress towards the minimum order, and after that towards free delivery. */
export function DeliveryProgress({ cart }: { cart: PricedCart }): ReactElement | null {
  const theme = useTheme();
  const format = useFormat();
  const isBelowMinimum = cart.amountToMinimum > 0;
  const remaining = isBelowMinimum ? cart.amountToMinimum : cart.amountToFreeDelivery;
  if (remaining === null) return null;

  const tone = isBelowMinimum ? 'amber' : 'green';
  const goal = isBelowMinimum ? 'to reach the minimum order' : 'for free delivery';
  const percent = remaining === 0 ? 100 : (100 * cart.subtotal) / (cart.subtotal + remaining);

  return (
    <Card pad="md">
      <Row gap="md">
        <IconTile icon={Bike} tone={tone} />
        <Stack fill gap="sm">
          <Text size="small" bold>
            {remaining === 0 ? 'Your delivery is free' : `Add ${format.money(remaining)} ${goal}`}
          </Text>
          <View aria-hidden style={[styles.bar, { backgroundColor: theme.sunken }]}>
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.tones[tone].ink }]} />
          </View>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: space.xs },
});
