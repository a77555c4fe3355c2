import { parseWeightUnit } from '@grocer/core/imports/units';
import {
  createTaxRateReader,
  getLeafCategory,
  getVariantName,
  groupRecords,
  NOT_ON_SALE,
} from './conventions';
import type { FileFormat } from './format';

const CATEGORY_TOKEN = / \([A-Z\d]{24}\)/g;

/** Each row is a variation that repeats its item's name. An item's only variation is called "Regular". */
export const square: FileFormat = {
  name: 'Square',
  signatures: [['item name', 'variation name']],
  headers: {
    name: ['item name'],
    price: ['price', 'price *'],
    salePrice: ['online sale price'],
    sku: ['sku'],
    stock: ['current quantity *'],
    lowStock: ['stock alert count *'],
    category: ['reporting category', 'category'],
    barcodes: ['gtin'],
    description: ['description'],
    cost: ['default unit cost'],
    active: ['square online item visibility'],
  },
  normalizeRecords(records, { headers, getText }) {
    const getTaxRate = createTaxRateReader(headers);
    return groupRecords(records, (record) => getText(record, 'item name')).flatMap((group) =>
      group.map((record) => {
        const { name, description, category, active, stock } = record.fields;
        const variation = getText(record, 'variation name');
        const isDefaultVariation = group.length === 1 && (/^regular$/i.test(variation) || variation === name);
        const [firstCategory] = getText(record, 'categories').replaceAll(CATEGORY_TOKEN, '').split(',');
        const [unitName = ''] = getText(record, 'unit and precision').split(' ');
        const fields = {
          unit: parseWeightUnit(unitName),
          salePrice: NOT_ON_SALE,
          ...record.fields,
          name: getVariantName(
            getText(record, 'customer facing name') || name,
            isDefaultVariation ? [] : [variation],
          ),
          description: description ?? group[0].fields.description,
          category: category ?? getLeafCategory(firstCategory),
          active: /^y/i.test(getText(record, 'archived')) ? 'no' : active,
          // An item that is tracked by availability has Yes or No in place of a quantity.
          stock: /^(?:yes|no)$/i.test(String(stock)) ? undefined : stock,
          taxRate: getTaxRate(record),
        };
        return { ...record, fields, sourceId: getText(record, 'token') };
      }),
    );
  },
};
