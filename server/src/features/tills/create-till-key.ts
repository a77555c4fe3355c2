import type { Input, Output } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { MAX_TILL_KEYS, type tillsApi } from '@grocer/core/tills/api';
import { eq } from 'drizzle-orm';
import { generateTillSecret, hashTillSecret } from '../../access/till-keys';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { tillKeys } from '../../db/tables/tills';
import { transact } from '../../db/transact';
import { branchToChange } from '../stores/branches';
import { lockStore } from '../stores/lock-store';
import { presentTillKey } from './list-till-keys';

export function createTillKey(
  ctx: MemberContext,
  { name, branchId }: Input<typeof tillsApi.createKey>,
): Promise<Output<typeof tillsApi.createKey>> {
  const { store, clock } = ctx;
  return transact(ctx, async (tx) => {
    await lockStore(tx, store.id);
    const branch = await branchToChange(tx, store.id, branchId);
    if ((await tx.$count(tillKeys, eq(tillKeys.storeId, store.id))) >= MAX_TILL_KEYS) {
      throw new Refusal('limit_reached', `A store can have at most ${MAX_TILL_KEYS} till keys.`);
    }
    const secret = generateTillSecret();
    const rows = await tx
      .insert(tillKeys)
      .values({
        storeId: store.id,
        branchId: branch.id,
        name,
        secretHash: hashTillSecret(secret),
        createdAt: clock.now(),
      })
      .returning();
    return { ...presentTillKey(one(rows)), secret };
  });
}
