import { HUNDRED_PERCENT } from '../billing/percentage';
import { type Discount, getLineAmount, getNetAmount } from '../checkout/discounts';
import { allocateProportionally, sum } from '../decimal';
import type { Money } from '../money';
import { type Quantity, toThousandths } from '../quantity';
import type { CodeTerms } from './discount-code';
import { getMultibuySaving } from './multibuy';
import { getProductOffers, type OfferableProduct, type OfferIndex, type ProductOffers } from './offer-index';

interface DiscountedLine {
  price: Money;
  qty: Quantity;
  discounts: Discount[];
}

/** Gives each line the discount of its sale price, and then its share of its multibuy's saving. */
export function applyOffers<Line extends OfferableProduct & { qty: Quantity }>(
  cartLines: readonly Line[],
  index: OfferIndex,
): (Line & ProductOffers & DiscountedLine)[] {
  const lines = cartLines.map((line) => {
    const offers = getProductOffers(index, line);
    const discounts: Discount[] = offers.sale
      ? [{ name: offers.sale.name, numerator: line.price - offers.currentPrice, denominator: line.price }]
      : [];
    return { ...line, ...offers, discounts };
  });

  for (const multibuy of new Set(lines.flatMap((line) => line.multibuy ?? []))) {
    const multibuyLines = lines.filter((line) => line.multibuy === multibuy);
    const saving = getMultibuySaving(multibuy.deal, multibuyLines);
    for (const [line, share] of allocateProportionally(saving, multibuyLines, getDiscountedAmount)) {
      line.discounts.push({ name: multibuy.name, numerator: share, denominator: getDiscountedAmount(line) });
    }
  }
  return lines;
}

/** Adds the code's discount to every line, after its offers. The caller checks `minSubtotal`. */
export function applyCode<Line extends DiscountedLine>(
  lines: readonly Line[],
  { code, deal }: CodeTerms,
): Line[] {
  const addDiscount = (line: Line, fraction: Omit<Discount, 'name'>): Line => ({
    ...line,
    discounts: [...line.discounts, { name: `Code ${code}`, isCode: true, ...fraction }],
  });
  if (deal.kind === 'percent_off') {
    const fraction = { numerator: toThousandths(deal.percent), denominator: HUNDRED_PERCENT };
    return lines.map((line) => addDiscount(line, fraction));
  }
  const orderAmount = Math.min(deal.amount, getDiscountedSubtotal(lines));
  return allocateProportionally(orderAmount, lines, getDiscountedAmount).map(([line, share]) =>
    addDiscount(line, { numerator: share, denominator: getDiscountedAmount(line), orderAmount }),
  );
}

export function getDiscountedSubtotal(lines: readonly DiscountedLine[]): Money {
  return sum(lines.map(getDiscountedAmount));
}

function getDiscountedAmount(line: DiscountedLine): Money {
  return getNetAmount(getLineAmount(line), line.discounts);
}
