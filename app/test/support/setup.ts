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

// The pure entry leaves React's act() warnings off: responses from a real server arrive at any time.
expect.extend({ ...matchers });
configure({ asyncUtilTimeout: 20_000 });

// An error boundary hides a crash, but React still logs it. Any logged error fails the test.
const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
afterEach(async () => {
  await cleanup();
  const loggedErrors = consoleError.mock.calls.map((args) => format(...args));
  consoleError.mockClear();
  expect(loggedErrors).toEqual([]);
});
