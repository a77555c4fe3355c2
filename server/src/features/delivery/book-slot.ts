import { Refusal } from '@grocer/core/refusal';
import { and, eq, gte, lt, lte, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { found } from '../../db/rows';
import { closures, slotBookings, slots } from '../../db/tables/delivery';
import type { StoreRow } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';
import { findOpenWindow, listBookableDates, type SlotWindow } from './slot-calendar';

interface SlotChoice {
  slotId: string;
  slotDate: string;
}

const { placeholder } = sql;

/** One row for each closure on `slotDate`, or one row with a null closure. The join saves a round trip. */
const lockSlotWithClosures = prepared((db) =>
  db
    .select({ slot: slots, closure: closures })
    .from(slots)
    .leftJoin(
      closures,
      and(
        eq(closures.storeId, slots.storeId),
        lte(closures.startDate, placeholder('slotDate')),
        gte(closures.endDate, placeholder('slotDate')),
      ),
    )
    .where(and(eq(slots.storeId, placeholder('storeId')), eq(slots.id, placeholder('slotId'))))
    .for('share', { of: slots }),
);

const addBooking = prepared((db) =>
  db
    .insert(slotBookings)
    .values({
      storeId: placeholder('storeId'),
      date: placeholder('date'),
      slotId: placeholder('id'),
      booked: 1,
    })
    .onConflictDoUpdate({
      target: [slotBookings.storeId, slotBookings.date, slotBookings.slotId],
      set: { booked: sql`${slotBookings.booked} + 1` },
      setWhere: lt(
        slotBookings.booked,
        sql`coalesce(${slotBookings.dateCapacity}, ${placeholder('capacity')})`,
      ),
    })
    .returning({ booked: slotBookings.booked }),
);

/** Share-locks the slot, and refuses it unless `branchId` still offers it on `slotDate`. */
export async function getOfferedWindow(
  tx: Tx,
  store: StoreRow,
  { slotId, slotDate, branchId }: SlotChoice & { branchId: string },
  now: Date,
): Promise<SlotWindow> {
  const rows = await lockSlotWithClosures(tx, { storeId: store.id, slotId, slotDate });
  const { slot } = found(rows, 'slot');
  const dateClosures = rows.flatMap(({ closure }) => closure ?? []);
  const isOffered =
    !slot.archived && slot.branchId === branchId && listBookableDates(store, now).includes(slotDate);
  const window = isOffered && findOpenWindow(slot, slotDate, { store, closures: dateClosures, now });
  if (!window)
    throw new Refusal('slot_unavailable', 'That time is no longer available. Choose another.', 'slotId');
  return window;
}

export async function bookSlot(tx: Tx, { slot, date }: SlotWindow): Promise<void> {
  const [booking] = await addBooking(tx, { ...slot, date });
  if (!booking) throw new Refusal('slot_full', 'That time is full. Choose another.', 'slotId');
}

export async function releaseSlot(
  tx: Tx,
  { storeId, slotId, slotDate }: SlotChoice & { storeId: string },
): Promise<void> {
  await tx
    .update(slotBookings)
    .set({ booked: sql`${slotBookings.booked} - 1` })
    .where(
      and(
        eq(slotBookings.storeId, storeId),
        eq(slotBookings.date, slotDate),
        eq(slotBookings.slotId, slotId),
      ),
    );
}
