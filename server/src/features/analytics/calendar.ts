import { addDays, type DateRange } from '@grocer/core/date-range';
import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { DateTime } from 'luxon';

// Time zones are applied here and not in SQL, because PostgreSQL may not know every name that `Intl` accepts.

export function getLocalTime(instant: Date, timeZone: string): { date: string; hour: number } {
  const localTime = DateTime.fromJSDate(instant, { zone: timeZone });
  return { date: localTime.toFormat('yyyy-MM-dd'), hour: localTime.hour };
}

/** Matches rows whose `instantColumn` falls on a date of `range` in `timeZone`. */
export function isWithinDates(
  instantColumn: AnyPgColumn,
  range: DateRange,
  timeZone: string,
): SQL | undefined {
  const getDayStart = (date: string): Date => DateTime.fromISO(date, { zone: timeZone }).toJSDate();
  return and(
    gte(instantColumn, getDayStart(range.from)),
    lt(instantColumn, getDayStart(addDays(range.to, 1))),
  );
}
