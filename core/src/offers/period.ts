import { z } from 'zod';
import { calendarDate } from '../fields';

/** Dates in the store's time zone. Both ends are inclusive, and a null `endDate` never ends. */
export const period = z
  .object({ startDate: calendarDate, endDate: calendarDate.nullable() })
  .refine(({ startDate, endDate }) => endDate === null || startDate <= endDate, {
    path: ['endDate'],
    error: "The last day can't be before the first.",
  });
export type Period = z.output<typeof period>;

export type PeriodStatus = 'scheduled' | 'running' | 'ended';

export function getPeriodStatus({ startDate, endDate }: Period, today: string): PeriodStatus {
  if (today < startDate) return 'scheduled';
  return endDate !== null && today > endDate ? 'ended' : 'running';
}
