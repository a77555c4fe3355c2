import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { overlapsClosure } from '../src/delivery/closure';
import {
  findInsertionIndex,
  getEditableVertices,
  isSelfIntersecting,
  toPolygon,
} from '../src/delivery/outline';

const SQUARE = [
  { lat: 0, lng: 0 },
  { lat: 0, lng: 2 },
  { lat: 2, lng: 2 },
  { lat: 2, lng: 0 },
];

test('a slot overlaps a closure exactly when they share an hour', () => {
  const createHourRange = (max) =>
    fc.uniqueArray(fc.nat(max), { minLength: 2, maxLength: 2 }).map((hours) => hours.sort((a, b) => a - b));
  const toDate = (hour) => `2027-01-1${Math.floor(hour / 24)}`;
  const toTime = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;
  const slotOnSecondDay = createHourRange(23).map((hours) => hours.map((hour) => hour + 24));

  fc.assert(
    fc.property(slotOnSecondDay, createHourRange(71), ([slotStart, slotEnd], [closureStart, closureEnd]) => {
      const slot = {
        branchId: 'main',
        date: toDate(slotStart),
        start: toTime(slotStart),
        end: toTime(slotEnd),
      };
      const closure = {
        branchId: null,
        startDate: toDate(closureStart),
        startTime: toTime(closureStart),
        endDate: toDate(closureEnd),
        endTime: toTime(closureEnd),
      };
      const slotHours = Array.from({ length: slotEnd - slotStart }, (_, offset) => slotStart + offset);
      const expected = slotHours.some((hour) => hour >= closureStart && hour < closureEnd);
      expect(overlapsClosure(slot, closure)).toBe(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a new vertex is inserted into the nearest edge', () => {
  expect(findInsertionIndex(SQUARE, { lat: 1, lng: 3 })).toBe(2);
});

test('a repeated vertex is not a self-intersection', () => {
  expect(isSelfIntersecting(toPolygon([SQUARE[0], ...SQUARE]))).toBe(false);
});

test('a polygon converts back to its vertices', () => {
  expect(getEditableVertices(toPolygon(SQUARE))).toEqual(SQUARE);
});
