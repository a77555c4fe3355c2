import type { Percent } from '../billing/settings';
import { priceOrder, type PricingSettings } from '../checkout/price-order';
import { scaleHalfUp } from '../decimal';
import type { Money } from '../money';
import { toThousandths } from '../quantity';

/** Returns the largest line amount that costs at most `maxTotal` once tax at `taxRate` is applied. */
export function getAmountWithinTotal(maxTotal: Money, taxRate: Percent, settings: PricingSettings): Money {
  if (settings.pricesIncludeTax) return maxTotal;
  const amount = scaleHalfUp(maxTotal, toThousandths(100), toThousandths(100 + taxRate));
  const { total } = priceOrder([{ price: amount, qty: 1, sellByWeight: false, taxRate }], null, settings);
  return total > maxTotal ? amount - 1 : amount;
}
