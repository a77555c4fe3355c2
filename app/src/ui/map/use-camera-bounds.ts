import type { Point } from '@grocer/core/addresses/point';
import { type Bounds, boundsOf } from '@grocer/core/delivery/zone-shape';
import { useState } from 'react';

const WORLD: Bounds = { west: -130, south: -45, east: 160, north: 65 };
/** About 200 m, so that a single point is shown at street level instead of at maximum zoom. */
const MARGIN_DEGREES = 0.002;
/** The limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;

interface CameraBounds {
  bounds: Bounds;
  isMovedByUser: boolean;
  markMovedByUser: () => void;
  refit: () => void;
}

/** Fits `points` again when `fitKey` changes, or when one leaves a view that the user has not moved. */
export function useCameraBounds(points: readonly Point[], fitKey: string): CameraBounds {
  const fittedState = { fitKey, bounds: getFittedBounds(points), isMovedByUser: false };
  const [state, setState] = useState(fittedState);
  const hasHiddenPoint = points.some((point) => !isWithinBounds(point, state.bounds));
  if (state.fitKey !== fitKey || (hasHiddenPoint && !state.isMovedByUser)) setState(fittedState);

  return {
    ...state,
    markMovedByUser: () => setState((current) => ({ ...current, isMovedByUser: true })),
    refit: () => setState(fittedState),
  };
}

function getFittedBounds(points: readonly Point[]): Bounds {
  if (points.length === 0) return { ...WORLD };
  const { west, south, east, north } = boundsOf(points);
  return {
    west: west - MARGIN_DEGREES,
    south: clampLatitude(south - MARGIN_DEGREES),
    east: east + MARGIN_DEGREES,
    north: clampLatitude(north + MARGIN_DEGREES),
  };
}

function isWithinBounds(point: Point, { west, south, east, north }: Bounds): boolean {
  const lat = clampLatitude(point.lat);
  return point.lng >= west && point.lng <= east && lat >= south && lat <= north;
}

function clampLatitude(lat: number): number {
  return Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE);
}
