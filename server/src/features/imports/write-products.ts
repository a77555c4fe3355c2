import { normalizeBarcode } from '@grocer/core/catalog/barcode';
import { guessCategoryIcon } from '@grocer/core/imports/guess-category-icon';
import type { Quantity } from '@grocer/core/quantity';
import { and, bindIfParam, eq, getTableColumns, inArray, type SQL, sql, type SQLChunk } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { inserter } from '../../db/inserter';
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

const PRODUCT_COLUMNS = Object.entries(getTableColumns(products));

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
  const { storeId } = source;
  const created = plans.filter(({ outcome }) => outcome === 'created');
  const updated = plans.filter(({ outcome }) => outcome === 'updated');

  if (created.length > 0) await insertProducts(tx, source, created);
  if (updated.length > 0) await updateProducts(tx, source, updated);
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

/** An undefined property takes its column's default. `inserter` would send that with each row, at twice the size. */
async function insertProducts(tx: Tx, { storeId, at }: MovementSource, plans: ProductPlan[]): Promise<void> {
  const sharedValues: Record<string, unknown> = { storeId, updatedAt: at };
  const selectList = PRODUCT_COLUMNS.map(([key, column]) =>
    selectInput(key, bindIfParam(sharedValues[key] ?? column.default ?? null, column)),
  );
  await tx.insert(products).select(sql`select ${sql.join(selectList, sql`, `)} from ${toInputTable(plans)}`);
}

/** An undefined property keeps its column's value. */
async function updateProducts(tx: Tx, { storeId, at }: MovementSource, plans: ProductPlan[]): Promise<void> {
  const keys = [...UPDATABLE_COLUMNS, 'sortName'] as const;
  await tx
    .update(products)
    .set({ ...Object.fromEntries(keys.map((key) => [key, selectInput(key, products[key])])), updatedAt: at })
    .from(toInputTable(plans))
    .where(and(eq(products.storeId, storeId), eq(products.id, sql`input.id`)));
}

/** The products of `plans`, as a table named `input`. */
function toInputTable(plans: ProductPlan[]): SQL {
  const rows = plans.map(({ product }) => ({ ...product, sortName: fold(product.name) }));
  const recordType = PRODUCT_COLUMNS.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', ');
  return sql`json_to_recordset(${JSON.stringify(rows)}) as input (${sql.raw(recordType)})`;
}

function selectInput(key: string, fallback: SQLChunk): SQL {
  return sql`coalesce(input.${sql.identifier(key)}, ${fallback})`;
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
