import { api } from '@grocer/core/api';
import { DAY, MINUTE } from '@grocer/core/clock';
import { postSignedEvent, serializeEvent } from '@grocer/dev/stripe/event-sender';
import { getEpochSeconds } from '@grocer/dev/stripe/objects';
import { describe, expect, test, vi } from 'vitest';
import { openStripeShop, processEvents, setUpStripeSite, site, stripe } from '../support/stripe';

await setUpStripeSite();

const getEndpoint = ({ account }) => [...account.webhookEndpoints.values()][0];

describe('payments', () => {
  test('cancelling an unpaid order expires its page', async () => {
    const shop = await openStripeShop();
    const { orderId, payment } = await shop.placeCardOrder();
    await shop.customer.call(api.orders.cancel, { orderId, reason: 'Away' });
    await processEvents();
    expect(payment.session.status).toBe('expired');
  });

  test('a payment that completes at minute 16 is voided', async () => {
    const shop = await openStripeShop();
    const { chargeId, payment } = await shop.placeCardOrder();
    await stripe.startPayment(chargeId);
    site.clock.advance(16 * MINUTE);
    await processEvents();
    await stripe.approvePayment(chargeId);
    await processEvents();
    expect(payment.intent.status).toBe('canceled');
  });

  test('a top-up with duplicated events is captured and credited once', async () => {
    const { customer } = await openStripeShop();
    const charge = await customer.call(api.cards.createTopUp, { amount: 2500 });
    stripe.faults.notificationCount = 3;
    await stripe.approvePayment(charge.id);
    await processEvents();
    expect(await customer.call(api.wallet.get, {})).toEqual({ balance: 2500 });
  });

  test('an order below the minimum is refused, and card stays available', async () => {
    const shop = await openStripeShop({ price: 20 });
    await expect(shop.placeCardOrder()).rejects.toThrow('The smallest card payment is £0.30.');
    const { payment } = await shop.placeCardOrder({ items: [{ productId: shop.product.id, qty: 2 }] });
    expect(payment.intent.amount).toBe(40);
  });

  test('a bill that Stripe can only take rounded down leaves nothing due', async () => {
    const shop = await openStripeShop({ currency: 'KWD', price: 1255 });
    const { orderId } = await shop.placeHeldOrder();
    await shop.dispatchOrder(orderId);
    expect(await shop.getOrder(orderId)).toMatchObject({ paymentState: 'paid', due: 0 });
  });

  test('a phone returns through an HTTP page that links to the app', async () => {
    const { chargeId, payment } = await (await openStripeShop()).placeCardOrder({ returnTo: 'phone' });
    const response = await fetch(payment.session.success_url!);
    expect(await response.text()).toContain(`href="grocer://payments/${chargeId}"`);
  });

  test('a checkout that times out does not cancel the order that its retry acknowledged', async () => {
    const shop = await openStripeShop();
    let rejectFirstCall;
    const createCharge = vi
      .spyOn(site.server.services.paymentGateway!, 'createCharge')
      .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectFirstCall = reject)));
    const firstAttempt = shop.placeCardOrder({}, { idempotencyKey: 'key' });
    await expect.poll(() => createCharge).toHaveBeenCalled();

    const { orderId } = await shop.placeCardOrder({}, { idempotencyKey: 'key' });
    rejectFirstCall(new Error('Timed out'));
    await firstAttempt;
    expect(await shop.getOrder(orderId)).toMatchObject({ status: 'new' });
  });
});

describe('webhooks', () => {
  test('an event marks the order paid', async () => {
    const shop = await openStripeShop();
    const { orderId } = await shop.placeHeldOrder();
    expect(await shop.getOrder(orderId)).toMatchObject({ paymentState: 'paid', held: 2000 });
  });

  test('an authorization event that arrives after the capture changes nothing', async () => {
    const shop = await openStripeShop();
    const { orderId, payment } = await shop.placeHeldOrder();
    const staleEvent = serializeEvent('payment_intent.amount_capturable_updated', payment.intent);
    await shop.dispatchOrder(orderId);

    expect(await postSignedEvent(getEndpoint(shop), staleEvent)).toBe(200);
    await processEvents();
    expect(await shop.getOrder(orderId)).toMatchObject({ held: 0, paid: 2000 });
  });

  test("an event's own status is not trusted", async () => {
    const shop = await openStripeShop();
    const { orderId, payment } = await shop.placeCardOrder();
    await postSignedEvent(
      getEndpoint(shop),
      serializeEvent('payment_intent.succeeded', { ...payment.intent, status: 'succeeded' }),
    );
    await processEvents();
    expect(await shop.getOrder(orderId)).toMatchObject({ paymentState: 'pending' });
  });

  test('refund.failed makes the refund an amount to repay', async () => {
    const shop = await openStripeShop();
    const { orderId, chargeId } = await shop.placeHeldOrder();
    await shop.dispatchOrder(orderId);
    await shop.refundOrder(orderId, 500);
    await stripe.failRefunds(chargeId);
    await processEvents();
    expect(await shop.getOrder(orderId)).toMatchObject({ toRepay: 500 });
  });

  test('a refund failure whose event is lost is found within a day', async () => {
    const shop = await openStripeShop();
    const { orderId, chargeId } = await shop.placeHeldOrder();
    await shop.dispatchOrder(orderId);
    stripe.faults.notificationCount = 0;
    await shop.refundOrder(orderId, 500);
    await stripe.failRefunds(chargeId);
    site.clock.advance(DAY);
    await processEvents();
    expect(await shop.getOrder(orderId)).toMatchObject({ toRepay: 500 });
  });

  test.each([{}, { grocer_charge_id: 'not an id' }])(
    'an event with metadata %j is acknowledged',
    async (metadata) => {
      const event = serializeEvent('payment_intent.succeeded', { metadata });
      expect(await postSignedEvent(getEndpoint(await openStripeShop()), event)).toBe(200);
    },
  );

  test("an event signed with another store's secret is rejected", async () => {
    const [endpoint, { secret }] = (await Promise.all([openStripeShop(), openStripeShop()])).map(getEndpoint);
    expect(await postSignedEvent({ ...endpoint, secret }, serializeEvent('refund.failed', {}))).toBe(400);
  });

  test('a signature older than 5 minutes is rejected', async () => {
    const event = serializeEvent('refund.failed', {});
    expect(
      await postSignedEvent(getEndpoint(await openStripeShop()), event, getEpochSeconds(-6 * MINUTE)),
    ).toBe(400);
  });
});
