import { type DateRange, listDates } from '@grocer/core/date-range';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { ROLLUP_PERIODS } from '../../db/tables/analytics';

interface RollupPeriod {
  period: (typeof ROLLUP_PERIODS)[number];
  date: string;
}

/** Partitions `range` into whole calendar months, and single days at either end. */
export function splitIntoPeriods(range: DateRange): RollupPeriod[] {
  const datesByMonth = groupBy(listDates(range), (date) => date.slice(0, 7));
  return Object.entries(datesByMonth).flatMap(([month, dates]): RollupPeriod[] =>
    dates.length === DateTime.fromISO(month).daysInMonth
      ? [{ period: 'month', date: `${month}-01` }]
      : dates.map((date) => ({ period: 'day', date })),
  );
}

/** Matches the rollup rows that together cover `range` exactly once. */
export function isInPeriods(
  table: Record<'period' | 'date', AnyPgColumn>,
  range: DateRange,
): SQL | undefined {
  const periods = splitIntoPeriods(range);
  return or(
    ...ROLLUP_PERIODS.map((period) => {
      const dates = periods.filter((candidate) => candidate.period === period).map(({ date }) => date);
      return and(eq(table.period, period), inArray(table.date, dates));
    }),
  );
}
