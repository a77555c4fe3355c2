import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Stripe } from 'stripe';
import type { StripeFaults } from './faults';
import { type Account, createObjectId, getEpochSeconds, type WebhookEndpoint } from './objects';

/** The delay before each attempt. A Stripe sandbox also retries three times. */
const ATTEMPT_DELAYS_MS = [0, 500, 2000, 5000];

export interface EventSender {
  emit: (account: Account, type: Stripe.Event.Type, object: object) => void;
  /** Resolves when every event emitted so far was accepted or has used all its attempts. */
  flush: () => Promise<void>;
}

export function createEventSender(faults: StripeFaults): EventSender {
  const pendingDeliveries = new Set<Promise<void>>();

  async function deliverEvent(endpoint: WebhookEndpoint, body: string): Promise<void> {
    await sleep(faults.notificationDelayMs);
    for (const delayMs of ATTEMPT_DELAYS_MS) {
      await sleep(delayMs);
      const status = await postSignedEvent(endpoint, body).catch(() => undefined);
      if (status === 200) return;
    }
  }

  return {
    emit(account, type, object) {
      const body = serializeEvent(type, object);
      for (const endpoint of account.webhookEndpoints.values()) {
        if (endpoint.status !== 'enabled' || !endpoint.enabled_events.includes(type)) continue;
        for (let count = 0; count < faults.notificationCount; count++) {
          const delivery = deliverEvent(endpoint, body).finally(() => pendingDeliveries.delete(delivery));
          pendingDeliveries.add(delivery);
        }
      }
    },
    async flush() {
      await Promise.all(pendingDeliveries);
    },
  };
}

/** Stripe indents its events, so a receiver that serializes the body again fails the signature check. */
export function serializeEvent(type: Stripe.Event.Type, object: object): string {
  return JSON.stringify(
    { id: createObjectId('evt'), object: 'event', type, livemode: false, data: { object } },
    null,
    2,
  );
}

/** Returns the response status. `timestamp` is in epoch seconds. */
export async function postSignedEvent(
  { url, secret }: WebhookEndpoint,
  body: string,
  timestamp = getEpochSeconds(),
): Promise<number> {
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  const headers = {
    'Content-Type': 'application/json',
    'Stripe-Signature': `t=${timestamp},v1=${signature}`,
  };
  const response = await fetch(url, { method: 'POST', headers, body });
  await response.arrayBuffer();
  return response.status;
}
