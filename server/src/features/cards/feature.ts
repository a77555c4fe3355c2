import { cardsApi } from '@grocer/core/cards/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { syncChargeQueue } from '../billing/queues';
import { createTopUp } from './create-top-up';
import { probeFailingGateways } from './gateway-health';
import { getCharge, getOrderCharge } from './get-charge';
import { confirmCharge } from './request-sync';
import { sweepCharges } from './sweep-charges';
import { syncCharge } from './sync-charge';

export const cards: Feature = {
  routes: [
    route(cardsApi.createTopUp, createTopUp),
    route(cardsApi.getOrderCharge, getOrderCharge),
    route(cardsApi.getCharge, getCharge),
    route(cardsApi.confirmCharge, confirmCharge),
  ],
  jobs: [{ ...syncChargeQueue, concurrency: 5, run: syncCharge }],
  sweeps: [sweepCharges, probeFailingGateways],
};
