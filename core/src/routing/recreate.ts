import { buildRoute, getDistance, getDuration, type Route, type Solution, type Visit } from './route';

interface Insertion {
  route: Route;
  index: number;
}

/** Skipping a few positions keeps greedy insertion from rebuilding the same solution. */
const SKIP_PROBABILITY = 0.01;

const getDepotDistance = (visit: Visit): number => visit.distances[0] ?? 0;

const INSERTION_ORDERS: ((visit: Visit, random: () => number) => number)[] = [
  (_visit, random) => random(),
  (visit) => -visit.load,
  (visit) => -getDepotDistance(visit),
  (visit) => getDepotDistance(visit),
  (visit) => visit.latestArrival - visit.earliestArrival,
  (visit) => visit.earliestArrival,
  (visit) => -visit.latestArrival,
];

/** Inserts each unassigned visit at its cheapest feasible position, in a randomly chosen order. */
export function recreateSolution(solution: Solution, random: () => number): Solution {
  const getSortKey = INSERTION_ORDERS[Math.floor(random() * INSERTION_ORDERS.length)] ?? getDepotDistance;
  const queue = solution.unassigned
    .map((visit) => ({ visit, sortKey: getSortKey(visit, random) }))
    .sort((a, b) => a.sortKey - b.sortKey);

  const routes = [...solution.routes];
  const unassigned: Visit[] = [];
  for (const { visit } of queue) {
    const insertion = findCheapestInsertion(routes, visit, random);
    if (!insertion) {
      unassigned.push(visit);
      continue;
    }
    const visits = [...insertion.route.visits];
    visits.splice(insertion.index, 0, visit);
    routes[routes.indexOf(insertion.route)] = buildRoute(insertion.route, visits);
  }
  return { routes, unassigned };
}

function findCheapestInsertion(routes: Route[], visit: Visit, random: () => number): Insertion | undefined {
  let cheapest: Insertion | undefined;
  let minDetour = Infinity;
  for (const route of routes) {
    if (route.load + visit.load > route.vehicle.capacity) continue;
    let index = -1;
    for (const leg of route.legs) {
      index++;
      if (leg.earliestDeparture > visit.latestArrival) break;
      if (leg.latestArrival < visit.earliestArrival) continue;

      const detour = getDistance(leg.from, visit) + getDistance(visit, leg.to) - leg.distance;
      if (detour >= minDetour) continue;
      const arrival = Math.max(leg.earliestDeparture + getDuration(leg.from, visit), visit.earliestArrival);
      const nextArrival = arrival + visit.serviceDuration + getDuration(visit, leg.to);
      if (
        arrival <= visit.latestArrival &&
        nextArrival <= leg.latestArrival &&
        random() >= SKIP_PROBABILITY
      ) {
        cheapest = { route, index };
        minDetour = detour;
      }
    }
  }
  return cheapest;
}
