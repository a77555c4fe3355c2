import type { PackSize } from '../catalog/pack-size';
import { parseNumber, scaleToInteger } from './numbers';

const KILOGRAM = /^(?:kgs?|kilos?|kilogram(?:me)?s?)$/;
const POUND = /^(?:lbs?|pounds?)$/;

const PACK_UNIT_CONVERSIONS: [pattern: RegExp, unit: PackSize['unit'], factor: number][] = [
  [/^(?:g|gr|gms?|gram(?:me)?s?)$/, 'g', 1],
  [KILOGRAM, 'kg', 1],
  [/^(?:oz|ounces?)$/, 'oz', 1],
  [POUND, 'lb', 1],
  [/^ml$/, 'ml', 1],
  [/^cl$/, 'ml', 10],
  [/^(?:l|lt|ltr|litres?|liters?)$/, 'l', 1],
  [/^fl\.? ?oz$/, 'fl oz', 1],
  [/^(?:pts?|pints?)$/, 'pt', 1],
  [/^(?:qts?|quarts?)$/, 'qt', 1],
  [/^(?:gal|gallons?)$/, 'gal', 1],
  [/^(?:pack|pk|pcs?|pieces?|ct|count)$/, 'pack', 1],
  [/^(?:doz|dozen)$/, 'pack', 12],
];

/** In these units a figure such as 1,250 means 1250. In the others it means 1.25. */
const SMALL_UNITS = new Set<PackSize['unit']>(['g', 'ml', 'pack']);

/** Returns `kg` or `lb` if `text` is a unit that loose goods are sold by. */
export function parseWeightUnit(text: string): string | undefined {
  const unit = text.toLowerCase().replace(/^(?:per |\/)/, '');
  if (KILOGRAM.test(unit)) return 'kg';
  return POUND.test(unit) ? 'lb' : undefined;
}

/** Parses `500g`, `1,5 L`, `1/2 gal`, `6 x 330 ml` or `pack of 6`. A multipack gives its total amount. */
export function parsePackSize(text: string): PackSize | undefined {
  const normalized = text.toLowerCase().replace(/^pack of (\d+)$/, '$1 pack');
  const [, count = '1', figure = '', divisor = '1', unitName = ''] =
    /^(?:(\d+) ?[x×] ?)?([\d.,]+)(?:(?<=^[13])\/([24]))?[ -]?((?:fl\.? ?)?[a-z]+)\.?$/.exec(normalized) ?? [];
  const conversion = PACK_UNIT_CONVERSIONS.find(([pattern]) => pattern.test(unitName));
  if (!conversion) return undefined;

  const [, unit, factor] = conversion;
  const isSmallUnit = factor === 1 && SMALL_UNITS.has(unit);
  const size = parseNumber(figure.replace(',', '.'), isSmallUnit ? ',' : '.');
  const amount = scaleToInteger((Number(count) * size * factor) / Number(divisor), 3) / 1000;
  return amount > 0 ? { amount, unit } : undefined;
}

/** The inverse of `parsePackSize`. A fourth decimal keeps three decimals from reading as thousands. */
export function formatPackSizeCell({ amount, unit }: PackSize): string {
  return `${String(amount).replace(/\.\d{3}$/, '$&0')} ${unit}`;
}
