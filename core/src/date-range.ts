import { z } from 'zod';
import { DAY } from './clock';
import { calendarDate } from './fields';

const MAX_RANGE_DAYS = 731;

/** Dates in the store's time zone. Both ends are inclusive. */
export const dateRange = z
  .object({ from: calendarDate, to: calendarDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: "The last day can't be before the first." })
  .refine((range) => countDays(range) <= MAX_RANGE_DAYS, {
    path: ['from'],
    error: 'Choose two years or less.',
  });

export type DateRange = Record<'from' | 'to', string>;

function countDays({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY + 1;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

/** The range of the same length that ends on the day before `range` starts. */
export function getPreviousRange(range: DateRange): DateRange {
  return { from: addDays(range.from, -countDays(range)), to: addDays(range.from, -1) };
}
