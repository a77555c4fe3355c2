import { z } from 'zod';
import { id, text } from '../fields';
import { pageQuery } from '../page';
import { STOCK_STATUSES } from '../stock/stock-status';
import { ALLERGENS } from './allergens';
import { BASE_KINDS } from './kinds';

const PRODUCT_SORTS = ['name', 'price-low', 'price-high', 'newest'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

export const productQuery = pageQuery.extend({
  /** Matches name, SKU, barcode, brand and category. */
  q: text(200).optional(),
  /** Defaults to relevance when `q` is set, and to `name` otherwise. */
  sort: z.enum(PRODUCT_SORTS).optional(),
  categoryId: id.optional(),
  kind: z.enum(BASE_KINDS).optional(),
  stockStatus: z.enum(STOCK_STATUSES).optional(),
  /** Comma-separated. */
  excludeAllergens: text(200)
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(z.enum(ALLERGENS)))
    .optional(),
  /** Only staff can see inactive products. */
  state: z.enum(['active', 'inactive']).optional(),
  branchId: id.optional(),
});
export type ProductQuery = z.output<typeof productQuery>;
