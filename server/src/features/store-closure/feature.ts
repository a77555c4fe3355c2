import { storeClosureApi } from '@grocer/core/store-closure/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { closeStore } from './close-store';
import { listClosureBlockers } from './list-closure-blockers';

export const storeClosure: Feature = {
  routes: [
    route(storeClosureApi.listBlockers, listClosureBlockers),
    route(storeClosureApi.close, closeStore),
  ],
};
