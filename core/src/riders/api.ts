import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { id, instant } from '../fields';
import { order } from '../orders/order';
import { RIDERS } from '../team/roles';

/** A rider's list holds this many stops. Later ones enter it as earlier ones are delivered. */
export const MAX_LISTED_STOPS = 200;

const orderIds = z.array(id).max(MAX_LISTED_STOPS);

const stop = z.object({
  order,
  /** Null unless the stop is on an active run. */
  expectedAt: instant.nullable(),
  isUnseen: z.boolean(),
});
export type Stop = z.output<typeof stop>;

const deliveries = z.object({
  run: z
    .object({
      startedAt: instant,
      /** Only the session that started a run reports positions for it. */
      isOnThisDevice: z.boolean(),
    })
    .nullable(),
  /** In visiting order, starting with the orders that are out. */
  stops: z.array(stop),
});
export type Deliveries = z.output<typeof deliveries>;

export const ridersApi = {
  getDeliveries: endpoint({
    summary: "Get the caller's run and their stops in order",
    method: 'GET',
    path: '/stores/:storeId/deliveries',
    access: RIDERS,
    input: nothing,
    output: deliveries,
  }),
  markSeen: endpoint({
    summary: 'Record that the caller has seen these assignments',
    method: 'POST',
    path: '/stores/:storeId/deliveries/seen',
    access: RIDERS,
    input: z.object({ orderIds: orderIds.min(1) }),
    output: nothing,
  }),
  startRun: endpoint({
    summary: "Start a run on this session, and mark the caller's ready orders out",
    method: 'POST',
    path: '/stores/:storeId/run',
    access: RIDERS,
    idempotent: true,
    /** `orderIds` limits which ready orders go out. The default is all of them. */
    input: z.object({ orderIds: orderIds.optional() }),
    output: deliveries,
  }),
  endRun: endpoint({
    summary: "End the caller's run and delete their position. Undelivered orders stay out",
    method: 'DELETE',
    path: '/stores/:storeId/run',
    access: RIDERS,
    input: nothing,
    output: deliveries,
  }),
};
