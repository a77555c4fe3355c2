import { z } from 'zod';
import type { Point } from '../addresses/point';
import { MINUTE } from '../clock';
import { getDistanceMetres } from '../tracking/distance';

export const travelTimes = z.object({
  /** `seconds[from][to]`, where index 0 is the origin. */
  seconds: z.array(z.array(z.number())),
  /** The time spent at each stop. */
  stopMinutes: z.number(),
  /** At least one value comes from straight-line distance instead of a road. */
  isEstimate: z.boolean(),
});
export type TravelTimes = z.output<typeof travelTimes>;

export interface Visit {
  /** The stop's row and column in `TravelTimes.seconds`. */
  matrixIndex: number;
  /** A rider who arrives earlier waits until this instant. */
  notBefore: Date;
}

export function getStraightLineSeconds(from: Point, to: Point, speedKmh: number): number {
  const metresPerSecond = speedKmh / 3.6;
  return getDistanceMetres(from, to) / metresPerSecond;
}

/** Adds `arrivesAt` to each visit, for a rider who leaves the origin at `departsAt` and makes them in order. */
export function scheduleVisits<Stop extends Visit>(
  { seconds, stopMinutes }: TravelTimes,
  departsAt: Date,
  visits: Stop[],
): (Stop & { arrivesAt: Date })[] {
  let fromIndex = 0;
  let departureMs = departsAt.getTime();
  return visits.map((visit) => {
    const legSeconds = seconds[fromIndex]?.[visit.matrixIndex];
    if (legSeconds === undefined) throw new RangeError(`matrixIndex ${visit.matrixIndex} is out of range`);
    const arrivalMs = Math.max(departureMs + legSeconds * 1000, visit.notBefore.getTime());
    fromIndex = visit.matrixIndex;
    departureMs = arrivalMs + stopMinutes * MINUTE;
    return { ...visit, arrivesAt: new Date(arrivalMs) };
  });
}
