import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { createRowCache, type RowVersion } from '../db/row-cache';
import { found } from '../db/rows';
import { type StoreRow, stores } from '../db/tables/stores';

export const storeRowVersion = sql<string | null>`${stores}.xmin`;

const storeCache = createRowCache<RowVersion & { store: StoreRow }>({
  maxBytes: 10e6,
  estimateBytes: () => 2000,
});

/** Every member request needs the store's row, which is wide and seldom changes. */
export async function loadStoreAtVersion(db: Db, rowVersion: RowVersion): Promise<StoreRow> {
  const entries = await storeCache.getRows([rowVersion], {
    loadRows: () =>
      db
        .select({ id: stores.id, version: storeRowVersion, store: stores })
        .from(stores)
        .where(eq(stores.id, rowVersion.id)),
  });
  return found([...entries.values()], 'store').store;
}
