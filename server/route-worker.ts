import {
  getDefaultSolverOptions,
  type RoutingProblem,
  type RoutingResult,
} from '@grocer/core/routing/problem';
import { solveRoutes } from '@grocer/core/routing/solve-routes';

// Unassigned stops are retried in every iteration, so an overbooked slot on the default budget can
// exceed the app's 8 s request timeout. This cap keeps 300 stops to about one second of CPU time.
const MAX_STOP_ITERATIONS = 1_500_000;

export default function solveWithinRequest(problem: RoutingProblem): RoutingResult {
  const { seed, iterationCount } = getDefaultSolverOptions(problem);
  const maxIterationCount = Math.ceil(MAX_STOP_ITERATIONS / problem.stops.length);
  return solveRoutes(problem, { seed, iterationCount: Math.min(iterationCount, maxIterationCount) });
}
