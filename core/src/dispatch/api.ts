import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { id, instant } from '../fields';
import { orderSummary } from '../orders/order';
import { pageOf } from '../page';
import { OWNERS, ROLES, STAFF } from '../team/roles';
import { riderLocation } from '../tracking/location';
import { dispatchOrder, draft } from './draft';

export const MAX_PLANNED_ORDERS = 300;
export const DEFAULT_LOAD_LIMIT = 6;
export const MAX_LOAD_LIMIT = 50;

function createIntegerSchema(
  min: number,
  max: number,
  message = `Enter a whole number from ${min} to ${max}.`,
): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

/** One slot on one day. */
const slotKey = z.object({ slotId: id, slotStartsAt: instant.regex(/^2/, 'Choose a slot.') });
export type SlotKey = z.output<typeof slotKey>;

const dispatchSlot = orderSummary
  .pick({ branchId: true, slotId: true, slotDate: true, slotStart: true, slotEnd: true, slotStartsAt: true })
  .extend({ orderCount: z.int() });
export type DispatchSlot = z.output<typeof dispatchSlot>;

/** `loadLimit` is the most orders that the rider carries on one run. */
const shift = z.object({ branchId: id, loadLimit: z.int(), startedAt: instant });
export type Shift = z.output<typeof shift>;

const dispatchRider = z.object({
  riderId: id,
  name: z.string(),
  role: z.enum(ROLES),
  shift: shift.nullable(),
  run: z.object({ location: riderLocation.nullable(), isEstimate: z.boolean() }).nullable(),
  stops: z.array(z.object({ order: dispatchOrder, expectedAt: instant.nullable(), isUnseen: z.boolean() })),
});
export type DispatchRider = z.output<typeof dispatchRider>;

const ridingTimes = z.object({
  ridingSpeedKmh: createIntegerSchema(3, 90, 'Enter a whole number from 3 to 90 km/h, or 2 to 56 mph.'),
  stopMinutes: createIntegerSchema(0, 60),
});
export type RidingTimes = z.output<typeof ridingTimes>;

const orderIds = z.array(id).max(MAX_PLANNED_ORDERS);

export const dispatchApi = {
  listSlots: endpoint({
    summary: 'List the earliest slots that have open orders',
    method: 'GET',
    path: '/stores/:storeId/dispatch/slots',
    access: STAFF,
    input: nothing,
    output: pageOf(dispatchSlot),
  }),
  listOrders: endpoint({
    summary: "List a slot's open orders",
    method: 'GET',
    path: '/stores/:storeId/dispatch/orders',
    access: STAFF,
    input: slotKey,
    output: pageOf(dispatchOrder),
  }),
  listRiders: endpoint({
    summary: 'List everyone who may ride, with their shift, run and stops',
    method: 'GET',
    path: '/stores/:storeId/riders',
    access: STAFF,
    input: nothing,
    output: pageOf(dispatchRider),
  }),
  startShift: endpoint({
    summary: "Start a rider's shift, or change the branch and load limit of the current one",
    method: 'PUT',
    path: '/stores/:storeId/riders/:riderId/shift',
    access: STAFF,
    /** `loadLimit` defaults to that of the rider's latest shift. */
    input: z.object({
      branchId: id.optional(),
      loadLimit: createIntegerSchema(1, MAX_LOAD_LIMIT).optional(),
    }),
    output: shift,
  }),
  endShift: endpoint({
    summary: "End a rider's shift. Their assigned orders stay with them",
    method: 'DELETE',
    path: '/stores/:storeId/riders/:riderId/shift',
    access: STAFF,
    input: nothing,
    output: nothing,
  }),
  draftRuns: endpoint({
    summary: "Draft runs for a slot's orders and the riders on shift. Nothing is saved",
    method: 'POST',
    path: '/stores/:storeId/dispatch/drafts',
    access: STAFF,
    expensive: true,
    /** `optimized` runs the route solver, and `current` keeps the existing assignments. */
    input: slotKey.extend({ arrangement: z.enum(['optimized', 'current']).default('optimized') }),
    output: draft,
  }),
  confirmRuns: endpoint({
    summary: 'Assign orders to riders in visiting order, all or nothing',
    method: 'POST',
    path: '/stores/:storeId/dispatch/runs',
    access: STAFF,
    input: z.object({
      runs: z.array(z.object({ riderId: id, orderIds })).max(100),
      /** These orders lose their rider, if they have one. */
      unplannedOrderIds: orderIds.default([]),
    }),
    output: nothing,
  }),
  getRidingTimes: endpoint({
    summary: "Get the store's riding speed and time at each stop",
    method: 'GET',
    path: '/stores/:storeId/dispatch/riding-times',
    access: STAFF,
    input: nothing,
    output: ridingTimes.extend({ hasRoadTimes: z.boolean() }),
  }),
  updateRidingTimes: endpoint({
    summary: "Set the store's riding speed and time at each stop",
    method: 'PUT',
    path: '/stores/:storeId/dispatch/riding-times',
    access: OWNERS,
    input: ridingTimes,
    output: ridingTimes,
  }),
};
