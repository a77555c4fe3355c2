import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { Branch, storesApi } from '@grocer/core/stores/api';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { branches } from '../../db/tables/stores';
import { transact } from '../../db/transact';
import { refuseDuplicate } from '../../db/violations';
import { announceChange } from '../../live/publish';
import { lockStore } from './lock-store';

const MAX_BRANCHES = 50;

const refuseDuplicateName = refuseDuplicate('branches_name', 'Another branch has this name.', 'name');

export function createBranch(
  ctx: MemberContext,
  fields: Input<typeof storesApi.createBranch>,
): Promise<Branch> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    await lockStore(tx, storeId);
    if ((await tx.$count(branches, eq(branches.storeId, storeId))) >= MAX_BRANCHES) {
      throw new Refusal('limit_reached', `A store can have up to ${MAX_BRANCHES} branches.`);
    }
    const rows = await tx
      .insert(branches)
      .values({ storeId, ...fields })
      .returning()
      .catch(refuseDuplicateName);
    announceChange(tx, storeId, 'store');
    return one(rows);
  });
}

export function updateBranch(
  ctx: MemberContext,
  { branchId, ...changes }: Input<typeof storesApi.updateBranch>,
): Promise<Branch> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    const rows = await tx
      .update(branches)
      // `id` keeps the SET clause valid when `changes` is empty.
      .set({ ...changes, id: branchId })
      .where(and(eq(branches.storeId, storeId), eq(branches.id, branchId)))
      .returning()
      .catch(refuseDuplicateName);
    announceChange(tx, storeId, 'store');
    // Opening or closing a branch changes which zones and slots are available.
    announceChange(tx, storeId, 'delivery');
    return found(rows, 'branch');
  });
}
