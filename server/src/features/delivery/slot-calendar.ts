import { after, MINUTE } from '@grocer/core/clock';
import { addDays, getWeekday, listDates } from '@grocer/core/date-range';
import { type ClosurePeriod, overlapsClosure } from '@grocer/core/delivery/closure';
import type { BookingRules } from '@grocer/core/delivery/slot';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { getLocalTime } from '../../calendar';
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

/** Resolving a time zone offset is slow, and every checkout and slot list resolves the same few times. */
const instantCache = new LRUCache<string, Date, { localTime: string; zone: string }>({
  max: 10_000,
  memoMethod: (_key, _stale, { context }) => DateTime.fromISO(context.localTime, context).toJSDate(),
});

function resolveLocalTime(localTime: string, zone: string): Date {
  return instantCache.memo(`${localTime} ${zone}`, { context: { localTime, zone } });
}

/** The store's local date and the `bookingDaysAhead` dates after it. */
export function listBookableDates({ timeZone, bookingDaysAhead }: StoreCalendar, now: Date): string[] {
  const today = getLocalTime(now, timeZone).date;
  return listDates({ from: today, to: addDays(today, bookingDaysAhead) });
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
