import { getDefaultUnit } from '@grocer/core/catalog/default-unit';
import type { ProductQuantity } from '@grocer/core/catalog/product';
import type { ProductType } from '@grocer/core/catalog/product-type';
import type { ImportField } from '@grocer/core/imports/fields';
import type { Quantity } from '@grocer/core/quantity';
import { isEqual, xor } from 'es-toolkit';
import { getCaseKey } from '../../catalog-file/case-key';
import type { ParsedProduct, ParsedRow, SheetRow } from '../../catalog-file/parsed-file';
import { type Problem, quoteCell, RowError } from '../../catalog-file/problem';
import { createId } from '../../db/create-id';
import type { ProductRow } from '../../db/tables/catalog';
import type { CatalogSlice } from './load-catalog';
import { matchProduct } from './match-product';
import {
  type PendingCatalog,
  resolveBarcodes,
  resolveBundleItems,
  resolveCategoryId,
  resolveName,
  resolveStock,
  resolveType,
  type RowContext,
} from './resolve-values';
import { resolveSaleOffer, type SaleOfferChange } from './sale-offers';

/** The product columns that an import can update, with the field that each one comes from. */
const FIELDS_BY_COLUMN = {
  name: 'name',
  price: 'price',
  typeId: 'typeName',
  categoryId: 'category',
  unit: 'unit',
  step: 'step',
  taxRate: 'taxRate',
  lowStock: 'lowStock',
  active: 'active',
  description: 'description',
  brand: 'brand',
  packSize: 'packSize',
  allergens: 'allergens',
  cost: 'cost',
  shelf: 'shelf',
  barcodes: 'barcodes',
} as const satisfies Partial<Record<keyof ProductRow, ImportField>>;

type UpdatableColumn = keyof typeof FIELDS_BY_COLUMN;
export const UPDATABLE_COLUMNS = Object.keys(FIELDS_BY_COLUMN) as UpdatableColumn[];

/** In a plan, undefined means the current value or, for a new product, the default. */
export interface ProductPlan extends SheetRow {
  outcome: 'created' | 'updated' | 'unchanged';
  problems: Problem[];
  existing: ProductRow | undefined;
  product: Pick<ProductRow, 'id' | 'sku' | 'name' | 'price' | 'typeId' | 'unit'> &
    Partial<Pick<ProductRow, UpdatableColumn>>;
  type: ProductType;
  stock: Quantity | undefined;
  bundleItems: ProductQuantity[] | undefined;
  saleOffer: SaleOfferChange;
  /** Empty if the product already has a picture. */
  imageUrls: string[];
  /** Empty for a new product. */
  changedFields: ImportField[];
}

export type RowPlan = ProductPlan | (SheetRow & { outcome: 'merged' | 'skipped'; problems: Problem[] });

/** Decides what each row does, and writes nothing. The preview and the import both use it, so they agree. */
export function planRows(rows: ParsedRow[], catalog: CatalogSlice, pending: PendingCatalog): RowPlan[] {
  const rowsByProduct = new Map<ProductRow, number>();
  return rows.map((parsedRow): RowPlan => {
    const { row, cells } = parsedRow;
    if (parsedRow.kind === 'merged') return { row, cells, outcome: 'merged', problems: [] };
    if (parsedRow.kind === 'skipped')
      return { row, cells, outcome: 'skipped', problems: [parsedRow.problem] };
    try {
      const existing = matchProduct(parsedRow, catalog);
      const firstRow = existing && rowsByProduct.get(existing);
      if (firstRow)
        throw new RowError(
          'Repeated in the file',
          `This product is also in row ${firstRow}, which is the one used.`,
        );
      if (existing) rowsByProduct.set(existing, row);
      const productId = existing?.id ?? createId();
      return planProduct(parsedRow, productId, {
        values: parsedRow.values,
        existing,
        catalog,
        pending,
        warnings: [...parsedRow.warnings],
      });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return { row, cells, outcome: 'skipped', problems: [error.problem] };
    }
  });
}

export function isProductPlan(plan: RowPlan): plan is ProductPlan {
  return 'product' in plan;
}

function planProduct({ row, cells, values }: ParsedProduct, id: string, context: RowContext): ProductPlan {
  const { existing, pending, warnings } = context;
  const { name, active } = resolveName(context);
  const price = values.price ?? existing?.price;
  if (name === undefined)
    throw new RowError('No such product', 'No product has this SKU or barcode. To add one, give it a name.');
  if (price === undefined) throw new RowError('No price', `${quoteCell(name)} is new, so it needs a price.`);

  const type = resolveType(context);
  const bundleItems = resolveBundleItems(context);
  const stock = resolveStock(context, type);
  const hasSameAllergens =
    values.allergens && existing && xor(values.allergens, existing.allergens).length === 0;
  const product: ProductPlan['product'] = {
    ...values,
    id,
    sku: existing?.sku ?? values.sku,
    name,
    active,
    price,
    typeId: type.id,
    unit: values.unit ?? inferUnit(context, type),
    categoryId: resolveCategoryId(context),
    barcodes: resolveBarcodes(context),
    allergens: hasSameAllergens ? undefined : values.allergens,
  };
  const imageUrls = existing?.images.length ? [] : (values.imageUrls ?? []);
  const saleOffer = resolveSaleOffer(context, product);
  const plan = {
    row,
    cells,
    problems: warnings,
    existing,
    product,
    type,
    stock,
    bundleItems,
    saleOffer,
    imageUrls,
  };

  if (!existing) {
    pending.products.set(getCaseKey(product.sku), { id: product.id, typeId: type.id });
    return { ...plan, outcome: 'created', changedFields: [] };
  }
  const changedFields: ImportField[] = UPDATABLE_COLUMNS.filter(
    (column) => product[column] !== undefined && !isEqual(product[column], existing[column]),
  ).map((column) => FIELDS_BY_COLUMN[column]);
  if (stock !== undefined) changedFields.push('stock');
  if (bundleItems) changedFields.push('bundleItems');
  if (saleOffer !== undefined) changedFields.push('salePrice');
  return { ...plan, outcome: changedFields.length > 0 ? 'updated' : 'unchanged', changedFields };
}

/** Keeps the current unit, unless the product changes between counted and weighed. */
function inferUnit({ existing, catalog }: RowContext, type: ProductType): string {
  const currentType = catalog.types.find(({ id }) => id === existing?.typeId);
  if (existing && currentType?.sellByWeight === type.sellByWeight) return existing.unit;
  return getDefaultUnit(type.sellByWeight, catalog.units);
}
