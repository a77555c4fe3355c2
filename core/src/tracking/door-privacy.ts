import type { Point } from '../addresses/point';
import { getDistanceMetres } from './distance';

/** A delivery address on a run. */
export interface Door extends Point {
  customerId: string | null;
}

// Large enough that the last position outside the radius does not identify a house.
const DOOR_RADIUS_METRES = 150;

/** Whether `position` would reveal another customer's address. Among neighbours, the nearest door decides. */
export function isAtAnotherDoor(position: Point, doors: Door[], customerId: string | null): boolean {
  const getNearestMetres = (candidates: Door[]): number =>
    Math.min(...candidates.map((door) => getDistanceMetres(position, door)));
  const ownMetres = getNearestMetres(doors.filter((door) => door.customerId === customerId));
  const otherMetres = getNearestMetres(doors.filter((door) => door.customerId !== customerId));
  return otherMetres <= DOOR_RADIUS_METRES && otherMetres < ownMetres;
}
