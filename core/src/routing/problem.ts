/** Times and durations share one unit, which the caller chooses. So do loads and capacities. */
export interface RoutingStop {
  /** A vehicle that arrives before this time waits. */
  earliestArrival: number;
  latestArrival: number;
  serviceDuration: number;
  load: number;
}

export interface RoutingVehicle {
  capacity: number;
  earliestDeparture: number;
  latestReturn: number;
}

/** Vehicle routing with time windows. Every route starts and ends at the depot. */
export interface RoutingProblem {
  stops: RoutingStop[];
  vehicles: RoutingVehicle[];
  /** Indexed `[from][to]`, where location 0 is the depot and location `i + 1` is `stops[i]`. */
  distances: number[][];
  /** Indexed like `distances`. */
  durations: number[][];
}

export interface SolverOptions {
  seed: number;
  /** The total number of stops to reinsert. Unlike an iteration count, it bounds an overbooked problem too. */
  insertionBudget: number;
}

export interface RoutingResult {
  /** For each vehicle, the indexes of its stops in visiting order. */
  routes: number[][];
  /** The indexes of the stops that fit in no route. */
  unassigned: number[];
}

/** The budget peaks at 100 stops, at about two seconds of CPU time. Larger problems cost more per insertion. */
export function getDefaultSolverOptions({ stops }: RoutingProblem): SolverOptions {
  const relativeSize = stops.length / 100;
  return { seed: 1, insertionBudget: 1_000_000 * Math.min(relativeSize, relativeSize ** -2) };
}
