import { after, DAY } from '@grocer/core/clock';

const SUNDAY = 0;

/** Returns the first day from Monday to Saturday that is at least `dayCount` days ahead. */
export function getWorkingDay(dayCount: number) {
  const instant = after(new Date(), dayCount * DAY);
  if (instant.getUTCDay() === SUNDAY) return getWorkingDay(dayCount + 1);
  return {
    date: instant.toISOString().slice(0, 10),
    /** The start of the day's label in the slot picker, such as "Mon 11". */
    label: instant.toLocaleDateString('en-GB', { weekday: 'short', day: 'numeric', timeZone: 'UTC' }),
  };
}
