import { getRequiredAccess, type StripePermission } from '@grocer/core/cards/account';
import { Refusal } from '@grocer/core/refusal';
import { Stripe } from 'stripe';
import type { AccountObjects, ConnectionRequest, GatewayConnection } from '../../src/payment-gateway';
import { fromStripeAmount } from './amounts';
import { ignoreMissingResource, ignorePermanentError, isPermanentError } from './client';
import { toSessionParams } from './create-session';
import { upsertWebhook } from './webhooks';

/** In Stripe's units. It lies between the minimum and the maximum charge, also in currencies of low value. */
const TRIAL_STRIPE_AMOUNT = 5_000_000;
/** A write to this id changes nothing, but fails with 403 if the key lacks the permission. */
const NONEXISTENT_INTENT_ID = 'pi_permission_check';

export async function connectAccount(stripe: Stripe, request: ConnectionRequest): Promise<GatewayConnection> {
  const [session] = await Promise.all([
    runTrialSession(stripe, request).catch(createErrorHandler('Checkout Sessions')),
    stripe.paymentIntents
      .cancel(NONEXISTENT_INTENT_ID)
      .catch(ignorePermanentError)
      .catch(createErrorHandler('Payment Intents')),
    stripe.refunds
      .create({ payment_intent: NONEXISTENT_INTENT_ID })
      .catch(ignorePermanentError)
      .catch(createErrorHandler('Charges and Refunds')),
    stripe.disputes.list({ limit: 1 }).catch(createErrorHandler('Disputes')),
  ]);
  const webhook = await upsertWebhook(stripe, request).catch(createErrorHandler('Webhook Endpoints'));
  return { isLive: session.livemode, webhook };
}

/** `GET /v1/account` would be simpler, but it requires permission to read the owner's identity details. */
export async function isSameAccount(
  stripe: Stripe,
  { webhookId, gatewayChargeId }: AccountObjects,
): Promise<boolean> {
  const objects = await Promise.all([
    stripe.webhookEndpoints
      .retrieve(webhookId)
      .catch(ignoreMissingResource)
      .catch(createErrorHandler('Webhook Endpoints')),
    gatewayChargeId &&
      stripe.checkout.sessions
        .retrieve(gatewayChargeId)
        .catch(ignoreMissingResource)
        .catch(createErrorHandler('Checkout Sessions')),
  ]);
  return objects.some(Boolean);
}

/** Opens and closes a payment page, which shows that the account can take cards in `currency`. */
async function runTrialSession(
  stripe: Stripe,
  { currency, webhookUrl }: ConnectionRequest,
): Promise<Stripe.Checkout.Session> {
  const { id } = await stripe.checkout.sessions.create(
    toSessionParams({
      amount: fromStripeAmount(TRIAL_STRIPE_AMOUNT, currency),
      currency,
      description: 'Connection test',
      returnUrl: new URL(webhookUrl).origin,
    }),
  );
  return stripe.checkout.sessions.expire(id);
}

/** Returns a `catch` handler that converts the errors which an owner can fix into refusals. */
function createErrorHandler(permission: StripePermission): (error: unknown) => never {
  return (error) => {
    const message = describeAccountError(error, permission);
    throw message ? new Refusal('invalid_input', message, 'apiKey') : error;
  };
}

function describeAccountError(error: unknown, permission: StripePermission): string | undefined {
  if (error instanceof Stripe.errors.StripeAuthenticationError) {
    return "Stripe doesn't accept this key. It may be incomplete, expired or deleted.";
  }
  if (error instanceof Stripe.errors.StripePermissionError) {
    return `This key is missing a permission. In Stripe, edit the key and set ${permission} to ${getRequiredAccess(permission)}.`;
  }
  return isPermanentError(error) ? `Stripe says: ${error.message}` : undefined;
}
