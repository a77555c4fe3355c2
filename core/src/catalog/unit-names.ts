import type { PackSize } from './pack-size';

const UNIT_NAMES: [spellings: string, size: PackSize][] = [
  ['kgs?|kilos?|kilogram(?:me)?s?', { amount: 1, unit: 'kg' }],
  ['g|gr|gms?|gram(?:me)?s?', { amount: 1, unit: 'g' }],
  ['lbs?|pounds?', { amount: 1, unit: 'lb' }],
  ['ozs?|ounces?', { amount: 1, unit: 'oz' }],
  ['l|lt|ltrs?|litres?|liters?', { amount: 1, unit: 'l' }],
  ['cl', { amount: 10, unit: 'ml' }],
  ['ml', { amount: 1, unit: 'ml' }],
  ['pts?|pints?', { amount: 1, unit: 'pt' }],
  ['fl[.]? ?oz', { amount: 1, unit: 'fl oz' }],
  ['qts?|quarts?', { amount: 1, unit: 'qt' }],
  ['gal|gallons?', { amount: 1, unit: 'gal' }],
  ['pack|pk', { amount: 1, unit: 'pack' }],
  ['dozen|doz', { amount: 12, unit: 'pack' }],
];

const UNIT_PATTERNS = UNIT_NAMES.map(([spellings, size]) => ({
  pattern: new RegExp(`^(?:${spellings})$`, 'i'),
  size,
}));

/** A regular expression source that matches the name of any unit. */
export const UNIT_SPELLINGS = UNIT_NAMES.map(([spellings]) => spellings).join('|');

/** Returns one of the named unit as a pack size, such as 10 ml for "cl". */
export function parseUnitName(name: string): PackSize | undefined {
  return UNIT_PATTERNS.find(({ pattern }) => pattern.test(name))?.size;
}
