import { normalizeBarcode } from '@grocer/core/catalog/barcode';
import type { ProductType } from '@grocer/core/catalog/product-type';
import type { ImportSettings } from '@grocer/core/imports/catalog-import';
import type { Offer } from '@grocer/core/offers/offer';
import type { Quantity } from '@grocer/core/quantity';
import type { StoreUnits } from '@grocer/core/stores/units';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { getStoreDate } from '../../calendar';
import { getCaseKey } from '../../catalog-file/case-key';
import type { ParsedProduct, ParsedRow } from '../../catalog-file/parsed-file';
import type { MemberContext } from '../../context';
import { productBarcodes } from '../../db/tables/barcodes';
import { categories, type ProductRow, products, productTypes } from '../../db/tables/catalog';
import { offers } from '../../db/tables/offers';
import { fold } from '../../db/text-match';
import type { Tx } from '../../db/transact';
import { type BundleItemSku, getShelfQuantities, listBundleItemSkus } from '../data-exports/product-details';
import { countRemainingOffers } from '../offers/offer-limits';

/** The part of a store's catalog that one batch of rows can refer to. */
export interface CatalogSlice {
  types: ProductType[];
  /** By the name's case key. */
  categoryIds: Map<string, string>;
  /** By the SKU's case key. */
  productsBySku: Map<string, ProductRow>;
  /** By normalized barcode. */
  productsByBarcode: Map<string, ProductRow>;
  products: ProductRow[];
  bundleItems: BundleItemSku[];
  /** By product id. Undefined unless the file is a count. */
  shelfQuantities: Map<string, Quantity> | undefined;
  /** The offers that earlier imports created, by product id. */
  saleOffers: Map<string, Offer>;
  remainingOfferCount: number;
  units: StoreUnits;
  today: string;
}

interface SliceOptions extends Pick<MemberContext, 'store' | 'clock'> {
  settings: ImportSettings;
  /** Locks the rows that are read, so that they can be written back whole. */
  shouldLock: boolean;
}

export async function loadCatalogSlice(
  tx: Tx,
  rows: ParsedRow[],
  { store, clock, settings, shouldLock }: SliceOptions,
): Promise<CatalogSlice> {
  const storeId = store.id;
  const today = getStoreDate({ store, clock });
  const productIds = await findCandidateIds(
    tx,
    storeId,
    rows.filter((row) => row.kind === 'product'),
  );
  const productQuery = tx
    .select()
    .from(products)
    .where(
      and(
        eq(products.storeId, storeId),
        sql`${products.id} = any(${sql.param(productIds)})`,
        not(products.archived),
      ),
    )
    .orderBy(products.id);
  const typeQuery = tx
    .select()
    .from(productTypes)
    .where(and(eq(productTypes.storeId, storeId), not(productTypes.archived)))
    .orderBy(productTypes.sort, productTypes.id);
  const offerQuery = tx
    .select()
    .from(offers)
    .where(and(eq(offers.storeId, storeId), sql`${offers.id} = any(${sql.param(productIds)})`));
  const hasCandidates = productIds.length > 0;
  const candidates = hasCandidates
    ? await (shouldLock ? productQuery.for('no key update') : productQuery)
    : [];
  const saleOffers = hasCandidates ? await offerQuery : [];
  const { rows: categoryRows } = await tx.execute<{ id: string; name: string }>(
    sql`select id, name from ${categories} where store_id = ${storeId}`,
  );

  return {
    types: await (shouldLock ? typeQuery.for('share') : typeQuery),
    categoryIds: new Map(categoryRows.map(({ id, name }) => [getCaseKey(name), id])),
    products: candidates,
    productsBySku: new Map(candidates.map((product) => [getCaseKey(product.sku), product])),
    productsByBarcode: new Map(
      candidates.flatMap((product) =>
        product.barcodes.map((barcode) => [normalizeBarcode(barcode), product] as const),
      ),
    ),
    bundleItems: hasCandidates ? await listBundleItemSkus(tx, storeId, productIds) : [],
    shelfQuantities: settings.isCount
      ? await getShelfQuantities(tx, { storeId, branchId: settings.branchId }, productIds)
      : undefined,
    saleOffers: new Map(saleOffers.map((offer) => [offer.id, offer])),
    remainingOfferCount: await countRemainingOffers(tx, storeId, today),
    units: store.units,
    today,
  };
}

/** Returns the ids of the products that share a SKU, barcode or name with any of `rows`. */
async function findCandidateIds(tx: Tx, storeId: string, rows: ParsedProduct[]): Promise<string[]> {
  const skus = rows.flatMap(({ values }) => [values, ...(values.bundleItems ?? [])].map(({ sku }) => sku));
  const codes = rows.flatMap(({ values }) => values.barcodes?.map(normalizeBarcode) ?? []);
  const sortNames = rows.flatMap(({ values, isSkuGenerated }) =>
    values.name && (isSkuGenerated || /^\d+$/.test(values.sku)) ? [fold(values.name)] : [],
  );
  // `offset 0` forces one index lookup per key. Statistics lag behind an import, so the planner would scan the store.
  const lookUpKeys = (keys: string[], query: SQL): SQL =>
    sql`select id from unnest(${sql.param(keys)}::text[]) as key, lateral (${query} offset 0) as match`;
  const result = await tx.execute<{ id: string }>(sql`
    ${lookUpKeys(skus, sql`select id from ${products} where store_id = ${storeId} and lower(sku) = lower(key) and not archived`)}
    union ${lookUpKeys(sortNames, sql`select id from ${products} where store_id = ${storeId} and sort_name = key`)}
    union ${lookUpKeys(codes, sql`select product_id as id from ${productBarcodes} where store_id = ${storeId} and code = key`)}`);
  return result.rows.map(({ id }) => id);
}
