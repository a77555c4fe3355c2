import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { requestNotifications } from 'react-native-permissions';
import type { LocationPort, TrackingOptions } from '../../src/ports/location';
import { toPosition } from '../to-position';
import { requestPermission } from './permissions';

const FIX_TIMEOUT_MS = 15_000;
// A fix that arrives slightly early still counts; skipping it would double the interval.
const INTERVAL_TOLERANCE_MS = 500;

export const phoneLocation: LocationPort = {
  async getPosition() {
    if (!(await requestPermission('location'))) return undefined;
    configureGeolocation('whenInUse');
    return new Promise((resolve) =>
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve(toPosition(coords)),
        () => resolve(undefined),
        { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS, maximumAge: FIX_TIMEOUT_MS },
      ),
    );
  },

  startTracking(options) {
    const controller = new AbortController();
    trackUntilAborted(options, controller.signal).catch(options.onUnavailable);
    return () => controller.abort();
  },
};

function configureGeolocation(authorizationLevel: 'whenInUse' | 'always'): void {
  Geolocation.setRNConfiguration({
    authorizationLevel,
    skipPermissionRequests: Platform.OS === 'android',
    locationProvider: 'playServices',
  });
}

async function trackUntilAborted(options: TrackingOptions, signal: AbortSignal): Promise<void> {
  const aborted = new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve()));
  // Android throws if a location service starts before the permission is granted.
  if (!(await requestPermission('location'))) return options.onUnavailable();
  if (Platform.OS === 'android') await requestNotifications();
  if (signal.aborted) return;

  if (Platform.OS === 'android') await startForegroundService(aborted);
  const watchId = watchPosition(options);
  await aborted;
  Geolocation.clearWatch(watchId);
}

/** Keeps the process and its location access alive with the screen off, until `aborted` resolves. */
async function startForegroundService(aborted: Promise<void>): Promise<void> {
  await BackgroundService.start(() => aborted, {
    taskName: 'LocationTracking',
    taskTitle: 'On a delivery run',
    taskDesc: 'Your location is shared until the run ends.',
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    linkingURI: 'grocer://',
    foregroundServiceType: ['location'],
  });
}

function watchPosition({ intervalMs, onPosition, onUnavailable }: TrackingOptions): number {
  // On iOS the library sets allowsBackgroundLocationUpdates only when it requests the "always" level.
  configureGeolocation('always');
  let nextReportAt = 0;
  return Geolocation.watchPosition(
    // The interval options apply only to Android, so fixes are throttled here.
    ({ coords, timestamp }) => {
      if (timestamp < nextReportAt) return;
      nextReportAt = timestamp + intervalMs - INTERVAL_TOLERANCE_MS;
      onPosition(toPosition(coords));
    },
    onUnavailable,
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: intervalMs / 2,
      fastestInterval: intervalMs / 2,
    },
  );
}
