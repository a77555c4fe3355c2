import { type Closure, overlapsClosure } from '@grocer/core/delivery/closure';
import { isOpen, ORDER_STATUSES } from '@grocer/core/orders/status';
import { type Page, wholeList } from '@grocer/core/page';
import { and, count, eq, gte, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { type ClosureRow, closures } from '../../db/tables/delivery';
import { orders } from '../../db/tables/orders';
import type { StoreRow } from '../../db/tables/stores';
import { getLocalDate } from './slot-calendar';

export async function listClosures({ db, store, clock }: MemberContext): Promise<Page<Closure>> {
  const rows = await selectUpcomingClosures(db, store, clock.now());
  return wholeList(await addOrderCounts(db, store.id, rows));
}

/** Closures that end on the store's local date or later. */
export function selectUpcomingClosures(db: Db, store: StoreRow, now: Date): Promise<ClosureRow[]> {
  return db
    .select()
    .from(closures)
    .where(and(eq(closures.storeId, store.id), gte(closures.endDate, getLocalDate(now, store.timeZone))))
    .orderBy(closures.startDate, closures.id);
}

export async function addOrderCounts(db: Db, storeId: string, rows: ClosureRow[]): Promise<Closure[]> {
  const bookedRanges = await db
    .select({
      branchId: orders.branchId,
      date: orders.slotDate,
      start: orders.slotStart,
      end: orders.slotEnd,
      orderCount: count(),
    })
    .from(orders)
    .where(and(eq(orders.storeId, storeId), inArray(orders.status, ORDER_STATUSES.filter(isOpen))))
    .groupBy(orders.branchId, orders.slotDate, orders.slotStart, orders.slotEnd);

  return rows.map((closure) => ({
    ...closure,
    orderCount: bookedRanges
      .filter((range) => overlapsClosure(range, closure))
      .reduce((total, range) => total + range.orderCount, 0),
  }));
}
