import type { DateRange } from '@grocer/core/date-range';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context';
import type { BranchRow } from '../../db/tables/stores';
import { branchToShow, listBranches } from '../stores/branches';

export interface BranchScope {
  storeId: string;
  timeZone: string;
  branches: BranchRow[];
}

export type ReportScope = BranchScope & DateRange;

/** Selects the branch with `branchId`, or every branch if it is undefined. */
export async function getBranchScope(
  { db, store }: MemberContext,
  branchId: string | undefined,
): Promise<BranchScope> {
  const branches = branchId ? [await branchToShow(db, store.id, branchId)] : await listBranches(db, store.id);
  return { storeId: store.id, timeZone: store.timeZone, branches };
}

export function isInBranches(
  table: Record<'storeId' | 'branchId', AnyPgColumn>,
  { storeId, branches }: BranchScope,
): SQL | undefined {
  const branchIds = branches.map(({ id }) => id);
  return and(eq(table.storeId, storeId), inArray(table.branchId, branchIds));
}
