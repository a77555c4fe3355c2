import { api } from '@grocer/core/api';
import { DAY } from '@grocer/core/clock';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

const listReceipts = async (shop, orderId) =>
  (await shop.customer.call(api.receipts.list, { orderId })).items;

async function exportRows(shop, from, to) {
  const response = await shop.owner.send(api.billing.exportAccounts, { from, to });
  return parse(await response.text(), { bom: true, from: 2 });
}

describe('receipts', () => {
  test('an order gets its receipt on delivery', async () => {
    const shop = await openPaymentShop({ zone: { fee: 300 } });
    const orderId = await shop.placeOrder('cod');
    await shop.advanceTo(orderId, 'out');
    expect(await listReceipts(shop, orderId)).toEqual([]);

    await shop.advanceTo(orderId, 'delivered');
    expect(await listReceipts(shop, orderId)).toMatchObject([
      { kind: 'receipt', number: 1, total: 2300, lines: [{ name: 'Coffee', qty: 2 }, { name: 'Delivery' }] },
    ]);
  });

  test('numbers have no gaps when requests run at once and repeats roll back', async () => {
    const shop = await openPaymentShop();
    const orderIds = await Promise.all([1, 2, 3, 4].map(() => shop.placePaidOrder('cod')));
    await Promise.all(
      [...orderIds, ...orderIds].map((orderId) =>
        shop.staff.call(
          api.payments.refund,
          { orderId, amount: 100, reason: 'Late' },
          { idempotencyKey: orderId },
        ),
      ),
    );
    await shop.refundAmount(orderIds[0], 100);

    const receipts = (await Promise.all(orderIds.map((orderId) => listReceipts(shop, orderId)))).flat();
    const getNumbers = (kind) =>
      receipts
        .filter((receipt) => receipt.kind === kind)
        .map(({ number }) => number)
        .sort((a, b) => a - b);
    expect([getNumbers('receipt'), getNumbers('credit_note')]).toEqual([
      [1, 2, 3, 4],
      [1, 2, 3, 4, 5],
    ]);
  });

  test('a credit note for a line carries its reason and its share of the tax', async () => {
    const shop = await openPaymentShop();
    await shop.owner.call(api.billing.updateSettings, { pricesIncludeTax: false, defaultTaxRate: 7 });
    const { id: orderId, items } = await shop.getOrder(await shop.placePaidOrder('cod'));
    await shop.staff.call(api.payments.refund, {
      orderId,
      lines: [{ itemId: items[0].id, qty: 1 }],
      reason: 'Torn',
    });
    expect((await listReceipts(shop, orderId))[1]).toMatchObject({
      reason: 'Torn',
      lines: [{ qty: 1, tax: 70, total: 1070 }],
    });
  });

  test('the receipt is mailed to the customer', async () => {
    const shop = await openPaymentShop();
    await shop.placePaidOrder('cod');
    await site.server.catchUp();
    expect(site.mailbox.received).toContainEqual(
      expect.objectContaining({
        to: shop.customer.email,
        subject: 'Receipt R-000001 for order #1001',
        text: expect.stringContaining('Total: £20.00'),
      }),
    );
  });

  test('a receipt that is more than a day old is not mailed', async () => {
    const shop = await openPaymentShop();
    await shop.placePaidOrder('cod');
    site.clock.advance(2 * DAY);
    await site.server.catchUp();
    expect(site.mailbox.received).not.toContainEqual(
      expect.objectContaining({ to: shop.customer.email, subject: 'Receipt R-000001 for order #1001' }),
    );
  });

  test('the printable page escapes what users typed', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('cod', [[await shop.addProduct({ name: '<b>Tea</b>' }), 1]]);
    const [receipt] = await listReceipts(shop, orderId);
    const response = await shop.customer.send(api.receipts.print, { orderId, receiptId: receipt.id });
    expect(await response.text()).toContain('1 × &lt;b&gt;Tea&lt;/b&gt;');
  });

  test("an order's rider cannot read its receipt", async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placeOrder('cod');
    await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
    await expect(shop.rider.call(api.receipts.list, { orderId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe("the accountant's export", () => {
  test("lists a sale by tax rate on the store's day", async () => {
    site.clock.set('2027-07-04T23:30Z');
    const shop = await openPaymentShop();
    const wine = await shop.addProduct({ price: 600, taxRate: 20 });
    await shop.placePaidOrder('cod', [
      [shop.product, 1],
      [wine, 1],
    ]);

    expect(await exportRows(shop, '2027-07-04', '2027-07-04')).toEqual([]);
    expect(await exportRows(shop, '2027-07-05', '2027-07-05')).toEqual([
      ['2027-07-05', 'Cash on delivery', 'Sales', '0', '10.00', '0.00', '10.00', '', 'GBP'],
      ['2027-07-05', 'Cash on delivery', 'Sales', '20', '5.00', '1.00', '6.00', '', 'GBP'],
      ['2027-07-05', 'Cash on delivery', 'Payments', '', '', '', '', '16.00', 'GBP'],
    ]);
  });

  test('balances an order that is paid one day and delivered the next', async () => {
    site.clock.set('2027-07-06T12:00Z');
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('custom');
    site.clock.advance(DAY);
    await shop.advanceTo(orderId, 'delivered');

    expect(await exportRows(shop, '2027-07-06', '2027-07-07')).toEqual([
      ['2027-07-06', 'Bank transfer', 'Payments', '', '', '', '', '20.00', 'GBP'],
      ['2027-07-06', 'Bank transfer', 'Change in prepaid and owed', '', '', '', '20.00', '', 'GBP'],
      ['2027-07-07', 'Bank transfer', 'Sales', '0', '20.00', '0.00', '20.00', '', 'GBP'],
      ['2027-07-07', 'Bank transfer', 'Change in prepaid and owed', '', '', '', '-20.00', '', 'GBP'],
    ]);
  });

  test("escapes a method's name that would run as a formula", async () => {
    site.clock.set('2027-07-08T12:00Z');
    const shop = await openPaymentShop();
    await shop.owner.call(api.payments.updateMethod, { methodId: shop.methods.custom, label: '=1+1' });
    await shop.placePaidOrder('custom');
    expect((await exportRows(shop, '2027-07-08', '2027-07-08'))[0][1]).toBe("'=1+1");
  });
});
