import { type Product, product } from '@grocer/core/catalog/product';
import { shopProduct } from '@grocer/core/shop/shop-product';
import type { Db } from '../../db/connect';
import { createRowCache, type RowVersion } from '../../db/row-cache';
import { createStringifier, type Json } from '../../json';
import { selectProductsById, STAFF_ONLY_FIELDS } from './select-products';

type Stock = Pick<Product, keyof typeof STOCK_FIELDS>;

export type ProductVersion = RowVersion & Omit<Stock, 'branchId'>;

/** The fields of a product, apart from its stock, that one kind of caller is sent. */
interface ProductView<Fields> {
  keyPrefix: string;
  stringify: (product: Product) => Json<Fields>;
}

const STOCK_FIELDS = { branchId: true, stock: true, stockVersion: true } as const;

export const PRODUCT_VIEWS = {
  staff: { keyPrefix: 'staff', stringify: createStringifier(product.omit(STOCK_FIELDS)) },
  member: {
    keyPrefix: 'member',
    stringify: createStringifier(product.omit({ ...STOCK_FIELDS, ...STAFF_ONLY_FIELDS })),
  },
  shop: { keyPrefix: 'shop', stringify: createStringifier(shopProduct.omit(STOCK_FIELDS)) },
};

const productCache = createRowCache<string>({ maxBytes: 40e6, estimateBytes: (json) => json.length });

/** Completes `versions` to products, in order. Stock always comes from `versions`, never from the cache. */
export async function loadProducts<Fields extends object>(
  db: Db,
  { storeId, branchId }: { storeId: string; branchId: string },
  versions: ProductVersion[],
  { keyPrefix, stringify }: ProductView<Fields>,
): Promise<Json<Fields & Stock>[]> {
  const values = await productCache.getValues(versions, {
    keyPrefix,
    async loadRows(productIds) {
      const rows = await selectProductsById(db, { storeId, branchId, productIds });
      return rows.map((row) => ({ id: row.id, version: row.version, value: stringify(row) }));
    },
  });
  return versions
    .map(({ stock, stockVersion }, index) => {
      const json = values[index] as Json<Fields> | undefined;
      return json && appendStock(json, { branchId, stock, stockVersion });
    })
    .filter((json) => json !== undefined);
}

function appendStock<Fields>(
  json: Json<Fields>,
  { branchId, stock, stockVersion }: Stock,
): Json<Fields & Stock> {
  const stockFields = `"branchId":"${branchId}","stock":${stock},"stockVersion":${stockVersion}`;
  return `${json.slice(0, -1)},${stockFields}}` as Json<Fields & Stock>;
}
