import { Refusal } from '@grocer/core/refusal';
import { and, eq, lt, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared';
import { found } from '../../db/rows';
import { slotBookings, slots } from '../../db/tables/delivery';
import type { StoreRow } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';
import { bookableDates, openWindow, type SlotWindow } from './slot-calendar';

interface SlotChoice {
  slotId: string;
  slotDate: string;
}

const { placeholder } = sql;

const lockSlot = prepared((db) =>
  db
    .select()
    .from(slots)
    .where(and(eq(slots.storeId, placeholder('storeId')), eq(slots.id, placeholder('slotId'))))
    .for('share'),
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
      setWhere: lt(slotBookings.booked, placeholder('capacity')),
    })
    .returning({ booked: slotBookings.booked }),
);

/** The chosen slot's window, if this branch still offers it. */
export async function offeredWindow(
  tx: Tx,
  store: StoreRow,
  { slotId, slotDate, branchId }: SlotChoice & { branchId: string },
  now: Date,
): Promise<SlotWindow> {
  const slot = found(await lockSlot(tx, { storeId: store.id, slotId }), 'slot');
  const offered =
    !slot.archived && slot.branchId === branchId && bookableDates(now, store.timeZone).includes(slotDate);
  const window = offered && openWindow(slot, slotDate, now, store.timeZone);
  if (!window)
    throw new Refusal(
      'slot_unavailable',
      'That delivery time is no longer available. Choose another.',
      'slotId',
    );
  return window;
}

export async function bookSlot(tx: Tx, { slot, date }: SlotWindow): Promise<void> {
  const [booking] = await addBooking(tx, { ...slot, date });
  if (!booking) throw new Refusal('slot_full', 'That delivery time is full. Choose another.', 'slotId');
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
