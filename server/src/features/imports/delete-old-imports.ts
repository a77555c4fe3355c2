import { after, DAY } from '@grocer/core/clock';
import { and, desc, eq, inArray, lt, ne } from 'drizzle-orm';
import type { Services } from '../../context';
import type { Db } from '../../db/connect';
import { catalogImports } from '../../db/tables/imports';
import { MAX_LISTED_IMPORTS } from './list-imports';

const IMPORT_LIFETIME_MS = 7 * DAY;

const isDeletable = ne(catalogImports.state, 'running');

export async function deleteOldImports({ db, clock }: Services): Promise<void> {
  const cutoff = after(clock.now(), -IMPORT_LIFETIME_MS);
  await db.delete(catalogImports).where(and(lt(catalogImports.createdAt, cutoff), isDeletable));
}

/** Bounds a store's storage, because each import that has not started holds its whole file. */
export async function deleteUnlistedImports(db: Db, storeId: string): Promise<void> {
  const isInStore = eq(catalogImports.storeId, storeId);
  const unlistedIds = db
    .select({ id: catalogImports.id })
    .from(catalogImports)
    .where(isInStore)
    .orderBy(desc(catalogImports.id))
    .offset(MAX_LISTED_IMPORTS);
  await db.delete(catalogImports).where(and(isInStore, inArray(catalogImports.id, unlistedIds), isDeletable));
}
