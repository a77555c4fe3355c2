import { DateTime } from 'luxon';
import type { MemberContext } from '../../context';

/** Returns the date `offsetDays` from today in the store's time zone, as YYYY-MM-DD. */
export function getStoreDate(
  { clock, store }: Pick<MemberContext, 'clock' | 'store'>,
  offsetDays = 0,
): string {
  return DateTime.fromJSDate(clock.now(), { zone: store.timeZone })
    .plus({ days: offsetDays })
    .toFormat('yyyy-MM-dd');
}
