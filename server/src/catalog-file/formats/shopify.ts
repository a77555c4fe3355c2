import { MAX_PRODUCT_IMAGES } from '@grocer/core/catalog/product';
import { getLeafCategory, getVariantName, groupRecords } from './conventions';
import type { ColumnReader, FileFormat, SourceRecord } from './format';

const OPTION_HEADERS = ['option1 value', 'option2 value', 'option3 value'];

/** Rows share a handle. The first holds the product's details, and later ones a variant or only a picture. */
export const shopify: FileFormat = {
  name: 'Shopify',
  signatures: [
    ['handle', 'variant price'],
    ['url handle', 'title'],
  ],
  headers: {
    name: ['title'],
    price: ['variant price', 'price'],
    sku: ['variant sku', 'sku'],
    stock: ['variant inventory qty', 'inventory quantity'],
    category: ['type'],
    barcodes: ['variant barcode', 'variant barcodes', 'barcode', 'barcodes'],
    description: ['body html', 'description'],
    brand: ['vendor'],
    cost: ['cost per item'],
    isTaxable: ['variant taxable', 'charge tax'],
    active: ['status'],
    imageUrls: ['image src', 'product image url'],
  },
  normalizeRecords: (records, reader) =>
    groupRecords(records, (record) => reader.getText(record, 'handle', 'url handle')).flatMap((group) =>
      normalizeProduct(group[0], group, reader),
    ),
};

function normalizeProduct(
  first: SourceRecord,
  group: SourceRecord[],
  { getText }: ColumnReader,
): SourceRecord[] {
  const handle = getText(first, 'handle', 'url handle');
  const imageUrls = group.flatMap(({ fields }) => fields.imageUrls ?? []).slice(0, MAX_PRODUCT_IMAGES);
  const sharedFields = {
    description: first.fields.description,
    brand: first.fields.brand,
    category: first.fields.category ?? getLeafCategory(getText(first, 'product category')),
    active: isFalse(getText(first, 'published', 'published on online store')) ? 'no' : first.fields.active,
  };

  return group.map((record) => {
    const options = OPTION_HEADERS.map((header) => getText(record, header));
    const { sku, price, packSize } = record.fields;
    const isVariant = record === first || options.some(Boolean) || (sku ?? price) !== undefined;
    if (!isVariant) return { ...record, isMerged: true };

    const measure =
      getText(record, 'unit price total measure') + getText(record, 'unit price total measure unit');
    const fields = {
      ...record.fields,
      ...sharedFields,
      name: getVariantName(
        first.fields.name,
        options.filter((option) => !/^default title$/i.test(option)),
      ),
      packSize: measure || packSize,
      imageUrls: [getText(record, 'variant image', 'variant image url'), ...imageUrls].join('\n'),
    };
    return { ...record, fields, sourceId: handle && [handle, ...options].join('\n') };
  });
}

function isFalse(text: string): boolean {
  return /^(?:false|no|0)$/i.test(text);
}
