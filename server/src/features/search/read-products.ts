import { Readable } from 'node:stream';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { preparedJson } from '../../db/json-rows';
import { createOpaquePlaceholder } from '../../db/prepared';
import { isWrittenSince } from '../../db/snapshots';
import { categories, products } from '../../db/tables/catalog';
import type { IndexableProduct } from './search-index';

interface ChangedProduct extends IndexableProduct {
  archived: boolean;
}

/** Other requests wait while one batch is indexed. */
const BATCH_SIZE = 500;

const selectProducts = preparedJson(
  (db) => {
    const { storeId, id, name, sku, brand, barcodes, archived } = products;
    // If the planner could count the ids, it would scan the table for each full batch.
    const productIds = createOpaquePlaceholder('productIds', 'uuid[]');
    return db
      .select({ id, name, sku, brand, barcodes, categoryName: categories.name, archived })
      .from(products)
      .leftJoin(categories, and(eq(categories.storeId, storeId), eq(categories.id, products.categoryId)))
      .where(and(eq(storeId, sql.placeholder('storeId')), sql`${id} = any(${productIds}::uuid[])`))
      .orderBy(id);
  },
  // So would a plan that was cached while the table was small.
  { cachePlan: false },
);

/** Yields the products written or recategorized since `snapshot`, or all of them if it is null. */
export async function* readProductBatches(
  db: Db,
  storeId: string,
  snapshot: string | null,
): AsyncGenerator<ChangedProduct[]> {
  // PostgreSQL reads the next batch while the caller indexes this one.
  yield* Readable.from(await listIdBatches(db, storeId, snapshot)).map(
    (productIds: string) => selectProducts(db, { storeId, productIds }),
    { concurrency: 2 },
  );
}

/**
 * Selects all the ids at once, because paging by id would scan every changed row again for each page.
 * A batch stays in PostgreSQL's array syntax, so it is never parsed here.
 */
async function listIdBatches(db: Db, storeId: string, snapshot: string | null): Promise<string[]> {
  const { rows } = await db.execute<{ ids: string }>(sql`
    select array_agg(id)::text as ids
    from (
      select id, row_number() over (order by id) / ${BATCH_SIZE} as batch_index
      from (${buildIdQuery(db, storeId, snapshot)}) as selected
    ) as numbered
    group by batch_index order by batch_index`);
  return rows.map(({ ids }) => ids);
}

function buildIdQuery(db: Db, storeId: string, snapshot: string | null): SQL {
  const selectIds = (condition?: SQL): SQL =>
    sql`select id from ${products} where ${and(eq(products.storeId, storeId), condition)}`;
  if (snapshot === null) return selectIds();

  const changedCategoryIds = db
    .select({ id: categories.id })
    .from(categories)
    .where(and(eq(categories.storeId, storeId), isWrittenSince(categories.writer, snapshot)));
  return sql`${selectIds(isWrittenSince(products.writer, snapshot))}
    union ${selectIds(inArray(products.categoryId, changedCategoryIds))}`;
}
