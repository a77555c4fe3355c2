import type { PricedCart } from '@grocer/core/cart/price-cart';
import { checkoutApi } from '@grocer/core/checkout/api';
import { useApi } from '../../data/use-api';
import { useGo } from '../../navigation/use-go';
import { useSubmitCart } from '../cart/use-submit-cart';
import type { CheckoutValues } from '../checkout/checkout-values';
import { getOrderArgs } from '../checkout/use-place-order';

export function usePlacePhoneOrder(): (values: CheckoutValues, cart: PricedCart) => Promise<void> {
  const call = useApi();
  const go = useGo();
  const submitCart = useSubmitCart(() => go.toTab('Orders', { screen: 'new' }));

  return (values, cart) =>
    submitCart(cart, async (options) => {
      const order = await call(checkoutApi.placePhoneOrder, getOrderArgs(values, cart), options);
      go.instead('Order', { orderId: order.id });
    });
}
