import type { Money } from '@grocer/core/money';
import type { Stripe } from 'stripe';
import type { ChargeReference, GatewayCharge } from '../../src/payment-gateway';
import { toStripeAmount } from './amounts';
import { hasErrorCode, ignorePermanentError } from './client';
import { CAPTURE_AMOUNT_KEY, CHARGE_ID_KEY, REFUND_ID_KEY } from './metadata';
import { readCharge } from './read-charge';

// Stripe allows an expiry, a capture or a cancellation only once, so these need no stable idempotency key.
// With one, Stripe would replay a 500 response for 24 hours, during which a hold can lapse.

export async function expireCharge(stripe: Stripe, charge: ChargeReference): Promise<GatewayCharge> {
  await stripe.checkout.sessions.expire(charge.gatewayChargeId).catch(ignorePermanentError);
  return readCharge(stripe, charge);
}

export async function voidCharge(stripe: Stripe, charge: ChargeReference): Promise<GatewayCharge> {
  const intentId = await findIntentId(stripe, charge);
  if (intentId) await stripe.paymentIntents.cancel(intentId).catch(ignorePermanentError);
  return readCharge(stripe, charge);
}

/** If `amount` is below Stripe's minimum, the hold is released instead of being left to lapse. */
export async function captureCharge(
  stripe: Stripe,
  charge: ChargeReference,
  amount: Money,
): Promise<GatewayCharge> {
  const stripeAmount = toStripeAmount(amount, charge.currency);
  if (stripeAmount === 0) return voidCharge(stripe, charge);

  const intentId = await findIntentId(stripe, charge);
  const params = { amount_to_capture: stripeAmount, metadata: { [CAPTURE_AMOUNT_KEY]: amount } };
  try {
    if (intentId) await stripe.paymentIntents.capture(intentId, params);
  } catch (error) {
    if (hasErrorCode(error, 'amount_too_small')) return voidCharge(stripe, charge);
    ignorePermanentError(error);
  }
  return readCharge(stripe, charge);
}

export async function refundCharge(
  stripe: Stripe,
  charge: ChargeReference,
  amount: Money,
  refundId: string,
): Promise<GatewayCharge> {
  const hasRefund = ({ refunds }: GatewayCharge): boolean =>
    refunds.some((refund) => refund.refundId === refundId);

  // Stripe may forget an idempotency key after 24 hours, so an existing refund is looked up first.
  const stateBefore = await readCharge(stripe, charge);
  if (hasRefund(stateBefore)) return stateBefore;

  const intentId = await findIntentId(stripe, charge);
  if (!intentId || stateBefore.status !== 'captured') return stateBefore;
  const params = {
    payment_intent: intentId,
    amount: toStripeAmount(amount, charge.currency),
    metadata: { [CHARGE_ID_KEY]: charge.chargeId, [REFUND_ID_KEY]: refundId },
  };
  await stripe.refunds.create(params, { idempotencyKey: `refund-${refundId}` }).catch(ignorePermanentError);

  const state = await readCharge(stripe, charge);
  return hasRefund(state) ? state : { ...state, refunds: [...state.refunds, { refundId, status: 'failed' }] };
}

/** Returns null until the shopper has submitted the payment page. */
async function findIntentId(stripe: Stripe, { gatewayChargeId }: ChargeReference): Promise<string | null> {
  const session = await stripe.checkout.sessions.retrieve(gatewayChargeId);
  return session.payment_intent as string | null;
}
