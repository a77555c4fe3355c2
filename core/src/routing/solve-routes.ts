import { randomLcg } from 'd3-random';
import { sum } from '../decimal';
import {
  getDefaultSolverOptions,
  type RoutingProblem,
  type RoutingResult,
  type SolverOptions,
} from './problem';
import { recreateSolution } from './recreate';
import { buildRoute, createLocation, getDistance, type Solution, type Visit } from './route';
import { ruinSolution } from './ruin';

// As multiples of the mean distance from the depot, so that the unit of distance does not matter.
const INITIAL_TEMPERATURE = 2;
const FINAL_TEMPERATURE = 0.02;

/**
 * Assigns as many stops as possible, and then minimizes total distance. The result depends only on the
 * arguments. The method is ruin and recreate by string removal, under simulated annealing.
 */
export function solveRoutes(
  problem: RoutingProblem,
  { seed, insertionBudget }: SolverOptions = getDefaultSolverOptions(problem),
): RoutingResult {
  const random = randomLcg(seed);
  const depot = createLocation(problem, 0);
  const visits = problem.stops.map((stop, index): Visit =>
    Object.assign(createLocation(problem, index + 1), stop),
  );
  const neighborLists = visits.map((visit) =>
    [...visits].sort((a, b) => getDistance(visit, a) - getDistance(visit, b)),
  );
  const meanDistance =
    sum(visits.map((visit) => getDistance(depot, visit)).filter(Number.isFinite)) / visits.length;

  let current: Solution = {
    routes: problem.vehicles.map((vehicle) => buildRoute({ depot, vehicle }, [])),
    unassigned: visits,
  };
  let best = current;
  let insertionCount = 0;
  while (visits.length > 0 && insertionCount < insertionBudget) {
    const neighbors = neighborLists[Math.floor(random() * visits.length)] ?? [];
    const ruined = ruinSolution(current, neighbors, random);
    const candidate = recreateSolution(ruined, random);
    insertionCount += ruined.unassigned.length;
    // Road durations can violate the triangle inequality, so a removal can delay later visits.
    if (!candidate.routes.every((route) => route.isOnTime)) continue;

    const temperature =
      INITIAL_TEMPERATURE * (FINAL_TEMPERATURE / INITIAL_TEMPERATURE) ** (insertionCount / insertionBudget);
    const tolerance = -meanDistance * temperature * Math.log(1 - random());
    if (isBetter(candidate, current, tolerance)) current = candidate;
    if (isBetter(candidate, best, 0)) best = candidate;
  }

  return {
    routes: best.routes.map((route) => route.visits.map(getStopIndex)),
    unassigned: best.unassigned.map(getStopIndex),
  };
}

function isBetter(candidate: Solution, other: Solution, tolerance: number): boolean {
  if (candidate.unassigned.length !== other.unassigned.length) {
    return candidate.unassigned.length < other.unassigned.length;
  }
  return getTotalDistance(candidate) < getTotalDistance(other) + tolerance;
}

function getTotalDistance({ routes }: Solution): number {
  return routes.reduce((total, route) => total + route.distance, 0);
}

function getStopIndex(visit: Visit): number {
  return visit.locationIndex - 1;
}
