import type { Input } from '@grocer/core/endpoint';
import type { storesApi } from '@grocer/core/stores/api';
import type { Policies } from '@grocer/core/stores/store';
import { eq } from 'drizzle-orm';
import type { MemberContext, PublicContext } from '../../context';
import { found, one } from '../../db/rows';
import { storePolicies } from '../../db/tables/stores';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';

export async function getPolicies(
  { db }: PublicContext,
  { storeId }: Input<typeof storesApi.getPolicies>,
): Promise<Policies> {
  return found(await db.select().from(storePolicies).where(eq(storePolicies.storeId, storeId)), 'store');
}

export function updatePolicies(ctx: MemberContext, policies: Policies): Promise<Policies> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    announceChange(tx, storeId, 'store');
    return one(
      await tx.update(storePolicies).set(policies).where(eq(storePolicies.storeId, storeId)).returning(),
    );
  });
}
