import { distance } from '@turf/distance';
import type { Point } from '../addresses/point';

/** The great-circle distance between two points. */
export function getDistanceMetres(from: Point, to: Point): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'metres' });
}
