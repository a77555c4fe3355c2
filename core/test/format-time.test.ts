import { formatTimeOfDay } from '@grocer/core/stores/format-time';
import { expect, test } from 'vitest';

test.for([
  ['00:05', '12:05am'],
  ['09:00', '9am'],
  ['12:00', '12pm'],
  ['14:30', '2:30pm'],
  ['24:00', '12am'],
])('%s is %s on the 12-hour clock', ([time, expectedText]) => {
  expect(formatTimeOfDay(time, { clock: '12h' })).toBe(expectedText);
});
