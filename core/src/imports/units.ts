import type { PackSize } from '../catalog/pack-size';
import { parseNumber, scaleToInteger } from './numbers';

const KILOGRAM = /^(?:kgs?|kilos?|kilogram(?:me)?s?)$/;
const POUND = /^(?:lbs?|pounds?)$/;

const PACK_UNIT_CONVERSIONS: [pattern: RegExp, unit: PackSize['unit'], factor: number][] = [
  [/^(?:g|gr|gms?|gram(?:me)?s?)$/, 'g', 1],
  [KILOGRAM, 'kg', 1],
  [/^oz$/, 'g', 28.35],
  [POUND, 'g', 453.6],
  [/^ml$/, 'ml', 1],
  [/^cl$/, 'ml', 10],
  [/^(?:l|lt|ltr|litres?|liters?)$/, 'l', 1],
  [/^(?:pack|pk|pcs?|pieces?|ct|count)$/, 'pack', 1],
];

/** Returns `kg` or `lb` if `text` is a unit that loose goods are sold by. */
export function parseWeightUnit(text: string): string | undefined {
  const unit = text.toLowerCase().replace(/^(?:per |\/)/, '');
  if (KILOGRAM.test(unit)) return 'kg';
  return POUND.test(unit) ? 'lb' : undefined;
}

/** Parses `500g`, `1,5 L`, `6 x 330 ml` or `pack of 6`. A multipack gives its total amount. */
export function parsePackSize(text: string): PackSize | undefined {
  const normalized = text.toLowerCase().replace(/^pack of (\d+)$/, '$1 pack');
  const [, count = '1', figure = '', unitName = ''] =
    /^(?:(\d+) ?[x×] ?)?([\d.,]+)[ -]?([a-z]+)\.?$/.exec(normalized) ?? [];
  const conversion = PACK_UNIT_CONVERSIONS.find(([pattern]) => pattern.test(unitName));
  if (!conversion) return undefined;

  const [, unit, factor] = conversion;
  // The unit resolves a figure such as 1,250: it is 1250 in grams, and 1.25 in kilograms.
  const isSmallUnit = factor === 1 && unit !== 'kg' && unit !== 'l';
  const size = parseNumber(figure.replace(',', '.'), isSmallUnit ? ',' : '.');
  const amount = scaleToInteger(Number(count) * size * factor, 3) / 1000;
  return amount > 0 ? { amount, unit } : undefined;
}

/** The inverse of `parsePackSize`. A fourth decimal keeps three decimals from reading as thousands. */
export function formatPackSizeCell({ amount, unit }: PackSize): string {
  return `${String(amount).replace(/\.\d{3}$/, '$&0')} ${unit}`;
}
