import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { solveRoutes } from '../src/routing/solve-routes';

const OPTIONS = { seed: 1, insertionBudget: 5000 };

const arbitraryStop = fc
  .record({
    earliestArrival: fc.nat(60),
    windowLength: fc.nat(120),
    serviceDuration: fc.nat(5),
    load: fc.nat(4),
  })
  .map(({ windowLength, ...stop }) => ({ ...stop, latestArrival: stop.earliestArrival + windowLength }));
const arbitraryVehicle = fc.record({
  capacity: fc.nat(12),
  earliestDeparture: fc.nat(20),
  latestReturn: fc.constantFrom(120, Infinity),
});

function createProblemArbitrary(maxStopCount, arbitraryMatrix) {
  return fc
    .record({
      stops: fc.array(arbitraryStop, { maxLength: maxStopCount }),
      vehicles: fc.array(arbitraryVehicle, { maxLength: 2 }),
      distances: arbitraryMatrix,
    })
    .map((problem): any => ({ ...problem, durations: problem.distances }));
}

const ELEVEN = { minLength: 11, maxLength: 11 };
const asymmetricMatrix = fc.array(fc.array(fc.nat(40), ELEVEN), ELEVEN);
const manhattanMatrix = fc
  .array(fc.tuple(fc.nat(20), fc.nat(20)), ELEVEN)
  .map((points) => points.map(([x1, y1]) => points.map(([x2, y2]) => Math.abs(x1 - x2) + Math.abs(y1 - y2))));

/** Infinity if the route violates a constraint. */
function measureRoute({ stops, distances }, vehicle, route) {
  if (route.length === 0) return 0;
  let [location, time, load, distance] = [0, vehicle.earliestDeparture, 0, 0];
  for (const stopIndex of route) {
    const stop = stops[stopIndex];
    const legDistance = distances[location][stopIndex + 1];
    time = Math.max(time + legDistance, stop.earliestArrival);
    if (time > stop.latestArrival) return Infinity;
    time += stop.serviceDuration;
    load += stop.load;
    distance += legDistance;
    location = stopIndex + 1;
  }
  const returnDistance = distances[location][0];
  return load <= vehicle.capacity && time + returnDistance <= vehicle.latestReturn
    ? distance + returnDistance
    : Infinity;
}

function measureCost(problem, routes) {
  const unassignedCount = problem.stops.length - routes.flat().length;
  return routes.reduce(
    (cost, route, index) => cost + measureRoute(problem, problem.vehicles[index], route),
    1e6 * unassignedCount,
  );
}

function findOptimalCost(problem, routes = problem.vehicles.map(() => []), stopIndex = 0) {
  if (stopIndex === problem.stops.length) return measureCost(problem, routes);
  const insertions = routes.flatMap((route, routeIndex) =>
    Array.from({ length: route.length + 1 }, (_, index) =>
      routes.with(routeIndex, route.toSpliced(index, 0, stopIndex)),
    ),
  );
  return Math.min(...[routes, ...insertions].map((next) => findOptimalCost(problem, next, stopIndex + 1)));
}

function assertProperty(arbitrary, predicate) {
  return fc.assert(fc.property(arbitrary, predicate), { seed: 7, numRuns: 60 });
}

test('every route is feasible, even without the triangle inequality', () =>
  assertProperty(createProblemArbitrary(10, asymmetricMatrix), (problem) => {
    expect(measureCost(problem, solveRoutes(problem, OPTIONS).routes)).toBeLessThan(Infinity);
  }));

test('every stop is in exactly one route or unassigned', () =>
  assertProperty(createProblemArbitrary(10, asymmetricMatrix), (problem) => {
    const { routes, unassigned } = solveRoutes(problem, OPTIONS);
    expect([...routes.flat(), ...unassigned].toSorted((a, b) => a - b)).toEqual([...problem.stops.keys()]);
  }));

test('small problems are solved as well as by exhaustive search', () =>
  assertProperty(createProblemArbitrary(5, manhattanMatrix), (problem) => {
    expect(measureCost(problem, solveRoutes(problem, OPTIONS).routes)).toBe(findOptimalCost(problem));
  }));

test('the same seed gives the same result', () =>
  assertProperty(createProblemArbitrary(10, manhattanMatrix), (problem) => {
    expect(solveRoutes(problem, OPTIONS)).toEqual(solveRoutes(problem, OPTIONS));
  }));
