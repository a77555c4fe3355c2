import { setTimeout as sleep } from 'node:timers/promises';
import type { MiddlewareHandler } from 'hono';
import { type GatewayFaults, NO_FAULTS } from '../server/fake-gateway/faults';
import type { ApiEnvironment } from './objects';
import { createApiError } from './requests';

export interface StripeFaults extends GatewayFaults {
  /** Delays the events emitted from now on, so that events emitted after a reset overtake them. */
  notificationDelayMs: number;
}

export const NO_STRIPE_FAULTS: Readonly<StripeFaults> = { ...NO_FAULTS, notificationDelayMs: 0 };

/** Runs outside the idempotency layer, as a failure of the network does. */
export function injectNetworkFaults(faults: StripeFaults): MiddlewareHandler<ApiEnvironment> {
  return async (c, next) => {
    if (faults.unreachable) throw createApiError(503, { type: 'api_error', message: 'Service unavailable.' });
    await next();
    if (faults.timesOut && c.req.method !== 'GET') c.env.incoming.socket.destroy();
  };
}

/** Runs inside the idempotency layer, so the key stays in use during the delay. */
export function injectResponseDelay(faults: StripeFaults): MiddlewareHandler<ApiEnvironment> {
  return async (_c, next) => {
    await next();
    await sleep(faults.responseDelayMs);
  };
}
