import { createServer } from 'node:http';
import { STRIPE_PERMISSIONS, type StripePermission } from '@grocer/core/cards/account';
import { listen } from '@grocer/server/http/listen';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import type { CardholderActions, ReversalActions } from '../server/fake-gateway/fake-gateway';
import { createCardholderActions } from './cardholder-actions';
import { createDisputeRoutes } from './dispute-routes';
import { createEventSender } from './event-sender';
import { injectNetworkFaults, injectResponseDelay, NO_STRIPE_FAULTS, type StripeFaults } from './faults';
import { createIntentRoutes } from './intent-routes';
import { type Account, type ApiEnvironment, type ApiKey, createObjectId, type Payment } from './objects';
import { createRefundRoutes } from './refund-routes';
import { authenticateKey, getResource, replayIdempotentRequest } from './requests';
import { createReversalActions } from './reversals';
import { createSessionRoutes } from './session-routes';
import { createWebhookEndpointRoutes } from './webhook-endpoint-routes';

/** An in-memory imitation, on loopback, of the part of Stripe's API that the adapter uses. */
export interface StripeStandIn extends CardholderActions, ReversalActions {
  url: string;
  faults: StripeFaults;
  /** By our charge id. */
  payments: ReadonlyMap<string, Payment>;
  createAccount: () => Account;
  /** Returns a dummy restricted key, by default with every permission that the adapter needs. */
  createApiKey: (account: Account, permissions?: readonly StripePermission[]) => string;
  revokeApiKey: (apiKey: string) => void;
  flushEvents: () => Promise<void>;
  close: () => void;
}

export async function startStripeStandIn(): Promise<StripeStandIn> {
  const faults = { ...NO_STRIPE_FAULTS };
  const apiKeys = new Map<string, ApiKey>();
  const payments = new Map<string, Payment>();
  const events = createEventSender(faults);
  const getPayment = (chargeId: string): Payment => getResource(payments, chargeId);

  const app = new Hono<ApiEnvironment>()
    .use(
      injectNetworkFaults(faults),
      authenticateKey(apiKeys),
      replayIdempotentRequest,
      injectResponseDelay(faults),
    )
    .route('/v1/checkout/sessions', createSessionRoutes(events, payments))
    .route('/v1/payment_intents', createIntentRoutes(events))
    .route('/v1/refunds', createRefundRoutes(events))
    .route('/v1/disputes', createDisputeRoutes())
    .route('/v1/webhook_endpoints', createWebhookEndpointRoutes());
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  const port = await listen(server, 0, '127.0.0.1');

  return {
    ...createCardholderActions(events, getPayment),
    ...createReversalActions(events, getPayment),
    url: `http://127.0.0.1:${port}`,
    faults,
    payments,
    createAccount: () => ({
      payments: new Map(),
      webhookEndpoints: new Map(),
      responsesByIdempotencyKey: new Map(),
    }),
    createApiKey(account, permissions = STRIPE_PERMISSIONS) {
      const apiKey = createObjectId('rk_test_dummy');
      apiKeys.set(apiKey, { account, permissions });
      return apiKey;
    },
    revokeApiKey: (apiKey) => void apiKeys.delete(apiKey),
    flushEvents: events.flush,
    close: () => server.close().closeAllConnections(),
  };
}
