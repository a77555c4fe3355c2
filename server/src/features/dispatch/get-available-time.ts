import type { DispatchRider, SlotKey } from '@grocer/core/dispatch/api';
import { scheduleVisits } from '@grocer/core/dispatch/schedule';
import type { MemberContext } from '../../context';
import type { BranchRow } from '../../db/tables/stores';
import { getTravelTimes } from '../tracking/get-travel-times';

/** When `rider` is back at `branch`, after the orders that they carry and those of slots before `slot`. */
export async function getAvailableTime(
  ctx: MemberContext,
  rider: DispatchRider,
  branch: BranchRow,
  slot: SlotKey,
): Promise<Date> {
  const now = ctx.clock.now();
  const assignedOrders = rider.stops.map(({ order }) => order);
  const carriedStops = assignedOrders
    .filter(({ status }) => status === 'out')
    .map((order) => ({ ...order, notBefore: now }));
  const earlierStops = assignedOrders
    .filter(
      ({ status, slotStartsAt }) =>
        status !== 'out' && Date.parse(slotStartsAt) < Date.parse(slot.slotStartsAt),
    )
    .map((order) => ({ ...order, notBefore: new Date(order.slotStartsAt) }));
  const waypoints = [carriedStops, earlierStops]
    .filter((trip) => trip.length > 0)
    .flatMap((trip) => [...trip, { ...branch, notBefore: now }]);
  if (waypoints.length === 0) return now;

  const visits = scheduleVisits(
    await getTravelTimes(ctx, [rider.run?.location ?? branch, ...waypoints]),
    now,
    waypoints.map(({ notBefore }, index) => ({ matrixIndex: index + 1, notBefore })),
  );
  return visits.at(-1)?.arrivesAt ?? now;
}
