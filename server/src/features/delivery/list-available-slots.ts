import type { AvailableSlot, deliveryApi } from '@grocer/core/delivery/api';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { and, eq, inArray, not } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { slotBookings, slots } from '../../db/tables/delivery';
import { branchToShow } from '../stores/branches';
import { bookableDates, openWindow } from './slot-calendar';

export async function listAvailableSlots(
  { db, store, clock }: Pick<MemberContext, 'db' | 'store' | 'clock'>,
  { branchId }: Input<typeof deliveryApi.listAvailableSlots>,
): Promise<Page<AvailableSlot>> {
  const branch = await branchToShow(db, store.id, branchId);
  if (!branch.open) return wholeList([]);

  const now = clock.now();
  const dates = bookableDates(now, store.timeZone);
  const weekly = await db
    .select()
    .from(slots)
    .where(and(eq(slots.storeId, store.id), eq(slots.branchId, branch.id), not(slots.archived)))
    .orderBy(slots.start, slots.end);
  const bookings = await db
    .select()
    .from(slotBookings)
    .where(and(eq(slotBookings.storeId, store.id), inArray(slotBookings.date, dates)));
  const booked = new Map(bookings.map((booking) => [booking.date + booking.slotId, booking.booked]));

  const windows = dates.flatMap((date) =>
    weekly.flatMap((slot) => openWindow(slot, date, now, store.timeZone) ?? []),
  );
  return wholeList(
    windows.map(({ slot, date, startsAt }) => ({
      slotId: slot.id,
      date,
      start: slot.start,
      end: slot.end,
      startsAt: startsAt.toISOString(),
      full: (booked.get(date + slot.id) ?? 0) >= slot.capacity,
    })),
  );
}
