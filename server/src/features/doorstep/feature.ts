import { doorstepApi } from '@grocer/core/doorstep/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { deleteExpiredPhotos } from './delete-expired-photos';
import { failAttempt } from './fail-attempt';
import { getProof, getProofPhoto } from './get-proof';
import { listPendingReturns } from './list-pending-returns';
import { rebookOrder } from './rebook-order';
import { refuseItems } from './refuse-items';
import { resolveRefusedItem } from './resolve-refused-item';
import { returnOrder } from './return-order';
import { uploadProofPhoto } from './upload-proof-photo';

export const doorstep: Feature = {
  routes: [
    route(doorstepApi.getProof, getProof),
    route(doorstepApi.uploadPhoto, uploadProofPhoto),
    route(doorstepApi.getPhoto, getProofPhoto),
    route(doorstepApi.refuseItems, refuseItems),
    route(doorstepApi.failAttempt, failAttempt),
    route(doorstepApi.rebook, rebookOrder),
    route(doorstepApi.returnOrder, returnOrder),
    route(doorstepApi.listPendingReturns, listPendingReturns),
    route(doorstepApi.resolveRefusedItem, resolveRefusedItem),
  ],
  sweeps: [deleteExpiredPhotos],
};
