import { getWeekday } from '@grocer/core/date-range';
import type { deliveryApi } from '@grocer/core/delivery/api';
import type { SlotUsage } from '@grocer/core/delivery/slot';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { found, one } from '../../db/rows';
import { slotBookings, type SlotRow, slots } from '../../db/tables/delivery';
import type { BranchRow } from '../../db/tables/stores';
import { branchToShow } from '../stores/branches';
import { changeDeliverySetup } from './change-delivery-setup';
import { matchSlots, selectWeeklySlots } from './slot-storage';

/** The branch's slots on each of `dates`, in the order of `dates` and then by time. */
export async function selectSlotUsage(
  db: Db,
  branch: BranchRow,
  dates: string[],
): Promise<(SlotRow & SlotUsage)[]> {
  const weeklySlots = await selectWeeklySlots(db, branch);
  const bookings = await db
    .select()
    .from(slotBookings)
    .where(and(eq(slotBookings.storeId, branch.storeId), inArray(slotBookings.date, dates)));
  const bookingsByKey = new Map(bookings.map((booking) => [booking.date + booking.slotId, booking]));

  return dates.flatMap((date) => {
    const weekday = getWeekday(date);
    return weeklySlots
      .filter((slot) => slot.weekday === weekday)
      .map((slot) => {
        const booking = bookingsByKey.get(date + slot.id);
        return { ...slot, date, booked: booking?.booked ?? 0, dateCapacity: booking?.dateCapacity ?? null };
      });
  });
}

export async function listSlotUsage(
  { db, store }: MemberContext,
  { branchId, date }: Input<typeof deliveryApi.listSlotUsage>,
): Promise<Page<SlotUsage>> {
  const branch = await branchToShow(db, store.id, branchId);
  return wholeList(await selectSlotUsage(db, branch, [date]));
}

export function setDateCapacity(
  ctx: MemberContext,
  { slotId, date, dateCapacity }: Input<typeof deliveryApi.setDateCapacity>,
): Promise<SlotUsage> {
  const storeId = ctx.store.id;
  return changeDeliverySetup(ctx, async (tx) => {
    const slotRows = await tx
      .select()
      .from(slots)
      .where(and(matchSlots(storeId), eq(slots.id, slotId)));
    const slot = found(slotRows, 'slot');
    if (getWeekday(date) !== slot.weekday)
      throw new Refusal('invalid_input', "This slot isn't on that day of the week.", 'date');

    const bookingRows = await tx
      .insert(slotBookings)
      .values({ storeId, date, slotId, booked: 0, dateCapacity })
      .onConflictDoUpdate({
        target: [slotBookings.storeId, slotBookings.date, slotBookings.slotId],
        set: { dateCapacity },
      })
      .returning();
    return { ...slot, ...one(bookingRows) };
  });
}
