import type { Quote } from '@grocer/core/checkout/quote-order';
import { MAX_MONEY, type Money, moneyFormatter } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';
import { createCodeRefusal } from '../offers/check-code';

interface Expectations {
  currency: string;
  minOrder: Money;
  expectedTotal: Money | undefined;
}

export function checkTotals(
  {
    subtotal,
    total,
    maxTotal,
    amountToCodeMinimum,
  }: Pick<Quote<unknown>, 'subtotal' | 'total' | 'maxTotal' | 'amountToCodeMinimum'>,
  { currency, minOrder, expectedTotal = total }: Expectations,
): void {
  const formatMoney = (amount: Money): string => moneyFormatter(currency, 'en')(amount);
  if (maxTotal > MAX_MONEY) throw new Refusal('invalid_input', 'This order is too large.', 'items');
  if (amountToCodeMinimum > 0)
    throw createCodeRefusal(`Add ${formatMoney(amountToCodeMinimum)} more to use that code.`);
  if (subtotal < minOrder) {
    throw new Refusal(
      'below_minimum',
      `The minimum order here is ${formatMoney(minOrder)}. Add ${formatMoney(minOrder - subtotal)} more.`,
    );
  }
  if (total !== expectedTotal) {
    throw new Refusal(
      'total_changed',
      `The total is now ${formatMoney(total)}. Check your order and place it again.`,
    );
  }
}
