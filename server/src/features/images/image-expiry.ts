import { DAY } from '@grocer/core/clock';

const UNUSED_IMAGE_LIFETIME_DAYS = 7;

/** Rounded up to midnight UTC, so that `deleteExpiredImages` scans a store's order lines at most once a day. */
export function getImageExpiry(now: Date): Date {
  return new Date((Math.ceil(now.getTime() / DAY) + UNUSED_IMAGE_LIFETIME_DAYS) * DAY);
}
