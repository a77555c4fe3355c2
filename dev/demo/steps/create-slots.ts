import { api } from '@grocer/core/api';
import type { Slot } from '@grocer/core/delivery/api';
import { mapAsync } from 'es-toolkit';
import type { DemoStore } from '../demo';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DAILY_SLOTS = [
  { start: '08:00', end: '10:00', capacity: 25 },
  { start: '10:00', end: '12:00', capacity: 20 },
  { start: '12:00', end: '14:00', capacity: 20 },
  { start: '14:00', end: '16:00', capacity: 20 },
  { start: '16:00', end: '18:00', capacity: 25 },
  { start: '18:00', end: '20:00', capacity: 30 },
  { start: '20:00', end: '22:00', capacity: 25 },
];

export function createSlots({ owner, branchIds }: DemoStore): Promise<Slot[]> {
  const slots = Object.values(branchIds).flatMap((branchId) =>
    WEEKDAYS.flatMap((weekday) => DAILY_SLOTS.map((slot) => ({ ...slot, branchId, weekday }))),
  );
  return mapAsync(slots, (slot) => owner.call(api.delivery.createSlot, slot), { concurrency: 8 });
}
