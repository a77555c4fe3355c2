import { normalizeBarcode } from '@grocer/core/catalog/barcode';
import { guessCategoryIcon } from '@grocer/core/imports/guess-category-icon';
import type { Quantity } from '@grocer/core/quantity';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { inserter, selectInput, toInputTable } from '../../db/inserter';
import { productBarcodes } from '../../db/tables/barcodes';
import { categories, products } from '../../db/tables/catalog';
import { fold } from '../../db/text-match';
import type { Tx } from '../../db/transact';
import { setBundleItems } from '../catalog/set-bundle-items';
import { getNextSort } from '../catalog/sort-order';
import { applyCount } from '../stock/count-stock';
import { moveStock } from '../stock/move-stock';
import type { MovementSource } from '../stock/record-movement';
import { type ProductPlan, UPDATABLE_COLUMNS } from './plan-rows';

type ProductValues = typeof products.$inferInsert;

const insertProducts = inserter(products);
const insertBarcodes = inserter(productBarcodes);

export async function insertCategories(
  tx: Tx,
  storeId: string,
  newCategories: { id: string; name: string }[],
): Promise<void> {
  if (newCategories.length === 0) return;
  await tx.insert(categories).values(
    newCategories.map((category, index) => ({
      ...category,
      storeId,
      icon: guessCategoryIcon(category.name),
      sort: sql`${getNextSort(categories, storeId)} + ${index}`,
    })),
  );
}

export async function writeProducts(tx: Tx, source: MovementSource, plans: ProductPlan[]): Promise<void> {
  const { storeId, at: updatedAt } = source;
  const created = plans.filter(({ outcome }) => outcome === 'created');
  const updated = plans.filter(({ outcome }) => outcome === 'updated');
  const toRow = ({ product }: ProductPlan): ProductValues => ({
    ...product,
    storeId,
    sortName: fold(product.name),
    updatedAt,
  });

  if (created.length > 0) await insertProducts(tx, created.map(toRow));
  if (updated.length > 0) await updateProducts(tx, storeId, updated.map(toRow));
  await replaceBarcodes(
    tx,
    storeId,
    plans.filter(({ product }) => product.barcodes),
  );
  for (const { product, type, bundleItems } of plans) {
    if (bundleItems) await setBundleItems(tx, { storeId, id: product.id }, type, bundleItems);
  }

  const openingStock = getStockByProduct(created);
  const counts = getStockByProduct(updated);
  if (openingStock.size > 0)
    await moveStock(tx, { ...source, deltas: openingStock, reason: 'restock', skipLiveEvents: true });
  if (counts.size > 0) await applyCount(tx, source, counts);
}

/** Updates all `rows` with one statement. An undefined property keeps its column's value. */
async function updateProducts(tx: Tx, storeId: string, rows: ProductValues[]): Promise<void> {
  const keys = [...UPDATABLE_COLUMNS, 'sortName', 'updatedAt'] as const;
  await tx
    .update(products)
    .set(Object.fromEntries(keys.map((key) => [key, selectInput(key, products[key])])))
    .from(toInputTable(products, JSON.stringify(rows)))
    .where(and(eq(products.storeId, storeId), eq(products.id, sql`input.id`)));
}

async function replaceBarcodes(tx: Tx, storeId: string, plans: ProductPlan[]): Promise<void> {
  if (plans.length === 0) return;
  const productIds = plans.map(({ product }) => product.id);
  await tx
    .delete(productBarcodes)
    .where(and(eq(productBarcodes.storeId, storeId), inArray(productBarcodes.productId, productIds)));
  await insertBarcodes(
    tx,
    plans.flatMap(({ product: { id, barcodes = [] } }) =>
      uniq(barcodes.map(normalizeBarcode)).map((code) => ({ storeId, code, productId: id })),
    ),
  );
}

function getStockByProduct(plans: ProductPlan[]): Map<string, Quantity> {
  return new Map(
    plans.flatMap(({ product, stock }) => (stock === undefined ? [] : [[product.id, stock] as const])),
  );
}
