import { pickingApi } from '@grocer/core/picking/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { addSubstitute } from './add-substitute';
import { claimOrders } from './claim-orders';
import { getWalk } from './get-walk';
import { listQueue } from './list-queue';
import { mailShortages } from './mail-shortages';
import { packOrder } from './pack-order';
import { pickItem, undoPick } from './pick-item';
import { printPackingSlip } from './print-packing-slip';
import { releaseOrder } from './release-order';
import { declineSubstitute, removeSubstitute } from './remove-substitute';
import { getScaleLabelLayout, setScaleLabelLayout } from './scale-label-layout';
import { suggestSubstitutes } from './suggest-substitutes';

export const picking: Feature = {
  routes: [
    route(pickingApi.listQueue, listQueue),
    route(pickingApi.getWalk, getWalk),
    route(pickingApi.claim, claimOrders),
    route(pickingApi.release, releaseOrder),
    route(pickingApi.pick, pickItem),
    route(pickingApi.undoPick, undoPick),
    route(pickingApi.suggestSubstitutes, suggestSubstitutes),
    route(pickingApi.addSubstitute, addSubstitute),
    route(pickingApi.removeSubstitute, removeSubstitute),
    route(pickingApi.declineSubstitute, declineSubstitute),
    route(pickingApi.pack, packOrder),
    route(pickingApi.printPackingSlip, printPackingSlip),
    route(pickingApi.getScaleLabelLayout, getScaleLabelLayout),
    route(pickingApi.setScaleLabelLayout, setScaleLabelLayout),
  ],
  jobs: [mailShortages],
};
