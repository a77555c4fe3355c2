import type { DaySales } from '@grocer/core/analytics/api';
import { listDates } from '@grocer/core/date-range';
import { and, between, sum } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { salesRollups } from '../../db/tables/analytics';
import { isInBranches, type ReportScope } from './report-scope';

/** Returns one entry for each date in `scope`, including the dates without sales. */
export async function listDailySales(db: Db, scope: ReportScope): Promise<DaySales[]> {
  const rows = await db
    .select({
      date: salesRollups.date,
      revenue: sum(salesRollups.revenue).mapWith(Number),
      refunded: sum(salesRollups.refunded).mapWith(Number),
      deliveredCount: sum(salesRollups.orderCount).mapWith(Number),
    })
    .from(salesRollups)
    .where(and(isInBranches(salesRollups, scope), between(salesRollups.date, scope.from, scope.to)))
    .groupBy(salesRollups.date);
  const rowsByDate = new Map(rows.map((row) => [row.date, row]));
  return listDates(scope).map(
    (date) => rowsByDate.get(date) ?? { date, revenue: 0, refunded: 0, deliveredCount: 0 },
  );
}
