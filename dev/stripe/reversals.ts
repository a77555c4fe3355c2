import type { Stripe } from 'stripe';
import type { ReversalActions } from '../server/fake-gateway/fake-gateway';
import type { EventSender } from './event-sender';
import {
  createObjectId,
  type Dispute,
  getChargedBack,
  getEpochSeconds,
  getNetAmount,
  type Payment,
  type Refund,
} from './objects';
import { createApiError } from './requests';

export function createReversalActions(
  events: EventSender,
  getPayment: (chargeId: string) => Payment,
): ReversalActions {
  function openDispute(payment: Payment, status: Dispute['status']): Dispute {
    const dispute: Dispute = {
      id: createObjectId('du'),
      object: 'dispute',
      // A cardholder can dispute the whole payment even after a partial refund.
      amount: payment.intent.amount_received,
      balance_transactions: [],
      created: getEpochSeconds(),
      metadata: {},
      payment_intent: payment.intent.id,
      status,
    };
    payment.disputes.push(dispute);
    events.emit(payment.account, 'charge.dispute.created', dispute);
    return dispute;
  }

  return {
    refundInDashboard: async (chargeId, amount) =>
      void createRefund(events, getPayment(chargeId), amount, {}),
    openInquiry: async (chargeId) => void openDispute(getPayment(chargeId), 'warning_needs_response'),
    async chargeBack(chargeId) {
      const payment = getPayment(chargeId);
      const dispute = payment.disputes[0] ?? openDispute(payment, 'needs_response');
      dispute.status = 'needs_response';
      dispute.balance_transactions.push({ amount: -dispute.amount });
      events.emit(payment.account, 'charge.dispute.funds_withdrawn', dispute);
    },
    async winDispute(chargeId) {
      const { account, disputes } = getPayment(chargeId);
      for (const dispute of disputes) {
        dispute.status = 'won';
        dispute.balance_transactions.push({ amount: dispute.amount });
        events.emit(account, 'charge.dispute.closed', dispute);
        events.emit(account, 'charge.dispute.funds_reinstated', dispute);
      }
    },
  };
}

export function createRefund(
  events: EventSender,
  payment: Payment,
  amount: number,
  metadata: Stripe.Metadata,
): Refund {
  if (getChargedBack(payment) > 0)
    throw createApiError(400, { code: 'charge_disputed', message: 'The charge has been charged back.' });
  const refundableAmount = getNetAmount(payment);
  if (amount < 1 || amount > refundableAmount)
    throw createApiError(400, { message: `Refund amount must be between 1 and ${refundableAmount}.` });

  const refund: Refund = {
    id: createObjectId('re'),
    object: 'refund',
    amount,
    created: getEpochSeconds(),
    metadata,
    payment_intent: payment.intent.id,
    status: 'succeeded',
  };
  payment.refunds.push(refund);
  events.emit(payment.account, 'refund.created', refund);
  return refund;
}
