import { type ColumnMapping, hasIdentifyingField, IMPORT_FIELDS } from '@grocer/core/imports/fields';
import type { Cell } from '@grocer/core/imports/numbers';
import { COMMON_HEADERS } from './formats/common-headers';
import { type FileFormat, normalizeHeader } from './formats/format';
import { grocer } from './formats/grocer';
import { loyverse } from './formats/loyverse';
import { shopify } from './formats/shopify';
import { square } from './formats/square';
import { wooCommerce } from './formats/woocommerce';

const FORMATS = [grocer, loyverse, shopify, square, wooCommerce];
const KNOWN_HEADERS = new Set(
  [COMMON_HEADERS, ...FORMATS.map((format) => format.headers)].flatMap((headers) =>
    Object.values(headers).flat(),
  ),
);

interface ColumnMatch {
  format: FileFormat | undefined;
  mapping: ColumnMapping;
  /** False if the owner must confirm `mapping`. */
  isCertain: boolean;
}

export function countKnownHeaders(cells: Cell[]): number {
  return cells.filter((cell) => KNOWN_HEADERS.has(normalizeHeader(String(cell)))).length;
}

export function matchColumns(rawHeaders: string[], currency: string): ColumnMatch {
  const currencySuffix = new RegExp(` ${currency}$`, 'i');
  const headers = rawHeaders.map((header) => normalizeHeader(header).replace(currencySuffix, ''));
  const format = FORMATS.find(({ signatures }) =>
    signatures.some((signature) => signature.every((header) => headers.includes(header))),
  );

  const mapping: ColumnMapping = headers.map(() => null);
  let hasCompetingColumns = false;
  for (const field of IMPORT_FIELDS) {
    const patterns = (format?.headers ?? COMMON_HEADERS)[field] ?? [];
    const matches = patterns.map((pattern) => findColumns(headers, pattern));
    const [index, ...otherIndexes] = matches.find((indexes) => indexes.length > 0) ?? [];
    if (index !== undefined) mapping[index] ??= field;
    // A till with several locations exports one stock column for each.
    if (otherIndexes.length > 0) hasCompetingColumns = true;
  }
  return { format, mapping, isCertain: !hasCompetingColumns && isComplete(mapping, headers) };
}

function findColumns(headers: string[], pattern: string): number[] {
  const isMatch = (header: string): boolean =>
    pattern.endsWith('*') ? `${header} `.startsWith(pattern.slice(0, -1)) : header === pattern;
  return headers.flatMap((header, index) => (isMatch(header) ? [index] : []));
}

function isComplete(mapping: ColumnMapping, headers: string[]): boolean {
  if (mapping.includes('name') && mapping.includes('price')) return true;
  // Without a price column, "Sale price" may mean the regular selling price.
  if (mapping.includes('salePrice') && !mapping.includes('price')) return false;
  // Wholesalers call the name "Description".
  if (mapping.includes('description') && !mapping.includes('name')) return false;
  return hasIdentifyingField(mapping) && headers.every((header, index) => header === '' || mapping[index]);
}
