import { getLineTotal, type LinePrice, type PricingSettings } from '../checkout/price-order';
import { MAX_MONEY, type Money } from '../money';

/** Returns the largest amount at which `line` costs at most `maxTotal`, after its discounts and tax. */
export function getAmountWithinTotal(
  maxTotal: Money,
  line: Pick<LinePrice, 'discounts' | 'taxRate'>,
  settings: PricingSettings,
): Money {
  // Each step of `getLineTotal` rounds, so it has no inverse. It is monotonic, so a binary search finds the amount.
  let low = 0;
  let high = MAX_MONEY;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getLineTotal(middle, line, settings) <= maxTotal) low = middle;
    else high = middle - 1;
  }
  return low;
}
