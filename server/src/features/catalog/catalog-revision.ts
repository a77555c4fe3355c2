import { eq, sql } from 'drizzle-orm';
import { stores } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';

/** Cached products include their type's kind and their category's icon. Locks the store's row. */
export async function incrementCatalogRevision(tx: Tx, storeId: string): Promise<void> {
  await tx
    .update(stores)
    .set({ catalogRevision: sql`${stores.catalogRevision} + 1` })
    .where(eq(stores.id, storeId));
}
