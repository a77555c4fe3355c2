import { eq, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Db } from '../db/connect';
import { createRowCache, type RowVersion } from '../db/row-cache';
import { found } from '../db/rows';
import { type StoreRow, stores } from '../db/tables/stores';

export const storeRowVersion = sql<string | null>`${stores}.xmin`;

const storeCache = createRowCache<StoreRow>({
  maxBytes: 10e6,
  estimateBytes: () => 2000,
});

/** Every member request needs the store's row, which is wide and seldom changes. */
export async function loadStoreAtVersion(db: Db, rowVersion: RowVersion): Promise<StoreRow> {
  const values = await storeCache.getValues([rowVersion], {
    loadRows: () =>
      db
        .select({ id: stores.id, version: storeRowVersion, value: stores })
        .from(stores)
        .where(eq(stores.id, rowVersion.id)),
  });
  return found(compact(values), 'store');
}
