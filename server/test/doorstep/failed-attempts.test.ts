import { api } from '@grocer/core/api';
import { createOutOrder } from '@grocer/dev/fixtures/runs';
import { describe, expect, test } from 'vitest';
import { findViolations } from '../bookkeeping/invariants';
import { listMailTo } from '../support/mail';
import { site } from '../support/site';
import { openDoorstepShop } from './doorstep-shop';

async function openShopAfterFailure(paymentKind?, options?) {
  const shop = await openDoorstepShop(paymentKind, options);
  await shop.failAttempt();
  const listSlots = async () => (await shop.staff.call(api.delivery.listAvailableSlots, {})).items;
  const { slotId, date: slotDate } = (await listSlots())[2];
  const laterSlot = { slotId, slotDate };
  return {
    ...shop,
    laterSlot,
    listSlots,
    rebookOrder: () => shop.staff.call(api.doorstep.rebook, { orderId: shop.orderId, ...laterSlot }),
    listMailSubjects: async () => (await listMailTo(shop.customer.email)).map(({ subject }) => subject),
  };
}

describe('a failed attempt', () => {
  test('leaves the order out, without a rider', async () => {
    const shop = await openShopAfterFailure();

    expect(await shop.getOrder(shop.orderId)).toMatchObject({
      status: 'out',
      riderId: null,
      failedAttemptReason: 'Nobody home',
    });
  });

  test('at the last stop ends the run', async () => {
    const { rider } = await openShopAfterFailure();

    expect(await rider.call(api.riders.getDeliveries, {})).toEqual({ run: null, stops: [] });
  });

  test('is listed for staff', async () => {
    const shop = await openShopAfterFailure();

    expect((await shop.getOverview()).failedCount).toBe(1);
    expect((await shop.listPendingReturns()).failedOrders).toMatchObject([{ id: shop.orderId }]);
  });

  test('is mailed to the customer', async () => {
    const shop = await openShopAfterFailure();

    expect(await shop.listMailSubjects()).toContainEqual(expect.stringContaining("We couldn't deliver"));
  });

  test('cannot be recorded by a rider who only placed the order', async () => {
    const shop = await openDoorstepShop();
    const { id: orderId } = await createOutOrder(shop, { customer: shop.rider, rider: shop.staff });

    const response = await shop.rider.send(api.doorstep.failAttempt, { orderId, reason: 'Nobody home' });

    expect(response.status).toBe(403);
  });

  test('is cleared when the order is handed over after all', async () => {
    const shop = await openShopAfterFailure();

    expect(await shop.advanceTo(shop.orderId, 'delivered')).toMatchObject({ failedAttemptReason: null });
  });
});

describe('rebooking', () => {
  test('makes the order ready in the new slot, and frees the old one', async () => {
    const shop = await openShopAfterFailure('cod', { slotCapacity: 1 });

    const order = await shop.rebookOrder();

    expect(order).toMatchObject({
      ...shop.laterSlot,
      status: 'ready',
      total: 2660,
      failedAttemptReason: null,
    });
    expect((await shop.listSlots()).filter(({ full }) => full)).toMatchObject([{ slotId: order.slotId }]);
  });

  test('into a full slot is refused', async () => {
    const shop = await openShopAfterFailure('cod', { slotCapacity: 1 });
    await shop.customer.call(api.checkout.placeOrder, shop.orderArgs([[shop.milk, 1]], shop.laterSlot));

    await expect(shop.rebookOrder()).rejects.toMatchObject({ code: 'slot_full' });
  });

  test('is mailed to the customer', async () => {
    const shop = await openShopAfterFailure();

    await shop.rebookOrder();

    expect(await shop.listMailSubjects()).toContainEqual(expect.stringContaining('new delivery time'));
  });

  test('does not charge a card again', async () => {
    const shop = await openShopAfterFailure('card');
    await shop.rebookOrder();

    expect(await shop.advanceTo(shop.orderId, 'delivered')).toMatchObject({ paid: 2660, due: 0 });
    expect(await shop.getGatewayCharge(shop.orderId)).toMatchObject({ capturedAmount: 2660 });
  });
});

describe('returning', () => {
  test('restocks or wastes each line', async () => {
    const shop = await openShopAfterFailure();

    await shop.returnOrder();

    expect([await shop.stockOf(shop.coffee), await shop.stockOf(shop.milk)]).toEqual([100, 97]);
    expect((await shop.getTodayTotals()).wasteCost).toBe(240);
  });

  test.for([
    { paymentKind: 'cod', repaid: 0, toRepay: 0 },
    { paymentKind: 'card', repaid: 2660, toRepay: 0 },
    { paymentKind: 'wallet', repaid: 2660, toRepay: 0 },
    { paymentKind: 'custom', repaid: 0, toRepay: 2660 },
  ])('settles a $paymentKind order', async ({ paymentKind, ...expectedMoney }) => {
    const shop = await openShopAfterFailure(paymentKind);

    expect(await shop.returnOrder()).toMatchObject({ status: 'returned', due: 0, ...expectedMoney });

    await site.server.catchUp();
    expect(await findViolations(shop.store.id)).toEqual([]);
  });

  test('lists the order under Cancelled', async () => {
    const shop = await openShopAfterFailure();

    await shop.returnOrder();

    const { items } = await shop.staff.call(api.orders.list, { status: 'cancelled' });
    expect(items).toMatchObject([{ status: 'returned', cancelReason: 'Nobody home' }]);
  });

  test('twice at once restocks and refunds once', async () => {
    const shop = await openShopAfterFailure('wallet');

    await Promise.allSettled([shop.returnOrder(), shop.returnOrder()]);

    expect([await shop.stockOf(shop.coffee), await shop.getBalance()]).toEqual([100, 5000]);
  });

  test('needs an outcome for every line', async () => {
    const { staff, orderId, getItemId, coffee } = await openShopAfterFailure();

    const request = staff.call(api.doorstep.returnOrder, {
      orderId,
      lines: [{ itemId: getItemId(coffee), outcome: 'wasted' }],
    });

    await expect(request).rejects.toThrow('Choose whether to restock or waste Milk.');
  });

  test('needs a failed attempt', async () => {
    const shop = await openDoorstepShop();

    await expect(shop.returnOrder()).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test('is not possible through the status endpoint', async () => {
    const { staff, orderId } = await openShopAfterFailure();

    const response = await staff.send(api.orders.advance, { orderId, status: 'returned' });

    expect(response.status).toBe(409);
  });
});
