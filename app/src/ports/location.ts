import type { Point } from '@grocer/core/addresses/point';

export interface Position extends Point {
  /** Degrees clockwise from north, or null while the device is stationary. */
  heading: number | null;
}

export interface TrackingOptions {
  intervalMs: number;
  /** Called with the first fix and then once per `intervalMs`, also while the device is stationary. */
  onPosition: (position: Position) => void;
  /** Permission is denied, location is switched off, or there is no fix. `onPosition` may still follow. */
  onUnavailable: () => void;
}

/** Both functions request the location permission when it has not been granted yet. */
export interface LocationPort {
  /** Resolves to undefined if permission is denied or there is no fix. */
  getPosition: () => Promise<Position | undefined>;
  /** Runs until the returned function is called. On a phone it continues with the screen off. */
  startTracking: (options: TrackingOptions) => () => void;
}
