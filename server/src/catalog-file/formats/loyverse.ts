import { createTaxRateReader, getVariantName, groupRecords, parseThreeDecimals } from './conventions';
import type { ColumnReader, FileFormat, SourceRecord } from './format';

const OPTION_HEADERS = ['option 1 value', 'option 2 value', 'option 3 value'];

/** Variants share a handle, and only the first has the item's details. Headers end with the shop's name. */
export const loyverse: FileFormat = {
  name: 'Loyverse',
  signatures: [['handle', 'sold by weight']],
  headers: {
    name: ['name'],
    price: ['price *', 'default price'],
    sku: ['sku'],
    stock: ['in stock *'],
    lowStock: ['low stock *'],
    category: ['category'],
    barcodes: ['barcode'],
    description: ['description'],
    sellByWeight: ['sold by weight'],
    cost: ['cost'],
    active: ['available for sale *'],
  },
  normalizeRecords(records, reader) {
    const { headers, getText } = reader;
    const getTaxRate = createTaxRateReader(headers);
    return groupRecords(mergeComponents(records, reader), (record) => getText(record, 'handle')).flatMap(
      (group) =>
        group.map((record) => {
          const { name, category, description, sellByWeight } = group[0].fields;
          const fields = {
            ...record.fields,
            ...parseThreeDecimals(record.fields, ['stock', 'lowStock'], /^-?\d+[.,]\d{3}$/),
            name: getVariantName(
              record.fields.name ?? name,
              OPTION_HEADERS.map((header) => getText(record, header)),
            ),
            price: record.fields.price ?? (getText(record, 'default price') || undefined),
            taxRate: getTaxRate(group[0]),
            category,
            description,
            sellByWeight,
          };
          return { ...record, fields };
        }),
    );
  },
};

/** A composite item has its first component on its own row, and each further one on a row beneath it. */
function mergeComponents(records: SourceRecord[], { getText }: ColumnReader): SourceRecord[] {
  let composite: SourceRecord | undefined;
  return records.map((record) => {
    const componentSku = getText(record, 'sku of included item');
    if (!componentSku) return record;
    const component = `${getText(record, 'quantity of included item')} x ${componentSku}`;
    if (composite && record.fields.sku === undefined && record.fields.name === undefined) {
      composite.fields.bundleItems = `${composite.fields.bundleItems}\n${component}`;
      return { ...record, isMerged: true };
    }
    composite = { ...record, fields: { ...record.fields, bundleItems: component } };
    return composite;
  });
}
