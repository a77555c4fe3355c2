import type { PeriodTotals, RiderDeliveries } from '@grocer/core/analytics/api';
import { and, between, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { fulfilmentRollups } from '../../db/tables/analytics';
import { users } from '../../db/tables/auth';
import { isInBranches, type ReportScope } from './report-scope';

type FulfilmentTotals = Pick<PeriodTotals, 'deliveryCount' | 'onTimeCount' | 'lineCount' | 'fullLineCount'>;

const DELIVERY_SUMS = {
  deliveryCount: sumColumn(fulfilmentRollups.deliveryCount),
  onTimeCount: sumColumn(fulfilmentRollups.onTimeCount),
};

export async function sumFulfilment(db: Db, scope: ReportScope): Promise<FulfilmentTotals> {
  return one(
    await db
      .select({
        ...DELIVERY_SUMS,
        lineCount: sumColumn(fulfilmentRollups.lineCount),
        fullLineCount: sumColumn(fulfilmentRollups.fullLineCount),
      })
      .from(fulfilmentRollups)
      .where(isInScope(scope)),
  );
}

export function listRiderDeliveries(db: Db, scope: ReportScope): Promise<RiderDeliveries[]> {
  return db
    .select({ ...DELIVERY_SUMS, riderId: users.id, name: users.name })
    .from(fulfilmentRollups)
    .innerJoin(users, eq(users.id, fulfilmentRollups.riderId))
    .where(isInScope(scope))
    .groupBy(users.id)
    .orderBy(desc(DELIVERY_SUMS.deliveryCount), users.name);
}

function isInScope(scope: ReportScope): SQL | undefined {
  return and(isInBranches(fulfilmentRollups, scope), between(fulfilmentRollups.date, scope.from, scope.to));
}

function sumColumn(column: AnyPgColumn): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}
