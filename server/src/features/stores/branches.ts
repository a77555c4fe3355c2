import { notFound, Refusal } from '@grocer/core/refusal';
import { eq, sql } from 'drizzle-orm';
import type { BranchState } from '../../context';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { one } from '../../db/rows';
import { type BranchRow, branches } from '../../db/tables/stores';

const selectBranches = prepared((db) =>
  db
    .select()
    .from(branches)
    .where(eq(branches.storeId, sql.placeholder('storeId')))
    .orderBy(branches.id),
);

export function listBranches(db: Db, storeId: string): Promise<BranchRow[]> {
  return selectBranches(db, { storeId });
}

export async function branchToShow(db: Db, storeId: string, branchId?: string): Promise<BranchRow> {
  return chooseBranch(await listBranches(db, storeId), branchId);
}

/** For writing: the branch named, which may be left out only while there is no choice. */
export async function branchToChange(db: Db, storeId: string, branchId?: string): Promise<BranchRow> {
  const all = await listBranches(db, storeId);
  if (branchId) return chooseBranch(all, branchId);
  if (all.length > 1) throw new Refusal('invalid_input', 'Choose a branch.', 'branchId');
  return one(all);
}

/** The branch with `branchId`. Without one, the first open branch, or else the first. */
export function chooseBranch<Branch extends BranchState>(candidates: Branch[], branchId?: string): Branch {
  const branch = branchId
    ? candidates.find(({ id }) => id === branchId)
    : (candidates.find(({ open }) => open) ?? candidates[0]);
  if (!branch) throw notFound('branch');
  return branch;
}
