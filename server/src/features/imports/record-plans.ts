import type { ImportCounts } from '@grocer/core/imports/catalog-import';
import { inserter } from '../../db/inserter';
import { importProblems } from '../../db/tables/imports';
import type { Tx } from '../../db/transact';
import type { ImportKey } from './import-storage';
import { isProductPlan, type RowPlan } from './plan-rows';

const insertProblems = inserter(importProblems);

export async function saveProblems(tx: Tx, key: ImportKey, plans: RowPlan[]): Promise<void> {
  const rows = plans.flatMap(({ row, cells, outcome, problems }) =>
    problems.map((problem) => ({ ...key, ...problem, row, cells, isSkipped: outcome === 'skipped' })),
  );
  if (rows.length > 0) await insertProblems(tx, rows);
}

export function addToCounts(previousCounts: ImportCounts, plans: RowPlan[]): ImportCounts {
  const counts = { ...previousCounts };
  for (const plan of plans) {
    counts[plan.outcome]++;
    if (isProductPlan(plan) && plan.imageUrls.length > 0) counts.withImageUrls++;
    if (plan.outcome !== 'created') continue;
    if (plan.product.active === false) counts.createdInactive++;
    if (!plan.stock && !plan.bundleItems) counts.createdWithoutStock++;
  }
  return counts;
}
