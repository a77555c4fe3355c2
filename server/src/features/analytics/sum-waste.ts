import type { PeriodTotals } from '@grocer/core/analytics/api';
import { and, eq, sql } from 'drizzle-orm';
import { isWithinDates } from '../../calendar';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { stockMoves } from '../../db/tables/stock';
import { isInBranches, type ReportScope } from './report-scope';

export async function sumWaste(
  db: Db,
  scope: ReportScope,
): Promise<Pick<PeriodTotals, 'wasteCost' | 'uncostedWasteCount'>> {
  const rows = await db
    .select({
      wasteCost: sql`coalesce(sum(${stockMoves.cost}), 0)`.mapWith(Number),
      uncostedWasteCount: sql`count(*) filter (where ${stockMoves.cost} is null)`.mapWith(Number),
    })
    .from(stockMoves)
    .where(
      and(
        isInBranches(stockMoves, scope),
        eq(stockMoves.reason, 'waste'),
        isWithinDates(stockMoves.at, scope, scope.timeZone),
      ),
    );
  return one(rows);
}
