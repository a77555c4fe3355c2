import { api } from '@grocer/core/api';
import type { Shop } from '@grocer/dev/fixtures/shop';
import { parse } from 'csv-parse/sync';
import { strToU8, zipSync } from 'fflate';
import { parseCatalogFile } from '../../src/catalog-file/parse-catalog-file';
import { decodeBatch } from '../../src/catalog-file/row-batches';

export function uploadCsv(shop: Shop, ...lines: string[]) {
  const file = new File([lines.join('\n')], 'products.csv');
  return shop.owner.call(api.imports.create, { file, branchId: shop.branchId });
}

export async function findProduct(shop: Shop, code: string) {
  return (await shop.owner.call(api.catalog.lookUpProduct, { code })).product;
}

export async function downloadCsv(shop: Shop, endpoint, args = {}) {
  const text = await (await shop.owner.send(endpoint, args)).text();
  return { text, records: parse<Record<string, string>>(text, { columns: true }) };
}

/** Parses a file in this thread. `products` holds the values of the rows that are not skipped or merged. */
export async function parseFile(content: string | Uint8Array, settings = {}) {
  const { layout, batches } = await parseCatalogFile({
    bytes: Buffer.from(content),
    currency: 'GBP',
    ...settings,
  });
  const rows: Record<string, any>[] = batches.flatMap(decodeBatch);
  return { layout, rows, products: rows.flatMap((row) => row.values ?? []) };
}

/** Builds a minimal XLSX workbook. A sheet has at most 26 columns. */
export function createWorkbook(sheets: Record<string, (string | number)[][]>) {
  const schema = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(sheets);
  const sheetTags = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationTags = names.map(
    (_name, index) =>
      `<Relationship Id="rId${index}" Type="${schema}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${schema}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationTags.join('')}</Relationships>`),
    ...Object.fromEntries(
      names.map((name, index) => [`xl/worksheets/sheet${index}.xml`, strToU8(formatSheet(sheets[name]))]),
    ),
  });
}

function formatSheet(rows: (string | number)[][]) {
  const rowTags = rows.map((cells, rowIndex) => {
    const cellTags = cells.map((cell, columnIndex) => {
      const reference = String.fromCharCode(65 + columnIndex) + (rowIndex + 1);
      return `<c r="${reference}" t="${typeof cell === 'number' ? 'n' : 'str'}"><v>${cell}</v></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellTags.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowTags.join('')}</sheetData></worksheet>`;
}
