import { type Closure, overlapsClosure } from '@grocer/core/delivery/closure';
import { type Page, PAGE_SIZE, wholeList } from '@grocer/core/page';
import { and, between, eq, gte, or } from 'drizzle-orm';
import { getLocalTime } from '../../calendar';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { isOpenOrder } from '../../db/order-conditions';
import { type ClosureRow, closures } from '../../db/tables/delivery';
import { orders } from '../../db/tables/orders';
import type { StoreRow } from '../../db/tables/stores';

export async function listClosures({ db, store, clock }: MemberContext): Promise<Page<Closure>> {
  const rows = await selectUpcomingClosures(db, store, clock.now());
  return wholeList(await attachBookedOrders(db, store.id, rows));
}

/** Closures that end on the store's local date or later. */
export function selectUpcomingClosures(db: Db, store: StoreRow, now: Date): Promise<ClosureRow[]> {
  return db
    .select()
    .from(closures)
    .where(and(eq(closures.storeId, store.id), gte(closures.endDate, getLocalTime(now, store.timeZone).date)))
    .orderBy(closures.startDate, closures.id);
}

export async function attachBookedOrders(db: Db, storeId: string, rows: ClosureRow[]): Promise<Closure[]> {
  if (rows.length === 0) return [];
  const { id, number, contactName, branchId, slotDate, slotStart, slotEnd } = orders;
  const openOrders = await db
    .select({ id, number, contactName, branchId, slotDate, slotStart, slotEnd })
    .from(orders)
    .where(
      and(
        eq(orders.storeId, storeId),
        isOpenOrder,
        or(...rows.map(({ startDate, endDate }) => between(slotDate, startDate, endDate))),
      ),
    )
    .orderBy(orders.slotStartsAt, number);

  return rows.map((closure) => {
    const bookedOrders = openOrders.filter((order) =>
      overlapsClosure(
        { ...order, date: order.slotDate, start: order.slotStart, end: order.slotEnd },
        closure,
      ),
    );
    return { ...closure, orderCount: bookedOrders.length, orders: bookedOrders.slice(0, PAGE_SIZE) };
  });
}
