import { z } from 'zod';
import { id, requiredText } from '../fields';
import { money } from '../money';
import { codeDeal } from './deal';
import { period } from './period';

/** A code as a customer types it, in any letter case. */
export const enteredCode = requiredText(30, 'Enter a code.').toUpperCase();

/** Null is unlimited. */
const useLimit = z
  .int('Enter a whole number.')
  .min(1, 'Enter 1 or more, or leave it empty.')
  .max(1_000_000, 'That is too many. Leave it empty for no limit.')
  .nullable();

export const discountCodeFields = period.safeExtend({
  code: enteredCode.regex(/^[\p{L}\p{M}\p{N}-]{3,30}$/u, 'Use 3 or more letters or digits, with no spaces.'),
  deal: codeDeal,
  /** Compared with the subtotal after offers and before this code. */
  minSubtotal: money.nullable(),
  maxUses: useLimit,
  maxUsesPerCustomer: useLimit,
});
export type DiscountCodeFields = z.output<typeof discountCodeFields>;

export const discountCode = z.object({ ...discountCodeFields.shape, id, useCount: z.int() });
export type DiscountCode = z.output<typeof discountCode>;

/** What pricing needs of a code, and all that a customer is told of it. */
export const codeTerms = discountCode.pick({ code: true, deal: true, minSubtotal: true });
export type CodeTerms = z.output<typeof codeTerms>;
