import type { PaymentGateway } from '../../src/payment-gateway';
import { connectAccount, isSameAccount } from './accounts';
import { createStripeRunner, ignoreMissingResource } from './client';
import { createSession } from './create-session';
import { readCharge } from './read-charge';
import { listReversedPayments } from './read-reversals';
import { captureCharge, expireCharge, refundCharge, voidCharge } from './update-charge';
import { parseNotification } from './webhooks';

/** A charge is a Checkout Session with manual capture. `apiUrl` defaults to Stripe's own API. */
export function createStripeGateway(apiUrl?: string): PaymentGateway {
  const run = createStripeRunner(apiUrl);
  return {
    connectAccount: (request) => run(request.apiKey, (stripe) => connectAccount(stripe, request)),
    async checkAccount(apiKey) {
      await run(apiKey, (stripe) => stripe.checkout.sessions.list({ limit: 1 }));
    },
    isSameAccount: (apiKey, objects) => run(apiKey, (stripe) => isSameAccount(stripe, objects)),
    async deleteWebhook(apiKey, webhookId) {
      await run(apiKey, (stripe) => stripe.webhookEndpoints.del(webhookId).catch(ignoreMissingResource));
    },
    parseNotification,
    createCharge: (request) => run(request.apiKey, (stripe) => createSession(stripe, request)),
    confirm: (charge) => run(charge.apiKey, (stripe) => readCharge(stripe, charge)),
    expire: (charge) => run(charge.apiKey, (stripe) => expireCharge(stripe, charge)),
    capture: (charge, amount) => run(charge.apiKey, (stripe) => captureCharge(stripe, charge, amount)),
    void: (charge) => run(charge.apiKey, (stripe) => voidCharge(stripe, charge)),
    refund: (charge, amount, refundId) =>
      run(charge.apiKey, (stripe) => refundCharge(stripe, charge, amount, refundId)),
    listReversedPayments: (apiKey, since) => run(apiKey, (stripe) => listReversedPayments(stripe, since)),
  };
}
