import { API_BASE, type Input } from '@grocer/core/endpoint';
import { notFound } from '@grocer/core/refusal';
import type { Store, storesApi } from '@grocer/core/stores/api';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { stores } from '../../db/tables/stores';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { getStore } from './get-store';

export async function updateStore(
  ctx: MemberContext,
  changes: Input<typeof storesApi.update>,
): Promise<Store> {
  const storeId = ctx.store.id;
  if (changes.logoUrl && !changes.logoUrl.startsWith(`${API_BASE}/stores/${storeId}/`))
    throw notFound('picture');
  if (Object.keys(changes).length === 0) return getStore(ctx);

  return transact(ctx, async (tx) => {
    const store = one(await tx.update(stores).set(changes).where(eq(stores.id, storeId)).returning());
    announceChange(tx, storeId, 'store');
    return getStore({ db: tx, store });
  });
}
