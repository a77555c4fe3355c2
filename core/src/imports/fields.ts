/** What a column of a catalog file can hold, with the header that the product export gives it. */
export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  price: 'Price',
  sku: 'SKU',
  stock: 'Stock on shelf',
  category: 'Category',
  barcodes: 'Barcodes',
  description: 'Description',
  brand: 'Brand',
  packSize: 'Pack size',
  unit: 'Unit',
  pricePerKg: 'Price per kg',
  sellByWeight: 'Sold by weight',
  step: 'Weight step',
  salePrice: 'Sale price',
  saleStartDate: 'Sale starts',
  saleEndDate: 'Sale ends',
  cost: 'Cost',
  taxRate: 'Tax rate',
  isTaxable: 'Taxable',
  allergens: 'Allergens',
  lowStock: 'Low stock',
  shelf: 'Shelf location',
  active: 'Shown in shop',
  imageUrls: 'Pictures',
  typeName: 'Product type name',
  bundleItems: 'Bundle items',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** The field of each column, by index. Null for a column that is ignored. */
export type ColumnMapping = (ImportField | null)[];

export function hasIdentifyingField(mapping: ColumnMapping): boolean {
  return mapping.some((field) => field === 'name' || field === 'sku' || field === 'barcodes');
}
