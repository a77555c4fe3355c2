import { z } from 'zod';
import { place } from '../addresses/point';
import { id, instant } from '../fields';
import { orderSummary } from '../orders/order';
import { scheduleVisits, travelTimes } from './schedule';

export const dispatchOrder = orderSummary
  .pick({
    id: true,
    number: true,
    status: true,
    fulfilment: true,
    branchId: true,
    riderId: true,
    slotId: true,
    slotStartsAt: true,
    slotEndsAt: true,
  })
  .extend({ ...place.shape, failedAttemptReason: z.string().nullable() });
export type DispatchOrder = z.output<typeof dispatchOrder>;

const draftOrder = dispatchOrder.extend({ matrixIndex: z.int() });
export type DraftOrder = z.output<typeof draftOrder>;

const draftRun = z.object({
  riderId: id,
  name: z.string(),
  loadLimit: z.int(),
  /** The earliest time at which the rider can leave the branch, after their earlier stops. */
  availableAt: instant,
  orders: z.array(draftOrder),
});
export type DraftRun = z.output<typeof draftRun>;

/** Includes the travel times, so that a client can reschedule an edited run without a request. */
export const draft = z.object({ travelTimes, runs: z.array(draftRun), unplanned: z.array(draftOrder) });
export type Draft = z.output<typeof draft>;

export function scheduleRun(current: Draft, run: DraftRun): { order: DraftOrder; expectedAt: string }[] {
  const visits = run.orders.map((order) => ({
    order,
    matrixIndex: order.matrixIndex,
    notBefore: new Date(order.slotStartsAt),
  }));
  return scheduleVisits(current.travelTimes, new Date(run.availableAt), visits).map(
    ({ order, arrivesAt }) => ({
      order,
      expectedAt: arrivesAt.toISOString(),
    }),
  );
}

/** Moves `order` to `index` in a rider's run (the end by default), or to `unplanned` if `riderId` is null. */
export function moveOrder(
  current: Draft,
  order: DraftOrder,
  riderId: string | null,
  index = Infinity,
): Draft {
  function updateOrders(orders: DraftOrder[], isTarget: boolean): DraftOrder[] {
    const otherOrders = orders.filter((other) => other.id !== order.id);
    return isTarget ? [...otherOrders.slice(0, index), order, ...otherOrders.slice(index)] : otherOrders;
  }
  return {
    ...current,
    runs: current.runs.map((run) => ({ ...run, orders: updateOrders(run.orders, run.riderId === riderId) })),
    unplanned: updateOrders(current.unplanned, riderId === null),
  };
}
