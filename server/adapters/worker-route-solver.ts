import type { RoutingProblem, RoutingResult } from '@grocer/core/routing/problem';
import { Piscina } from 'piscina';
import type { RouteSolver } from '../src/ports';

/** Runs `route-worker.ts`, or its bundle, at `workerUrl`. Threads start on demand and exit when idle. */
export function createWorkerRouteSolver(workerUrl: URL, execArgv: string[] = []): RouteSolver {
  const pool = new Piscina<RoutingProblem, RoutingResult>({
    filename: workerUrl.href,
    execArgv,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
  });
  return { solve: (problem) => pool.run(problem) };
}
