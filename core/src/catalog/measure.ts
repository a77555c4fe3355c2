import type { PackSize } from './pack-size';

export const GRAMS_PER_POUND = 453.59237;
const MILLILITRES_PER_IMPERIAL_PINT = 568;
const MILLILITRES_PER_US_FLUID_OUNCE = 29.57;

/** An amount in grams, millilitres or items to a pack. */
export interface Measure {
  amount: number;
  unit: Extract<PackSize['unit'], 'g' | 'ml' | 'pack'>;
}

const UNITS: [spellings: string, measure: Measure][] = [
  ['kgs?|kilos?|kilograms?', { amount: 1000, unit: 'g' }],
  ['g|gr|gms?|grams?', { amount: 1, unit: 'g' }],
  ['lbs?|pounds?', { amount: GRAMS_PER_POUND, unit: 'g' }],
  ['ozs?|ounces?', { amount: GRAMS_PER_POUND / 16, unit: 'g' }],
  ['l|ltrs?|litres?|liters?', { amount: 1000, unit: 'ml' }],
  ['cl', { amount: 10, unit: 'ml' }],
  ['ml', { amount: 1, unit: 'ml' }],
  ['pts?|pints?', { amount: MILLILITRES_PER_IMPERIAL_PINT, unit: 'ml' }],
  ['fl ?oz', { amount: MILLILITRES_PER_US_FLUID_OUNCE, unit: 'ml' }],
  ['qts?|quarts?', { amount: 32 * MILLILITRES_PER_US_FLUID_OUNCE, unit: 'ml' }],
  ['gal|gallons?', { amount: 128 * MILLILITRES_PER_US_FLUID_OUNCE, unit: 'ml' }],
  ['pack|pk', { amount: 1, unit: 'pack' }],
  ['dozen|doz', { amount: 12, unit: 'pack' }],
];

/** A regular expression source that matches the name of any unit. */
export const UNIT_SPELLINGS = UNITS.map(([spellings]) => spellings).join('|');

/** Returns undefined for a `unit` that is not a weight, a volume or a pack size. */
export function toMeasure({ amount, unit }: { amount: number; unit: string }): Measure | undefined {
  const [, base] = UNITS.find(([spellings]) => new RegExp(`^(?:${spellings})$`, 'i').test(unit)) ?? [];
  return base && { amount: amount * base.amount, unit: base.unit };
}

/** Reads the unit that a weighed product is priced by, such as "kg" or "100 g". */
export function parseSellingUnit(text: string): Measure | undefined {
  const [, amount = '1', unit = ''] = /^([1-9]\d*)?\s*(.+)$/.exec(text) ?? [];
  return toMeasure({ amount: Number(amount), unit });
}
