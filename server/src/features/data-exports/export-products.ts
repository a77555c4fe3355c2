import type { Download, Input } from '@grocer/core/endpoint';
import type { dataExportsApi } from '@grocer/core/data-exports/api';
import { IMPORT_FIELD_LABELS as LABELS } from '@grocer/core/imports/fields';
import { formatPackSizeCell } from '@grocer/core/imports/units';
import { moneyFigure } from '@grocer/core/money';
import type { Quantity } from '@grocer/core/quantity';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { type JsonRow, selectAsJson } from '../../db/json-rows';
import { categories, type ProductRow, products, productTypes } from '../../db/tables/catalog';
import { joinTypesAndCategories } from '../catalog/select-products';
import type { BranchKey } from '../stock/move-stock';
import { branchToShow } from '../stores/branches';
import { type BundleItemSku, getShelfQuantities, listBundleItemSkus } from './product-details';
import { EXPORT_PAGE_SIZE, streamCsv } from './stream-csv';

interface ExportedProduct extends JsonRow<ProductRow> {
  category: string | null;
  typeName: string;
  sellByWeight: boolean;
  shelfQty: Quantity | undefined;
  bundleItems: BundleItemSku[] | undefined;
}

export async function exportProducts(
  ctx: MemberContext,
  { branchId }: Input<typeof dataExportsApi.products>,
): Promise<Download> {
  const { db, store, settings } = ctx;
  const branch = await branchToShow(db, store.id, branchId);
  return streamCsv<ExportedProduct>(ctx, {
    fileName: `products-${getStoreDate(ctx)}.csv`,
    readPage: (last) => readProducts(db, { storeId: store.id, branchId: branch.id }, last),
    columns: [
      [LABELS.sku, ({ sku }) => sku],
      [LABELS.name, ({ name }) => name],
      [LABELS.category, ({ category }) => category],
      [LABELS.price, ({ price }) => moneyFigure(price, store.currency)],
      [LABELS.unit, ({ unit }) => unit],
      [LABELS.stock, ({ shelfQty, bundleItems }) => (bundleItems ? null : shelfQty)],
      [LABELS.lowStock, ({ lowStock }) => lowStock],
      [LABELS.cost, ({ cost }) => (cost === null ? null : moneyFigure(cost, store.currency))],
      [LABELS.taxRate, ({ taxRate }) => (taxRate === null ? null : `${taxRate}%`)],
      [LABELS.barcodes, ({ barcodes }) => barcodes.join(' | ')],
      [LABELS.brand, ({ brand }) => brand],
      [LABELS.packSize, ({ packSize }) => packSize && formatPackSizeCell(packSize)],
      [LABELS.allergens, ({ allergens }) => allergens.join(', ')],
      [LABELS.shelf, ({ shelf }) => shelf],
      [LABELS.active, ({ active }) => active],
      [LABELS.typeName, ({ typeName }) => typeName],
      [LABELS.sellByWeight, ({ sellByWeight }) => sellByWeight],
      [LABELS.step, ({ sellByWeight, step }) => (sellByWeight ? step : null)],
      [
        LABELS.bundleItems,
        ({ bundleItems }) => bundleItems?.map(({ qty, sku }) => `${qty} x ${sku}`).join('\n'),
      ],
      [LABELS.description, ({ description }) => description],
      [
        LABELS.imageUrls,
        ({ images }) => images.map((path) => new URL(path, settings.publicUrl).href).join(' | '),
      ],
    ],
  });
}

async function readProducts(
  db: Db,
  branch: BranchKey,
  last: ExportedProduct | undefined,
): Promise<ExportedProduct[]> {
  const { storeId } = branch;
  const selection = db
    .select({
      ...getTableColumns(products),
      category: categories.name,
      typeName: productTypes.name,
      sellByWeight: productTypes.sellByWeight,
    })
    .from(products)
    .$dynamic();
  const query = joinTypesAndCategories(selection)
    .where(
      and(
        eq(products.storeId, storeId),
        not(products.archived),
        last && sql`(${products.sortName}, ${products.id}) > (${last.sortName}, ${last.id})`,
      ),
    )
    .orderBy(products.sortName, products.id)
    .limit(EXPORT_PAGE_SIZE);
  const rows = await selectAsJson(db, query);
  const productIds = rows.map(({ id }) => id);
  const shelfQuantities = await getShelfQuantities(db, branch, productIds);
  const itemsByBundle = groupBy(
    await listBundleItemSkus(db, storeId, productIds),
    ({ bundleId }) => bundleId,
  );
  return rows.map((row) => ({
    ...row,
    shelfQty: shelfQuantities.get(row.id),
    bundleItems: itemsByBundle[row.id],
  }));
}
