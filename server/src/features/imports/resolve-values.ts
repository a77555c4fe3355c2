import { normalizeBarcode } from '@grocer/core/catalog/barcode';
import { MAX_CATEGORIES } from '@grocer/core/catalog/category';
import { isBundle } from '@grocer/core/catalog/kinds';
import type { ProductQuantity } from '@grocer/core/catalog/product';
import type { ProductType } from '@grocer/core/catalog/product-type';
import type { Quantity } from '@grocer/core/quantity';
import { sumByProduct } from '@grocer/core/stock/demand';
import { isEqual } from 'es-toolkit';
import { getCaseKey } from '../../catalog-file/case-key';
import type { ProductValues } from '../../catalog-file/parsed-file';
import { type Problem, quoteCell, RowError } from '../../catalog-file/problem';
import { createId } from '../../db/create-id';
import type { ProductRow } from '../../db/tables/catalog';
import type { CatalogSlice } from './load-catalog';

/** What earlier rows create but the database does not have yet, by case key. A preview keeps it across batches. */
export interface PendingCatalog {
  categories: Map<string, { id: string; name: string }>;
  products: Map<string, Pick<ProductRow, 'id' | 'typeId'>>;
  offerCount: number;
}

export interface RowContext {
  values: ProductValues;
  existing: ProductRow | undefined;
  catalog: CatalogSlice;
  pending: PendingCatalog;
  /** Resolvers append to this. */
  warnings: Problem[];
}

export function createPendingCatalog(): PendingCatalog {
  return { categories: new Map(), products: new Map(), offerCount: 0 };
}

/**
 * U+FFFD marks a letter that was lost before the file was saved. Shoppers never see such a name:
 * an existing product keeps its own, and a new one is created inactive.
 */
export function resolveName({
  values: { name, active },
  existing,
  warnings,
}: RowContext): Pick<ProductValues, 'name' | 'active'> {
  if (!name?.includes('\uFFFD')) return { name: name ?? existing?.name, active };

  const outcome = existing
    ? 'The product keeps its current name.'
    : 'The product is hidden. Correct its name, then show it in the shop.';
  warnings.push({
    reason: 'Garbled name',
    message: `${quoteCell(name)} lost a letter before it was saved. ${outcome}`,
  });
  return existing ? { name: existing.name, active } : { name, active: false };
}

/** Of the types that fit the row, prefers the one that it names, then the current one, then groceries. */
export function resolveType({ values, existing, catalog, warnings }: RowContext): ProductType {
  const currentType = catalog.types.find(({ id }) => id === existing?.typeId);
  const isBundleRow = currentType ? isBundle(currentType) : values.bundleItems !== undefined;
  if (values.bundleItems && !isBundleRow)
    throw createBundleError("A product can't become a bundle. Give the bundle a new SKU.");

  const isNamed = (type: ProductType): boolean => type.name.toLowerCase() === values.typeName?.toLowerCase();
  const types = (currentType ? [currentType, ...catalog.types] : catalog.types).filter(
    (type) => isBundle(type) === isBundleRow,
  );
  const sellByWeight =
    !isBundleRow && (values.sellByWeight ?? (types.find(isNamed) ?? currentType)?.sellByWeight ?? false);
  const candidates = types.filter((type) => type.sellByWeight === sellByWeight);
  const selectedType =
    candidates.find(isNamed) ??
    candidates.find((type) => type === currentType || type.baseKind === 'grocery') ??
    candidates[0];

  if (!selectedType) {
    const goods = sellByWeight ? 'goods sold by weight' : 'goods sold by the item';
    throw new RowError(
      'No product type fits',
      `Add a product type for ${isBundleRow ? 'bundles' : goods} first.`,
    );
  }
  if (values.typeName && !isNamed(selectedType)) {
    const message = `You have no type ${quoteCell(values.typeName)} that fits this row, so ${selectedType.name} is used.`;
    warnings.push({ reason: 'Another product type used', message });
  }
  return selectedType;
}

/** Returns the id of the row's category, and adds it to `pending` if it is new. */
export function resolveCategoryId({ values, catalog, pending, warnings }: RowContext): string | undefined {
  if (!values.category) return undefined;
  const key = getCaseKey(values.category);
  const knownId = catalog.categoryIds.get(key) ?? pending.categories.get(key)?.id;
  if (knownId) return knownId;
  if (catalog.categoryIds.size + pending.categories.size >= MAX_CATEGORIES) {
    warnings.push({
      reason: 'Category left out',
      message: `A store can have at most ${MAX_CATEGORIES} categories.`,
    });
    return undefined;
  }
  const category = { id: createId(), name: values.category };
  pending.categories.set(key, category);
  return category.id;
}

/** Returns the row's barcodes less those of other products, or undefined if the product has them all. */
export function resolveBarcodes({ values, existing, catalog, warnings }: RowContext): string[] | undefined {
  const barcodes: string[] = [];
  for (const barcode of values.barcodes ?? []) {
    const holder = catalog.productsByBarcode.get(normalizeBarcode(barcode));
    if (!holder || holder === existing) barcodes.push(barcode);
    else
      warnings.push({
        reason: 'Barcode left out',
        message: `${holder.name} already has the barcode ${barcode}.`,
      });
  }
  const hasNewBarcode = barcodes.some((barcode) => !catalog.productsByBarcode.has(normalizeBarcode(barcode)));
  return hasNewBarcode ? barcodes : undefined;
}

/** Returns the bundle's items, or undefined if they are the current ones. */
export function resolveBundleItems({
  values,
  existing,
  catalog,
  pending,
}: RowContext): ProductQuantity[] | undefined {
  if (!values.bundleItems) return undefined;
  const items = values.bundleItems.map(({ sku, qty }) => {
    const product = catalog.productsBySku.get(getCaseKey(sku)) ?? pending.products.get(getCaseKey(sku));
    const type = catalog.types.find(({ id }) => id === product?.typeId);
    if (!product || !type) throw createBundleError(`No product has the SKU ${quoteCell(sku)}.`);
    if (isBundle(type)) throw createBundleError("A bundle can't hold another bundle.");
    if (!type.sellByWeight && !Number.isInteger(qty))
      throw createBundleError(`${quoteCell(sku)} is counted in whole numbers.`);
    return { productId: product.id, qty };
  });
  const currentItems = catalog.bundleItems.filter(({ bundleId }) => bundleId === existing?.id);
  return isEqual(sumByProduct(items), sumByProduct(currentItems)) ? undefined : items;
}

/** Returns a new product's opening stock or an existing one's count, or undefined to leave the stock alone. */
export function resolveStock(
  { values: { stock }, existing, catalog, warnings }: RowContext,
  type: ProductType,
): Quantity | undefined {
  if (stock === undefined || isBundle(type)) return undefined;
  const currentQty = existing ? catalog.shelfQuantities?.get(existing.id) : 0;
  if (currentQty === undefined || stock === currentQty) return undefined;

  const qty = Math.max(0, type.sellByWeight ? stock : Math.floor(stock));
  if (stock < 0) {
    warnings.push({ reason: 'Stock below zero', message: `The stock of ${stock} is taken as 0.` });
  } else if (qty !== stock) {
    warnings.push({
      reason: 'Stock rounded down',
      message: `This isn't sold by weight, so the stock of ${stock} is taken as ${qty}.`,
    });
  }
  return qty === currentQty ? undefined : qty;
}

function createBundleError(message: string): RowError {
  return new RowError("Bundle can't be made", message);
}
