import { after, DAY } from '@grocer/core/clock';

const MAX_EVENT_AGE_MS = DAY;

/** False for an event so old, as after a restore from backup, that a notice about it would mislead. */
export function isRecentEvent(occurredAt: Date, now: Date): boolean {
  return after(occurredAt, MAX_EVENT_AGE_MS) > now;
}
