import { z } from 'zod';
import { point } from '../addresses/point';
import { endpoint, nothing } from '../endpoint';
import { id, instant } from '../fields';
import { pageOf } from '../page';
import { MEMBERS, RIDERS, STAFF } from '../team/roles';
import { riderLocation } from './location';

const runProgress = z.object({
  /** Null until the rider's device reports one, and while `isAtAnotherDoor`. */
  location: riderLocation.nullable(),
  isAtAnotherDoor: z.boolean(),
  stopsAhead: z.int(),
  expectedAt: instant.nullable(),
  /** `expectedAt` comes from straight-line distances instead of road times. */
  isEstimate: z.boolean(),
});
export type RunProgress = z.output<typeof runProgress>;

const orderTracking = z.object({
  /** Null unless the order is on an active run. */
  run: runProgress.nullable(),
  /** The rider has not opened the assignment yet. Always false for callers who are not staff. */
  isUnseen: z.boolean(),
});
export type OrderTracking = z.output<typeof orderTracking>;

const activeRider = z.object({ riderId: id, name: z.string(), location: riderLocation.nullable() });
export type ActiveRider = z.output<typeof activeRider>;

export const trackingApi = {
  reportLocation: endpoint({
    summary: "Report the caller's position, from the session that started their run",
    method: 'POST',
    path: '/stores/:storeId/run/location',
    access: RIDERS,
    input: point.extend({ heading: z.number().min(0).max(360).nullable().default(null) }),
    output: riderLocation,
  }),
  getOrderTracking: endpoint({
    summary: "Get an order's expected time, the stops ahead of it and its rider's position",
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/tracking',
    access: MEMBERS,
    input: nothing,
    output: orderTracking,
  }),
  listActiveRiders: endpoint({
    summary: 'List the riders who are on a run, with their last positions',
    method: 'GET',
    path: '/stores/:storeId/active-riders',
    access: STAFF,
    /** `branchId` selects the riders who are carrying an order of that branch. */
    input: z.object({ branchId: id.optional() }),
    output: pageOf(activeRider),
  }),
};
