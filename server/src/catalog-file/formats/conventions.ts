import { sum } from '@grocer/core/decimal';
import type { ImportField } from '@grocer/core/imports/fields';
import type { Cell } from '@grocer/core/imports/numbers';
import type { FieldCells, SourceRecord } from './format';

type RecordGroup = [SourceRecord, ...SourceRecord[]];

/** A `salePrice` cell. An export lists every current sale, so a row without one ends an earlier import's sale. */
export const NOT_ON_SALE = 0;

/** Groups the rows of each product. A record with an empty key is a group of its own. */
export function groupRecords(
  records: SourceRecord[],
  getKey: (record: SourceRecord) => string,
): RecordGroup[] {
  const groups = new Map<string | number, RecordGroup>();
  for (const record of records) {
    const key = getKey(record) || record.row;
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return [...groups.values()];
}

export function getVariantName(productName: Cell | undefined, options: string[]): Cell | undefined {
  const suffix = options.filter(Boolean).join(', ');
  return productName !== undefined && suffix ? `${productName} - ${suffix}` : productName;
}

/** Returns `Cheese` for `Dairy > Cheese`. */
export function getLeafCategory(path: string | undefined): string | undefined {
  const name = path?.split('>').at(-1)?.trim();
  return name && !/^uncategori[sz]ed$/i.test(name) ? name : undefined;
}

/** For `names` that the format writes with three decimals, reads `36.000` as 36 and never as 36000. */
export function parseThreeDecimals(fields: FieldCells, names: ImportField[], pattern: RegExp): FieldCells {
  const numbers: FieldCells = {};
  for (const name of names) {
    const cell = String(fields[name]);
    if (pattern.test(cell)) numbers[name] = Number(cell.replace(',', '.'));
  }
  return numbers;
}

/** Square and Loyverse have a Y/N column for each tax, with a header such as `Tax - VAT (20%)`. */
export function createTaxRateReader(headers: string[]): (record: SourceRecord) => Cell | undefined {
  const taxes = headers.flatMap((header, index) => {
    const rate = /^tax - .*\((\d+(?:[.,]\d+)?)%\)$/i.exec(header)?.[1];
    return rate ? [{ index, rate: Number(rate.replace(',', '.')) }] : [];
  });
  return ({ cells, fields }) => {
    if (!taxes.some(({ index }) => cells[index])) return fields.taxRate;
    const appliedTaxes = taxes.filter(({ index }) => /^y/i.test(String(cells[index])));
    return `${sum(appliedTaxes.map(({ rate }) => rate)).toFixed(3)}%`;
  };
}
