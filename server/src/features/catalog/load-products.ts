import type { Product } from '@grocer/core/catalog/product';
import { sql } from 'drizzle-orm';
import { compactRows } from '../../db/compact-rows';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { createRowCache, type RowVersion } from '../../db/row-cache';
import { products } from '../../db/tables/catalog';
import { selectProducts } from './select-products';

export type ProductVersion = RowVersion & Pick<Product, 'stock' | 'stockVersion'>;

const productCache = createRowCache<Product & RowVersion>({
  maxBytes: 50e6,
  estimateBytes: ({ description, images }) => 800 + description.length + 120 * images.length,
});

const selectProductsById = prepared((db) =>
  selectProducts(db, sql`${products.id} = any(${sql.placeholder('productIds')})`),
);

/** Completes `versions` to products, in order. Stock always comes from `versions`, never from the cache. */
export async function loadProducts(
  db: Db,
  { storeId, branchId }: { storeId: string; branchId: string },
  versions: ProductVersion[],
): Promise<Product[]> {
  const rowsById = await productCache.getRows(versions, {
    async loadRows(productIds) {
      const rows = await selectProductsById(db, { storeId, branchId, productIds });
      return compactRows(rows);
    },
  });
  return versions
    .map(({ id, stock, stockVersion }) => {
      const row = rowsById.get(id);
      return row && { ...row, branchId, stock, stockVersion };
    })
    .filter((product) => product !== undefined);
}
