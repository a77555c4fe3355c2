import { HUNDRED_PERCENT } from '../billing/percentage';
import { type Discount, getLineAmount, getNetAmount } from '../checkout/discounts';
import { allocateProportionally, sum } from '../decimal';
import type { Money } from '../money';
import { type Quantity, toThousandths } from '../quantity';
import type { CodeTerms } from './discount-code';
import { getMultibuySaving } from './multibuy';
import { getProductOffers, type OfferableProduct, type OfferIndex, type ProductOffers } from './offer-index';

type OfferableLine = OfferableProduct & { qty: Quantity };

interface DiscountedLine {
  price: Money;
  qty: Quantity;
  discounts: Discount[];
}

/**
 * Gives each line the discount of its sale price, and then its share of its multibuy's saving.
 * `orderedLines` are already on the order. They count towards a multibuy, and `cartLines` get the extra saving.
 */
export function applyOffers<Line extends OfferableLine>(
  cartLines: readonly Line[],
  index: OfferIndex,
  orderedLines: readonly OfferableLine[] = [],
): (Line & ProductOffers & DiscountedLine)[] {
  const lines = cartLines.map((line) => {
    const offers = getProductOffers(index, line);
    const discounts: Discount[] = offers.sale
      ? [{ name: offers.sale.name, numerator: line.price - offers.currentPrice, denominator: line.price }]
      : [];
    return { ...line, ...offers, discounts };
  });

  const orderedOfferLines = orderedLines.map((line) => ({ ...line, ...getProductOffers(index, line) }));
  for (const multibuy of new Set(lines.flatMap((line) => line.multibuy ?? []))) {
    const multibuyLines = lines.filter((line) => line.multibuy === multibuy);
    const earlierLines = orderedOfferLines.filter((line) => line.multibuy === multibuy);
    const extraSaving =
      getMultibuySaving(multibuy.deal, [...earlierLines, ...multibuyLines]) -
      getMultibuySaving(multibuy.deal, earlierLines);
    const saving = Math.min(extraSaving, getDiscountedSubtotal(multibuyLines));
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
