import { HOME } from '@grocer/dev/fixtures/places';
import { members, owners, type Samples } from '../sample';

export const samples: Samples = {
  listZones: { who: members },
  findZone: { who: members, args: () => HOME },
  createZone: {
    who: owners,
    args: ({ branchId, zone }) => ({ branchId, name: 'Far', polygon: zone.polygon, fee: 500, minOrder: 0 }),
  },
  createSlot: {
    who: owners,
    args: ({ branchId }) => ({ branchId, weekday: 1, start: '14:00', end: '16:00', capacity: 5 }),
  },
  listAvailableSlots: { who: members, args: ({ branchId }) => ({ branchId }) },
};
