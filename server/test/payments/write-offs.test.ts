import { api } from '@grocer/core/api';
import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { findViolations } from '../bookkeeping/invariants';
import { exportAccountRows } from '../support/accounts';
import { listMailTo } from '../support/mail';
import { openPaymentShop } from '../support/payments';
import { query, site } from '../support/site';

const reason = 'No change';
let shop: Awaited<ReturnType<typeof openPaymentShop>>;
/** A delivered cash order of 20.00, of which 19.80 was collected. */
let orderId: string;

beforeEach(async () => {
  shop = await openPaymentShop();
  orderId = await shop.placeOrder('cod');
  await shop.advanceTo(orderId, 'delivered', 1980);
});

const writeOffOrder = (person = shop.staff, id = orderId) =>
  person.call(api.payments.writeOff, { orderId: id, reason });
const setRefundLimit = (staffRefundLimit) =>
  shop.owner.call(api.payments.setRefundLimit, { staffRefundLimit });

async function getTodayRange() {
  const { date } = await shop.owner.call(api.dashboard.getOverview, {});
  return { from: date, to: date };
}

const getTodayTotals = async () =>
  (await shop.owner.call(api.analytics.getReport, await getTodayRange())).current;

describe('a write-off', () => {
  test('clears the amount due and moves no money', async () => {
    expect(await writeOffOrder()).toMatchObject({
      writtenOff: 20,
      due: 0,
      toRepay: 0,
      paid: 1980,
      repaid: 0,
    });
  });

  test.each([
    ['cod', 0],
    ['custom', undefined],
  ])('of a %s order that was never paid sets paymentState to failed', async (kind, cashCollected) => {
    const unpaidOrderId = await shop.placeOrder(kind);
    await shop.advanceTo(unpaidOrderId, 'delivered', cashCollected);
    expect(await writeOffOrder(shop.staff, unpaidOrderId)).toMatchObject({ paymentState: 'failed', due: 0 });
  });

  test('clears the amount due on a card order whose capture failed', async () => {
    const cardOrderId = await shop.placePaidOrder('card');
    await shop.advanceTo(cardOrderId, 'ready');
    await site.gateway.expireHold(await shop.getChargeId(cardOrderId));
    await shop.advanceTo(cardOrderId, 'delivered');
    await site.server.catchUp();
    expect(await writeOffOrder(shop.staff, cardOrderId)).toMatchObject({
      writtenOff: 2000,
      due: 0,
      repaid: 0,
    });
  });

  test("unblocks the deletion of the customer's account", async () => {
    await writeOffOrder();
    expect((await shop.customer.call(api.privacy.listDeletionBlockers, {})).items).toEqual([]);
  });

  test('unblocks the closure of the store', async () => {
    await writeOffOrder();
    expect((await shop.owner.call(api.storeClosure.listBlockers, {})).items).toEqual([]);
  });

  test('succeeds again when it is retried with the same idempotency key', async () => {
    const sendWriteOff = () =>
      shop.staff.send(api.payments.writeOff, { orderId, reason }, { idempotencyKey: orderId });
    await sendWriteOff();
    expect(await (await sendWriteOff()).json()).toMatchObject({ writtenOff: 20 });
  });

  test('is applied once when two people send it concurrently', async () => {
    await Promise.allSettled([writeOffOrder(shop.staff), writeOffOrder(shop.owner)]);
    expect(await shop.getOrder(orderId)).toMatchObject({ writtenOff: 20, toRepay: 0 });
  });

  test('keeps the bookkeeping invariants', async () => {
    await writeOffOrder();
    expect(await findViolations(shop.store.id)).toEqual([]);
  });
});

