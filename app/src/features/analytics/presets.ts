import { addDays, type DateRange } from '@grocer/core/date-range';

/** Whole weeks, so that the previous period has the same weekdays. */
export function getDefaultRange(today: string): DateRange {
  return getRecentDays(today, 28);
}

export function listPresets(today: string): (DateRange & { label: string })[] {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return [
    { label: 'Yesterday', ...getRecentDays(addDays(today, -1), 1) },
    { label: '7 days', ...getRecentDays(today, 7) },
    { label: '4 weeks', ...getDefaultRange(today) },
    { label: 'Last month', from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    { label: '52 weeks', ...getRecentDays(today, 364) },
  ];
}

function getRecentDays(today: string, dayCount: number): DateRange {
  return { from: addDays(today, 1 - dayCount), to: today };
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}
