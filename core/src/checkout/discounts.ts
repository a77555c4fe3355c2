import { z } from 'zod';
import { allocateProportionally, scaleHalfUp, sum } from '../decimal';
import type { Money } from '../money';
import { type Quantity, toThousandths } from '../quantity';

/**
 * The fraction of a line's amount that an offer or a code takes off. It is fixed at checkout, so the line keeps
 * its offer at whatever quantity the shop supplies. Each discount applies to what the previous one left.
 */
export interface Discount {
  name: string;
  numerator: number;
  denominator: number;
  /** It comes from the order's discount code, which also applies to a substitute. */
  isCode?: boolean;
  /** For a fixed amount off the whole order: that amount, of which `numerator` is this line's share. */
  orderAmount?: Money;
}

/** What one offer or code took off a line or an order. */
export const saving = z.object({ name: z.string(), amount: z.int() });
export type Saving = z.output<typeof saving>;

interface SavingsLine {
  amount: Money;
  savings: Saving[];
}

export function getLineAmount({ price, qty }: { price: Money; qty: Quantity }): Money {
  return scaleHalfUp(price, toThousandths(qty), 1000);
}

export function sumAmounts(items: readonly { amount: Money }[]): Money {
  return sum(items.map(({ amount }) => amount));
}

/** It never decreases as `amount` grows, so a line's `maxAmount` also bounds its net amount. */
export function getNetAmount(amount: Money, discounts: readonly Discount[]): Money {
  return amount - sumAmounts(getSavings(amount, discounts));
}

/** Returns one saving for each name, omitting those of 0. */
export function mergeSavings(savings: readonly Saving[]): Saving[] {
  const amountsByName = new Map<string, Money>();
  for (const { name, amount } of savings) {
    if (amount > 0) amountsByName.set(name, (amountsByName.get(name) ?? 0) + amount);
  }
  return [...amountsByName].map(([name, amount]) => ({ name, amount }));
}

/** Adds `savings` to each line. The part of an `orderAmount` that short lines lose moves to the other lines. */
export function applyDiscounts<Line extends { amount: Money; discounts: Discount[] }>(
  undiscountedLines: readonly Line[],
): (Line & SavingsLine)[] {
  const lines = undiscountedLines.map((line) => ({
    ...line,
    savings: getSavings(line.amount, line.discounts),
  }));
  const fixedDiscount = lines.flatMap((line) => line.discounts).find((discount) => discount.orderAmount);
  if (!fixedDiscount?.orderAmount) return lines;

  const { name, orderAmount } = fixedDiscount;
  const getRemainder = (line: SavingsLine): Money => line.amount - sumAmounts(line.savings);
  const appliedSavings = lines.flatMap((line) => line.savings).filter((applied) => applied.name === name);
  const shortfall = Math.min(orderAmount - sumAmounts(appliedSavings), sum(lines.map(getRemainder)));
  return allocateProportionally(Math.max(0, shortfall), lines, getRemainder).map(([line, amount]) => ({
    ...line,
    savings: mergeSavings([...line.savings, { name, amount }]),
  }));
}

/** Returns discounts that reproduce a line's `savings` and shrink in proportion with it, none being fixed. */
export function toProportionalDiscounts({ amount, savings }: SavingsLine): Discount[] {
  return savings.map(({ name, amount: numerator }, index) => ({
    name,
    numerator,
    denominator: amount - sumAmounts(savings.slice(0, index)),
  }));
}

function getSavings(lineAmount: Money, discounts: readonly Discount[]): Saving[] {
  const savings: Saving[] = [];
  for (const { name, numerator, denominator, orderAmount } of discounts) {
    if (numerator === 0) continue;
    const scaledAmount = scaleHalfUp(lineAmount - sumAmounts(savings), numerator, denominator);
    const amount = orderAmount === undefined ? scaledAmount : Math.min(scaledAmount, numerator);
    if (amount > 0) savings.push({ name, amount });
  }
  return savings;
}
