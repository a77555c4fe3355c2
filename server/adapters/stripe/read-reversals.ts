import type { Dispute } from '@grocer/core/cards/dispute';
import { scaleHalfUp, sum } from '@grocer/core/decimal';
import type { Stripe } from 'stripe';
import type { ExternalRefund, GatewayCharge, GatewayRefund } from '../../src/payment-gateway';
import { fromStripeAmount } from './amounts';
import { REFUND_ID_KEY } from './metadata';

const PAGE_SIZE = 100;

/** Reads the refunds and disputes of a captured payment. The uncaptured part of a hold creates no refund. */
export async function readReversals(
  stripe: Stripe,
  intentId: string,
  currency: string,
): Promise<Pick<GatewayCharge, 'refunds' | 'payment'>> {
  const filter = { payment_intent: intentId, limit: PAGE_SIZE };
  const refunds: GatewayRefund[] = [];
  const externalRefunds: ExternalRefund[] = [];
  for await (const refund of stripe.refunds.list(filter)) {
    const refundId = refund.metadata?.[REFUND_ID_KEY];
    const status = toRefundStatus(refund.status);
    if (refundId) refunds.push({ refundId, status });
    else
      externalRefunds.push({
        refundId: refund.id,
        status,
        amount: fromStripeAmount(refund.amount, currency),
      });
  }

  const disputes: Dispute[] = [];
  for await (const dispute of stripe.disputes.list(filter)) disputes.push(toDispute(dispute, currency));
  return { refunds, payment: { id: intentId, externalRefunds, disputes } };
}

export async function listReversedPayments(stripe: Stripe, since: Date): Promise<string[]> {
  const filter = { created: { gte: Math.floor(since.getTime() / 1000) }, limit: PAGE_SIZE };
  const reversals: (Stripe.Refund | Stripe.Dispute)[] = [];
  for await (const refund of stripe.refunds.list(filter)) {
    if (!refund.metadata?.[REFUND_ID_KEY]) reversals.push(refund);
  }
  for await (const dispute of stripe.disputes.list(filter)) reversals.push(dispute);
  return reversals
    .map((reversal) => reversal.payment_intent)
    .filter((intentId) => typeof intentId === 'string');
}

function toRefundStatus(status: string | null): GatewayRefund['status'] {
  if (status === 'succeeded') return 'succeeded';
  return status === 'failed' || status === 'canceled' ? 'failed' : 'pending';
}

/**
 * `balance_transactions` are in the account's settlement currency, so they give only the share of `amount` that is
 * still withdrawn. A dispute that was won is returned in full, although the exchange rate may have changed.
 */
function toDispute(dispute: Stripe.Dispute, currency: string): Dispute {
  const amount = fromStripeAmount(dispute.amount, currency);
  const withdrawals = dispute.balance_transactions.map((transaction) => -transaction.amount);
  const isWithdrawn = dispute.status !== 'won' && sum(withdrawals) > 0;
  const chargedBack = isWithdrawn ? scaleHalfUp(amount, sum(withdrawals), Math.max(...withdrawals)) : 0;
  return { id: dispute.id, amount, chargedBack };
}
