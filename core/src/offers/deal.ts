import { z } from 'zod';
import { percent } from '../billing/settings';
import { type Money, positiveMoney } from '../money';

const MAX_GROUP_QTY = 100;

const groupQty = z
  .int('Enter a whole number.')
  .min(2, 'Enter 2 or more.')
  .max(MAX_GROUP_QTY, `Enter at most ${MAX_GROUP_QTY}.`);

const salePrice = z.object({ kind: z.literal('sale_price'), price: positiveMoney });
const percentOff = z.object({
  kind: z.literal('percent_off'),
  percent: percent.positive('Enter a percentage above 0.'),
});
const amountOff = z.object({ kind: z.literal('amount_off'), amount: positiveMoney });
/** Any `qty` units cost `price` together. */
const multibuyPrice = z.object({ kind: z.literal('multibuy_price'), qty: groupQty, price: positiveMoney });
/** Of any `qty` units, only the `paidQty` most expensive are charged. */
const multibuyFree = z
  .object({
    kind: z.literal('multibuy_free'),
    qty: groupQty,
    paidQty: z.int('Enter a whole number.').min(1, 'Enter 1 or more.'),
  })
  .refine(({ qty, paidQty }) => paidQty < qty, { path: ['paidQty'], error: 'Enter fewer than they buy.' });

export const offerDeal = z.discriminatedUnion('kind', [salePrice, percentOff, multibuyPrice, multibuyFree]);
export type OfferDeal = z.output<typeof offerDeal>;
export type MultibuyDeal = z.output<typeof multibuyPrice | typeof multibuyFree>;

export const codeDeal = z.discriminatedUnion('kind', [percentOff, amountOff]);
export type CodeDeal = z.output<typeof codeDeal>;

export function isMultibuy(deal: OfferDeal): deal is MultibuyDeal {
  return deal.kind === 'multibuy_price' || deal.kind === 'multibuy_free';
}

export function describeDeal(deal: OfferDeal | CodeDeal, formatMoney: (amount: Money) => string): string {
  switch (deal.kind) {
    case 'sale_price':
      return `Now ${formatMoney(deal.price)}`;
    case 'percent_off':
      return `${deal.percent}% off`;
    case 'amount_off':
      return `${formatMoney(deal.amount)} off`;
    case 'multibuy_price':
      return `${deal.qty} for ${formatMoney(deal.price)}`;
    case 'multibuy_free':
      return `${deal.qty} for ${deal.paidQty}`;
  }
}
