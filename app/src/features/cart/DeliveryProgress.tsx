import type { PricedCart } from '@grocer/core/cart/price-cart';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Progress towards the minimum order, and after that towards free delivery. */
export function DeliveryProgress({ cart }: { cart: PricedCart }): ReactElement | null {
  const format = useFormat();
  const isBelowMinimum = cart.amountToMinimum > 0;
  const remaining = isBelowMinimum ? cart.amountToMinimum : cart.amountToFreeDelivery;
  if (remaining === null) return null;

  const tone = isBelowMinimum ? 'amber' : 'green';
  const goal = isBelowMinimum ? 'to reach the minimum order' : 'for free delivery';
  const fraction = remaining === 0 ? 1 : cart.subtotal / (cart.subtotal + remaining);

  return (
    <Card pad="md">
      <Row gap="md">
        <IconTile icon={Bike} tone={tone} />
        <Stack fill gap="sm">
          <Text size="small" bold>
            {remaining === 0 ? 'Your delivery is free' : `Add ${format.money(remaining)} ${goal}`}
          </Text>
          <ProgressBar fraction={fraction} tone={tone} />
        </Stack>
      </Row>
    </Card>
  );
}
