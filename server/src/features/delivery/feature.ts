import { deliveryApi } from '@grocer/core/delivery/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { copySlots } from './copy-slots';
import { createStandardSlots } from './create-standard-slots';
import { findZone } from './find-zone';
import { importZones } from './import-zones';
import { listAvailableSlots } from './list-available-slots';
import { listClosures } from './list-closures';
import { listSlots } from './list-slots';
import { listZones } from './list-zones';
import { previewZoneFile } from './preview-zone-file';
import { createClosure, deleteClosure, updateClosure } from './save-closure';
import { createSlot, deleteSlot, updateSlot } from './save-slot';
import { createZone, deleteZone, updateZone } from './save-zone';
import { setBookingRules } from './set-booking-rules';
import { listSlotUsage, setDateCapacity } from './slot-usage';

export const delivery: Feature = {
  routes: [
    route(deliveryApi.listZones, listZones),
    route(deliveryApi.findZone, ({ db }, { storeId, ...point }) => findZone(db, storeId, point)),
    route(deliveryApi.createZone, createZone),
    route(deliveryApi.updateZone, updateZone),
    route(deliveryApi.deleteZone, deleteZone),
    route(deliveryApi.previewZoneFile, previewZoneFile),
    route(deliveryApi.importZones, importZones),
    route(deliveryApi.listSlots, listSlots),
    route(deliveryApi.createSlot, createSlot),
    route(deliveryApi.createStandardSlots, createStandardSlots),
    route(deliveryApi.updateSlot, updateSlot),
    route(deliveryApi.deleteSlot, deleteSlot),
    route(deliveryApi.copySlots, copySlots),
    route(deliveryApi.listAvailableSlots, listAvailableSlots),
    route(deliveryApi.listSlotUsage, listSlotUsage),
    route(deliveryApi.setDateCapacity, setDateCapacity),
    route(deliveryApi.getBookingRules, async ({ store }) => store),
    route(deliveryApi.setBookingRules, setBookingRules),
    route(deliveryApi.listClosures, listClosures),
    route(deliveryApi.createClosure, createClosure),
    route(deliveryApi.updateClosure, updateClosure),
    route(deliveryApi.deleteClosure, deleteClosure),
  ],
};
