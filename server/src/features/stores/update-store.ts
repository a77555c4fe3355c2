import type { Input } from '@grocer/core/endpoint';
import type { Store, storesApi } from '@grocer/core/stores/api';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { stores } from '../../db/tables/stores';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { releaseImages } from '../images/release-images';
import { retainImages } from '../images/retain-images';
import { getStore } from './get-store';

export async function updateStore(
  ctx: MemberContext,
  changes: Input<typeof storesApi.update>,
): Promise<Store> {
  const storeId = ctx.store.id;
  if (Object.keys(changes).length === 0) return getStore(ctx);

  return transact(ctx, async (tx) => {
    if (changes.logoUrl !== undefined && ctx.store.logoUrl) {
      await releaseImages(tx, storeId, [ctx.store.logoUrl], ctx.clock.now());
    }
    if (changes.logoUrl) await retainImages(tx, storeId, [changes.logoUrl]);
    const store = one(await tx.update(stores).set(changes).where(eq(stores.id, storeId)).returning());
    announceChange(tx, storeId, 'store');
    return getStore({ db: tx, store });
  });
}
