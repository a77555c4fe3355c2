import { api } from '@grocer/core/api';
import { HOME } from '@grocer/dev/fixtures/places';
import { members, owners, type Samples, staff } from '../sample';

const SLOT_SETTINGS = { start: '14:00', end: '16:00', capacity: 5 };

function getClosureFields({ branchId, slot }) {
  return { branchId, startDate: slot.date, endDate: slot.date, reason: 'Holiday' };
}

async function createClosure(shop) {
  const closure = await shop.owner.call(api.delivery.createClosure, getClosureFields(shop));
  return { closureId: closure.id };
}

async function createEmptyBranch({ owner }) {
  const branch = await owner.call(api.stores.createBranch, { name: crypto.randomUUID(), ...HOME });
  return { branchId: branch.id };
}

export const samples: Samples = {
  listZones: { who: members },
  findZone: { who: 'public', args: () => HOME },
  createZone: {
    who: owners,
    args: ({ branchId, zone }) => ({ branchId, name: 'Far', polygon: zone.polygon, fee: 500, minOrder: 0 }),
  },
  updateZone: { who: owners, args: ({ branchId, zone }) => ({ zoneId: zone.id, branchId, fee: 100 }) },
  deleteZone: { who: owners, args: ({ zone }) => ({ zoneId: zone.id }) },
  previewZoneFile: {
    who: owners,
    args: ({ zone }) => ({ file: new File([JSON.stringify(zone.polygon)], 'zone.geojson') }),
  },
  importZones: {
    who: owners,
    args: ({ branchId, zone }) => ({
      branchId,
      fee: 0,
      minOrder: 0,
      areas: [{ name: 'Far', polygon: zone.polygon }],
    }),
  },
  listSlots: { who: staff, args: ({ branchId }) => ({ branchId }) },
  createSlot: { who: owners, args: ({ branchId }) => ({ ...SLOT_SETTINGS, branchId, weekday: 1 }) },
  createStandardSlots: { who: owners, args: createEmptyBranch },
  updateSlot: { who: owners, args: ({ slot }) => ({ ...SLOT_SETTINGS, slotId: slot.slotId }) },
  deleteSlot: { who: owners, args: ({ slot }) => ({ slotId: slot.slotId }) },
  copySlots: { who: owners, args: ({ branchId }) => ({ branchId, fromWeekday: 1, toWeekdays: [2] }) },
  listAvailableSlots: { who: members, args: ({ branchId }) => ({ branchId }) },
  listSlotUsage: { who: staff, args: ({ branchId, slot }) => ({ branchId, date: slot.date }) },
  setDateCapacity: {
    who: owners,
    args: ({ slot }) => ({ slotId: slot.slotId, date: slot.date, dateCapacity: 2 }),
  },
  getBookingRules: { who: members },
  setBookingRules: { who: owners, args: () => ({ cutOffMinutes: 60, bookingDaysAhead: 3 }) },
  listClosures: { who: staff },
  createClosure: { who: owners, args: getClosureFields },
  updateClosure: {
    who: owners,
    args: async (shop) => ({ ...(await createClosure(shop)), ...getClosureFields(shop) }),
  },
  deleteClosure: { who: owners, args: createClosure },
};
