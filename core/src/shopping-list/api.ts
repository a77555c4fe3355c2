import { z } from 'zod';
import { ALLERGENS } from '../catalog/allergens';
import { MAX_ORDER_LINES } from '../checkout/api';
import { endpoint } from '../endpoint';
import { id, text } from '../fields';
import { shopProduct } from '../shop/shop-product';

const MAX_LIST_LENGTH = 5000;
export const MAX_LIST_ENTRIES = 100;

const listOption = z.object({
  product: shopProduct,
  /** The entry's amount in this product's unit. It may exceed the stock. */
  qty: z.number(),
  isApproximate: z.boolean(),
  isPreferred: z.boolean(),
  /** False for a match that relies on a spelling correction, a synonym, the category or the brand alone. */
  isLiteralMatch: z.boolean(),
});
export type ListOption = z.output<typeof listOption>;

/** The first of `options` is the best match. There are none if nothing was found. */
const listMatch = z.object({ text: z.string(), options: z.array(listOption) });
export type ListMatch = z.output<typeof listMatch>;

export const shoppingListApi = {
  match: endpoint({
    summary: 'Find the products and quantities in the text of a shopping list. Changes nothing',
    method: 'POST',
    path: '/stores/:storeId/shop/list-matches',
    access: 'public',
    input: z.object({
      text: text(MAX_LIST_LENGTH),
      branchId: id.optional(),
      /** Most preferred first, such as the products that the customer bought before. */
      preferredProductIds: z.array(id).max(MAX_ORDER_LINES).optional(),
      excludeAllergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).optional(),
    }),
    output: z.object({ items: z.array(listMatch) }),
  }),
};
