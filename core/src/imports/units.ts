import type { PackSize } from '../catalog/pack-size';
import { parseUnitName } from '../catalog/unit-names';
import { parseNumber, scaleToInteger } from './numbers';

const PIECE_NAME = /^(?:pcs?|pieces?|ct|count)$/;

/** In these units a figure such as 1,250 means 1250. In the others it means 1.25. */
const SMALL_UNITS = new Set<PackSize['unit']>(['g', 'ml', 'pack']);

/** Returns `kg` or `lb` if `text` is a unit that loose goods are sold by. */
export function parseWeightUnit(text: string): string | undefined {
  const unit = parseUnitName(text.replace(/^(?:per |\/)/i, ''))?.unit;
  return unit === 'kg' || unit === 'lb' ? unit : undefined;
}

/** Parses `500g`, `1,5 L`, `1/2 gal`, `6 x 330 ml` or `pack of 6`. A multipack gives its total amount. */
export function parsePackSize(text: string): PackSize | undefined {
  const normalized = text.toLowerCase().replace(/^pack of (\d+)$/, '$1 pack');
  const [, count = '1', figure = '', divisor = '1', unitName = ''] =
    /^(?:(\d+) ?[x×] ?)?([\d.,]+)(?:(?<=^[13])\/([24]))?[ -]?((?:fl\.? ?)?[a-z]+)\.?$/.exec(normalized) ?? [];
  const unitSize = parseUnitName(unitName.replace(PIECE_NAME, 'pack'));
  if (!unitSize) return undefined;

  const { unit, amount: factor } = unitSize;
  const isSmallUnit = factor === 1 && SMALL_UNITS.has(unit);
  const size = parseNumber(figure.replace(',', '.'), isSmallUnit ? ',' : '.');
  const amount = scaleToInteger((Number(count) * size * factor) / Number(divisor), 3) / 1000;
  return amount > 0 ? { amount, unit } : undefined;
}

/** The inverse of `parsePackSize`. A fourth decimal keeps three decimals from reading as thousands. */
export function formatPackSizeCell({ amount, unit }: PackSize): string {
  return `${String(amount).replace(/\.\d{3}$/, '$&0')} ${unit}`;
}
