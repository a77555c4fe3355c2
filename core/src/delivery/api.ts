import { z } from 'zod';
import { point } from '../addresses/point';
import { endpoint, nothing } from '../endpoint';
import { calendarDate, id } from '../fields';
import { pageOf } from '../page';
import { MEMBERS, OWNERS, STAFF } from '../team/roles';
import { closure, closureFields } from './closure';
import { availableSlot, bookingRules, orderCapacity, slot, slotSettings, slotUsage, weekday } from './slot';
import {
  MAX_ZONES_PER_STORE,
  zone,
  zoneArea,
  zoneFields,
  zoneFilePreview,
  zonePricing,
  zoneTerms,
} from './zone';

export type { AvailableSlot, Slot } from './slot';
export type { Zone, ZoneTerms } from './zone';

const MAX_ZONE_BYTES = 5_000_000;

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
    access: 'public',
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
    idempotent: true,
    maxBodyBytes: MAX_ZONE_BYTES,
    input: zoneFields,
    output: zone,
  }),
  updateZone: endpoint({
    summary: 'Change a delivery zone',
    method: 'PATCH',
    path: '/stores/:storeId/zones/:zoneId',
    access: OWNERS,
    maxBodyBytes: MAX_ZONE_BYTES,
    input: zoneFields.partial(),
    output: zone,
  }),
  deleteZone: endpoint({
    summary: 'Delete a delivery zone',
    method: 'DELETE',
    path: '/stores/:storeId/zones/:zoneId',
    access: OWNERS,
    input: nothing,
    output: zoneTerms,
  }),
  previewZoneFile: endpoint({
    summary: 'Read the areas in a GeoJSON or KML file, without saving them',
    method: 'POST',
    path: '/stores/:storeId/zones/preview',
    access: OWNERS,
    expensive: true,
    multipart: true,
    maxBodyBytes: MAX_ZONE_BYTES,
    input: z.object({ file: z.file('Choose a file.') }),
    output: zoneFilePreview,
  }),
  importZones: endpoint({
    summary: "Add areas as zones. An area named as one of the branch's zones replaces only its outline",
    method: 'POST',
    path: '/stores/:storeId/zones/import',
    access: OWNERS,
    maxBodyBytes: MAX_ZONE_BYTES,
    input: zonePricing.extend({
      areas: z.array(zoneArea).min(1, 'Choose at least one area.').max(MAX_ZONES_PER_STORE),
    }),
    output: pageOf(zoneTerms),
  }),

  listSlots: endpoint({
    summary: "List a branch's weekly delivery slots",
    method: 'GET',
    path: '/stores/:storeId/slots',
    access: STAFF,
    input: z.object({ branchId: id.optional() }),
    output: pageOf(slot),
  }),
  createSlot: endpoint({
    summary: 'Add a weekly delivery slot',
    method: 'POST',
    path: '/stores/:storeId/slots',
    access: OWNERS,
    input: slotSettings.safeExtend({ weekday, branchId: id.optional() }),
    output: slot,
  }),
  createStandardSlots: endpoint({
    summary: 'Give a branch with no slots two-hour slots from 10:00 to 18:00, Monday to Saturday',
    method: 'POST',
    path: '/stores/:storeId/slots/standard',
    access: OWNERS,
    idempotent: true,
    input: z.object({ branchId: id.optional() }),
    output: pageOf(slot),
  }),
  updateSlot: endpoint({
    summary: "Set a weekly slot's times and capacity",
    method: 'PUT',
    path: '/stores/:storeId/slots/:slotId',
    access: OWNERS,
    input: slotSettings,
    output: slot,
  }),
  deleteSlot: endpoint({
    summary: 'Delete a weekly slot',
    method: 'DELETE',
    path: '/stores/:storeId/slots/:slotId',
    access: OWNERS,
    input: nothing,
    output: slot,
  }),
  copySlots: endpoint({
    summary: "Replace the slots of some weekdays with another weekday's",
    method: 'POST',
    path: '/stores/:storeId/slots/copy',
    access: OWNERS,
    input: z.object({
      branchId: id.optional(),
      fromWeekday: weekday,
      toWeekdays: z.array(weekday).min(1, 'Choose at least one day.').max(7),
    }),
    output: pageOf(slot),
  }),
  listAvailableSlots: endpoint({
    summary: 'List the slots on offer in the coming days',
    method: 'GET',
    path: '/stores/:storeId/slots/available',
    access: MEMBERS,
    input: z.object({ branchId: id.optional() }),
    output: pageOf(availableSlot),
  }),
  listSlotUsage: endpoint({
    summary: "List one date's slots with their bookings",
    method: 'GET',
    path: '/stores/:storeId/slots/usage',
    access: STAFF,
    input: z.object({ branchId: id.optional(), date: calendarDate }),
    output: pageOf(slotUsage),
  }),
  setDateCapacity: endpoint({
    summary: "Override a slot's capacity on one date. Null restores the weekly capacity",
    method: 'PUT',
    path: '/stores/:storeId/slots/:slotId/date-capacity',
    access: OWNERS,
    input: z.object({ date: calendarDate, dateCapacity: orderCapacity.nullable() }),
    output: slotUsage,
  }),

  getBookingRules: endpoint({
    summary: 'Get the cut-off and how far ahead slots can be booked',
    method: 'GET',
    path: '/stores/:storeId/booking-rules',
    access: MEMBERS,
    input: nothing,
    output: bookingRules,
  }),
  setBookingRules: endpoint({
    summary: 'Set the cut-off and how far ahead slots can be booked',
    method: 'PUT',
    path: '/stores/:storeId/booking-rules',
    access: OWNERS,
    input: bookingRules,
    output: bookingRules,
  }),

  listClosures: endpoint({
    summary: 'List current and future closures',
    method: 'GET',
    path: '/stores/:storeId/closures',
    access: STAFF,
    input: nothing,
    output: pageOf(closure),
  }),
  createClosure: endpoint({
    summary: 'Close one branch, or all of them, for a period',
    method: 'POST',
    path: '/stores/:storeId/closures',
    access: OWNERS,
    idempotent: true,
    input: closureFields,
    output: closure,
  }),
  updateClosure: endpoint({
    summary: 'Replace a closure',
    method: 'PUT',
    path: '/stores/:storeId/closures/:closureId',
    access: OWNERS,
    input: closureFields,
    output: closure,
  }),
  deleteClosure: endpoint({
    summary: 'Delete a closure',
    method: 'DELETE',
    path: '/stores/:storeId/closures/:closureId',
    access: OWNERS,
    input: nothing,
    output: closure.omit({ orderCount: true, orders: true }),
  }),
};
