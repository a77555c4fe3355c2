import { hash } from 'node:crypto';
import { normalizeBarcode } from '@grocer/core/catalog/barcode';
import { fold } from '../db/text-match';
import { getCaseKey } from './case-key';
import type { SourceRecord } from './formats/format';
import { type CellFormat, parseProduct } from './parse-product';
import type { ParsedProduct, ParsedRow, ProductValues } from './parsed-file';
import { quoteCell, RowError } from './problem';

const TOTALS_LABEL = /^(?:(?:sub|grand)[ -]?)?(?:totals?|sum|summe|gesamt|totale|totaal|ukupno):?$/i;
const GENERATED_SKU_LENGTH = 10;

/** Yields one row for each record, in file order. Of rows that share a SKU or barcode, the first keeps it. */
export function* parseRecords(records: SourceRecord[], format: CellFormat): Generator<ParsedRow> {
  const nameCounts = new Map<string, number>();
  for (const name of records.map(getNameKey)) nameCounts.set(name, (nameCounts.get(name) ?? 0) + 1);
  const rowsBySku = new Map<string, number>();
  const rowsByBarcode = new Map<string, number>();

  function parseRow(record: SourceRecord): ParsedRow {
    const { row, cells } = record;
    if (record.error) return { kind: 'skipped', row, cells, problem: record.error };
    if (record.isMerged) return { kind: 'merged', row, cells };
    try {
      const product = parseRecord(record, format, nameCounts.get(getNameKey(record)) === 1);
      reserveSku(product, rowsBySku);
      reserveBarcodes(product, rowsByBarcode);
      return product;
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return { kind: 'skipped', row, cells, problem: error.problem };
    }
  }

  for (const record of records.toSorted((a, b) => a.row - b.row)) yield parseRow(record);
}

function getNameKey({ fields }: SourceRecord): string {
  return fold(String(fields.name ?? ''));
}

function parseRecord(record: SourceRecord, format: CellFormat, isNameUnique: boolean): ParsedProduct {
  if (isTotalsRow(record)) throw new RowError('Not a product', 'This row holds totals.');
  const { values, warnings } = parseProduct(record.fields, format);
  if (!values.sku && !values.name && !values.barcodes) {
    throw new RowError('Not a product', 'This row has no name, SKU or barcode.');
  }
  return {
    kind: 'product',
    row: record.row,
    cells: record.cells,
    values: { ...values, sku: values.sku ?? generateSku(record, values) },
    isSkuGenerated: values.sku === undefined,
    isNameUnique,
    warnings,
  };
}

function isTotalsRow({ cells, fields }: SourceRecord): boolean {
  const hasNameAndCode = fields.name !== undefined && (fields.sku ?? fields.barcodes) !== undefined;
  return !hasNameAndCode && TOTALS_LABEL.test(String(cells.find((cell) => cell !== '')));
}

/** Hashes what identifies the product, so that a later file gives it the same SKU in any row. */
function generateSku(
  { sourceId, fields }: SourceRecord,
  { name, brand, unit, barcodes }: ProductValues,
): string {
  const identity =
    sourceId || [name, brand, fields.packSize, unit, barcodes?.map(normalizeBarcode)[0]].join('\n');
  const digits = BigInt(`0x${hash('sha256', getCaseKey(identity))}`).toString(36);
  return `P-${digits.slice(-GENERATED_SKU_LENGTH).toUpperCase()}`;
}

function reserveSku({ row, values, isSkuGenerated }: ParsedProduct, rowsBySku: Map<string, number>): void {
  const firstRow = rowsBySku.get(getCaseKey(values.sku));
  if (firstRow !== undefined) {
    const subject = isSkuGenerated ? 'This product' : `The SKU ${quoteCell(values.sku)}`;
    throw new RowError(
      'Repeated in the file',
      `${subject} is also in row ${firstRow}, which is the one used.`,
    );
  }
  rowsBySku.set(getCaseKey(values.sku), row);
}

function reserveBarcodes({ row, values, warnings }: ParsedProduct, rowsByBarcode: Map<string, number>): void {
  const barcodes: string[] = [];
  for (const barcode of values.barcodes ?? []) {
    const code = normalizeBarcode(barcode);
    const firstRow = rowsByBarcode.get(code) ?? row;
    rowsByBarcode.set(code, firstRow);
    if (firstRow === row) barcodes.push(barcode);
    else
      warnings.push({
        reason: 'Barcode left out',
        message: `Row ${firstRow} already has the barcode ${barcode}.`,
      });
  }
  values.barcodes = barcodes.length > 0 ? barcodes : undefined;
}
