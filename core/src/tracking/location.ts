import { z } from 'zod';
import { point } from '../addresses/point';
import { MINUTE } from '../clock';
import { id, instant } from '../fields';

export const LOCATION_INTERVAL_MS = 10_000;
const STALE_AFTER_MS = 2 * MINUTE;

export const riderLocation = point.extend({ riderId: id, heading: z.number().nullable(), at: instant });
export type RiderLocation = z.output<typeof riderLocation>;

export function isLocationStale({ at }: Pick<RiderLocation, 'at'>, now: Date): boolean {
  return now.getTime() - Date.parse(at) > STALE_AFTER_MS;
}
