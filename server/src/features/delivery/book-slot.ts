import type { ClosurePeriod } from '@grocer/core/delivery/closure';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, getTableColumns, gte, lt, lte, sql } from 'drizzle-orm';
import { aggregateRows, preparedJson } from '../../db/json-rows';
import { preparedTuples } from '../../db/prepared';
import { found } from '../../db/rows';
import { closures, slotBookings, type SlotRow, slots } from '../../db/tables/delivery';
import type { StoreRow } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';
import { findOpenWindow, getBookableRange, type SlotWindow } from './slot-calendar';

interface SlotChoice {
  slotId: string;
  slotDate: string;
}

interface LockedSlot {
  slot: SlotRow;
  date: string;
  dateClosures: ClosurePeriod[];
}

const { placeholder } = sql;

const lockSlotWithClosures = preparedJson((db) => {
  const dateClosures = db
    .select()
    .from(closures)
    .where(
      and(
        eq(closures.storeId, placeholder('storeId')),
        lte(closures.startDate, placeholder('slotDate')),
        gte(closures.endDate, placeholder('slotDate')),
      ),
    );
  return db
    .select({
      ...getTableColumns(slots),
      dateClosures: sql<ClosurePeriod[]>`${aggregateRows(db, dateClosures)}`,
    })
    .from(slots)
    .where(and(eq(slots.storeId, placeholder('storeId')), eq(slots.id, placeholder('slotId'))))
    .for('share');
});

const addBooking = preparedTuples((db) =>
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

export async function lockSlot(
  tx: Tx,
  storeId: string,
  { slotId, slotDate }: SlotChoice,
): Promise<LockedSlot> {
  const rows = await lockSlotWithClosures(tx, { storeId, slotId, slotDate });
  const { dateClosures, ...slot } = found(rows, 'slot');
  return { slot, date: slotDate, dateClosures };
}

/** Refuses the slot unless `branchId` still offers it on its date. */
export function getOfferedWindow(
  { slot, date, dateClosures }: LockedSlot,
  store: StoreRow,
  branchId: string,
  now: Date,
): SlotWindow {
  const { from, to } = getBookableRange(store, now);
  const isOffered = !slot.archived && slot.branchId === branchId && from <= date && date <= to;
  const window = isOffered && findOpenWindow(slot, date, { store, closures: dateClosures, now });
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
