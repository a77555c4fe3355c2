import type { PricedCart } from '@grocer/core/cart/price-cart';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { OrderTotals } from '../payments/OrderTotals';
import { CartDiscountCode } from './CartDiscountCode';
import { AgeCheckNotice } from './RuleNotices';
import type { DeliveryArea } from './use-delivery-area';

export function CartTotals({ cart, area }: { cart: PricedCart; area: DeliveryArea }): ReactElement {
  const totals = { ...cart, fulfilment: area.fulfilment };
  return (
    <Stack gap="sm">
      <AgeCheckNotice minimumAge={cart.minimumAge} />
      <CartDiscountCode cart={cart} />
      <Card>
        <OrderTotals totals={totals} />
      </Card>
      {!area.hasExactTerms && (
        <Text size="small" muted align="center">
          The delivery fee and the minimum order depend on your address.
        </Text>
      )}
    </Stack>
  );
}
