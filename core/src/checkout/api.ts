import { z } from 'zod';
import { RETURN_TARGETS } from '../cards/charge';
import { productQuantity } from '../catalog/product';
import { endpoint } from '../endpoint';
import { money } from '../money';
import { enteredCode } from '../offers/discount-code';
import { itemPreferences } from '../orders/item-preferences';
import { order } from '../orders/order';
import { MEMBERS, STAFF } from '../team/roles';
import { orderDetails } from './order-details';

export const MAX_ORDER_LINES = 300;

export const requestedItems = z
  .array(productQuantity.extend(itemPreferences.partial().shape))
  .min(1, 'Your cart is empty.')
  .max(MAX_ORDER_LINES, `An order holds at most ${MAX_ORDER_LINES} products.`);

const newOrder = orderDetails.extend({
  items: requestedItems,
  discountCode: enteredCode.optional(),
  /** For a card order. Defaults to `web`. */
  returnTo: z.enum(RETURN_TARGETS).optional(),
  /** The total that the customer was shown. If it has changed, they are asked again. */
  expectedTotal: money.optional(),
});

export const checkoutApi = {
  placeOrder: endpoint({
    summary: 'Place an order, for delivery to an address or for collection from a branch',
    method: 'POST',
    path: '/stores/:storeId/orders',
    access: MEMBERS,
    idempotent: true,
    input: newOrder,
    output: order,
  }),
  placePhoneOrder: endpoint({
    summary: 'Place an order for a caller who has no account',
    method: 'POST',
    path: '/stores/:storeId/phone-orders',
    access: STAFF,
    idempotent: true,
    input: newOrder.omit({ returnTo: true }),
    output: order,
  }),
};
