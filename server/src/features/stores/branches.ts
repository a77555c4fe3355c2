import { notFound, Refusal } from '@grocer/core/refusal';
import { eq, sql } from 'drizzle-orm';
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

/** For reading: the branch named, or else the first that is open. */
export async function branchToShow(db: Db, storeId: string, branchId?: string): Promise<BranchRow> {
  const all = await listBranches(db, storeId);
  return branchId ? named(all, branchId) : (all.find((branch) => branch.open) ?? one(all));
}

/** For writing: the branch named, which may be left out only while there is no choice. */
export async function branchToChange(db: Db, storeId: string, branchId?: string): Promise<BranchRow> {
  const all = await listBranches(db, storeId);
  if (branchId) return named(all, branchId);
  if (all.length > 1) throw new Refusal('invalid_input', 'Choose a branch.', 'branchId');
  return one(all);
}

function named(all: BranchRow[], branchId: string): BranchRow {
  const branch = all.find(({ id }) => id === branchId);
  if (!branch) throw notFound('branch');
  return branch;
}
