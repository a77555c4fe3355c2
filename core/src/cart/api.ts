import { z } from 'zod';
import { productQuantity } from '../catalog/product';
import { endpoint, nothing } from '../endpoint';
import { id } from '../fields';
import { itemPreferences } from '../orders/item-preferences';
import { MEMBERS } from '../team/roles';

export const MAX_CART_CHANGES = 1000;

/** `name` is kept so that the cart can still name a product that is no longer sold. */
const cartItem = itemPreferences.partial().extend({ productId: id, name: z.string(), qty: z.number() });
export type CartItem = z.output<typeof cartItem>;

const cart = z.object({ items: z.array(cartItem) });
export type Cart = z.output<typeof cart>;

/** A preference that is left out keeps its value. */
const cartChange = productQuantity.extend({
  ...itemPreferences.partial().shape,
  qty: productQuantity.shape.qty.or(z.literal(0)),
});

export const cartApi = {
  get: endpoint({
    summary: "Get the caller's cart",
    method: 'GET',
    path: '/stores/:storeId/cart',
    access: MEMBERS,
    input: nothing,
    output: cart,
  }),
  update: endpoint({
    summary: "Set quantities in the caller's cart. 0 removes a product, and products not listed are kept",
    method: 'PATCH',
    path: '/stores/:storeId/cart',
    access: MEMBERS,
    input: z.object({ items: z.array(cartChange).max(MAX_CART_CHANGES) }),
    output: cart,
  }),
};
