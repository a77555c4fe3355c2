import { DAY } from '@grocer/core/clock';
import type { Money } from '@grocer/core/money';
import type { Stripe } from 'stripe';
import type { ChargeReference, GatewayCharge } from '../../src/payment-gateway';
import { fromStripeAmount, toStripeAmount } from './amounts';
import { CAPTURE_AMOUNT_KEY } from './metadata';
import { readReversals } from './read-reversals';

/** Stripe's default, for a payment that has no `capture_before`. */
const DEFAULT_HOLD_LIFETIME_MS = 7 * DAY;

const UNPAID_STATE = { capturedAmount: 0, holdExpiresAt: null, refunds: [] };

/** The PaymentIntent decides, because a Checkout Session's `payment_status` does not report a hold. */
export async function readCharge(
  stripe: Stripe,
  { gatewayChargeId, currency }: ChargeReference,
): Promise<GatewayCharge> {
  const session = await stripe.checkout.sessions.retrieve(gatewayChargeId, {
    expand: ['payment_intent.latest_charge'],
  });
  const intent = session.payment_intent as Stripe.PaymentIntent | null;

  if (intent?.status === 'succeeded') {
    return {
      status: 'captured',
      capturedAmount: getCapturedAmount(intent, currency),
      holdExpiresAt: null,
      ...(await readReversals(stripe, intent.id, currency)),
    };
  }
  if (intent?.status === 'requires_capture') {
    return { ...UNPAID_STATE, status: 'held', holdExpiresAt: getHoldExpiry(intent) };
  }
  const isCancelled = intent?.status === 'canceled' || session.status === 'expired';
  return { ...UNPAID_STATE, status: isCancelled ? 'cancelled' : 'pending' };
}

function getHoldExpiry(intent: Stripe.PaymentIntent): Date {
  const charge = intent.latest_charge as Stripe.Charge | null;
  const captureBefore = charge?.payment_method_details?.card?.capture_before;
  return new Date(captureBefore ? captureBefore * 1000 : intent.created * 1000 + DEFAULT_HOLD_LIFETIME_MS);
}

/** A capture that was only rounded down counts in full, so that no order is left owing a fraction of a coin. */
function getCapturedAmount(intent: Stripe.PaymentIntent, currency: string): Money {
  const requestedAmount = Number(intent.metadata[CAPTURE_AMOUNT_KEY]);
  return toStripeAmount(requestedAmount, currency) === intent.amount_received
    ? requestedAmount
    : fromStripeAmount(intent.amount_received, currency);
}
