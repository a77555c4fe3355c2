import type { catalogApi } from '@grocer/core/catalog/api';
import { normalizeBarcode } from '@grocer/core/catalog/barcode';
import type { Product } from '@grocer/core/catalog/product';
import type { Input, Output } from '@grocer/core/endpoint';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { productBarcodes } from '../../db/tables/barcodes';
import { products } from '../../db/tables/catalog';
import type { BranchKey } from '../stock/move-stock';
import { branchToShow } from '../stores/branches';
import { selectProducts } from './select-products';

export interface ProductCode {
  barcode?: string | undefined;
  sku?: string | undefined;
}

export async function lookUpProduct(
  { db, store }: MemberContext,
  { code, branchId }: Input<typeof catalogApi.lookUpProduct>,
): Promise<Output<typeof catalogApi.lookUpProduct>> {
  const branch = await branchToShow(db, store.id, branchId);
  const branchKey = { storeId: store.id, branchId: branch.id };
  const [product] = await findProductsByCode(db, branchKey, [{ barcode: code, sku: code }]);
  return { product: product ?? null };
}

/** Returns the product for each of `codes`, in order. A barcode match takes precedence over a SKU match. */
export async function findProductsByCode(
  db: Db,
  { storeId, branchId }: BranchKey,
  codes: readonly ProductCode[],
): Promise<(Product | undefined)[]> {
  const barcodes = codes.map(({ barcode = '' }) => normalizeBarcode(barcode));
  const skus = codes.map(({ sku = '' }) => sku);
  const hasMatchingCode = sql`${products.id} = any(array(
    select product_id from ${productBarcodes}
    where store_id = ${storeId} and code = any(${sql.param(barcodes)})
    union all
    select id from ${products} by_sku
    where store_id = ${storeId} and not archived
      and lower(sku) = any(array(select lower(unnest(${sql.param(skus)}::text[]))))))`;
  const rows = await selectProducts(db, hasMatchingCode).execute({ storeId, branchId });

  const productsByBarcode = new Map(
    rows.flatMap((row) => row.barcodes.map((barcode) => [normalizeBarcode(barcode), row])),
  );
  const productsBySku = new Map(rows.map((row) => [row.sku.toLowerCase(), row]));
  return codes.map(
    ({ barcode = '', sku = '' }) =>
      productsByBarcode.get(normalizeBarcode(barcode)) ?? productsBySku.get(sku.toLowerCase()),
  );
}
