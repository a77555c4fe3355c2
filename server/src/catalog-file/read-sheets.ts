import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@grocer/core/imports/catalog-import';
import { unescapeFormula } from '@grocer/core/imports/formula-escape';
import type { Cell } from '@grocer/core/imports/numbers';
import { Refusal } from '@grocer/core/refusal';
import { plural } from '@grocer/core/words';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import { countKnownHeaders } from './match-columns';
import type { SheetRow } from './parsed-file';
import { HEADER_SEARCH_ROWS } from './split-header';

export interface Sheet {
  name: string;
  /** Excludes empty rows. */
  rows: SheetRow[];
}

const MAX_UNPACKED_BYTES = 250_000_000;
const ZIP_SIGNATURE = '504b0304';
/** The container of both .xls workbooks and password-protected .xlsx ones. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_SAMPLE_LENGTH = 50_000;
const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
} satisfies Options;

/** Returns the sheets that are not empty. A CSV or TSV file is one sheet with an empty name. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE_SIGNATURE) {
    refuseFile('This is an old Excel file (.xls), or it has a password. Save it as .xlsx with no password.');
  }
  const sheets = signature === ZIP_SIGNATURE ? await readWorkbook(bytes) : [readCsv(bytes)];
  return sheets.filter(({ rows }) => rows.length > 0);
}

export function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROWS) return;
  throw new Refusal(
    'too_large',
    `This file has more than ${plural(MAX_IMPORT_ROWS, 'row')}. Split it into smaller files.`,
  );
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  // Imported on demand, because each file starts a new worker and most files are CSV.
  const { default: readExcelFile } = await import('read-excel-file/node');
  try {
    const sheets = await readExcelFile(repackWithinLimit(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet.trim(),
      rows: data.flatMap((values, index) => toSheetRow(index + 1, values) ?? []),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return refuseFile(
      'This file is damaged, or is not an Excel workbook. Open it and save it as .xlsx or "CSV UTF-8".',
    );
  }
}

/** The workbook reader has no size limit, so it is given an uncompressed archive of a verified size. */
function repackWithinLimit(bytes: Uint8Array): Buffer {
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes <= MAX_UNPACKED_BYTES) return true;
      throw new Refusal(
        'too_large',
        `This workbook unpacks to more than ${MAX_UNPACKED_BYTES / 1e6} MB. Save the products' sheet as "CSV UTF-8".`,
      );
    },
  });
  return Buffer.from(zipSync(entries, { level: 0 }));
}

function readCsv(bytes: Uint8Array): Sheet {
  if (!isUtf8(bytes)) refuseEncoding();
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const rows: SheetRow[] = [];
  try {
    parse(buffer, {
      ...CSV_OPTIONS,
      delimiter: detectDelimiter(buffer),
      on_record(values, { records, empty_lines }) {
        const row = toSheetRow(records + empty_lines, values);
        if (row) rows.push(row);
        checkRowCount(rows.length - HEADER_SEARCH_ROWS);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = (rows.at(-1)?.row ?? 0) + 1;
    refuseFile(`Row ${row} opens a quotation mark (") that is never closed. Close it or remove it.`);
  }
  return { name: '', rows };
}

/** Prefers the delimiter that yields the most known headers, and then the one that splits the most rows. */
function detectDelimiter(buffer: Buffer): string | undefined {
  const sample = buffer.subarray(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { ...CSV_OPTIONS, delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    const splitRows = parse(sample, options).filter((cells) => cells.length > 1);
    return {
      delimiter,
      headerCount: Math.max(0, ...splitRows.map(countKnownHeaders)),
      rowCount: splitRows.length,
    };
  });
  return candidates.sort((a, b) => b.headerCount - a.headerCount || b.rowCount - a.rowCount)[0]?.delimiter;
}

function toSheetRow(row: number, values: unknown[]): SheetRow | undefined {
  const cells = values.map(toCell);
  const width = cells.findLastIndex((cell) => cell !== '') + 1;
  if (width > MAX_IMPORT_COLUMNS) {
    throw new Refusal(
      'too_large',
      `Row ${row} has more than ${plural(MAX_IMPORT_COLUMNS, 'column')}. Delete those you don't need.`,
    );
  }
  return width > 0 ? { row, cells: cells.slice(0, MAX_IMPORT_COLUMNS) } : undefined;
}

function toCell(value: unknown): Cell {
  // Excel shows 15 significant digits. Any further ones are binary rounding error.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (typeof value === 'boolean') return String(value);
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value !== 'string') return '';
  if (/[\0\p{Surrogate}]/u.test(value)) refuseEncoding();
  return unescapeFormula(value.trim());
}

function refuseEncoding(): never {
  return refuseFile(
    'This file is not UTF-8 text, so names would come out garbled. Open it in your spreadsheet and save it as .xlsx or "CSV UTF-8".',
  );
}

function refuseFile(message: string): never {
  throw new Refusal('unreadable_file', message);
}
