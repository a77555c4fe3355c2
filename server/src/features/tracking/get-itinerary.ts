import type { Point } from '@grocer/core/addresses/point';
import { scheduleVisits } from '@grocer/core/dispatch/schedule';
import type { MemberContext } from '../../context';
import type { RunRow } from '../../db/tables/runs';
import { findRun } from '../runs/find-run';
import { getCarriedOrders, listStops, type StopRow } from '../runs/list-stops';
import { branchToShow } from '../stores/branches';
import { getTravelTimes } from './get-travel-times';

export interface Itinerary {
  run: RunRow | undefined;
  /** `expectedAt` is set for the stops of an active run. */
  stops: (StopRow & { expectedAt: string | null })[];
  isEstimate: boolean;
}

// The travel matrix is quadratic in the stop count, and is rebuilt for every position.
const MAX_TIMED_STOPS = 50;

export async function getItinerary(ctx: MemberContext, riderId: string): Promise<Itinerary> {
  const key = { storeId: ctx.store.id, riderId };
  const [run, stops] = await Promise.all([findRun(ctx.db, key), listStops(ctx.db, key)]);
  return buildItinerary(ctx, run, stops);
}

/** Adds arrival times to one rider's `stops`, counted from the last known position on `run`. */
export async function buildItinerary(
  ctx: MemberContext,
  run: RunRow | undefined,
  stops: StopRow[],
): Promise<Itinerary> {
  const timedOrders = getCarriedOrders(stops).slice(0, MAX_TIMED_STOPS);
  const [nextOrder] = timedOrders;
  if (!run || !nextOrder) {
    return { run, stops: stops.map((stop) => ({ ...stop, expectedAt: null })), isEstimate: false };
  }

  const origin = await getLastKnownPosition(ctx, run, nextOrder.branchId);
  const travelTimes = await getTravelTimes(ctx, [origin, ...timedOrders]);
  const visits = scheduleVisits(
    travelTimes,
    new Date(origin.at),
    timedOrders.map((_order, index) => ({ matrixIndex: index + 1, notBefore: ctx.clock.now() })),
  );
  return {
    run,
    // Carried orders sort first, so `stops` and `visits` share their indexes.
    stops: stops.map((stop, index) => ({
      ...stop,
      expectedAt: visits[index]?.arrivesAt.toISOString() ?? null,
    })),
    isEstimate: travelTimes.isEstimate,
  };
}

/** The later of the last reported position and the last delivery, or else the branch at the run's start. */
async function getLastKnownPosition(
  { db }: MemberContext,
  { storeId, location, pastDoors, startedAt }: RunRow,
  branchId: string,
): Promise<Point & { at: string }> {
  const door = pastDoors.findLast(({ deliveredAt }) => deliveredAt !== null);
  if (door?.deliveredAt && (!location || door.deliveredAt > location.at)) {
    return { ...door, at: door.deliveredAt };
  }
  return location ?? { ...(await branchToShow(db, storeId, branchId)), at: startedAt.toISOString() };
}
