import type { RoutingProblem, RoutingStop, RoutingVehicle } from './problem';

/** A location with its outgoing rows of the two matrices. */
interface Location {
  locationIndex: number;
  distances: Float64Array;
  durations: Float64Array;
}

export type Visit = Location & RoutingStop;

/** One leg of a route, with the bounds that make an insertion check O(1). */
interface Leg {
  from: Location;
  to: Location;
  distance: number;
  earliestDeparture: number;
  /** The latest arrival at `to` that keeps the rest of the route feasible. */
  latestArrival: number;
}

/** Immutable, so that solutions share their unchanged routes. */
export interface Route {
  readonly depot: Location;
  readonly vehicle: RoutingVehicle;
  readonly visits: readonly Visit[];
  /** `legs[i]` ends at `visits[i]`, and the last leg ends at the depot. */
  readonly legs: readonly Leg[];
  readonly load: number;
  readonly distance: number;
  readonly isOnTime: boolean;
}

export interface Solution {
  routes: Route[];
  unassigned: Visit[];
}

export function createLocation({ distances, durations }: RoutingProblem, locationIndex: number): Location {
  return {
    locationIndex,
    distances: Float64Array.from(distances[locationIndex] ?? []),
    durations: Float64Array.from(durations[locationIndex] ?? []),
  };
}

export function getDistance(from: Location, to: Location): number {
  return from.distances[to.locationIndex] ?? Infinity;
}

export function getDuration(from: Location, to: Location): number {
  return from.durations[to.locationIndex] ?? Infinity;
}

export function buildRoute(
  { depot, vehicle }: Pick<Route, 'depot' | 'vehicle'>,
  visits: readonly Visit[],
): Route {
  const legs: Leg[] = [];
  let from = depot;
  let time = vehicle.earliestDeparture;
  let load = 0;
  let isOnTime = true;
  for (const to of visits) {
    legs.push(createLeg(from, to, time, to.latestArrival));
    const arrival = Math.max(time + getDuration(from, to), to.earliestArrival);
    isOnTime &&= arrival <= to.latestArrival;
    time = arrival + to.serviceDuration;
    load += to.load;
    from = to;
  }
  isOnTime &&= visits.length === 0 || time + getDuration(from, depot) <= vehicle.latestReturn;

  let nextLeg = createLeg(from, depot, time, vehicle.latestReturn);
  let distance = nextLeg.distance;
  legs.push(nextLeg);
  for (let index = visits.length - 1; index >= 0; index--) {
    const leg = legs[index] as Leg;
    const visit = visits[index] as Visit;
    const latestDeparture = nextLeg.latestArrival - getDuration(visit, nextLeg.to);
    leg.latestArrival = Math.min(leg.latestArrival, latestDeparture - visit.serviceDuration);
    distance += leg.distance;
    nextLeg = leg;
  }
  return { depot, vehicle, visits, legs, load, distance, isOnTime };
}

function createLeg(from: Location, to: Location, earliestDeparture: number, latestArrival: number): Leg {
  return { from, to, distance: getDistance(from, to), earliestDeparture, latestArrival };
}
