import dayjs from 'dayjs';

export const MONDAY = 1;
/** In display order. 0 is Sunday. */
export const WEEKDAYS = [MONDAY, 2, 3, 4, 5, 6, 0];

export function formatWeekday(weekday: number, template: 'ddd' | 'dddd' = 'dddd'): string {
  return dayjs().day(weekday).format(template);
}
