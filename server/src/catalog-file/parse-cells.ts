import type { Allergen } from '@grocer/core/catalog/allergens';
import { MAX_PRODUCT_IMAGES } from '@grocer/core/catalog/product';
import { IMPORT_FIELD_LABELS, type ImportField } from '@grocer/core/imports/fields';
import {
  type Cell,
  type DecimalMark,
  parseNumber,
  scaleToInteger,
  splitPrice,
} from '@grocer/core/imports/numbers';
import { parseAllergens } from '@grocer/core/imports/parse-allergens';
import type { Money } from '@grocer/core/money';
import type { Quantity } from '@grocer/core/quantity';
import { uniq } from 'es-toolkit';
import type { ProductValues } from './parsed-file';
import { quoteCell, RowError } from './problem';

export interface NumberFormat {
  decimalMark: DecimalMark;
  /** The number of decimals in the store's currency. */
  minorDigits: number;
}

const TRUE_WORDS = /^(?:1|y|yes|true|x|on|active|published|visible|enabled|live|available|s[ií]|ja|oui|da)$/i;
const FALSE_WORDS =
  /^(?:0|n|no|false|off|inactive|draft|archived|unlisted|hidden|private|disabled|unavailable|discontinued|nein|non|ne)$/i;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;

export function parseBooleanCell(cell: Cell, field: ImportField): boolean {
  if (TRUE_WORDS.test(String(cell))) return true;
  if (FALSE_WORDS.test(String(cell))) return false;
  throw createCellError(field, `${quoteCell(cell)} is neither yes nor no.`);
}

export function parseQuantityCell(cell: Cell, field: ImportField, decimalMark: DecimalMark): Quantity {
  const figure = typeof cell === 'string' ? cell.replace(/ ?(?:kg|lbs?|pcs?|units?|each)$/i, '') : cell;
  const value = parseNumber(figure, decimalMark);
  if (Number.isNaN(value)) throw createCellError(field, `${quoteCell(cell)} is not a number.`);
  return scaleToInteger(value, 3) / 1000;
}

export function parseMoneyCell(
  cell: Cell,
  field: ImportField,
  { decimalMark, minorDigits }: NumberFormat,
): { amount: Money; isRounded: boolean; unit: string | undefined } {
  const parts = splitPrice(cell);
  const value = parts ? parseNumber(parts.figure, decimalMark) : NaN;
  if (!parts || Number.isNaN(value))
    throw createCellError(field, `${quoteCell(cell)} is not an amount of money.`);
  const decimalCount = parts.isMinorUnits && Number.isInteger(value) ? 0 : minorDigits;
  const amount = scaleToInteger(value, decimalCount);
  return { amount, isRounded: amount / 10 ** decimalCount !== value, unit: parts.unit };
}

/** Returns undefined for a cell that only marks the product as taxable. */
export function parseTaxRateCell(cell: Cell): number | undefined {
  const text = String(cell);
  if (/^(?:zero|zero[ -]rated?|exempt|none|n|no|false)$/i.test(text)) return 0;
  if (/^(?:taxable|standard|y|yes|true)$/i.test(text)) return undefined;
  const value = parseNumber(text.replace(/\s?%$/, '').replace(',', '.'), '.');
  if (Number.isNaN(value))
    throw createCellError('taxRate', `${quoteCell(cell)} is not a percentage, like 20%.`);
  // A spreadsheet stores a cell that shows 20% as 0.2.
  const isFraction = value < 1 && !text.endsWith('%');
  return scaleToInteger(value, isFraction ? 5 : 3) / 1000;
}

/** Parses a SKU or barcode cell. Removes the apostrophe that Shopify adds, and the `.00` of a number format. */
export function parseCodeCell(cell: Cell, field: ImportField): string {
  const code = String(cell)
    .replace(/^'(?=\d+$)/, '')
    .replace(/^(\d{8,})[.,]0+$/, '$1');
  if (!SCIENTIFIC_NOTATION.test(code)) return code;
  throw new RowError(
    'Code shortened by a spreadsheet',
    `The ${field === 'sku' ? 'SKU' : 'barcode'} ${quoteCell(code)} lost digits when a spreadsheet such as Excel put it in scientific notation. Format the column as Text and enter it again.`,
  );
}

/** An unknown term skips the row, because dropping it would show the product as free of that allergen. */
export function parseAllergensCell(cell: Cell): Allergen[] {
  const { allergens, unknownTerms } = parseAllergens(String(cell));
  if (unknownTerms.length === 0) return allergens;
  throw createCellError(
    'allergens',
    `We don't know ${quoteCell(unknownTerms.join(', '))}. Use names like milk, gluten or nuts, with commas between them.`,
  );
}

/** Parses one `2 x SKU` per line. */
export function parseBundleItemsCell(cell: Cell): ProductValues['bundleItems'] {
  return String(cell)
    .split(/[\r\n]+/)
    .map((line) => {
      const [, figure, sku] = /^(\d+(?:[.,]\d+)?) ?[x×] (.+)$/i.exec(line.trim()) ?? [];
      if (figure && sku) return { sku, qty: Number(figure.replace(',', '.')) };
      throw createCellError(
        'bundleItems',
        `${quoteCell(line)} is not a quantity and a SKU, like "2 x MILK-1".`,
      );
    });
}

export function parseImageUrlsCell(cell: Cell): string[] {
  const urls = String(cell)
    .split(/[\n|]|[,; ](?=https?:)/)
    .map((url) => url.trim().replace(/[,;]$/, ''));
  return uniq(urls.filter((url) => /^https?:\/\//i.test(url))).slice(0, MAX_PRODUCT_IMAGES);
}

export function createCellError(field: ImportField, message: string): RowError {
  const label = IMPORT_FIELD_LABELS[field];
  return new RowError(`${label} can't be used`, `${label}: ${message}`);
}
