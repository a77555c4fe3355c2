import type { Point } from '@grocer/core/addresses/point';
import { getStraightLineSeconds, type TravelTimes } from '@grocer/core/dispatch/schedule';
import type { MemberContext } from '../../context';

/** Road times between `points` where the road router has them, and straight-line estimates elsewhere. */
export async function getTravelTimes(
  { roadRouter, store, log }: MemberContext,
  points: Point[],
): Promise<TravelTimes> {
  const roadSeconds = await roadRouter?.getDurations(points).catch((err: unknown) => {
    log.warn({ err }, 'roadRouter.getDurations failed; using straight-line estimates');
    return undefined;
  });

  return {
    seconds: points.map((from, row) =>
      points.map((to, column) =>
        Math.round(roadSeconds?.[row]?.[column] ?? getStraightLineSeconds(from, to, store.ridingSpeedKmh)),
      ),
    ),
    stopMinutes: store.stopMinutes,
    isEstimate: !roadSeconds || roadSeconds.some((row) => row.includes(null)),
  };
}
