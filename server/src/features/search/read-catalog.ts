import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { preparedJson } from '../../db/json-rows';
import { createOpaquePlaceholder } from '../../db/prepared';
import { one } from '../../db/rows';
import { currentSnapshot, isWrittenSince } from '../../db/snapshots';
import { categories, products } from '../../db/tables/catalog';
import { orderItems, orders } from '../../db/tables/orders';
import { searchSynonyms } from '../../db/tables/search';

interface CatalogState {
  snapshot: string;
  hasChanges: boolean;
}

const RECENT_ORDER_COUNT = 2000;

const selectCatalogState = preparedJson((db) => {
  const snapshot = createOpaquePlaceholder('snapshot', 'pg_snapshot');
  // `exists` would be planned as a sequential scan, on the assumption that a match comes early.
  const changeChecks = [products, categories, searchSynonyms].map(
    (table) => sql`0 < (select count(*) from ${table}
      where ${table.storeId} = ${sql.placeholder('storeId')} and ${isWrittenSince(table.writer, snapshot)})`,
  );
  return db
    .select({ snapshot: currentSnapshot, hasChanges: sql<boolean>`${sql.join(changeChecks, sql` or `)}` })
    .from(sql`(select) as single_row`);
});

/** The current snapshot, and whether any searchable row was written since `snapshot`. */
export async function readCatalogState(
  db: Db,
  storeId: string,
  snapshot: string | null,
): Promise<CatalogState> {
  return one(await selectCatalogState(db, { storeId, snapshot }));
}

export async function readSynonyms(db: Db, storeId: string): Promise<string[][]> {
  const [row] = await db.select().from(searchSynonyms).where(eq(searchSynonyms.storeId, storeId));
  return row?.groups ?? [];
}

/** Maps each product id to the number of the store's recent orders that contain it. */
export async function countRecentOrdersByProduct(db: Db, storeId: string): Promise<Map<string, number>> {
  const recentOrders = db
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.storeId, storeId))
    .orderBy(desc(orders.number))
    .limit(RECENT_ORDER_COUNT);
  const rows = await db
    .select({ productId: orderItems.productId, orderCount: count() })
    .from(orderItems)
    .where(and(eq(orderItems.storeId, storeId), inArray(orderItems.orderId, recentOrders)))
    .groupBy(orderItems.productId);
  return new Map(rows.map((row) => [row.productId, row.orderCount]));
}
