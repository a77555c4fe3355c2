import { type CardholderActions, HOLD_LIFETIME_MS } from '../server/fake-gateway/fake-gateway';
import type { EventSender } from './event-sender';
import { createObjectId, getEpochSeconds, type Payment } from './objects';

export function createCardholderActions(
  events: EventSender,
  getPayment: (chargeId: string) => Payment,
): CardholderActions {
  return {
    startPayment: async (chargeId) => submitPage(getPayment(chargeId)),
    async approvePayment(chargeId) {
      const payment = getPayment(chargeId);
      const { account, session, intent } = payment;
      submitPage(payment);
      if (intent.status !== 'processing') return;

      const card = { capture_before: getEpochSeconds(HOLD_LIFETIME_MS) };
      intent.status = 'requires_capture';
      intent.latest_charge = { id: createObjectId('ch'), payment_method_details: { card } };
      events.emit(account, 'payment_intent.amount_capturable_updated', intent);
      events.emit(account, 'checkout.session.completed', session);
    },
    async expireHold(chargeId) {
      const { account, intent } = getPayment(chargeId);
      if (intent.status !== 'requires_capture') return;
      intent.status = 'canceled';
      events.emit(account, 'payment_intent.canceled', intent);
    },
    async failRefunds(chargeId) {
      const { account, refunds } = getPayment(chargeId);
      for (const refund of refunds) {
        refund.status = 'failed';
        events.emit(account, 'refund.failed', refund);
      }
    },
  };
}

function submitPage(payment: Payment): void {
  if (payment.session.status !== 'open') return;
  payment.isSubmitted = true;
  payment.session.status = 'complete';
  payment.session.url = null;
  payment.intent.status = 'processing';
}
