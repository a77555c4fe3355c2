import { z } from 'zod';
import { calendarDate, id, requiredText, timeOfDay } from '../fields';
import { orderSummary } from '../orders/order';

/** One continuous period in the store's local time. */
const closurePeriod = z.object({
  startDate: calendarDate,
  /** Null means the start of `startDate`. */
  startTime: timeOfDay.nullable().default(null),
  endDate: calendarDate,
  /** Null means the end of `endDate`. */
  endTime: timeOfDay.nullable().default(null),
  /** Null means every branch. */
  branchId: id.nullable().default(null),
});
export type ClosurePeriod = z.output<typeof closurePeriod>;

export const closureFields = closurePeriod
  .extend({ reason: requiredText(80, 'Give a reason.') })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: "The last day can't be before the first.",
    abort: true,
  })
  .refine((period) => getLocalStart(period) < getLocalEnd(period), {
    path: ['endTime'],
    error: 'A closure must end after it starts.',
  });

const bookedOrder = orderSummary
  .pick({ id: true, number: true, slotDate: true, slotStart: true, slotEnd: true })
  .extend({ contactName: z.string() });

export const closure = closurePeriod.extend({
  id,
  reason: z.string(),
  /** Open orders that are already booked in the period. */
  orderCount: z.int(),
  /** The earliest 50 of those orders. */
  orders: z.array(bookedOrder),
});
export type Closure = z.output<typeof closure>;

interface BranchTimeRange {
  branchId: string;
  date: string;
  start: string;
  end: string;
}

/** A range that only touches the closure's start or end does not overlap it. */
export function overlapsClosure(
  { branchId, date, start, end }: BranchTimeRange,
  period: ClosurePeriod,
): boolean {
  if (period.branchId !== null && period.branchId !== branchId) return false;
  return `${date}T${start}` < getLocalEnd(period) && `${date}T${end}` > getLocalStart(period);
}

function getLocalStart({ startDate, startTime }: ClosurePeriod): string {
  return `${startDate}T${startTime ?? '00:00'}`;
}

function getLocalEnd({ endDate, endTime }: ClosurePeriod): string {
  return `${endDate}T${endTime ?? '24:00'}`;
}
