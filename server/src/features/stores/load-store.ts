import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { found } from '../../db/rows';
import { type StoreRow, stores } from '../../db/tables/stores';

const selectStore = prepared((db) =>
  db
    .select()
    .from(stores)
    .where(eq(stores.id, sql.placeholder('storeId'))),
);

/** Public actions load their own store, because no membership check has done so. */
export async function loadStore(db: Db, storeId: string): Promise<StoreRow> {
  return found(await selectStore(db, { storeId }), 'store');
}
