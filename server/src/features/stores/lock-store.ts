import { eq } from 'drizzle-orm';
import { one } from '../../db/rows';
import { type StoreRow, stores } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';

/** Serializes changes that check a store-wide invariant. It does not block foreign-key checks or checkout. */
export async function lockStore(tx: Tx, storeId: string): Promise<StoreRow> {
  return one(await tx.select().from(stores).where(eq(stores.id, storeId)).for('no key update'));
}
