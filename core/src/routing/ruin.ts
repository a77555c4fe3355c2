import { buildRoute, type Route, type Solution, type Visit } from './route';

const MEAN_REMOVED_VISITS = 10;
const MAX_STRING_LENGTH = 10;
const SPLIT_PROBABILITY = 0.5;

/**
 * Unassigns one string of consecutive visits from each of a few routes. `neighbors` lists all visits by
 * distance from a random one, so the strings are close enough to exchange visits.
 */
export function ruinSolution(
  solution: Solution,
  neighbors: readonly Visit[],
  random: () => number,
): Solution {
  const routes = [...solution.routes];
  const unassigned = [...solution.unassigned];
  const usedRouteCount = routes.filter((route) => route.visits.length > 0).length;
  const maxLength = Math.min(
    MAX_STRING_LENGTH,
    (neighbors.length - unassigned.length) / Math.max(1, usedRouteCount),
  );
  const maxStringCount = (4 * MEAN_REMOVED_VISITS) / (1 + maxLength) - 1;
  let remainingStrings = Math.min(usedRouteCount, 1 + Math.floor(random() * maxStringCount));

  for (const visit of neighbors) {
    if (remainingStrings === 0) break;
    const routeIndex = solution.routes.findIndex((route) => route.visits.includes(visit));
    const route = solution.routes[routeIndex];
    const isAlreadyRuined = route !== routes[routeIndex];
    if (!route || isAlreadyRuined) continue;

    const removed = chooseString(route, visit, maxLength, random);
    routes[routeIndex] = buildRoute(
      route,
      route.visits.filter((other) => !removed.includes(other)),
    );
    unassigned.push(...removed);
    remainingStrings--;
  }
  return { routes, unassigned };
}

/** A random string around `visit`. A split string leaves some visits in its middle on the route. */
function chooseString({ visits }: Route, visit: Visit, maxLength: number, random: () => number): Visit[] {
  const pickInteger = (min: number, max: number): number => min + Math.floor(random() * (max - min + 1));
  const removedCount = pickInteger(1, Math.min(visits.length, maxLength));
  const isSplit = removedCount > 1 && removedCount < visits.length && random() < SPLIT_PROBABILITY;
  const keptCount = isSplit ? pickInteger(1, visits.length - removedCount) : 0;

  const span = removedCount + keptCount;
  const visitIndex = visits.indexOf(visit);
  const start = pickInteger(Math.max(0, visitIndex - span + 1), Math.min(visitIndex, visits.length - span));
  const removed = visits.slice(start, start + span);
  if (isSplit) removed.splice(pickInteger(1, removedCount - 1), keptCount);
  return removed;
}
