import { after, MINUTE } from '@grocer/core/clock';
import { DateTime } from 'luxon';
import type { SlotRow } from '../../db/tables/delivery';

const CUT_OFF = 30 * MINUTE;
const DAYS_AHEAD = 7;

/** A weekly slot on one date. */
export interface SlotWindow {
  slot: SlotRow;
  date: string;
  startsAt: Date;
  endsAt: Date;
}

/** Today and the days after it that can be booked, by the store's calendar. */
export function bookableDates(now: Date, timeZone: string): string[] {
  const today = DateTime.fromJSDate(now, { zone: timeZone }).setZone('utc', { keepLocalTime: true });
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => today.plus({ days }).toFormat('yyyy-MM-dd'));
}

/** The slot's window on this date, unless it is for another weekday or its cut-off has passed. */
export function openWindow(slot: SlotRow, date: string, now: Date, timeZone: string): SlotWindow | undefined {
  if (new Date(date).getUTCDay() !== slot.weekday) return undefined;
  const at = (time: string): Date => DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
  const startsAt = at(slot.start);
  return startsAt > after(now, CUT_OFF) ? { slot, date, startsAt, endsAt: at(slot.end) } : undefined;
}
