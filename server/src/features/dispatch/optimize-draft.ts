import type { Draft, DraftOrder } from '@grocer/core/dispatch/draft';
import { at } from 'es-toolkit';
import type { RouteSolver } from '../../ports';

const toSeconds = (instant: string): number => Math.ceil(Date.parse(instant) / 1000);

/** Redistributes `orders`, which must be in `matrixIndex` order, among the runs of `draft`. */
export async function optimizeDraft(
  solver: RouteSolver,
  { travelTimes, runs }: Draft,
  orders: DraftOrder[],
): Promise<Draft> {
  const { routes, unassigned } = await solver.solve({
    stops: orders.map(({ slotStartsAt, slotEndsAt }) => ({
      earliestArrival: toSeconds(slotStartsAt),
      latestArrival: toSeconds(slotEndsAt),
      serviceDuration: travelTimes.stopMinutes * 60,
      load: 1,
    })),
    vehicles: runs.map(({ loadLimit, availableAt }) => ({
      capacity: loadLimit,
      earliestDeparture: toSeconds(availableAt),
      latestReturn: Infinity,
    })),
    // The cost to minimize is riding time.
    distances: travelTimes.seconds,
    durations: travelTimes.seconds,
  });

  return {
    travelTimes,
    runs: runs.map((run, index) => ({ ...run, orders: at(orders, routes[index] ?? []) })),
    unplanned: at(orders, unassigned).sort((a, b) => a.number - b.number),
  };
}
