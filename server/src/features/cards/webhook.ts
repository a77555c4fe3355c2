import { API_BASE } from '@grocer/core/endpoint';
import { id, text } from '@grocer/core/fields';
import { notFound, Refusal } from '@grocer/core/refusal';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Services } from '../../context';
import { readPathId } from '../../http/read-input';
import type { GatewayNotification, NotificationSubject } from '../../payment-gateway';
import { type AccountKey, getAccount } from './accounts/account-rows';
import { decryptCredentials } from './accounts/credentials';
import { requireGateway } from './gateway-health';
import { requestChargeSync, requestPaymentSync } from './request-sync';

const MAX_BODY_BYTES = 250_000;
const gatewayId = text(255);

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
    const subject = readSubject(services, notification, credentials.webhookSecret);
    const chargeId = id.safeParse(subject.chargeId).data;
    const paymentId = gatewayId.safeParse(subject.paymentId).data;
    if (chargeId) await requestChargeSync(services, { storeId: accountKey.storeId, chargeId });
    else if (paymentId) await requestPaymentSync(services, accountKey.storeId, paymentId);
    return c.json({});
  });
}

function readSubject(
  services: Services,
  notification: GatewayNotification,
  secret: string,
): NotificationSubject {
  try {
    return requireGateway(services).parseNotification(notification, secret);
  } catch {
    throw new Refusal('invalid_input', 'The signature of the notification is invalid or has expired.');
  }
}
