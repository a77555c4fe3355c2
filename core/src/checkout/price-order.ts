import type { BillingSettings, Percent } from '../billing/settings';
import { scaleHalfUp, sum } from '../decimal';
import type { Money } from '../money';
import { type Quantity, toThousandths } from '../quantity';

export type PricingSettings = Omit<BillingSettings, 'sellerDetails'>;

export interface PriceableLine {
  price: Money;
  qty: Quantity;
  sellByWeight: boolean;
  /** Null selects `defaultTaxRate`. */
  taxRate: Percent | null;
  discountPercent?: Percent;
  /** The cap on `amount` that was fixed at checkout. Absent for a cart. */
  maxAmount?: Money;
}

export interface LinePrice {
  /** `price × qty`, up to `maxAmount`. */
  amount: Money;
  maxAmount: Money;
  discount: Money;
  taxRate: Percent;
  tax: Money;
  /** After `discount`, and including `tax`. */
  total: Money;
}

export interface DeliveryTerms {
  fee: Money;
  freeAbove: Money | null;
}

export interface OrderTotals {
  /** After discounts. Like `fee`, it includes tax only if `pricesIncludeTax`. */
  subtotal: Money;
  fee: Money;
  pricesIncludeTax: boolean;
  /** The tax of the lines and of the fee. */
  tax: Money;
  total: Money;
  /** The total if every line reaches its `maxAmount`. */
  maxTotal: Money;
}

export interface PricedOrder<Line> extends OrderTotals {
  lines: (Line & LinePrice)[];
  feeTaxRate: Percent;
}

const HUNDRED_PERCENT = toThousandths(100);

/**
 * The only function that computes an order's money: for the cart, the checkout and the final bill.
 * It rounds half-up per line: first the amount, then the discount, then the tax.
 */
export function priceOrder<Line extends PriceableLine>(
  unpricedLines: readonly Line[],
  terms: DeliveryTerms | null,
  settings: PricingSettings,
): PricedOrder<Line> {
  const { pricesIncludeTax, feeTaxRate } = settings;
  const lines = unpricedLines.map((line) => ({ ...line, ...priceLine(line, settings) }));
  const subtotal = sum(lines.map((line) => line.amount - line.discount));
  const fee = terms && subtotal < (terms.freeAbove ?? Infinity) ? terms.fee : 0;
  const taxedFee = applyTax(fee, feeTaxRate, settings);
  const maxLines = lines.map((line) => applyDiscountAndTax(line.maxAmount, line, settings));
  return {
    lines,
    subtotal,
    fee,
    feeTaxRate,
    pricesIncludeTax,
    tax: sum([...lines, taxedFee].map(({ tax }) => tax)),
    total: sum([...lines, taxedFee].map(({ total }) => total)),
    maxTotal: sum([...maxLines, taxedFee].map(({ total }) => total)),
  };
}

function priceLine(line: PriceableLine, settings: PricingSettings): LinePrice {
  const uncappedAmount = scaleHalfUp(line.price, toThousandths(line.qty), 1000);
  const margin = line.sellByWeight ? getPercentage(uncappedAmount, settings.weightMargin) : 0;
  const maxAmount = line.maxAmount ?? uncappedAmount + margin;
  const amount = Math.min(uncappedAmount, maxAmount);
  return { amount, maxAmount, ...applyDiscountAndTax(amount, line, settings) };
}

function applyDiscountAndTax(
  amount: Money,
  line: PriceableLine,
  settings: PricingSettings,
): Omit<LinePrice, 'amount' | 'maxAmount'> {
  const discount = getPercentage(amount, line.discountPercent ?? 0);
  const taxRate = line.taxRate ?? settings.defaultTaxRate;
  return { discount, taxRate, ...applyTax(amount - discount, taxRate, settings) };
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

function getPercentage(amount: Money, rate: Percent): Money {
  return scaleHalfUp(amount, toThousandths(rate), HUNDRED_PERCENT);
}
