import { deliveryApi } from '@grocer/core/delivery/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { createSlot } from './create-slot';
import { createZone } from './create-zone';
import { findZone } from './find-zone';
import { listAvailableSlots } from './list-available-slots';
import { listZones } from './list-zones';

export const delivery: Feature = {
  routes: [
    route(deliveryApi.listZones, listZones),
    route(deliveryApi.findZone, ({ db, store }, point) => findZone(db, store.id, point)),
    route(deliveryApi.createZone, createZone),
    route(deliveryApi.createSlot, createSlot),
    route(deliveryApi.listAvailableSlots, listAvailableSlots),
  ],
};
