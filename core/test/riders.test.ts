import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { moveOrder, scheduleRun } from '../src/dispatch/draft';
import { getMinutesLate } from '../src/dispatch/lateness';
import { splitTenderedCash, suggestTenderedAmounts } from '../src/riders/cash';
import { isAtAnotherDoor } from '../src/tracking/door-privacy';
import { isLocationStale } from '../src/tracking/location';

test.each([
  ['10:02:00', false],
  ['10:02:01', true],
])('a position from 10:00:00 is stale at %s: %s', (time, expected) => {
  expect(isLocationStale({ at: '2027-01-08T10:00:00Z' }, new Date(`2027-01-08T${time}Z`))).toBe(expected);
});

describe('door privacy', () => {
  const getPoint = (metresNorth) => ({ lat: 51.5 + metresNorth / 111_195, lng: 0 });

  test.each([
    { name: 'just inside the radius of another door', rider: 140, ownDoor: 1000, expected: true },
    { name: 'just outside the radius of another door', rider: 160, ownDoor: 1000, expected: false },
    { name: "nearer to a neighbour's door", rider: 10, ownDoor: 40, expected: true },
    { name: "nearer to the customer's own door", rider: 30, ownDoor: 40, expected: false },
    { name: 'at a building that both share', rider: 0, ownDoor: 0, expected: false },
  ])('a rider $name is hidden: $expected', ({ rider, ownDoor, expected }) => {
    const doors = [
      { ...getPoint(0), customerId: 'other' },
      { ...getPoint(ownDoor), customerId: 'own' },
    ];
    expect(isAtAnotherDoor(getPoint(rider), doors, 'own')).toBe(expected);
  });
});

describe('cash at the door', () => {
  test('20.00 for a bill of 6.60 gives 13.40 change', () => {
    expect(splitTenderedCash(660, 2000)).toEqual({ collected: 660, change: 1340, shortfall: 0 });
  });

  test('the split accounts for both the cash and the bill', () => {
    const property = fc.property(fc.nat(), fc.nat(), (due, tendered) => {
      const { collected, change, shortfall } = splitTenderedCash(due, tendered);
      expect([collected + change, collected + shortfall, Math.min(change, shortfall)]).toEqual([
        tendered,
        due,
        0,
      ]);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([
    [660, 'GBP', [660, 1000, 2000, 5000]],
    [2000, 'GBP', [2000, 5000, 10_000]],
    [1200, 'JPY', [1200, 1500, 2000, 5000]],
  ])('suggests round sums for %i %s', (due, currency, expected) => {
    expect(suggestTenderedAmounts(due, currency)).toEqual(expected);
  });
});

describe('a draft', () => {
  const slot = { slotStartsAt: '2027-01-08T10:00:00Z', slotEndsAt: '2027-01-08T10:30:00Z' };
  const near = { ...slot, id: 'near', matrixIndex: 1 };
  const far = { ...slot, id: 'far', matrixIndex: 2 };
  const minutes = [
    [0, 5, 20],
    [5, 0, 15],
    [20, 25, 0],
  ];
  const draft: any = {
    travelTimes: { seconds: minutes.map((row) => row.map((value) => value * 60)), stopMinutes: 4 },
    runs: [
      { riderId: 'early', availableAt: '2027-01-08T09:00:00Z', orders: [near, far] },
      { riderId: 'late', availableAt: '2027-01-08T10:15:00Z', orders: [] },
    ],
    unplanned: [],
  };
  const getArrivals = (current) =>
    current.runs.map((run) =>
      scheduleRun(current, run).map(({ order, expectedAt }) => `${order.id} ${expectedAt.slice(11, 16)}`),
    );

  test('waits for the slot to open, then adds the time at the door and the ride', () => {
    expect(getArrivals(draft)).toEqual([['near 10:00', 'far 10:19'], []]);
  });

  test('is rescheduled with one-way times when stops are reordered', () => {
    expect(getArrivals(moveOrder(draft, far, 'early', 0))).toEqual([['far 10:00', 'near 10:29'], []]);
  });

  test("starts a moved stop from its new rider's availability", () => {
    expect(getArrivals(moveOrder(draft, far, 'late'))).toEqual([['near 10:00'], ['far 10:35']]);
  });

  test('lists an order that is taken off its run', () => {
    expect(moveOrder(draft, far, null)).toMatchObject({
      runs: [{ orders: [near] }, { orders: [] }],
      unplanned: [far],
    });
  });

  test.each([
    ['10:30:00', 0],
    ['10:30:01', 1],
  ])('counts an arrival at %s as %i minutes late', (time, expected) => {
    expect(getMinutesLate(`2027-01-08T${time}Z`, slot.slotEndsAt)).toBe(expected);
  });
});
