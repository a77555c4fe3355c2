import { COMMON_HEADERS } from './common-headers';
import { parseThreeDecimals } from './conventions';
import type { FileFormat } from './format';

/** This app's own product export. */
export const grocer: FileFormat = {
  name: 'Grocer',
  signatures: [['sku', 'product type name']],
  headers: COMMON_HEADERS,
  isVerbatim: true,
  normalizeRecords: (records) =>
    records.map((record) => {
      const numbers = parseThreeDecimals(
        record.fields,
        ['price', 'cost', 'stock', 'lowStock', 'step'],
        /^-?\d+\.\d{3}$/,
      );
      return { ...record, fields: { ...record.fields, ...numbers } };
    }),
};
