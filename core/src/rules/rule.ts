import { z } from 'zod';
import { productSelection } from '../catalog/product-selection';
import { weekday } from '../delivery/slot';
import { id, requiredText, timeOfDay } from '../fields';
import { positiveMoney } from '../money';
import { positiveQuantity } from '../quantity';

export const MAX_CONDITIONS = 10;

const ids = z.array(id).min(1, 'Choose at least one.').max(300, 'Choose at most 300.');

const condition = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('branch'), ids }),
  z.object({ kind: z.literal('zone'), ids }),
  /** The weekday of the order's slot. */
  z.object({ kind: z.literal('day'), weekdays: z.array(weekday).min(1, 'Choose at least one day.').max(7) }),
  /** The slot starts at or after `from` and before `to`. The range wraps past midnight if `to` is earlier. */
  z
    .object({ kind: z.literal('time'), from: timeOfDay, to: timeOfDay })
    .refine(({ from, to }) => from !== to, { path: ['to'], error: 'Choose a different time.' }),
  /** The subtotal after offers and the discount code. */
  z.object({ kind: z.literal('subtotal'), comparison: z.enum(['under', 'at_least']), amount: positiveMoney }),
  z.object({ kind: z.literal('products'), selection: productSelection }),
  z.object({ kind: z.literal('payment_method'), ids }),
  z.object({ kind: z.literal('first_order') }),
]);
export type Condition = z.output<typeof condition>;

const effect = z.discriminatedUnion(
  'kind',
  [
    z.object({
      kind: z.literal('add_fee'),
      name: requiredText(40, 'Give the fee a name.'),
      amount: positiveMoney,
    }),
    z.object({ kind: z.literal('free_delivery') }),
    /** Limits the products that the rule's `products` conditions select, or every product if it has none. */
    z.object({
      kind: z.literal('limit_quantity'),
      maxQty: positiveQuantity,
      scope: z.enum(['each', 'total']),
    }),
    z.object({ kind: z.literal('hide_payment_method'), ids }),
    z.object({
      kind: z.literal('age_check'),
      minimumAge: z.int('Enter an age.').min(1, 'Enter an age.').max(99, 'Enter an age under 100.'),
    }),
    z.object({ kind: z.literal('refuse'), message: requiredText(200, 'Write what the customer is told.') }),
  ],
  'Choose what happens.',
);
export type Effect = z.output<typeof effect>;

export const ruleFields = z
  .object({
    /** The rule applies when all of them hold, and so always if there are none. */
    conditions: z.array(condition).max(MAX_CONDITIONS, `Use at most ${MAX_CONDITIONS} conditions.`),
    effect,
    active: z.boolean(),
  })
  .refine(
    (fields) =>
      fields.effect.kind !== 'hide_payment_method' ||
      fields.conditions.every(({ kind }) => kind !== 'payment_method'),
    { path: ['effect', 'kind'], error: "A rule that hides a payment method can't also depend on one." },
  );
export type RuleFields = z.output<typeof ruleFields>;

export const rule = z.object({ ...ruleFields.shape, id });
export type Rule = z.output<typeof rule>;

export const describedRule = rule.extend({ description: z.string() });
export type DescribedRule = z.output<typeof describedRule>;

export function hasFirstOrderCondition({ conditions }: RuleFields): boolean {
  return conditions.some(({ kind }) => kind === 'first_order');
}
