import { z } from 'zod';
import { point } from '../addresses/point';
import { endpoint, nothing } from '../endpoint';
import { calendarDate, id, instant, requiredText, timeOfDay } from '../fields';
import { money } from '../money';
import { pageOf } from '../page';
import { MEMBERS, OWNERS } from '../team/roles';
import { zoneShape } from './zone-shape';

const MAX_ZONE_BYTES = 2_000_000;

const zoneFields = z.object({
  name: requiredText(80, 'Give the zone a name.'),
  polygon: zoneShape,
  fee: money,
  minOrder: money,
  freeAbove: money.nullable().optional(),
  active: z.boolean().optional(),
  branchId: id.optional(),
});

const zone = zoneFields.required().extend({ id });
export type Zone = z.output<typeof zone>;

const zoneTerms = zone.omit({ polygon: true, active: true });
export type ZoneTerms = z.output<typeof zoneTerms>;

const slotFields = z.object({
  /** 0 is Sunday. */
  weekday: z.int('Choose a day.').min(0).max(6),
  start: timeOfDay,
  end: timeOfDay,
  capacity: z.int('Enter a number of orders.').min(1, 'Allow at least one order.').max(1_000_000),
  branchId: id.optional(),
});

const slot = slotFields.required().extend({ id });
export type Slot = z.output<typeof slot>;

const availableSlot = z.object({
  slotId: id,
  date: calendarDate,
  start: timeOfDay,
  end: timeOfDay,
  startsAt: instant,
  full: z.boolean(),
});
export type AvailableSlot = z.output<typeof availableSlot>;

export const deliveryApi = {
  listZones: endpoint({
    summary: 'List delivery zones',
    method: 'GET',
    path: '/stores/:storeId/zones',
    access: MEMBERS,
    input: nothing,
    output: pageOf(zone),
  }),
  findZone: endpoint({
    summary: 'Get the branch, fee and minimum order that apply at a position',
    method: 'GET',
    path: '/stores/:storeId/zones/match',
    access: MEMBERS,
    input: z.object({
      lat: z.coerce.number<number>().pipe(point.shape.lat),
      lng: z.coerce.number<number>().pipe(point.shape.lng),
    }),
    output: zoneTerms,
  }),
  createZone: endpoint({
    summary: 'Add a delivery zone',
    method: 'POST',
    path: '/stores/:storeId/zones',
    access: OWNERS,
    maxBodyBytes: MAX_ZONE_BYTES,
    input: zoneFields,
    output: zone,
  }),
  createSlot: endpoint({
    summary: 'Add a weekly delivery slot',
    method: 'POST',
    path: '/stores/:storeId/slots',
    access: OWNERS,
    input: slotFields.refine(({ start, end }) => start < end, {
      path: ['end'],
      error: 'A slot must end after it starts.',
    }),
    output: slot,
  }),
  listAvailableSlots: endpoint({
    summary: 'List the slots on offer in the coming days',
    method: 'GET',
    path: '/stores/:storeId/slots/available',
    access: MEMBERS,
    input: z.object({ branchId: id.optional() }),
    output: pageOf(availableSlot),
  }),
};
