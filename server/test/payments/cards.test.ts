import { api } from '@grocer/core/api';
import { DAY, HOUR, MINUTE } from '@grocer/core/clock';
import { startSite } from '@grocer/dev/server/start-site';
import { describe, expect, onTestFinished, test } from 'vitest';
import { advanceClock, openPaymentShop } from '../support/payments';
import { site } from '../support/site';

const { gateway } = site;

async function openShopWithCardOrder() {
  const shop = await openPaymentShop();
  const orderId = await shop.placeOrder('card');
  return { ...shop, orderId, chargeId: await shop.getChargeId(orderId) };
}

async function listAvailableKinds(shop) {
  const { items } = await shop.customer.call(api.payments.listMethods, {});
  return items.filter((method) => method.available).map((method) => method.kind);
}

describe('payment', () => {
  test('an unpaid card order cannot be accepted', async () => {
    const { orderId, advanceTo } = await openShopWithCardOrder();
    await expect(advanceTo(orderId, 'preparing')).rejects.toThrow("hasn't been paid");
  });

  test('an order whose hold was released at the gateway cannot be accepted', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('card');
    await gateway.expireHold(await shop.getChargeId(orderId));
    await site.server.catchUp();
    await expect(shop.advanceTo(orderId, 'preparing')).rejects.toThrow("hasn't been paid");
  });

  test('unpaid card orders count against a slot', async () => {
    const { placeOrder } = await openPaymentShop({ slotCapacity: 2 });
    await Promise.all([placeOrder('card'), placeOrder('card')]);
    await expect(placeOrder('cod')).rejects.toMatchObject({ code: 'slot_full' });
  });

  test('staff cannot mark a pending card order paid', async () => {
    const { staff, orderId } = await openShopWithCardOrder();
    await expect(staff.call(api.payments.recordPayment, { orderId, amount: 2000 })).rejects.toMatchObject({
      code: 'wrong_state',
    });
  });

  test('returning from the payment page without paying leaves the order pending', async () => {
    const { customer, orderId, chargeId, getOrder } = await openShopWithCardOrder();
    await customer.call(api.cards.confirmCharge, { chargeId });
    await site.server.catchUp();
    expect(await getOrder(orderId)).toMatchObject({ paymentState: 'pending' });
  });

  test('duplicate notifications record one hold', async () => {
    const { staff, orderId, chargeId } = await openShopWithCardOrder();
    gateway.faults.notificationCount = 3;
    await gateway.approvePayment(chargeId);
    await advanceClock(MINUTE);
    expect((await staff.call(api.payments.listLedger, { orderId })).items).toMatchObject([
      { kind: 'held', amount: 2000 },
    ]);
  });

  test.each([
    ['JPY', 1200],
    ['KWD', 1250],
  ])('the gateway receives %s in ISO 4217 minor units', async (currency, price) => {
    const shop = await openPaymentShop({ store: { currency } });
    const orderId = await shop.placeOrder('card', [[await shop.addProduct({ price }), 1]]);
    expect(await shop.getGatewayCharge(orderId)).toMatchObject({ currency, amount: price });
  });

  test('the card is captured when the order leaves the shop, and not before', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('card');
    await shop.advanceTo(orderId, 'ready');
    expect(await shop.getGatewayCharge(orderId)).toMatchObject({ status: 'held' });
    await shop.advanceTo(orderId, 'out');
    expect(await shop.getGatewayCharge(orderId)).toMatchObject({ status: 'captured', capturedAmount: 2000 });
  });

  test('cancelling voids the hold', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('card');
    expect(await shop.cancelOrder(orderId)).toMatchObject({ paymentState: 'refunded', held: 0, due: 0 });
    expect(await shop.getGatewayCharge(orderId)).toMatchObject({ status: 'cancelled', capturedAmount: 0 });
  });

  test('a top-up is credited once, and only after it is paid', async () => {
    const { customer, getBalance } = await openPaymentShop();
    const charge = await customer.call(api.cards.createTopUp, { amount: 2500 });
    await advanceClock(MINUTE);
    expect(await getBalance()).toBe(0);

    gateway.faults.notificationCount = 3;
    await gateway.approvePayment(charge.id);
    await advanceClock(MINUTE);
    expect(await getBalance()).toBe(2500);
  });

  test("a member cannot read another member's charge", async () => {
    const { staff, chargeId } = await openShopWithCardOrder();
    await expect(staff.call(api.cards.getCharge, { chargeId })).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('the 15-minute timeout', () => {
  test('an unpaid order is kept at minute 14', async () => {
    const { orderId, getOrder } = await openShopWithCardOrder();
    await advanceClock(14 * MINUTE);
    expect(await getOrder(orderId)).toMatchObject({ status: 'new', paymentState: 'pending' });
  });

  test('a server that starts after the deadline cancels and restocks the order', async () => {
    const { orderId, product, getOrder, stockOf } = await openShopWithCardOrder();
    const restartedSite = await startSite({ databaseUrl: site.server.services.settings.databaseUrl });
    onTestFinished(restartedSite.close);
    restartedSite.clock.advance(15 * MINUTE);
    await restartedSite.server.catchUp();

    expect(await getOrder(orderId)).toMatchObject({ status: 'cancelled', paymentState: 'failed', due: 0 });
    expect(await stockOf(product)).toBe(100);
  });

  test('a payment at minute 14 whose notification is lost is found by the sweep', async () => {
    const { orderId, chargeId, getOrder } = await openShopWithCardOrder();
    gateway.faults.notificationCount = 0;
    await advanceClock(14 * MINUTE);
    await gateway.approvePayment(chargeId);
    await advanceClock(2 * MINUTE);
    expect(await getOrder(orderId)).toMatchObject({ status: 'new', paymentState: 'paid' });
  });

  test('a payment that completes at minute 16 is voided, and the order stays cancelled', async () => {
    const { orderId, chargeId, getOrder, getGatewayCharge } = await openShopWithCardOrder();
    await gateway.startPayment(chargeId);
    await advanceClock(16 * MINUTE);
    gateway.faults.notificationCount = 2;
    await gateway.approvePayment(chargeId);

    expect(await getGatewayCharge(orderId)).toMatchObject({
      status: 'cancelled',
      holdExpiresAt: expect.any(String),
      refunds: [],
    });
    expect(await getOrder(orderId)).toMatchObject({ status: 'cancelled', held: 0, paid: 0 });
  });
});

describe('holds', () => {
  test('a hold that is about to lapse is captured', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('card');
    await advanceClock(7 * DAY - 11 * HOUR);
    expect(await shop.getGatewayCharge(orderId)).toMatchObject({ status: 'captured', capturedAmount: 2000 });
  });

  test('a capture that the gateway refuses leaves the bill due', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('card');
    gateway.faults.notificationCount = 0;
    await gateway.expireHold(await shop.getChargeId(orderId));
    await shop.advanceTo(orderId, 'out');
    await site.server.catchUp();
    expect(await shop.getOrder(orderId)).toMatchObject({ paymentState: 'failed', paid: 0, due: 2000 });
  });
});

