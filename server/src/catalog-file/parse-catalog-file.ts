import type { FileLayout } from '@grocer/core/imports/catalog-import';
import type { ColumnMapping, ImportField } from '@grocer/core/imports/fields';
import { type Cell, type DecimalMark, detectDecimalMark } from '@grocer/core/imports/numbers';
import { minorDigits } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';
import { createColumnReader, type FieldCells, type SourceRecord } from './formats/format';
import { countKnownHeaders, matchColumns } from './match-columns';
import { parseRecords } from './parse-records';
import type { ParsedFile, ParseRequest, SheetRow } from './parsed-file';
import { truncateText } from './problem';
import { checkRowCount, readSheets, type Sheet } from './read-sheets';
import { encodeBatches } from './row-batches';
import { splitHeader, type Table } from './split-header';

const SAMPLE_COUNT = 3;
const MONEY_FIELDS: ImportField[] = ['price', 'pricePerKg', 'salePrice', 'cost'];
const QUANTITY_FIELDS: ImportField[] = ['stock', 'lowStock', 'step'];
const TOO_MANY_CELLS = {
  reason: 'Cells in the wrong columns',
  message:
    'This row has more cells than there are headings. Put quotation marks around any cell that holds a comma.',
};

/** Throws a `Refusal` if the file is unreadable. It is CPU-bound, so the server calls it through `CatalogParser`. */
export async function parseCatalogFile(request: ParseRequest): Promise<ParsedFile> {
  const sheets = await readSheets(request.bytes);
  const { sheet, isCertain: isSheetCertain } = selectSheet(sheets, request.sheetName);
  const table = splitHeader(sheet.rows);
  checkRowCount(table.rows.length);

  const { format, ...match } = matchColumns(table.headers, request.currency);
  const mapping = request.mapping ?? match.mapping;
  if (mapping.length !== table.headers.length) {
    throw new Refusal(
      'invalid_input',
      `Say what each of the ${table.headers.length} columns holds.`,
      'mapping',
    );
  }
  const layout: FileLayout = {
    formatName: format?.name ?? null,
    sheetNames: sheets.map(({ name }) => name),
    sheetName: sheet.name,
    columns: describeColumns(table, mapping),
    rowCount: table.rows.length,
    ambiguousNumber: null,
    missingSetting: null,
  };
  if (!isSheetCertain) return { layout: { ...layout, missingSetting: 'sheetName' }, batches: [] };
  if (table.rows.length === 0)
    throw new Refusal(
      'unreadable_file',
      'There are no products under the headings. Add a row for each product.',
    );
  if (!request.mapping && !match.isCertain)
    return { layout: { ...layout, missingSetting: 'mapping' }, batches: [] };

  const mappedRecords = table.rows.map((row) => toRecord(row, mapping));
  const records = format?.normalizeRecords(mappedRecords, createColumnReader(table.headers)) ?? mappedRecords;
  const { decimalMark, ambiguousNumber } = detectNumberFormat(records);
  if (ambiguousNumber && !request.decimalMark) {
    return { layout: { ...layout, ambiguousNumber, missingSetting: 'decimalMark' }, batches: [] };
  }

  const rows = parseRecords(records, {
    decimalMark: request.decimalMark ?? decimalMark,
    minorDigits: minorDigits(request.currency),
    isVerbatim: format?.isVerbatim ?? false,
  });
  return { layout: { ...layout, ambiguousNumber }, batches: encodeBatches(rows) };
}

function selectSheet(sheets: Sheet[], sheetName: string | undefined): { sheet: Sheet; isCertain: boolean } {
  if (sheetName !== undefined) {
    const sheet = sheets.find(({ name }) => name === sheetName);
    if (!sheet) throw new Refusal('invalid_input', 'This file has no sheet with that name.', 'sheetName');
    return { sheet, isCertain: true };
  }
  const productSheets = sheets.filter(({ rows }) => countKnownHeaders(splitHeader(rows).headers) >= 2);
  const [sheet, ...otherSheets] = productSheets.length > 0 ? productSheets : sheets;
  if (!sheet)
    throw new Refusal('unreadable_file', 'This file is empty. Choose one with a row for each product.');
  return { sheet, isCertain: otherSheets.length === 0 };
}

function describeColumns({ headers, rows }: Table, mapping: ColumnMapping): FileLayout['columns'] {
  return headers.map((header, index) => {
    const samples = new Set<string>();
    for (const { cells } of rows) {
      if (samples.size === SAMPLE_COUNT) break;
      const text = String(cells[index] ?? '');
      if (text) samples.add(truncateText(text));
    }
    return { header, samples: [...samples], field: mapping[index] ?? null };
  });
}

function toRecord({ row, cells }: SheetRow, mapping: ColumnMapping): SourceRecord {
  const fields: FieldCells = {};
  for (const [index, field] of mapping.entries()) {
    if (field && cells[index] !== '') fields[field] = cells[index];
  }
  const hasExtraCells = cells.slice(mapping.length).some((cell) => cell !== '');
  return { row, cells, fields, error: hasExtraCells ? TOO_MANY_CELLS : undefined };
}

/** A price can resolve an ambiguous quantity, but only another amount of money resolves an ambiguous price. */
function detectNumberFormat(records: SourceRecord[]): {
  decimalMark: DecimalMark;
  ambiguousNumber: string | null;
} {
  const moneyCells = listDistinctCells(records, MONEY_FIELDS);
  const money = detectDecimalMark(moneyCells);
  const overall = detectDecimalMark([...moneyCells, ...listDistinctCells(records, QUANTITY_FIELDS)]);
  return {
    decimalMark: overall.decimalMark,
    ambiguousNumber: money.ambiguousNumber ?? overall.ambiguousNumber ?? null,
  };
}

function listDistinctCells(records: SourceRecord[], fieldNames: ImportField[]): Cell[] {
  const cells = new Set<Cell>();
  for (const { fields } of records) for (const name of fieldNames) cells.add(fields[name] ?? '');
  return [...cells];
}
