import { moneyFormatter } from '@grocer/core/money';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { FakeCharge } from './charge-store';
import type { FakeGateway } from './fake-gateway';

/** The fake gateway's hosted page, where a shopper confirms or declines a test payment. */
export function createPaymentPageRoutes(gateway: FakeGateway): Hono {
  return new Hono()
    .get('/:chargeId', async (c) => c.html(renderPage(await gateway.getCharge(c.req.param('chargeId')))))
    .post('/:chargeId', async (c) => {
      const charge = await gateway.getCharge(c.req.param('chargeId'));
      const { outcome } = await c.req.parseBody();
      if (outcome !== 'approve') return c.html(renderPage(charge, 'The card was declined. Try again.'));
      await gateway.approvePayment(charge.chargeId);
      return c.redirect(charge.returnUrl, 303);
    });
}

function renderPage(charge: FakeCharge, errorMessage?: string): ReturnType<typeof html> {
  const amount = moneyFormatter(charge.currency, 'en')(charge.amount);
  const form = html`<form method="post">
    <button name="outcome" value="approve">Pay ${amount}</button>
    <button name="outcome" value="decline" class="secondary">Decline the card</button>
  </form>`;
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>Test payment</title>
      <style>
        body {
          font: 16px/1.5 system-ui;
          max-width: 24rem;
          margin: 4rem auto;
          padding: 0 1rem;
          text-align: center;
        }
        button {
          width: 100%;
          margin-top: 0.75rem;
          padding: 0.875rem;
          border: 0;
          border-radius: 10px;
          font: inherit;
          font-weight: 600;
          color: white;
          background: #1d55b8;
        }
        .secondary {
          color: #1f1c18;
          background: #efece6;
        }
        [role='alert'] {
          color: #b3261e;
        }
      </style>
      <main>
        <p>Test payment. No money moves.</p>
        <h1>${amount}</h1>
        <p>${charge.description}</p>
        ${errorMessage && html`<p role="alert">${errorMessage}</p>`}
        ${charge.status === 'pending' ? form : html`<p>This payment page is closed.</p>`}
        <p><a href="${charge.returnUrl}">Back to the shop</a></p>
      </main>
    </html>`;
}
