import type { BusyHour, Report } from '@grocer/core/analytics/api';
import { OPEN_STATUSES, type OrderStatus } from '@grocer/core/orders/status';
import { and, between, count, inArray, sql, sum } from 'drizzle-orm';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { getLocalTime, isWithinDates } from '../../calendar';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { placementRollups } from '../../db/tables/analytics';
import { orders } from '../../db/tables/orders';
import { isInBranches, type ReportScope } from './report-scope';

interface PlacementCount extends BusyHour {
  status: OrderStatus;
}

const HOURS_PER_DAY = 24;

/** Counts the orders placed in `scope`: closed ones from the rollups, and open ones from `orders`. */
export async function countPlacements(
  db: Db,
  scope: ReportScope,
): Promise<Pick<Report, 'ordersByStatus' | 'busyHours'>> {
  const counts = [...(await countClosedOrders(db, scope)), ...(await countOpenOrders(db, scope))];
  const countsByStatus = groupBy(counts, ({ status }) => status);
  const countsByHourOfWeek = groupBy(counts, ({ weekday, hour }) => weekday * HOURS_PER_DAY + hour);
  return {
    ordersByStatus: mapValues(countsByStatus, sumOrderCounts),
    busyHours: Object.values(countsByHourOfWeek).map((group) => ({
      ...one(group),
      orderCount: sumOrderCounts(group),
    })),
  };
}

function sumOrderCounts(counts: PlacementCount[]): number {
  return sumBy(counts, ({ orderCount }) => orderCount);
}

function countClosedOrders(db: Db, scope: ReportScope): Promise<PlacementCount[]> {
  const { date, hour, status, orderCount } = placementRollups;
  const weekday = sql<number>`date_part('dow', ${date})::int`;
  return db
    .select({ weekday, hour, status, orderCount: sum(orderCount).mapWith(Number) })
    .from(placementRollups)
    .where(and(isInBranches(placementRollups, scope), between(date, scope.from, scope.to)))
    .groupBy(weekday, hour, status);
}

async function countOpenOrders(db: Db, scope: ReportScope): Promise<PlacementCount[]> {
  // Every UTC offset is a multiple of 15 minutes, so a quarter hour lies within one local hour.
  const quarterHour = sql`date_bin('15 minutes', ${orders.createdAt}, 'epoch')`.mapWith(orders.createdAt);
  const rows = await db
    .select({ placedAt: quarterHour, status: orders.status, orderCount: count() })
    .from(orders)
    .where(
      and(
        isInBranches(orders, scope),
        inArray(orders.status, OPEN_STATUSES),
        isWithinDates(orders.createdAt, scope, scope.timeZone),
      ),
    )
    .groupBy(quarterHour, orders.status);
  return rows.map(({ placedAt, ...row }) => {
    const { date, hour } = getLocalTime(placedAt, scope.timeZone);
    return { ...row, hour, weekday: new Date(date).getUTCDay() };
  });
}
