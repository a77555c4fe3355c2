import { randomBytes } from 'node:crypto';
import type { StripePermission } from '@grocer/core/cards/account';
import { sum } from '@grocer/core/decimal';
import type { HttpBindings } from '@hono/node-server';
import type { Stripe } from 'stripe';

// Each object is a subset of the SDK's own type, so the compiler checks its field names and values.

type Session = Pick<
  Stripe.Checkout.Session,
  | 'id'
  | 'object'
  | 'client_reference_id'
  | 'livemode'
  | 'metadata'
  | 'origin_context'
  | 'status'
  | 'success_url'
  | 'url'
>;

export interface PaymentIntent extends Pick<
  Stripe.PaymentIntent,
  'id' | 'object' | 'amount' | 'amount_received' | 'created' | 'currency' | 'metadata' | 'status'
> {
  latest_charge: {
    id: string;
    payment_method_details: { card: Pick<Stripe.Charge.PaymentMethodDetails.Card, 'capture_before'> };
  } | null;
}

type ReversalField = 'id' | 'object' | 'amount' | 'created' | 'metadata' | 'payment_intent' | 'status';

export type Refund = Pick<Stripe.Refund, ReversalField>;

export interface Dispute extends Pick<Stripe.Dispute, ReversalField> {
  balance_transactions: Pick<Stripe.BalanceTransaction, 'amount'>[];
}

export type WebhookEndpoint = Required<
  Pick<Stripe.WebhookEndpoint, 'id' | 'enabled_events' | 'secret' | 'status' | 'url'>
>;

/** A Checkout Session with the objects that it leads to. */
export interface Payment {
  account: Account;
  session: Session;
  intent: PaymentIntent;
  /** Stripe exposes `intent` only after the shopper has submitted the page. */
  isSubmitted: boolean;
  refunds: Refund[];
  disputes: Dispute[];
}

export interface StoredResponse {
  /** The path and the body of the first request. */
  fingerprint: string;
  /** Undefined while the first request is in progress. */
  result?: { status: number; body: string };
}

export interface Account {
  /** Each payment is indexed by both its session id and its intent id. */
  payments: Map<string, Payment>;
  webhookEndpoints: Map<string, WebhookEndpoint>;
  responsesByIdempotencyKey: Map<string, StoredResponse>;
}

export interface ApiKey {
  account: Account;
  permissions: readonly StripePermission[];
}

export interface ApiEnvironment {
  Bindings: HttpBindings;
  Variables: ApiKey;
}

export function createObjectId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

export function getEpochSeconds(offsetMs = 0): number {
  return Math.floor((Date.now() + offsetMs) / 1000);
}

/** Returns the amount received less the chargebacks and the refunds that did not fail. */
export function getNetAmount(payment: Payment): number {
  const refunds = payment.refunds.filter(({ status }) => status !== 'failed');
  return payment.intent.amount_received - sum(refunds.map(({ amount }) => amount)) - getChargedBack(payment);
}

export function getChargedBack({ disputes }: Payment): number {
  return sum(disputes.flatMap((dispute) => dispute.balance_transactions).map(({ amount }) => -amount));
}
