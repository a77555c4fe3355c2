import { z } from 'zod';
import { DAY, MINUTE } from '../clock';
import { calendarDate, id, instant, timeOfDay } from '../fields';

export const MAX_SLOTS_PER_DAY = 48;
const MAX_DAYS_AHEAD = 28;
const MINUTES_PER_DAY = DAY / MINUTE;

/** 0 is Sunday. */
export const weekday = z.int('Choose a day.').min(0, 'Choose a day.').max(6, 'Choose a day.');

export const orderCapacity = z
  .int('Enter a whole number of orders.')
  .min(0, "The number of orders can't be negative.")
  .max(1_000_000, 'That is too many orders.');

export const slotSettings = z
  .object({ start: timeOfDay, end: timeOfDay, capacity: orderCapacity.min(1, 'Allow at least one order.') })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'A slot must end after it starts.' });

export const slot = z.object({ ...slotSettings.shape, id, branchId: id, weekday });
export type Slot = z.output<typeof slot>;

export const availableSlot = z.object({
  slotId: id,
  date: calendarDate,
  start: timeOfDay,
  end: timeOfDay,
  startsAt: instant,
  endsAt: instant,
  full: z.boolean(),
});
export type AvailableSlot = z.output<typeof availableSlot>;

/** A weekly slot's bookings on one date. */
export const slotUsage = slot.extend({
  date: calendarDate,
  /** Overrides `capacity` on this date. */
  dateCapacity: z.int().nullable(),
  booked: z.int(),
});
export type SlotUsage = z.output<typeof slotUsage>;

export function getEffectiveCapacity({ dateCapacity, capacity }: SlotUsage): number {
  return dateCapacity ?? capacity;
}

export const bookingRules = z
  .object({
    /** A slot can be booked until this long before it starts. */
    cutOffMinutes: z.int('Choose a cut-off.').min(0, "The cut-off can't be negative."),
    /** 0 allows today only. */
    bookingDaysAhead: z
      .int('Choose a number of days.')
      .min(0, 'Choose a number of days.')
      .max(MAX_DAYS_AHEAD, `Choose at most ${MAX_DAYS_AHEAD} days.`),
  })
  .refine(({ cutOffMinutes, bookingDaysAhead }) => cutOffMinutes < (bookingDaysAhead + 1) * MINUTES_PER_DAY, {
    path: ['bookingDaysAhead'],
    error: 'With this cut-off, nobody could book. Allow more days.',
  });
export type BookingRules = z.output<typeof bookingRules>;
