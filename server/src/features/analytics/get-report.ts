import type { analyticsApi, DaySales, PeriodTotals, Report } from '@grocer/core/analytics/api';
import { getPreviousRange } from '@grocer/core/date-range';
import { scaleHalfUp } from '@grocer/core/decimal';
import type { Input } from '@grocer/core/endpoint';
import { sumBy } from 'es-toolkit';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { countCustomers } from './count-customers';
import { countPlacements } from './count-placements';
import { listDailySales } from './list-daily-sales';
import { listTopProducts } from './list-top-products';
import { refreshRollups } from './refresh-rollups';
import { getBranchScope, type ReportScope } from './report-scope';
import { listRiderDeliveries, sumFulfilment } from './sum-fulfilment';
import { sumWaste } from './sum-waste';

export async function getReport(
  ctx: MemberContext,
  { branchId, ...range }: Input<typeof analyticsApi.getReport>,
): Promise<Report> {
  const { db } = ctx;
  const scope = { ...(await getBranchScope(ctx, branchId)), ...range };
  await refreshRollups(db, scope.storeId);
  const [current, previous, topProducts, placements, riders] = await Promise.all([
    summarizePeriod(db, scope),
    summarizePeriod(db, { ...scope, ...getPreviousRange(range) }),
    listTopProducts(db, scope),
    countPlacements(db, scope),
    listRiderDeliveries(db, scope),
  ]);
  return {
    current: current.totals,
    previous: previous.totals,
    salesByDay: current.salesByDay,
    previousSalesByDay: previous.salesByDay,
    topProducts,
    riders,
    ...placements,
  };
}

async function summarizePeriod(
  db: Db,
  scope: ReportScope,
): Promise<{ salesByDay: DaySales[]; totals: PeriodTotals }> {
  const salesByDay = await listDailySales(db, scope);
  const revenue = sumBy(salesByDay, (day) => day.revenue);
  const deliveredCount = sumBy(salesByDay, (day) => day.deliveredCount);
  const totals = {
    from: scope.from,
    to: scope.to,
    revenue,
    deliveredCount,
    refunded: sumBy(salesByDay, (day) => day.refunded),
    averageBasket: deliveredCount > 0 ? scaleHalfUp(revenue, 1, deliveredCount) : 0,
    ...(await countCustomers(db, scope)),
    ...(await sumWaste(db, scope)),
    ...(await sumFulfilment(db, scope)),
  };
  return { salesByDay, totals };
}
