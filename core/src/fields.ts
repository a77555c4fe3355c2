import { z } from 'zod';

export const id = z.uuid('Choose one.').toLowerCase();
// PostgreSQL has no year zero.
export const instant = z.iso.datetime().refine((value) => !value.startsWith('0000'), 'Enter a later date.');
export const calendarDate = z.iso
  .date('Enter a date as YYYY-MM-DD.')
  .regex(/^2/, 'Enter a date from the year 2000 on.');
export const timeOfDay = z.iso.time({ precision: -1, error: 'Enter a time as HH:mm.' });

export const email = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .pipe(z.email('Enter an email address, like name@example.com.'));

export const phoneNumber = z
  .string('Enter a phone number.')
  .trim()
  .regex(/^\+?(?=(?:\D*\d){3})[\d ()./-]{3,25}$/, 'Enter a phone number.');

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const STORABLE = /^[^\0\p{Surrogate}]*$/u;

export const storable = z.refine<string>(
  (value) => STORABLE.test(value),
  'This has a character that cannot be saved.',
);

/** Trimmed text that may be empty. */
export function text(maxLength: number, ifMissing = 'Enter some text.'): z.ZodString {
  return z.string(ifMissing).trim().max(maxLength, `Use at most ${maxLength} characters.`).check(storable);
}

export function requiredText(maxLength: number, ifMissing: string): z.ZodString {
  return text(maxLength, ifMissing).min(1, ifMissing);
}
