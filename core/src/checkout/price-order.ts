import { scaleHalfUp, sum } from '../decimal';
import type { Money } from '../money';
import { type Quantity, toThousandths } from '../quantity';

export interface PriceableLine {
  price: Money;
  qty: Quantity;
}

export interface DeliveryTerms {
  fee: Money;
  freeAbove: Money | null;
}

export interface PricedOrder<Line> {
  lines: (Line & { amount: Money })[];
  subtotal: Money;
  fee: Money;
  total: Money;
}

/** The one place where an order's money is worked out, for the cart, the checkout and the bill. */
export function priceOrder<Line extends PriceableLine>(
  unpriced: readonly Line[],
  terms: DeliveryTerms | null,
): PricedOrder<Line> {
  const lines = unpriced.map((line) => ({
    ...line,
    amount: scaleHalfUp(line.price, toThousandths(line.qty), 1000),
  }));
  const subtotal = sum(lines.map((line) => line.amount));
  const fee = terms && subtotal < (terms.freeAbove ?? Infinity) ? terms.fee : 0;
  return { lines, subtotal, fee, total: subtotal + fee };
}
