import { type DateRange, listDates } from '@grocer/core/date-range';
import { groupBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { ROLLUP_PERIODS } from '../../db/tables/analytics';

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
