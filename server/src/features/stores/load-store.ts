import { notFound } from '@grocer/core/refusal';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { found } from '../../db/rows';
import { type BranchRow, branches, type StoreRow, stores } from '../../db/tables/stores';

// These lookups are for actions that have no membership check. A closed store is not found by any of them.
const isRequestedStore = and(eq(stores.id, sql.placeholder('storeId')), not(stores.closed));

const selectStore = prepared((db) => db.select().from(stores).where(isRequestedStore));

const selectBranches = prepared((db) =>
  db
    .select(getTableColumns(branches))
    .from(stores)
    .innerJoin(branches, eq(branches.storeId, stores.id))
    .where(isRequestedStore)
    .orderBy(branches.id),
);

export async function loadStore(db: Db, storeId: string): Promise<StoreRow> {
  return found(await selectStore(db, { storeId }), 'store');
}

export async function loadStoreBranches(db: Db, storeId: string): Promise<BranchRow[]> {
  const rows = await selectBranches(db, { storeId });
  if (rows.length === 0) throw notFound('store');
  return rows;
}

export async function findStoreByCode(db: Db, code: string): Promise<StoreRow | undefined> {
  const [store] = await db
    .select()
    .from(stores)
    .where(and(eq(stores.code, code), not(stores.closed)));
  return store;
}
