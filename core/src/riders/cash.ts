import { minorDigits, type Money } from '../money';

const NOTE_VALUES = [5, 10, 20, 50, 100, 500, 1000, 5000, 10_000, 50_000, 100_000];
const MAX_SUGGESTIONS = 4;
const MAX_MULTIPLE_OF_DUE = 10;

/** `due` itself, then the next round sums that a customer is likely to hand over. */
export function suggestTenderedAmounts(due: Money, currency: string): Money[] {
  const roundedAmounts = NOTE_VALUES.map((majorUnits) => {
    const note = majorUnits * 10 ** minorDigits(currency);
    return Math.ceil(due / note) * note;
  }).filter((amount) => amount <= due * MAX_MULTIPLE_OF_DUE);
  return [...new Set([due, ...roundedAmounts])].sort((a, b) => a - b).slice(0, MAX_SUGGESTIONS);
}

/** Splits the cash handed over into what the rider keeps, gives back and is still short of. */
export function splitTenderedCash(
  due: Money,
  tendered: Money,
): Record<'collected' | 'change' | 'shortfall', Money> {
  const collected = Math.min(due, tendered);
  return { collected, change: tendered - collected, shortfall: due - collected };
}
