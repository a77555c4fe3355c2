import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@grocer/core/clock';
import { Refusal } from '@grocer/core/refusal';
import type { Stripe } from 'stripe';
import type { ChargeRequest, PaymentGateway } from '../../src/payment-gateway';
import { createBelowMinimumRefusal, toStripeAmount } from './amounts';
import { hasErrorCode, REQUEST_TIMEOUT_MS } from './client';
import { CHARGE_ID_KEY } from './metadata';

/** `expires_at` must be at least 30 minutes away, also on a retry just before `payBy`. */
const EXPIRY_MARGIN_MS = 45 * MINUTE;
const CONFLICT_RETRY_DELAY_MS = 250;

type SessionFields = Pick<ChargeRequest, 'amount' | 'currency' | 'description' | 'returnUrl'>;

/** Returns the parameters of a hosted page that holds `amount` on a card. */
export function toSessionParams(
  { amount, currency, description, returnUrl }: SessionFields,
  metadata: Stripe.Metadata = {},
): Stripe.Checkout.SessionCreateParams {
  const price = {
    currency: currency.toLowerCase(),
    unit_amount: toStripeAmount(amount, currency),
    product_data: { name: description },
  };
  return {
    mode: 'payment',
    allowed_payment_method_types: ['card'],
    adaptive_pricing: { enabled: false },
    line_items: [{ quantity: 1, price_data: price }],
    metadata,
    payment_intent_data: { capture_method: 'manual', description, metadata },
    success_url: returnUrl,
    cancel_url: returnUrl,
  };
}

export async function createSession(
  stripe: Stripe,
  request: ChargeRequest,
): ReturnType<PaymentGateway['createCharge']> {
  const { chargeId, amount, currency, payBy, returnTo } = request;
  // Stripe treats a total of 0 as a free order, which has no PaymentIntent.
  if (toStripeAmount(amount, currency) === 0) throw createBelowMinimumRefusal(amount, currency);

  const params: Stripe.Checkout.SessionCreateParams = {
    ...toSessionParams(request, { [CHARGE_ID_KEY]: chargeId }),
    client_reference_id: chargeId,
    expires_at: Math.floor((payBy.getTime() + EXPIRY_MARGIN_MS) / 1000),
    origin_context: returnTo === 'phone' ? 'mobile_app' : 'web',
  };
  const session = await postSession(stripe, params, `create-charge-${chargeId}`).catch((error: unknown) => {
    if (hasErrorCode(error, 'amount_too_small')) throw createBelowMinimumRefusal(amount, currency);
    if (hasErrorCode(error, 'amount_too_large')) {
      throw new Refusal('limit_reached', 'That amount is too large to pay by card.');
    }
    throw error;
  });
  if (!session.url) throw new Error(`Checkout Session ${session.id} has no url`);
  return { gatewayChargeId: session.id, paymentUrl: session.url };
}

/** While a duplicate of the request is in progress, Stripe responds with 409. Its result is then awaited. */
async function postSession(
  stripe: Stripe,
  params: Stripe.Checkout.SessionCreateParams,
  idempotencyKey: string,
): Promise<Stripe.Checkout.Session> {
  const deadline = Date.now() + REQUEST_TIMEOUT_MS;
  let timeout = REQUEST_TIMEOUT_MS;
  while (true) {
    try {
      return await stripe.checkout.sessions.create(params, { idempotencyKey, timeout });
    } catch (error) {
      timeout = deadline - Date.now() - CONFLICT_RETRY_DELAY_MS;
      if (!hasErrorCode(error, 'idempotency_key_in_use') || timeout <= 0) throw error;
      await sleep(CONFLICT_RETRY_DELAY_MS);
    }
  }
}
