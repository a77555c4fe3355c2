import type { ImportField } from '@grocer/core/imports/fields';
import type { Cell } from '@grocer/core/imports/numbers';
import { fold } from '../../db/text-match';
import type { SheetRow } from '../parsed-file';
import type { Problem } from '../problem';

/** The non-empty cells of a row, by field. */
export type FieldCells = Partial<Record<ImportField, Cell>>;

/** Normalized headers for each field, best first. A final `*` matches any suffix, such as a shop's name. */
export type HeaderPatterns = Partial<Record<ImportField, string[]>>;

export interface SourceRecord extends SheetRow {
  fields: FieldCells;
  /** The exporting program's identifier for the product, from which a missing SKU is generated. */
  sourceId?: string;
  /** The row holds part of another row's product. */
  isMerged?: boolean;
  error?: Problem;
}

/** Reads columns that map to no field. */
export interface ColumnReader {
  headers: string[];
  /** Returns the text in the first of the normalized `headers` that the file has, or ''. */
  getText: (row: SheetRow, ...headers: string[]) => string;
}

export interface FileFormat {
  name: string;
  /** A file has this format if it has every normalized header of any one signature. */
  signatures: string[][];
  headers: HeaderPatterns;
  /** Text is taken as it is, even if it looks like HTML or a placeholder. */
  isVerbatim?: true;
  /** Resolves the format's conventions, such as variants. Returns one record for each one given. */
  normalizeRecords: (records: SourceRecord[], reader: ColumnReader) => SourceRecord[];
}

export function normalizeHeader(header: string): string {
  return fold(header)
    .replaceAll(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function createColumnReader(headers: string[]): ColumnReader {
  const indexes = new Map(headers.map((header, index) => [normalizeHeader(header), index]));
  return {
    headers,
    getText({ cells }, ...names) {
      const index = names.map((name) => indexes.get(name)).find((candidate) => candidate !== undefined);
      return index === undefined ? '' : String(cells[index] ?? '');
    },
  };
}
