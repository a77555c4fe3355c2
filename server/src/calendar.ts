import { MINUTE } from '@grocer/core/clock';
import { addDays, type DateRange, listDates } from '@grocer/core/date-range';
import { and, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import type { MemberContext } from './context';

// Time zones are applied here and never in SQL, because PostgreSQL lacks or misreads some names that `Intl` accepts.
// Resolving an offset is slow, and every checkout resolves the same few times, so both directions are cached.

interface LocalTime {
  readonly date: string;
  readonly hour: number;
}

const localTimeCache = new LRUCache<string, LocalTime, { instant: Date; zone: string }>({
  max: 1000,
  memoMethod(_key, _stale, { context: { instant, zone } }) {
    const localTime = DateTime.fromJSDate(instant, { zone });
    return { date: localTime.toFormat('yyyy-MM-dd'), hour: localTime.hour };
  },
});

export function getLocalTime(instant: Date, zone: string): LocalTime {
  const epochMinute = Math.floor(instant.getTime() / MINUTE);
  return localTimeCache.memo(`${epochMinute} ${zone}`, { context: { instant, zone } });
}

const instantCache = new LRUCache<string, Date, { localTime: string; zone: string }>({
  max: 10_000,
  memoMethod: (_key, _stale, { context }) => DateTime.fromISO(context.localTime, context).toJSDate(),
});

/** Returns the instant of an ISO date and time in `zone`. A date alone means the start of that day. */
export function resolveLocalTime(localTime: string, zone: string): Date {
  return instantCache.memo(`${localTime} ${zone}`, { context: { localTime, zone } });
}

/** Returns today's date in the store's time zone, as YYYY-MM-DD. */
export function getStoreDate({ clock, store }: Pick<MemberContext, 'clock' | 'store'>): string {
  return getLocalTime(clock.now(), store.timeZone).date;
}

/** The formatter turns an ISO instant into `2027-01-31 14:05:09`, which spreadsheets read as a time. */
export function createTimestampFormatter(timeZone: string): (instant: string) => string {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  // Consecutive rows, such as an order's lines, often share an instant.
  const lastTimestamp = new LRUCache<string, string>({
    max: 1,
    memoMethod: (instant) => format.format(Date.parse(instant)),
  });
  return (instant) => lastTimestamp.memo(instant);
}

/** Matches rows whose `instantColumn` falls on a date of `range` in `timeZone`. */
export function isWithinDates(
  instantColumn: AnyPgColumn,
  range: DateRange,
  timeZone: string,
): SQL | undefined {
  return and(
    gte(instantColumn, resolveLocalTime(range.from, timeZone)),
    lt(instantColumn, resolveLocalTime(addDays(range.to, 1), timeZone)),
  );
}

/** Selects the date of `instantColumn` in `timeZone`, for rows that match `isWithinDates`. */
export function selectLocalDate(instantColumn: AnyPgColumn, range: DateRange, timeZone: string): SQL<string> {
  const dayStarts = listDates(range).map((date) => resolveLocalTime(date, timeZone));
  return sql`${range.from}::date + width_bucket(${instantColumn}, ${sql.param(dayStarts)}::timestamptz[]) - 1`;
}
