import { cardsApi } from '@grocer/core/cards/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { syncChargeQueue } from '../billing/queues';
import { connectAccount, testAccount } from './accounts/connect-account';
import { disconnectAccount } from './accounts/disconnect-account';
import { eraseExpiredCredentials } from './accounts/erase-expired-credentials';
import { getGatewayStatus } from './accounts/get-gateway-status';
import { createTopUp } from './create-top-up';
import { probeFailingGateways } from './gateway-health';
import { getCharge, getOrderCharge } from './get-charge';
import { confirmCharge } from './request-sync';
import { getAppReturnPage } from './return-url';
import { mailChargeAlert } from './reversals/alert-owners';
import { reconcileAccount, reconcileAccounts } from './reversals/reconcile-accounts';
import { sweepCharges } from './sweep-charges';
import { syncCharge } from './sync-charge';
import { createWebhookRoutes } from './webhook';

export const cards: Feature = {
  routes: [
    route(cardsApi.createTopUp, createTopUp),
    route(cardsApi.getOrderCharge, getOrderCharge),
    route(cardsApi.getCharge, getCharge),
    route(cardsApi.confirmCharge, confirmCharge),
    route(cardsApi.getAppReturnPage, getAppReturnPage),
    route(cardsApi.getAccount, getGatewayStatus),
    route(cardsApi.connectAccount, connectAccount),
    route(cardsApi.testAccount, testAccount),
    route(cardsApi.disconnectAccount, disconnectAccount),
  ],
  createWebhookRoutes,
  jobs: [{ ...syncChargeQueue, concurrency: 5, run: syncCharge }, reconcileAccount, mailChargeAlert],
  sweeps: [sweepCharges, reconcileAccounts, probeFailingGateways, eraseExpiredCredentials],
};
