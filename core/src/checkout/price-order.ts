import { getPercentage, HUNDRED_PERCENT } from '../billing/percentage';
import type { BillingSettings, Percent } from '../billing/settings';
import { scaleHalfUp, sum } from '../decimal';
import type { Money } from '../money';
import { type Quantity, toThousandths } from '../quantity';
import {
  applyDiscounts,
  type Discount,
  getLineAmount,
  getNetAmount,
  mergeSavings,
  type Saving,
  sumAmounts,
} from './discounts';
import type { Surcharge, UntaxedSurcharge } from './surcharge';

export type PricingSettings = Omit<BillingSettings, 'sellerDetails'>;

export interface PriceableLine {
  /** The regular price. A sale price is one of `discounts`. */
  price: Money;
  qty: Quantity;
  sellByWeight: boolean;
  /** Null selects `defaultTaxRate`. */
  taxRate: Percent | null;
  discounts?: Discount[];
  /** The cap on `amount` that was fixed at checkout. Absent for a cart. */
  maxAmount?: Money;
}

export interface LinePrice {
  /** `price × qty`, up to `maxAmount`. */
  amount: Money;
  maxAmount: Money;
  discounts: Discount[];
  savings: Saving[];
  /** The sum of `savings`. */
  discount: Money;
  taxRate: Percent;
  tax: Money;
  /** After `discount`, and including `tax`. */
  total: Money;
}

export interface DeliveryTerms {
  fee: Money;
  freeAbove: Money | null;
  /** Charged whatever `freeAbove` says, and taxed like `fee`. */
  surcharges?: UntaxedSurcharge[];
}

export interface OrderTotals {
  /** After `savings`. Like `fee`, it includes tax only if `pricesIncludeTax`. */
  subtotal: Money;
  savings: Saving[];
  /** The delivery fee plus `surcharges`. */
  fee: Money;
  surcharges: Surcharge[];
  pricesIncludeTax: boolean;
  /** The tax of the lines and of the fees. */
  tax: Money;
  total: Money;
  /** The total if every line reaches its `maxAmount`. */
  maxTotal: Money;
}

export interface PricedOrder<Line> extends OrderTotals {
  lines: (Line & LinePrice)[];
  feeTaxRate: Percent;
}

/**
 * The only function that computes an order's money: for the cart, the checkout and the final bill.
 * It rounds half-up per line: first the amount, then each discount, then the tax.
 */
export function priceOrder<Line extends PriceableLine>(
  unpricedLines: readonly Line[],
  terms: DeliveryTerms | null,
  settings: PricingSettings,
): PricedOrder<Line> {
  const { pricesIncludeTax, feeTaxRate } = settings;
  const lines = priceLines(unpricedLines, settings);
  const maxLineTotals = lines.map((line) => getLineTotal(line.maxAmount, line, settings));
  const subtotal = sum(lines.map((line) => line.amount - line.discount));

  const deliveryFee = terms && subtotal < (terms.freeAbove ?? Infinity) ? terms.fee : 0;
  const surcharges = (terms?.surcharges ?? []).map((surcharge) => ({
    ...surcharge,
    ...applyTax(surcharge.amount, feeTaxRate, settings),
  }));
  const fees = [applyTax(deliveryFee, feeTaxRate, settings), ...surcharges];
  return {
    lines,
    subtotal,
    savings: mergeSavings(lines.flatMap((line) => line.savings)),
    fee: deliveryFee + sumAmounts(surcharges),
    surcharges,
    feeTaxRate,
    pricesIncludeTax,
    tax: sum([...lines, ...fees].map(({ tax }) => tax)),
    total: sum([...lines, ...fees].map(({ total }) => total)),
    maxTotal: sum([...maxLineTotals, ...fees.map(({ total }) => total)]),
  };
}

/** The most that a line costs at `amount`. It costs less only if it takes over a short line's fixed discount. */
export function getLineTotal(
  amount: Money,
  { discounts, taxRate }: Pick<LinePrice, 'discounts' | 'taxRate'>,
  settings: PricingSettings,
): Money {
  return applyTax(getNetAmount(amount, discounts), taxRate, settings).total;
}

function priceLines<Line extends PriceableLine>(
  lines: readonly Line[],
  settings: PricingSettings,
): (Line & LinePrice)[] {
  const undiscountedLines = lines.map((line) => ({
    ...line,
    ...getAmounts(line, settings),
    discounts: line.discounts ?? [],
  }));
  return applyDiscounts(undiscountedLines).map((line) => {
    const discount = sumAmounts(line.savings);
    const taxRate = line.taxRate ?? settings.defaultTaxRate;
    return { ...line, discount, taxRate, ...applyTax(line.amount - discount, taxRate, settings) };
  });
}

function getAmounts(line: PriceableLine, settings: PricingSettings): Pick<LinePrice, 'amount' | 'maxAmount'> {
  const uncappedAmount = getLineAmount(line);
  const margin = line.sellByWeight ? getPercentage(uncappedAmount, settings.weightMargin) : 0;
  const maxAmount = line.maxAmount ?? uncappedAmount + margin;
  return { amount: Math.min(uncappedAmount, maxAmount), maxAmount };
}

function applyTax(
  amount: Money,
  taxRate: Percent,
  { pricesIncludeTax }: PricingSettings,
): Pick<LinePrice, 'tax' | 'total'> {
  if (pricesIncludeTax) {
    const rate = toThousandths(taxRate);
    return { tax: scaleHalfUp(amount, rate, HUNDRED_PERCENT + rate), total: amount };
  }
  const tax = getPercentage(amount, taxRate);
  return { tax, total: amount + tax };
}
