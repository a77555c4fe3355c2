import { z } from 'zod';
import { text } from '../fields';
import { toThousandths } from '../quantity';

/** A percentage with at most three decimals, such as 20 or 8.875. */
export type Percent = number;

export const percent = z
  .number('Enter a percentage.')
  .min(0, "The percentage can't be negative.")
  .max(100, 'Enter at most 100%.')
  .refine((value) => toThousandths(value) / 1000 === value, 'Use at most three decimals.');

export const billingSettings = z.object({
  pricesIncludeTax: z.boolean(),
  /** Applies to products whose `taxRate` is null. */
  defaultTaxRate: percent,
  feeTaxRate: percent,
  /** How far the amount of a line sold by weight may exceed its estimate. */
  weightMargin: percent,
  /** The legal name, address and tax number printed on receipts. */
  sellerDetails: text(500),
});
export type BillingSettings = z.output<typeof billingSettings>;

export const DEFAULT_BILLING_SETTINGS: BillingSettings = {
  pricesIncludeTax: true,
  defaultTaxRate: 0,
  feeTaxRate: 0,
  weightMargin: 15,
  sellerDetails: '',
};
