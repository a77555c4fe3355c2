import { after, MINUTE } from '@grocer/core/clock';
import { addDays, type DateRange, getWeekday } from '@grocer/core/date-range';
import { type ClosurePeriod, overlapsClosure } from '@grocer/core/delivery/closure';
import type { BookingRules } from '@grocer/core/delivery/slot';
import { getLocalTime, resolveLocalTime } from '../../calendar';
import type { SlotRow } from '../../db/tables/delivery';

type StoreCalendar = BookingRules & { timeZone: string };

/** A weekly slot on one date. */
export interface SlotWindow {
  slot: SlotRow;
  date: string;
  startsAt: Date;
  endsAt: Date;
}

interface BookingContext {
  store: StoreCalendar;
  closures: ClosurePeriod[];
  now: Date;
}

/** The store's local date and the `bookingDaysAhead` dates after it. */
export function getBookableRange({ timeZone, bookingDaysAhead }: StoreCalendar, now: Date): DateRange {
  const today = getLocalTime(now, timeZone).date;
  return { from: today, to: addDays(today, bookingDaysAhead) };
}

/** Undefined if `date` is another weekday, a closure overlaps the slot, or its cut-off has passed. */
export function findOpenWindow(
  slot: SlotRow,
  date: string,
  { store, closures, now }: BookingContext,
): SlotWindow | undefined {
  if (getWeekday(date) !== slot.weekday) return undefined;
  if (closures.some((closure) => overlapsClosure({ ...slot, date }, closure))) return undefined;

  const toInstant = (time: string): Date => resolveLocalTime(`${date}T${time}`, store.timeZone);
  const startsAt = toInstant(slot.start);
  if (startsAt <= after(now, store.cutOffMinutes * MINUTE)) return undefined;
  return { slot, date, startsAt, endsAt: toInstant(slot.end) };
}
