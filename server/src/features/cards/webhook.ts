import { API_BASE } from '@grocer/core/endpoint';
import { id } from '@grocer/core/fields';
import { notFound, Refusal } from '@grocer/core/refusal';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Services } from '../../context';
import { readPathId } from '../../http/read-input';
import type { GatewayNotification } from '../../payment-gateway';
import { type AccountKey, getAccount } from './accounts/account-rows';
import { decryptCredentials } from './accounts/credentials';
import { requireGateway } from './gateway-health';
import { requestChargeSync } from './request-sync';

const MAX_BODY_BYTES = 250_000;

const limitBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError() {
    throw new Refusal('too_large', `A notification has at most ${MAX_BODY_BYTES} bytes.`);
  },
});

export function getWebhookUrl(publicUrl: string, account: AccountKey): string {
  return `${publicUrl}${API_BASE}/stores/${account.storeId}/gateway-accounts/${account.id}/webhook`;
}

export function createWebhookRoutes(services: Services): Hono {
  return new Hono().post('/stores/:storeId/gateway-accounts/:accountId/webhook', limitBody, async (c) => {
    const accountKey = { storeId: readPathId(c, 'storeId'), id: readPathId(c, 'accountId') };
    const credentials = decryptCredentials(services, await getAccount(services.db, accountKey));
    if (!credentials) throw notFound('account');

    const notification = { body: await c.req.text(), headers: c.req.raw.headers };
    const chargeId = readChargeId(services, notification, credentials.webhookSecret);
    if (chargeId) await requestChargeSync(services, { storeId: accountKey.storeId, chargeId });
    return c.json({});
  });
}

/** Returns undefined for a notification about a payment that another system made on the same account. */
function readChargeId(
  services: Services,
  notification: GatewayNotification,
  secret: string,
): string | undefined {
  try {
    return id.safeParse(requireGateway(services).parseNotification(notification, secret)).data;
  } catch {
    throw new Refusal('invalid_input', 'The signature of the notification is invalid or has expired.');
  }
}
