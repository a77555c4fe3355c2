import type { LocationPort, Position } from '../../src/ports/location';
import { toPosition } from '../to-position';

const FIX_TIMEOUT_MS = 9000;

function getPosition(): Promise<Position | undefined> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(toPosition(coords)),
      () => resolve(undefined),
      { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS },
    ),
  );
}

/** A browser reports no position with the screen off, so the screen stays on until `signal` aborts. */
function keepScreenOn(signal: AbortSignal): void {
  async function requestWakeLock(): Promise<void> {
    // The request is rejected while the page is hidden or the battery is low.
    const lock = await navigator.wakeLock?.request('screen').catch(() => undefined);
    if (signal.aborted) await lock?.release();
    else signal.addEventListener('abort', () => void lock?.release());
  }
  void requestWakeLock();
  document.addEventListener('visibilitychange', () => void requestWakeLock(), { signal });
}

export const webLocation: LocationPort = {
  getPosition,
  startTracking({ intervalMs, onPosition, onUnavailable }) {
    const controller = new AbortController();

    async function reportPosition(): Promise<void> {
      const position = await getPosition();
      if (controller.signal.aborted) return;
      if (position) onPosition(position);
      else onUnavailable();
    }

    // Polled, because watchPosition is silent while the device is stationary.
    void reportPosition();
    const timer = setInterval(() => void reportPosition(), intervalMs);
    keepScreenOn(controller.signal);
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  },
};
