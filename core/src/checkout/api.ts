import { z } from 'zod';
import { point } from '../addresses/point';
import { RETURN_TARGETS } from '../cards/charge';
import { productQuantity } from '../catalog/product';
import { endpoint } from '../endpoint';
import { calendarDate, id, phoneNumber, requiredText, text } from '../fields';
import { money } from '../money';
import { itemPreferences } from '../orders/item-preferences';
import { order } from '../orders/order';
import { MEMBERS } from '../team/roles';

export const MAX_ORDER_LINES = 300;

export const checkoutApi = {
  placeOrder: endpoint({
    summary: 'Place an order',
    method: 'POST',
    path: '/stores/:storeId/orders',
    access: MEMBERS,
    idempotent: true,
    input: point.extend({
      items: z
        .array(productQuantity.extend(itemPreferences.partial().shape))
        .min(1, 'Your cart is empty.')
        .max(MAX_ORDER_LINES, `An order holds at most ${MAX_ORDER_LINES} products.`),
      slotId: id,
      slotDate: calendarDate,
      address: requiredText(300, 'Enter the delivery address.'),
      contactName: requiredText(80, 'Enter your name.'),
      phone: phoneNumber,
      doorNote: text(500).optional(),
      paymentMethodId: id,
      /** For a card order. Defaults to `web`. */
      returnTo: z.enum(RETURN_TARGETS).optional(),
      /** The total that the customer was shown. If it has changed, they are asked again. */
      expectedTotal: money.optional(),
    }),
    output: order,
  }),
};
