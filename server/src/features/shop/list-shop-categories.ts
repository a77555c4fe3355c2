import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { shopApi, ShopCategory } from '@grocer/core/shop/api';
import { and, eq, not, sql } from 'drizzle-orm';
import type { PublicContext } from '../../context';
import { categories, products } from '../../db/tables/catalog';
import { loadStore } from '../stores/load-store';

/** Bounds the search for a picture, so that a large catalog without pictures is not scanned in full. */
const PRODUCT_SAMPLE_SIZE = 20;

export async function listShopCategories(
  { db }: PublicContext,
  { storeId }: Input<typeof shopApi.listCategories>,
): Promise<Page<ShopCategory>> {
  const store = await loadStore(db, storeId);
  const sample = db
    .select({ id: products.id, image: sql<string | null>`${products.images}[1]`.as('image') })
    .from(products)
    .where(
      and(
        eq(products.storeId, categories.storeId),
        eq(products.categoryId, categories.id),
        products.active,
        not(products.archived),
      ),
    )
    .limit(PRODUCT_SAMPLE_SIZE)
    .as('sample');

  return wholeList(
    await db
      .selectDistinctOn([categories.sort, categories.id], {
        id: categories.id,
        name: categories.name,
        icon: categories.icon,
        image: sample.image,
      })
      .from(categories)
      .crossJoinLateral(sample)
      .where(eq(categories.storeId, store.id))
      .orderBy(categories.sort, categories.id, sql`${sample.image} is null`, sample.id),
  );
}
