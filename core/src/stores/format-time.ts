import type { StoreUnits } from './units';

type ClockSetting = Pick<StoreUnits, 'clock'>;

/** Formats an HH:mm `time` as "14:30" or "2:30pm". The 12-hour clock omits zero minutes, as in "2pm". */
export function formatTimeOfDay(time: string, { clock }: ClockSetting): string {
  if (clock === '24h') return time;
  const hour = Number(time.slice(0, 2)) % 24;
  const minutes = time.endsWith(':00') ? '' : time.slice(2);
  return `${hour % 12 || 12}${minutes}${hour < 12 ? 'am' : 'pm'}`;
}

export function formatTimeRange(start: string, end: string, units: ClockSetting): string {
  return `${formatTimeOfDay(start, units)}–${formatTimeOfDay(end, units)}`;
}
