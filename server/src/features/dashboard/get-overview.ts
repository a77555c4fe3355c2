import type { dashboardApi, Overview } from '@grocer/core/dashboard/api';
import type { Input } from '@grocer/core/endpoint';
import type { Money } from '@grocer/core/money';
import { isOpen, type OrderStatus } from '@grocer/core/orders/status';
import { and, between, count, eq, lt, type SQL, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import { isOpenOrder } from '../../db/order-conditions';
import { refusedItems } from '../../db/tables/doorstep';
import { isUnsettled, orders } from '../../db/tables/orders';
import { getBranchScope, isInBranches } from '../analytics/report-scope';
import { hasFailedAttempt, matchPendingRefusedItems } from '../doorstep/list-pending-returns';

interface StatusTotal {
  status: OrderStatus;
  orderCount: number;
  netTotal: Money;
}

export async function getOverview(
  ctx: MemberContext,
  { branchId }: Input<typeof dashboardApi.getOverview>,
): Promise<Overview> {
  const scope = await getBranchScope(ctx, branchId);
  const now = DateTime.fromJSDate(ctx.clock.now(), { zone: scope.timeZone });
  const date = getStoreDate(ctx);

  function sumByStatus(condition: SQL | undefined): Promise<StatusTotal[]> {
    return ctx.db
      .select({
        status: orders.status,
        orderCount: count(),
        netTotal: sql`sum(${orders.total} - ${orders.refunded})`.mapWith(Number),
      })
      .from(orders)
      .where(and(isInBranches(orders, scope), condition))
      .groupBy(orders.status);
  }

  const dueToday = await sumByStatus(eq(orders.slotDate, date));
  return {
    date,
    todayByStatus: getCounts(dueToday),
    openTotal: getNetTotal(dueToday.filter(({ status }) => isOpen(status))),
    newCount: getCounts(await sumByStatus(eq(orders.status, 'new'))).new ?? 0,
    lateByStatus: getCounts(await sumByStatus(isLateAt(now))),
    failedCount: await ctx.db.$count(orders, and(isInBranches(orders, scope), hasFailedAttempt)),
    refusedItemCount: await ctx.db.$count(refusedItems, matchPendingRefusedItems(scope)),
    unsettledCount: await ctx.db.$count(orders, and(isInBranches(orders, scope), isUnsettled(orders))),
    revenue: getNetTotal(await sumByStatus(isDeliveredSinceMidnight(now))),
    lastWeekRevenue: getNetTotal(await sumByStatus(isDeliveredSinceMidnight(now.minus({ weeks: 1 })))),
  };
}

/** The SQL form of `isLate`. */
function isLateAt(now: DateTime): SQL | undefined {
  const isAwaitingCollection = and(eq(orders.fulfilment, 'collection'), eq(orders.status, 'ready'));
  const deadline = sql`case when ${orders.status} = 'out' or ${isAwaitingCollection}
    then ${orders.slotEndsAt} else ${orders.slotStartsAt} end`;
  return and(isOpenOrder, lt(deadline, now.toJSDate()));
}

function isDeliveredSinceMidnight(end: DateTime): SQL {
  return between(orders.deliveredAt, end.startOf('day').toJSDate(), end.toJSDate());
}

function getCounts(totals: StatusTotal[]): Overview['todayByStatus'] {
  return Object.fromEntries(totals.map(({ status, orderCount }) => [status, orderCount]));
}

function getNetTotal(totals: StatusTotal[]): Money {
  return sumBy(totals, ({ netTotal }) => netTotal);
}
