import { offersApi } from '@grocer/core/offers/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { checkCode } from './check-code';
import { listCodes } from './list-codes';
import { listOffers, listRunningOffers } from './list-offers';
import { createCode, deleteCode, updateCode } from './save-code';
import { createOffer, deleteOffer, updateOffer } from './save-offer';

export const offers: Feature = {
  routes: [
    route(offersApi.listRunning, listRunningOffers),
    route(offersApi.list, listOffers),
    route(offersApi.create, createOffer),
    route(offersApi.update, updateOffer),
    route(offersApi.delete, deleteOffer),
    route(offersApi.listCodes, listCodes),
    route(offersApi.createCode, createCode),
    route(offersApi.updateCode, updateCode),
    route(offersApi.deleteCode, deleteCode),
    route(offersApi.checkCode, checkCode),
  ],
};
