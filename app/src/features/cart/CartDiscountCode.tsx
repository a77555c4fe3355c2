import type { PricedCart } from '@grocer/core/cart/price-cart';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { Text } from '../../ui/Text';
import { DiscountCodeField } from '../offers/DiscountCodeField';
import { useRunningOffers } from '../offers/RunningOffersProvider';
import { useCart } from './cart-store';
import { useCartPricing } from './CartPricingProvider';

export function CartDiscountCode({ cart }: { cart: PricedCart }): ReactElement {
  const isGuest = useStore().userId === null;
  const { acceptsCodes } = useRunningOffers();
  const { codeError, isPhoneOrder } = useCartPricing();
  const { discountCode, setDiscountCode } = useCart((state) => state);

  // Checking a code needs an account, which is what its limits and its guesses are counted against.
  if (isGuest && acceptsCodes) {
    return (
      <Text size="small" muted align="center">
        Have a discount code? Add it at checkout.
      </Text>
    );
  }
  return (
    <DiscountCodeField
      code={discountCode}
      isPhoneOrder={isPhoneOrder}
      amountToMinimum={cart.amountToCodeMinimum}
      errorMessage={codeError?.message}
      onChange={(terms) => setDiscountCode(terms?.code)}
    />
  );
}
