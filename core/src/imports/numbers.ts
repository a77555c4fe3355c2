import { code as findCurrency } from 'currency-codes';

/** A workbook's numeric cells stay numbers, so that they never depend on a decimal mark. */
export type Cell = string | number;
export type DecimalMark = '.' | ',';

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  // Groups of two digits are Indian: 1,00,000.
  '.': /^(?:\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.\d+)?$/,
  ',': /^(?:\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,\d+)?$/,
};
const MAX_NUMBER_LENGTH = 40;
const CURRENCY_ABBREVIATION =
  /^(?:[a-z]{0,3}\p{Sc}|\p{Sc}[a-z]{2}|kr|kn|km|zł|kč|ft|lei|лв|din|fr|r|rs|rp|rm|tl|ksh)\.?$/iu;
const MINOR_UNIT_SUFFIX = /^(?:p|c|ct|¢)$/i;

/** Returns NaN unless `text` is a number written with `decimalMark`. */
function parseWithDecimalMark(text: string, decimalMark: DecimalMark): number {
  const digits = text.replace(/^[-−+]/, '');
  if (digits === '' || digits.length > MAX_NUMBER_LENGTH || !NUMBER_PATTERNS[decimalMark].test(digits))
    return NaN;
  const [whole = '', fraction = '0'] = digits.split(decimalMark);
  const magnitude = Number(`${whole.replaceAll(/\D/g, '')}.${fraction}`);
  return /^[-−]/.test(text) ? 0 - magnitude : magnitude;
}

/** Accepts either decimal mark. `decimalMark` decides only where both are possible, as in `1,800`. */
export function parseNumber(cell: Cell, decimalMark: DecimalMark): number {
  if (typeof cell === 'number') return cell;
  const value = parseWithDecimalMark(cell, decimalMark);
  return Number.isNaN(value) ? parseWithDecimalMark(cell, decimalMark === '.' ? ',' : '.') : value;
}

export interface PriceParts {
  figure: Cell;
  /** True for `85p`. */
  isMinorUnits: boolean;
  /** `kg` for `£2.50/kg`. */
  unit?: string;
}

/** Separates the figure from its currency and unit. Returns undefined if there is any other text. */
export function splitPrice(cell: Cell): PriceParts | undefined {
  if (typeof cell === 'number') return { figure: cell, isMinorUnits: false };
  if (cell.length > MAX_NUMBER_LENGTH) return undefined;
  const [amount = '', unit] = cell.replace(/\s*(?:each|ea|[.,/]-)$/i, '').split(/\s*(?:\/|\bper\b)\s*/i);
  const [, prefix = '', figure, suffix = ''] =
    /^(\D*?[a-z]\.|\D*?)\s*([-−]?[.,]?\d(?:.*\d)?)\s*(\D*)$/i.exec(amount) ?? [];
  const isMinorUnits = MINOR_UNIT_SUFFIX.test(suffix);
  const hasValidAffixes = isCurrencyOrEmpty(prefix) && (isMinorUnits || isCurrencyOrEmpty(suffix));
  // A unit without letters is part of a date or a multibuy: 1/2/2027, 2/$5.
  const hasValidUnit = unit === undefined || /^\d*\s?\p{L}+\.?$/u.test(unit);
  return figure && hasValidAffixes && hasValidUnit ? { figure, isMinorUnits, unit } : undefined;
}

function isCurrencyOrEmpty(text: string): boolean {
  return text === '' || CURRENCY_ABBREVIATION.test(text) || findCurrency(text) !== undefined;
}

/**
 * Infers the decimal mark from the `cells` that are valid with only one mark. If they disagree or there
 * are none, `ambiguousNumber` is the first figure whose value depends on the mark.
 */
export function detectDecimalMark(cells: Iterable<Cell>): {
  decimalMark: DecimalMark;
  ambiguousNumber?: string;
} {
  const marks = new Set<DecimalMark>();
  let ambiguousNumber: string | undefined;
  for (const cell of cells) {
    const figure = typeof cell === 'string' && /[.,]/.test(cell) && splitPrice(cell)?.figure;
    if (typeof figure !== 'string') continue;
    const pointValue = parseWithDecimalMark(figure, '.');
    const commaValue = parseWithDecimalMark(figure, ',');
    if (Object.is(pointValue, commaValue)) continue;
    if (Number.isNaN(commaValue)) marks.add('.');
    else if (Number.isNaN(pointValue)) marks.add(',');
    else ambiguousNumber ??= figure;
  }
  const [decimalMark = '.'] = marks;
  return marks.size === 1 ? { decimalMark } : { decimalMark, ambiguousNumber };
}

/** Rounds half-up to an integer count of `10 ** -decimalCount`. `toPrecision` removes binary error, as in 1.005. */
export function scaleToInteger(value: number, decimalCount: number): number {
  return Math.round(Number((value * 10 ** decimalCount).toPrecision(15)));
}
