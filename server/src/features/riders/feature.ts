import { ridersApi } from '@grocer/core/riders/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { endRun } from './end-run';
import { getDeliveries } from './get-deliveries';
import { markSeen } from './mark-seen';
import { startRun } from './start-run';

export const riders: Feature = {
  routes: [
    route(ridersApi.getDeliveries, getDeliveries),
    route(ridersApi.markSeen, markSeen),
    route(ridersApi.startRun, startRun),
    route(ridersApi.endRun, endRun),
  ],
};
