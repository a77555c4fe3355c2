import { getLeafCategory, getVariantName, NOT_ON_SALE } from './conventions';
import type { ColumnReader, FieldCells, FileFormat, SourceRecord } from './format';

const ATTRIBUTE_HEADERS = ['attribute 1 value s', 'attribute 2 value s', 'attribute 3 value s'];
const GROUPED_PRODUCT = {
  reason: 'Group of products',
  message: 'A grouped product has no price of its own. The products in it are imported from their own rows.',
};

/** A `variation` row names its `variable` parent by SKU or as `id:100`, and inherits what it leaves empty. */
export const wooCommerce: FileFormat = {
  name: 'WooCommerce',
  signatures: [['type', 'regular price', 'published']],
  headers: {
    name: ['name'],
    price: ['regular price'],
    salePrice: ['sale price'],
    saleStartDate: ['date sale price starts'],
    saleEndDate: ['date sale price ends'],
    sku: ['sku'],
    stock: ['stock'],
    lowStock: ['low stock amount'],
    category: ['categories'],
    barcodes: ['gtin upc ean or isbn'],
    description: ['description'],
    brand: ['brands'],
    cost: ['cost of goods'],
    active: ['published'],
    imageUrls: ['images'],
  },
  normalizeRecords(records, reader) {
    const { getText } = reader;
    const parentReferences = new Set(records.map((record) => getText(record, 'parent')).filter(Boolean));
    const listReferences = (record: SourceRecord): string[] =>
      [`id:${getText(record, 'id')}`, getText(record, 'sku')].filter((key) => parentReferences.has(key));
    const parents = new Map(
      records.flatMap((record) => listReferences(record).map((key) => [key, record] as const)),
    );

    return records.map((record) => {
      if (listReferences(record).length > 0) return { ...record, isMerged: true };
      if (/grouped/i.test(getText(record, 'type'))) return { ...record, error: GROUPED_PRODUCT };
      const parent = parents.get(getText(record, 'parent'));
      return {
        ...record,
        fields: parent ? getVariationFields(record, parent, reader) : getFields(record, reader),
        sourceId: getText(record, 'id'),
      };
    });
  },
};

function getFields(record: SourceRecord, { getText }: ColumnReader): FieldCells {
  const { description, category = '', stock, taxRate, active } = record.fields;
  // The exporter writes a line break as `\n`, and a comma within a list item as `\,`.
  const firstCategory = String(category)
    .split(/(?<!\\),/)[0]
    ?.replaceAll('\\,', ',');
  return {
    salePrice: NOT_ON_SALE,
    ...record.fields,
    description:
      String(description ?? getText(record, 'short description')).replaceAll('\\n', '\n') || undefined,
    category: getLeafCategory(firstCategory),
    stock: stock === 'parent' ? undefined : stock,
    taxRate:
      getText(record, 'tax status') === 'none' || getText(record, 'tax class') === 'zero-rate' ? 0 : taxRate,
    // Published is 0 for a private product and -1 for a draft.
    active: getText(record, 'visibility in catalog') === 'hidden' || Number(active) <= 0 ? 'no' : active,
  };
}

function getVariationFields(record: SourceRecord, parent: SourceRecord, reader: ColumnReader): FieldCells {
  const fields = getFields(record, reader);
  const parentFields = getFields(parent, reader);
  const attributes = ATTRIBUTE_HEADERS.map((header) => reader.getText(record, header));
  const hasOwnName = fields.name !== undefined && fields.name !== parentFields.name;
  return {
    ...fields,
    name: hasOwnName ? fields.name : getVariantName(parentFields.name, attributes),
    description: fields.description ?? parentFields.description,
    imageUrls: fields.imageUrls ?? parentFields.imageUrls,
    taxRate: reader.getText(record, 'tax class') === 'parent' ? parentFields.taxRate : fields.taxRate,
    category: parentFields.category,
    brand: parentFields.brand,
    active: parentFields.active === 'no' ? 'no' : fields.active,
  };
}
