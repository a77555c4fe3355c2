import type { Slot } from '@grocer/core/delivery/slot';

type SlotSettings = Pick<Slot, 'start' | 'end' | 'capacity'>;

const FIRST_SLOT: SlotSettings = { start: '10:00', end: '12:00', capacity: 10 };
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** A slot that follows the last of `daySlots`, with the same duration and capacity. */
export function suggestNextSlot(daySlots: SlotSettings[]): SlotSettings {
  const lastSlot = daySlots.at(-1);
  if (!lastSlot) return FIRST_SLOT;
  const durationMinutes = toMinutes(lastSlot.end) - toMinutes(lastSlot.start);
  const endMinutes = Math.min(toMinutes(lastSlot.end) + durationMinutes, LAST_MINUTE_OF_DAY);
  return { start: lastSlot.end, end: toTime(endMinutes), capacity: lastSlot.capacity };
}

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function toTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
