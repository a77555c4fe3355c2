import { MAX_MONEY, type Money, moneyFormatter } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';

interface Expectations {
  currency: string;
  minOrder: Money;
  expectedTotal: Money | undefined;
}

export function checkTotals(
  { subtotal, total }: { subtotal: Money; total: Money },
  { currency, minOrder, expectedTotal = total }: Expectations,
): void {
  const show = (amount: Money): string => moneyFormatter(currency, 'en')(amount);
  if (total > MAX_MONEY) throw new Refusal('invalid_input', 'This order is too large.', 'items');
  if (subtotal < minOrder) {
    throw new Refusal(
      'below_minimum',
      `The minimum order here is ${show(minOrder)}. Add ${show(minOrder - subtotal)} more.`,
    );
  }
  if (total !== expectedTotal) {
    throw new Refusal(
      'total_changed',
      `The total is now ${show(total)}. Check your order and place it again.`,
    );
  }
}
