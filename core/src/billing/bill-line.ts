import { z } from 'zod';
import { saving } from '../checkout/discounts';
import { sum } from '../decimal';
import { id } from '../fields';
import type { Money } from '../money';
import type { Percent } from './settings';

/** A line of a bill, a receipt or a credit note. */
export const billLine = z.object({
  /** The id of an order item or of a surcharge. Null for the delivery fee. */
  itemId: id.nullable(),
  isFee: z.boolean().optional(),
  name: z.string(),
  /** Zero on a credit note for an amount, which credits no particular quantity. */
  qty: z.number(),
  unit: z.string(),
  sellByWeight: z.boolean(),
  taxRate: z.number(),
  tax: z.int(),
  /** Includes `tax`. */
  total: z.int(),
  /** What was taken off the item's whole line before `total`. */
  savings: z.array(saving).optional(),
});
export type BillLine = z.output<typeof billLine>;

export interface TaxTotal {
  taxRate: Percent;
  tax: Money;
  total: Money;
}

export function sumLineTotals(lines: readonly { total: Money }[]): Money {
  return sum(lines.map((line) => line.total));
}

/** Returns one total for each tax rate in `lines`, in ascending order of rate. */
export function sumByTaxRate(lines: readonly BillLine[]): TaxTotal[] {
  const taxRates = [...new Set(lines.map((line) => line.taxRate))].sort((a, b) => a - b);
  return taxRates.map((taxRate) => {
    const linesAtRate = lines.filter((line) => line.taxRate === taxRate);
    return { taxRate, tax: sum(linesAtRate.map((line) => line.tax)), total: sumLineTotals(linesAtRate) };
  });
}
