import { circle } from '@turf/circle';
import { kinks } from '@turf/kinks';
import type { Point } from '../addresses/point';
import { shapeCorners, type ZoneShape, zoneShape } from './zone-shape';

export const MAX_EDITABLE_VERTICES = 100;
/** Few enough that each vertex can be dragged on a phone. */
const CIRCLE_VERTEX_COUNT = 10;

/** Six decimal places are about 10 cm. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/** A one-ring polygon through `vertices`, closed by repeating the first. */
export function toPolygon(vertices: readonly Point[]): ZoneShape {
  const ring = [...vertices, ...vertices.slice(0, 1)];
  return {
    type: 'Polygon',
    coordinates: [ring.map(({ lat, lng }) => [roundDegrees(lng), roundDegrees(lat)])],
  };
}

/** A regular polygon whose vertices are `radiusKm` from the centre. */
export function createCircle({ lat, lng }: Point, radiusKm: number): ZoneShape {
  const { geometry } = circle([lng, lat], radiusKm, { steps: CIRCLE_VERTEX_COUNT });
  return zoneShape.parse(geometry);
}

/** The distinct vertices in order, or undefined if `shape` has holes, several parts or too many vertices. */
export function getEditableVertices(shape: ZoneShape): Point[] | undefined {
  if (shape.type !== 'Polygon' || shape.coordinates.length !== 1) return undefined;
  const vertices = shapeCorners(shape).filter((vertex, index, ring) => {
    const next = ring[index + 1];
    return next && (next.lat !== vertex.lat || next.lng !== vertex.lng);
  });
  return vertices.length <= MAX_EDITABLE_VERTICES ? vertices : undefined;
}

/** Checks editable shapes only, because the check is quadratic in the vertex count. */
export function isSelfIntersecting(shape: ZoneShape): boolean {
  const vertices = getEditableVertices(shape) ?? [];
  return vertices.length > 3 && kinks(toPolygon(vertices)).features.length > 0;
}

/** The index at which inserting `point` lengthens the closed outline least. */
export function findInsertionIndex(vertices: readonly Point[], point: Point): number {
  const addedLengths = vertices.map((start, index) => {
    const end = vertices[(index + 1) % vertices.length] ?? start;
    return getPlanarDistance(start, point) + getPlanarDistance(point, end) - getPlanarDistance(start, end);
  });
  return addedLengths.indexOf(Math.min(...addedLengths)) + 1;
}

/** In degrees of latitude. */
function getPlanarDistance(from: Point, to: Point): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}
