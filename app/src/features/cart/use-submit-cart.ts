import type { PricedCart } from '@grocer/core/cart/price-cart';
import type { requestedItems } from '@grocer/core/checkout/api';
import { Refusal } from '@grocer/core/refusal';
import type { RequestOptions } from '@grocer/core/request';
import type { z } from 'zod';
import { markStale } from '../../data/live';
import { showNotice } from '../../data/toast';
import { useCart } from './cart-store';

type SendRequest = (options: RequestOptions) => Promise<void>;

export function getRequestedItems(cart: PricedCart): z.input<typeof requestedItems> {
  return cart.lines.map(({ productId, qty, allowSubstitute, pickerNote }) => ({
    productId,
    qty,
    allowSubstitute,
    pickerNote,
  }));
}

/**
 * Sends a request that orders the cart's lines, and then removes them. Every attempt has the same idempotency
 * key, so a retry never orders twice. `showOrders` is called if an earlier attempt succeeded without a
 * response, and the request has been edited since.
 */
export function useSubmitCart(
  showOrders: () => void,
): (cart: PricedCart, sendRequest: SendRequest) => Promise<void> {
  const { checkoutKey, renewCheckoutKey, applyChanges, setDiscountCode } = useCart((state) => state);

  return async (cart, sendRequest) => {
    try {
      await sendRequest({ idempotencyKey: checkoutKey });
      applyChanges(cart.lines.map(({ productId, name }) => ({ productId, name, qty: 0 })));
      setDiscountCode(undefined);
      markStale('orders');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A refusal means that the prices, stock or slots on screen are out of date.
      markStale('everything');
      if (error.code !== 'key_reused') throw error;
      showOrders();
      showNotice('Your earlier order did go through. Check it before you order again.');
    }
    renewCheckoutKey();
  };
}
