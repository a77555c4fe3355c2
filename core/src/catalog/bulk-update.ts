import { z } from 'zod';
import { percent } from '../billing/settings';
import { scaleHalfUp } from '../decimal';
import { id } from '../fields';
import { type Money, positiveMoney } from '../money';

export const MAX_BULK_PRODUCTS = 2000;

export const pricePercent = z
  .number('Enter a percentage.')
  .gt(-100, 'A reduction must be less than 100%.')
  .max(1000, 'Use at most 1,000%.')
  .multipleOf(0.01, 'Use at most two decimals.');

export const bulkUpdate = z
  .object({
    productIds: z
      .array(id)
      .min(1, 'Select at least one product.')
      .max(MAX_BULK_PRODUCTS, `Select at most ${MAX_BULK_PRODUCTS} products.`),
    price: positiveMoney.optional(),
    /** Raises each price by this percentage, or lowers it if negative. */
    pricePercent: pricePercent.optional(),
    categoryId: id.nullable().optional(),
    /** Null selects the store's default rate. */
    taxRate: percent.nullable().optional(),
    active: z.boolean().optional(),
  })
  .refine((update) => update.price === undefined || update.pricePercent === undefined, {
    path: ['price'],
    error: 'Give a price or a percentage, not both.',
  });
export type BulkChanges = Omit<z.output<typeof bulkUpdate>, 'productIds'>;

/** Rounds half-up, and never below one minor unit. */
export function applyPricePercent(price: Money, percentChange: number): Money {
  return Math.max(1, scaleHalfUp(price, 10_000 + Math.round(percentChange * 100), 10_000));
}
