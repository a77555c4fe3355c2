import type { PricedCart } from '@grocer/core/cart/price-cart';
import { checkoutApi } from '@grocer/core/checkout/api';
import type { Args } from '@grocer/core/endpoint';
import { showNotice } from '../../data/toast';
import { useApi } from '../../data/use-api';
import { useGo } from '../../navigation/use-go';
import { useSetCurrentAddress } from '../address-book/queries';
import { useSetCollectionBranch } from '../address-book/use-device-destination';
import { RETURN_TARGET } from '../cards/payment-page';
import { getRequestedItems, useSubmitCart } from '../cart/use-submit-cart';
import { useOpenPurchase } from '../purchases/use-open-purchase';
import type { CheckoutValues } from './checkout-values';

export function getOrderArgs(values: CheckoutValues, cart: PricedCart): Args<typeof checkoutApi.placeOrder> {
  return {
    ...values,
    items: getRequestedItems(cart),
    discountCode: cart.discountCode ?? undefined,
    expectedTotal: cart.total,
  };
}

export function usePlaceOrder(): (values: CheckoutValues, cart: PricedCart) => Promise<void> {
  const call = useApi();
  const go = useGo();
  const openPurchase = useOpenPurchase();
  const setCurrentAddress = useSetCurrentAddress();
  const setCollectionBranch = useSetCollectionBranch();
  const submitCart = useSubmitCart(() => go.toTab('Purchases'));

  function saveDestination(values: CheckoutValues): Promise<unknown> {
    if (values.fulfilment === 'collection') return setCollectionBranch(values.collectionBranchId);
    const { address, lat, lng, doorNote } = values;
    return setCurrentAddress({ address, lat, lng, doorNote });
  }

  return (values, cart) =>
    submitCart(cart, async (options) => {
      const args = { ...getOrderArgs(values, cart), returnTo: RETURN_TARGET };
      const order = await call(checkoutApi.placeOrder, args, options);
      openPurchase(order.id);
      saveDestination(values).catch(() => showNotice("We couldn't save the address for next time."));
    });
}
