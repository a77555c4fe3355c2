import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { z } from 'zod';
import type { Point } from '../addresses/point';

// A shape can have a million elements, so each check aborts validation at its first failure.
const NOT_WGS84 = { error: 'Positions must be longitude and latitude (WGS 84).', abort: true };
const longitude = z.number().min(-180, NOT_WGS84).max(180, NOT_WGS84);
const latitude = z.number().min(-90, NOT_WGS84).max(90, NOT_WGS84);

/** Longitude first, as in GeoJSON. An altitude may follow. */
const position = z.tuple([longitude, latitude], z.number());

const ring = z
  .array(position)
  .min(4, { error: 'A zone needs at least three corners.', abort: true })
  .refine((corners) => String(corners[0]) === String(corners.at(-1)), {
    error: 'The outline must end where it starts.',
    abort: true,
  });

const rings = z.array(ring).min(1, { error: 'Draw the zone on the map.', abort: true });

export const zoneShape = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('Polygon'), coordinates: rings }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1) }),
  ],
  'Draw the zone on the map.',
);
export type ZoneShape = z.output<typeof zoneShape>;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A point on the edge is inside. */
export function shapeContains(shape: ZoneShape, { lat, lng }: Point): boolean {
  return booleanPointInPolygon([lng, lat], shape);
}

export function shapeCorners(shape: ZoneShape): Point[] {
  const polygons = shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
  return polygons.flat(2).map(([lng, lat]) => ({ lat, lng }));
}

/** The GeoJSON `bbox` order. */
export function toBoundingBox({ west, south, east, north }: Bounds): [number, number, number, number] {
  return [west, south, east, north];
}

export function boundsOf(points: readonly Point[]): Bounds {
  return points.reduce(
    (bounds, { lat, lng }) => ({
      west: Math.min(bounds.west, lng),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lng),
      north: Math.max(bounds.north, lat),
    }),
    { west: 180, south: 90, east: -180, north: -90 },
  );
}