describe('a write-off is refused', () => {
  test('before delivery', async () => {
    const openOrderId = await shop.placeOrder('custom');
    await expect(writeOffOrder(shop.staff, openOrderId)).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test('when nothing is due', async () => {
    await shop.staff.call(api.payments.recordPayment, { orderId, amount: 20 });
    await expect(writeOffOrder()).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test('without a reason', async () => {
    await expect(shop.staff.call(api.payments.writeOff, { orderId, reason: ' ' })).rejects.toThrow(
      'Give a reason.',
    );
  });

  test('to staff on their own order', async () => {
    const args = shop.orderArgs([[shop.product, 1]], { paymentMethodId: shop.methods.custom });
    const ownOrder = await shop.staff.call(api.checkout.placeOrder, args);
    for (const status of ['preparing', 'ready', 'out', 'delivered'] as const)
      await shop.owner.call(api.orders.advance, { orderId: ownOrder.id, status });
    await expect(writeOffOrder(shop.staff, ownOrder.id)).rejects.toThrow('This is your own order.');
  });
});

describe('the refund limit', () => {
  test('lets staff write off an amount equal to it', async () => {
    await setRefundLimit(20);
    expect(await writeOffOrder()).toMatchObject({ writtenOff: 20 });
  });

  test('stops staff from writing off more', async () => {
    await setRefundLimit(19);
    await expect(writeOffOrder()).rejects.toThrow('You can write off up to £0.19 on this order.');
  });

  test('does not apply to an owner', async () => {
    await setRefundLimit(0);
    expect(await writeOffOrder(shop.owner)).toMatchObject({ writtenOff: 20 });
  });

  test('counts a write-off against a later refund', async () => {
    await setRefundLimit(50);
    await writeOffOrder();
    await expect(shop.refundAmount(orderId, 31)).rejects.toThrow('You can refund up to £0.30');
  });
});

describe('after a write-off', () => {
  beforeEach(async () => {
    await writeOffOrder();
  });

  test('a refund cannot exceed what was paid', async () => {
    await expect(shop.refundAmount(orderId, 1981)).rejects.toThrow('There is only £19.80 to refund.');
  });

  test('a refund of every item returns what was paid', async () => {
    const lines = (await shop.getOrder(orderId)).items.map(({ id, qty }) => ({ itemId: id, qty }));
    expect(await shop.staff.call(api.payments.refund, { orderId, lines, reason })).toMatchObject({
      toRepay: 1980,
    });
  });

  test('the timeline has the amount and the reason', async () => {
    const { items } = await shop.customer.call(api.orders.listTimeline, { orderId });
    expect(items).toContainEqual(expect.objectContaining({ note: '£0.20 written off: No change' }));
  });

  test('the audit log names who wrote it off', async () => {
    expect((await shop.owner.call(api.audit.list, { category: 'refunds' })).items).toMatchObject([
      { userName: 'staff', action: 'wrote off £0.20 on order #1001.', note: reason },
    ]);
  });

  test('the mailed credit note says that the amount is no longer owed, not that it was refunded', async () => {
    const mail = (await listMailTo(shop.customer.email)).find(({ subject }) =>
      subject.startsWith('Credit note'),
    );
    expect(mail?.text).toContain('Total no longer owed: £0.20');
    expect(mail?.text).not.toMatch(/refund/i);
  });

  test('revenue falls by the amount, which is not counted as a refund', async () => {
    expect(await getTodayTotals()).toMatchObject({ revenue: 1980, refunded: 0 });
  });

  test('rebuilt rollups have the same totals', async () => {
    const expectedTotals = await getTodayTotals();
    await query('delete from rollup_states where store_id = $1', shop.store.id);
    expect(await getTodayTotals()).toEqual(expectedTotals);
  });

  test("the accountant's export balances with nothing owed", async () => {
    expect(await exportAccountRows(shop, site.clock.now())).toMatchObject([
      { Entry: 'Sales', Gross: '20.00' },
      { Entry: 'Credit notes', Gross: '-0.20' },
      { Entry: 'Payments', Money: '19.80' },
    ]);
  });

  test('the orders export lists it apart from refunds', async () => {
    const response = await shop.owner.send(api.dataExports.orders, await getTodayRange());
    expect(parse(await response.text(), { bom: true, columns: true })).toMatchObject([
      { Refunded: '0.00', 'Written off': '0.20' },
    ]);
  });
});
