import { dispatchApi } from '@grocer/core/dispatch/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { confirmRuns } from './confirm-runs';
import { draftRuns } from './draft-runs';
import { endShift } from './end-shift';
import { listRiders } from './list-riders';
import { listSlotOrders } from './list-slot-orders';
import { listSlots } from './list-slots';
import { getRidingTimes, updateRidingTimes } from './riding-times';
import { startShift } from './start-shift';

export const dispatch: Feature = {
  routes: [
    route(dispatchApi.listSlots, listSlots),
    route(dispatchApi.listOrders, listSlotOrders),
    route(dispatchApi.listRiders, listRiders),
    route(dispatchApi.startShift, startShift),
    route(dispatchApi.endShift, endShift),
    route(dispatchApi.draftRuns, draftRuns),
    route(dispatchApi.confirmRuns, confirmRuns),
    route(dispatchApi.getRidingTimes, getRidingTimes),
    route(dispatchApi.updateRidingTimes, updateRidingTimes),
  ],
};