describe('gateway faults', () => {
  test('a checkout during an outage is refused, and keeps no stock', async () => {
    const shop = await openPaymentShop();
    gateway.faults.unreachable = true;
    await expect(shop.placeOrder('card')).rejects.toMatchObject({ code: 'payment_unavailable' });
    expect(await shop.stockOf(shop.product)).toBe(100);
  });

  test('after a refused card checkout, the same idempotency key can pay another way', async () => {
    const shop = await openPaymentShop();
    const placeOrder = (paymentMethodId) =>
      shop.customer.call(api.checkout.placeOrder, shop.orderArgs([[shop.product, 1]], { paymentMethodId }), {
        idempotencyKey: 'key',
      });
    gateway.faults.timesOut = true;
    await expect(placeOrder(shop.methods.card)).rejects.toMatchObject({ code: 'payment_unavailable' });
    expect(await placeOrder(shop.methods.cod)).toMatchObject({ status: 'new', paymentState: 'cod_due' });
  });

  test('a card checkout that is sent twice at once has one charge', async () => {
    const shop = await openPaymentShop();
    const args = shop.orderArgs([[shop.product, 1]], { paymentMethodId: shop.methods.card });
    gateway.faults.responseDelayMs = 50;
    const orders = await Promise.all(
      [1, 2].map(() => shop.customer.call(api.checkout.placeOrder, args, { idempotencyKey: 'key' })),
    );
    expect(await shop.getChargeId(orders[0].id)).toBe(await shop.getChargeId(orders[1].id));
  });

  test('card is unavailable from the first failure until the gateway recovers', async () => {
    const shop = await openPaymentShop();
    gateway.faults.unreachable = true;
    await expect(shop.customer.call(api.cards.createTopUp, { amount: 100 })).rejects.toThrow(
      "aren't working",
    );
    expect(await listAvailableKinds(shop)).toEqual(['cod', 'wallet', 'custom']);

    gateway.faults.unreachable = false;
    await site.server.catchUp();
    expect(await listAvailableKinds(shop)).toContain('card');
  });

  test('a refund whose response is lost is made once', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('card');
    await shop.advanceTo(orderId, 'delivered');
    await site.server.catchUp();
    Object.assign(gateway.faults, { timesOut: true, responseDelayMs: 20 });
    await shop.refundAmount(orderId, 500);
    await site.server.catchUp();
    gateway.faults.timesOut = false;
    await advanceClock(2 * MINUTE);
    expect((await shop.getGatewayCharge(orderId)).refunds).toMatchObject([
      { amount: 500, status: 'succeeded' },
    ]);
  });

  test('a refund that fails later becomes an amount to repay, and is not sent again', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('card');
    await shop.advanceTo(orderId, 'out');
    await shop.refundAmount(orderId, 500);
    await gateway.failRefunds((await shop.getGatewayCharge(orderId)).chargeId);
    await site.server.catchUp();

    expect(await shop.refundAmount(orderId, 100)).toMatchObject({ refunded: 600, toRepay: 500 });
    expect((await shop.getGatewayCharge(orderId)).refunds).toMatchObject([{ amount: 500 }, { amount: 100 }]);
  });
});
