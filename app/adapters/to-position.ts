import type { Position } from '../src/ports/location';

type Coordinates = Pick<GeolocationCoordinates, 'latitude' | 'longitude' | 'heading'>;

export function toPosition({ latitude, longitude, heading }: Coordinates): Position {
  // An unknown heading is NaN in browsers and -1 on iOS.
  return { lat: latitude, lng: longitude, heading: heading !== null && heading >= 0 ? heading : null };
}
