import type { PricedCart } from '@grocer/core/cart/price-cart';
import { checkoutApi } from '@grocer/core/checkout/api';
import type { Order } from '@grocer/core/orders/order';
import { Refusal } from '@grocer/core/refusal';
import { markStale } from '../../data/live';
import { showNotice } from '../../data/toast';
import { useApi } from '../../data/use-api';
import { useGo } from '../../navigation/use-go';
import { useSetCurrentAddress } from '../address-book/queries';
import { useSetCollectionBranch } from '../address-book/use-device-destination';
import { RETURN_TARGET } from '../cards/payment-page';
import { useCart } from '../cart/cart-store';
import { useOpenPurchase } from '../purchases/use-open-purchase';
import type { CheckoutValues } from './checkout-values';

/** Every attempt for one cart sends the same idempotency key, so a retry never creates a second order. */
export function usePlaceOrder(): (values: CheckoutValues, cart: PricedCart) => Promise<void> {
  const call = useApi();
  const go = useGo();
  const openPurchase = useOpenPurchase();
  const setCurrentAddress = useSetCurrentAddress();
  const setCollectionBranch = useSetCollectionBranch();
  const { checkoutKey, renewCheckoutKey, applyChanges, setDiscountCode } = useCart((state) => state);

  function saveDestination(values: CheckoutValues): Promise<unknown> {
    if (values.fulfilment === 'collection') return setCollectionBranch(values.collectionBranchId);
    const { address, lat, lng, doorNote } = values;
    return setCurrentAddress({ address, lat, lng, doorNote });
  }

  function finishCheckout(order: Order, values: CheckoutValues): void {
    openPurchase(order.id);
    applyChanges(order.items.map(({ productId, name }) => ({ productId, name, qty: 0 })));
    setDiscountCode(undefined);
    renewCheckoutKey();
    markStale('orders');
    saveDestination(values).catch(() => showNotice("We couldn't save the address for next time."));
  }

  /** An earlier attempt succeeded without a response, and the customer has edited the order since. */
  function showEarlierOrder(): void {
    renewCheckoutKey();
    go.toTab('Purchases');
    showNotice('Your earlier order did go through. Check it before you order again.');
  }

  return async (values, cart) => {
    const items = cart.lines.map(({ productId, qty, allowSubstitute, pickerNote }) => ({
      productId,
      qty,
      allowSubstitute,
      pickerNote,
    }));
    const request = {
      ...values,
      items,
      discountCode: cart.discountCode ?? undefined,
      expectedTotal: cart.total,
      returnTo: RETURN_TARGET,
    };
    try {
      finishCheckout(await call(checkoutApi.placeOrder, request, { idempotencyKey: checkoutKey }), values);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A refusal means that the prices, stock or slots on screen are out of date.
      markStale('everything');
      if (error.code !== 'key_reused') throw error;
      showEarlierOrder();
    }
  };
}
