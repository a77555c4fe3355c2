import type { DispatchSlot } from '@grocer/core/dispatch/api';
import { type Page, PAGE_SIZE, wholeList } from '@grocer/core/page';
import { and, count, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isOpenOrder } from '../../db/order-conditions';
import { orders } from '../../db/tables/orders';

export const isOpenDelivery = and(eq(orders.fulfilment, 'delivery'), isOpenOrder);

export async function listSlots({ db, store }: MemberContext): Promise<Page<DispatchSlot>> {
  const { branchId, slotId, slotDate, slotStart, slotStartsAt } = orders;
  const slotColumns = { slotStartsAt, branchId, slotId, slotDate, slotStart };
  const rows = await db
    // Orders freeze their slot's times, so an edit to the slot can leave them with different ends.
    .select({ ...slotColumns, slotEnd: sql<string>`min(${orders.slotEnd})`, orderCount: count() })
    .from(orders)
    .where(and(eq(orders.storeId, store.id), isOpenDelivery))
    .groupBy(...Object.values(slotColumns))
    .orderBy(slotStartsAt, branchId, slotId)
    .limit(PAGE_SIZE);
  return wholeList(rows.map((row) => ({ ...row, slotStartsAt: row.slotStartsAt.toISOString() })));
}
