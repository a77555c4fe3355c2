import type { Input, Output } from '@grocer/core/endpoint';
import type { tillsApi } from '@grocer/core/tills/api';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { tillKeys } from '../../db/tables/tills';

export async function revokeTillKey(
  { db, store }: MemberContext,
  { keyId }: Input<typeof tillsApi.revokeKey>,
): Promise<Output<typeof tillsApi.revokeKey>> {
  const deletedRows = await db
    .delete(tillKeys)
    .where(and(eq(tillKeys.storeId, store.id), eq(tillKeys.id, keyId)))
    .returning();
  found(deletedRows, 'till key');
  return {};
}
