import type { PackSize } from './pack-size';
import { parseUnitName } from './unit-names';

export const GRAMS_PER_POUND = 453.59237;
const MILLILITRES_PER_IMPERIAL_PINT = 568;
const MILLILITRES_PER_US_FLUID_OUNCE = 29.57;

/** An amount in grams, millilitres or items to a pack. */
export interface Measure {
  amount: number;
  unit: Extract<PackSize['unit'], 'g' | 'ml' | 'pack'>;
}

const BASE_MEASURES: Record<PackSize['unit'], Measure> = {
  g: { amount: 1, unit: 'g' },
  kg: { amount: 1000, unit: 'g' },
  oz: { amount: GRAMS_PER_POUND / 16, unit: 'g' },
  lb: { amount: GRAMS_PER_POUND, unit: 'g' },
  ml: { amount: 1, unit: 'ml' },
  l: { amount: 1000, unit: 'ml' },
  'fl oz': { amount: MILLILITRES_PER_US_FLUID_OUNCE, unit: 'ml' },
  pt: { amount: MILLILITRES_PER_IMPERIAL_PINT, unit: 'ml' },
  qt: { amount: 32 * MILLILITRES_PER_US_FLUID_OUNCE, unit: 'ml' },
  gal: { amount: 128 * MILLILITRES_PER_US_FLUID_OUNCE, unit: 'ml' },
  pack: { amount: 1, unit: 'pack' },
};

/** Returns undefined for a `unit` that is not a weight, a volume or a pack size. */
export function toMeasure({ amount, unit }: { amount: number; unit: string }): Measure | undefined {
  const unitSize = parseUnitName(unit);
  if (!unitSize) return undefined;
  const base = BASE_MEASURES[unitSize.unit];
  return { amount: amount * unitSize.amount * base.amount, unit: base.unit };
}

/** Reads the unit that a weighed product is priced by, such as "kg" or "100 g". */
export function parseSellingUnit(text: string): Measure | undefined {
  const [, amount = '1', unit = ''] = /^([1-9]\d*)?\s*(.+)$/.exec(text) ?? [];
  return toMeasure({ amount: Number(amount), unit });
}
