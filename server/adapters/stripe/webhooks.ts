import { Stripe } from 'stripe';
import type {
  ConnectionRequest,
  GatewayNotification,
  GatewayWebhook,
  NotificationSubject,
} from '../../src/payment-gateway';
import { ignoreMissingResource } from './client';
import { CHARGE_ID_KEY } from './metadata';

const EVENT_TYPES: Stripe.WebhookEndpointCreateParams.EnabledEvent[] = [
  'checkout.session.completed',
  'checkout.session.expired',
  'payment_intent.amount_capturable_updated',
  'payment_intent.succeeded',
  'payment_intent.canceled',
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.funds_withdrawn',
  'charge.dispute.funds_reinstated',
];

/** Restores the settings of `webhook` if it still exists, and otherwise creates an endpoint. */
export async function upsertWebhook(
  stripe: Stripe,
  { webhook, webhookUrl }: ConnectionRequest,
): Promise<GatewayWebhook> {
  const settings = { url: webhookUrl, enabled_events: EVENT_TYPES, description: 'Grocer card payments' };
  if (webhook) {
    const endpoint = await stripe.webhookEndpoints
      .update(webhook.id, { ...settings, disabled: false })
      .catch(ignoreMissingResource);
    if (endpoint) return webhook;
  }
  const { id, secret } = await stripe.webhookEndpoints.create(settings);
  if (!secret) throw new Error(`Webhook endpoint ${id} was created without a secret`);
  return { id, secret };
}

/** Reads only `metadata` and `payment_intent`, which have the same shape in every API version. */
export function parseNotification(
  { body, headers }: GatewayNotification,
  secret: string,
): NotificationSubject {
  const { object } = Stripe.webhooks.constructEvent(body, headers.get('Stripe-Signature') ?? '', secret).data;
  const intent = 'payment_intent' in object ? object.payment_intent : undefined;
  return {
    chargeId: 'metadata' in object ? object.metadata?.[CHARGE_ID_KEY] : undefined,
    paymentId: typeof intent === 'string' ? intent : undefined,
  };
}
