import { MINUTE } from '../clock';

/** Minutes from `slotEndsAt` to `expectedAt`, rounded up. It is 0 for a stop that is on time. */
export function getMinutesLate(expectedAt: string, slotEndsAt: string): number {
  return Math.max(0, Math.ceil((Date.parse(expectedAt) - Date.parse(slotEndsAt)) / MINUTE));
}
