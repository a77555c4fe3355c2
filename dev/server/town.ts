import type { Place, Point } from '@grocer/core/addresses/point';
import { SHOP } from '../fixtures/places';

// A fictional town around the demo's branches, shared by the local geocoder and the local map style.

export const TOWN = { west: -0.2, east: 0.028, south: 51.42, north: 51.55 };

/** East-west streets, with the longitude of house number 1. */
export const NAMED_STREETS = [
  { name: 'Hilltop Avenue', lat: 51.53, firstLng: -0.12 },
  { name: 'Orchard Road', lat: 51.505, firstLng: -0.1 },
  { name: 'High Street', lat: 51.5, firstLng: -0.1 },
  { name: 'Mill Lane', lat: 51.495, firstLng: -0.115 },
  { name: 'Station Road', lat: 51.49, firstLng: -0.11 },
  { name: 'Bakers Row', lat: 51.485, firstLng: -0.105 },
  { name: 'Willow Walk', lat: 51.48, firstLng: -0.085 },
  { name: 'Church Street', lat: 51.475, firstLng: -0.085 },
  { name: 'Market Street', lat: 51.47, firstLng: -0.08 },
  { name: 'Meadow Way', lat: 51.465, firstLng: -0.08 },
];

const HOUSES_PER_STREET = 60;
const HOUSE_SPACING_DEGREES = 0.0004;

/** Displaces a grid position by a smooth curve, so that the streets are not straight lines. */
export function warpPoint({ lat, lng }: Point): Point {
  return {
    lat: roundCoordinate(lat + 0.0011 * Math.sin((lng - SHOP.lng) * 90)),
    lng: roundCoordinate(lng + 0.0022 * Math.sin((lat - SHOP.lat) * 130)),
  };
}

export const TOWN_PLACES: Place[] = NAMED_STREETS.flatMap(({ name, lat, firstLng }) =>
  Array.from({ length: HOUSES_PER_STREET }, (_, index) => ({
    address: `${index + 1} ${name}`,
    ...warpPoint({ lat, lng: firstLng + index * HOUSE_SPACING_DEGREES }),
  })),
);

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}
