import * as matchers from '@testing-library/react-native/matchers';
import { format } from 'node:util';
import { cleanup, configure } from '@testing-library/react-native/pure';

// There is no native layout, so these two libraries get fixed measurements.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');

// Hermes lacks these APIs, so a screen that uses one must fail here too.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete globalThis.crypto;

// SWR never cancels its slow-load and retry timers, which would keep Jest alive after the last test.
const startTimer = globalThis.setTimeout;
const timers = [];
globalThis.setTimeout = ((...args: Parameters<typeof setTimeout>) => {
  const timer = startTimer(...args);
  timers.push(timer);
  return timer;
}) as typeof setTimeout;
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

expect.extend({ ...matchers });
configure({ asyncUtilTimeout: 20_000 });

// An error boundary hides a crash, but React still logs it. Any logged error fails the test.
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
afterEach(async () => {
  await cleanup();
  const loggedErrors = consoleError.mock.calls
    .map((args) => format(...args))
    // A real server's responses arrive at any time, so their updates cannot be wrapped in act().
    .filter((message) => !message.includes('not wrapped in act'));
  consoleError.mockClear();
  expect(loggedErrors).toEqual([]);
});
