import type { RateLimit } from '../../access/rate-limit';

export const GUESSES_PER_CODE = 5;
export const CODES_PER_EMAIL: RateLimit = { name: 'codes', tries: 5, perMinutes: 15 };
/** The two limits above alone allow 2,400 guesses a day, which would find a six-digit code within about a year. */
export const WRONG_CODES_PER_EMAIL: RateLimit = { name: 'wrong-codes', tries: 20, perMinutes: 24 * 60 };
export const PASSWORDS_PER_EMAIL: RateLimit = { name: 'passwords', tries: 10, perMinutes: 15 };
/** High enough for a whole shop, or a block of flats, behind one address. */
export const SIGN_INS_PER_CLIENT: RateLimit = { name: 'sign-ins', tries: 200, perMinutes: 15 };
