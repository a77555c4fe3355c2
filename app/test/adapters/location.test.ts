import { setImmediate as flushPromises } from 'node:timers/promises';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { requestMultiple } from 'react-native-permissions';
import { phoneLocation } from '../../adapters/phone/location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-background-actions', () => ({ start: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const geolocation = jest.mocked(Geolocation);
const backgroundService = jest.mocked(BackgroundService);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

async function startTracking() {
  const callbacks = { onPosition: jest.fn(), onUnavailable: jest.fn() };
  const stopTracking = phoneLocation.startTracking({ intervalMs: 10_000, ...callbacks });
  await flushPromises();
  return { stopTracking, ...callbacks };
}

function emitFix(timestamp: number, heading = 90) {
  const [onFix] = geolocation.watchPosition.mock.lastCall;
  onFix({ timestamp, coords: { latitude: 51.5, longitude: -0.1, heading } } as any);
}

test('a fix every second is reported once per interval', async () => {
  const { onPosition } = await startTracking();

  for (let second = 0; second <= 30; second++) emitFix(second * 1000);

  expect(onPosition).toHaveBeenCalledTimes(4);
});

test("iOS's heading of -1 is reported as null", async () => {
  const { onPosition } = await startTracking();

  emitFix(0, -1);

  expect(onPosition).toHaveBeenCalledWith({ lat: 51.5, lng: -0.1, heading: null });
});

test('a denied permission is reported, and starts no foreground service', async () => {
  jest.mocked(requestMultiple).mockResolvedValueOnce({ location: 'blocked' } as any);

  const { onUnavailable } = await startTracking();

  expect(onUnavailable).toHaveBeenCalled();
  expect(backgroundService.start.mock.calls).toEqual([]);
});

test("stopping clears the watch and completes the foreground service's task", async () => {
  const { stopTracking } = await startTracking();
  const [runTask] = backgroundService.start.mock.lastCall;

  stopTracking();

  await expect(runTask()).resolves.toBeUndefined();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test('stopping during the permission prompt starts neither a watch nor a service', async () => {
  const stopTracking = phoneLocation.startTracking({
    intervalMs: 10_000,
    onPosition() {},
    onUnavailable() {},
  });

  stopTracking();
  await flushPromises();

  expect(geolocation.watchPosition).not.toHaveBeenCalled();
  expect(backgroundService.start.mock.calls).toEqual([]);
});
