import type { PackSize } from '../catalog/pack-size';

const GRAMS_PER_OUNCE = 28.35;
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
  ['lbs?|pounds?', { amount: 16 * GRAMS_PER_OUNCE, unit: 'g' }],
  ['oz|ounces?', { amount: GRAMS_PER_OUNCE, unit: 'g' }],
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

// Regular expression sources. They avoid `\b`, which treats an accented letter as the end of a word.
export const WORD_END = String.raw`(?![\p{L}\p{N}%'’-])`;
export const UNIT = `(?:${UNITS.map(([spellings]) => spellings).join('|')})${WORD_END}`;
export const NUMBER = String.raw`(?:(?:\d )?\d/[1-9]|\d{0,4}[.,]\d{1,3}|\d{1,5})`;

/** Returns undefined for a `unit` that is not a weight, a volume or a pack size. */
export function toMeasure({ amount, unit }: { amount: number; unit: string }): Measure | undefined {
  const [, base] = UNITS.find(([spellings]) => new RegExp(`^(?:${spellings})$`, 'i').test(unit)) ?? [];
  return base && { amount: amount * base.amount, unit: base.unit };
}

/** Reads matches of `NUMBER` and `UNIT`. In "1,500 g" the comma groups digits, and in "1,500 kg" it is decimal. */
export function parseMeasure(numberText: string, unit: string): Measure | undefined {
  const isBaseUnit = toMeasure({ amount: 1, unit })?.amount === 1;
  const ungroupedText = isBaseUnit ? numberText.replace(/[.,](?=\d{3})/, '') : numberText;
  return toMeasure({ amount: parseNumber(ungroupedText), unit });
}

/** Reads "2", "1.5", "1,5", "1/2" or "1 1/2". */
export function parseNumber(text: string): number {
  const [, whole = '0', numerator, denominator] = /^(?:(\d) )?(\d)\/(\d)$/.exec(text) ?? [];
  return numerator ? Number(whole) + Number(numerator) / Number(denominator) : Number(text.replace(',', '.'));
}
