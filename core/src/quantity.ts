import { z } from 'zod';
import { parseScaled, scaleHalfUp, sum } from './decimal';
import { Refusal } from './refusal';

/** An amount of a product in its own unit, exact to three decimals. */
export type Quantity = number;

const MAX_QUANTITY = 1_000_000_000;

export const signedQuantity = z
  .number('Enter a quantity.')
  .min(-MAX_QUANTITY, 'That quantity is too large.')
  .max(MAX_QUANTITY, 'That quantity is too large.')
  .refine((value) => toThousandths(value) / 1000 === value, 'Use at most three decimals.');

export const quantity = signedQuantity.min(0, "The quantity can't be negative.");
export const positiveQuantity = signedQuantity.positive('Enter a quantity above 0.');

export function toThousandths(value: Quantity): number {
  return Math.round(value * 1000);
}

export function addQuantities(...values: Quantity[]): Quantity {
  return sum(values.map(toThousandths)) / 1000;
}

export function multiplyQuantities(a: Quantity, b: Quantity): Quantity {
  return scaleHalfUp(toThousandths(a), toThousandths(b), 1000) / 1000;
}

/** Reads "1.5" or "1,5". Gives NaN when the text is not a quantity. */
export function parseQuantity(typed: string): Quantity {
  return parseScaled(typed, 3) / 1000;
}

/** "3" for goods that are counted, "0.5 kg" for goods that are weighed. */
export function formatQuantity(value: Quantity, goods: { unit: string; sellByWeight: boolean }): string {
  return goods.sellByWeight ? `${value} ${goods.unit}` : String(value);
}

/** Only goods that are sold by weight come in fractions. */
export function refuseFraction(
  value: Quantity,
  goods: { name: string; sellByWeight: boolean },
  field: string,
): void {
  if (!goods.sellByWeight && !Number.isInteger(value)) {
    throw new Refusal('invalid_input', `${goods.name} is counted in whole numbers.`, field);
  }
}
