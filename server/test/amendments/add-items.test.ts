import { api } from '@grocer/core/api';
import { MINUTE } from '@grocer/core/clock';
import { describe, expect, test } from 'vitest';
import { advanceClock, captureExpiringHolds, openPaymentShop } from '../support/payments';
import { site } from '../support/site';

/** An order for 20.00 plus a fee of 3.00, which fills its slot, and an `addition` of two loaves at 1.50. */
async function openShopWithOrder(kind, breadFields = {}) {
  const shop = await openPaymentShop({ zone: { fee: 300 }, slotCapacity: 1 });
  const bread = await shop.addProduct({ name: 'Bread', price: 150, stock: 5, ...breadFields });
  const orderId = await (kind === 'cod' ? shop.placeOrder(kind) : shop.placePaidOrder(kind));
  const addition = { orderId, items: [{ productId: bread.id, qty: 2 }] };
  const addItems = (fields = {}, options = {}) =>
    shop.customer.call(api.amendments.addItems, { ...addition, ...fields }, options);
  return { shop, bread, orderId, addition, addItems };
}

describe('added items', () => {
  test('join the order with no second fee, although its slot is full', async () => {
    const { addItems } = await openShopWithOrder('cod');
    expect(await addItems()).toMatchObject({
      fee: 300,
      total: 2600,
      estimatedTotal: 2600,
      due: 2600,
      items: [{ name: 'Coffee' }, { name: 'Bread', qty: 2 }],
    });
  });

  test('leave the earlier lines at their checkout price', async () => {
    const { shop, addItems } = await openShopWithOrder('cod');
    await shop.owner.call(api.catalog.updateProduct, { productId: shop.product.id, price: 1200 });

    const order = await addItems({ items: [{ productId: shop.product.id, qty: 1 }] });
    expect(order.items).toMatchObject([
      { price: 1000, qty: 2 },
      { price: 1200, qty: 1 },
    ]);
  });

  test('are refused whole when stock is short', async () => {
    const { shop, orderId, addItems } = await openShopWithOrder('cod', { stock: 1 });
    await expect(addItems()).rejects.toThrow('Only 1 left');
    expect(await shop.getOrder(orderId)).toMatchObject({ total: 2300, items: [{ name: 'Coffee' }] });
  });

  test('are refused when the total differs from the quote', async () => {
    const { shop, bread, addition, addItems } = await openShopWithOrder('cod');
    const { total } = await shop.customer.call(api.amendments.quoteAddition, addition);
    await shop.owner.call(api.catalog.updateProduct, { productId: bread.id, price: 175 });

    await expect(addItems({ expectedTotal: total })).rejects.toMatchObject({ code: 'total_changed' });
  });

  test('take stock once when the request is repeated', async () => {
    const { shop, bread, addItems } = await openShopWithOrder('cod');
    await Promise.all([1, 2].map(() => addItems({}, { idempotencyKey: 'same-addition' })));
    expect(await shop.stockOf(bread)).toBe(3);
  });

  test('are restocked when the order is cancelled', async () => {
    const { shop, bread, orderId, addItems } = await openShopWithOrder('cod');
    await addItems();
    await shop.cancelOrder(orderId);
    expect(await shop.stockOf(bread)).toBe(5);
  });

  test('are refused once an item is picked, even after the picker releases the order', async () => {
    const { shop, orderId, addition } = await openShopWithOrder('cod');
    const [item] = (await shop.getOrder(orderId)).items;
    await shop.staff.call(api.picking.pick, { orderId, itemId: item.id, qty: 2 });
    await shop.staff.call(api.picking.release, { orderId });

    await expect(shop.staff.call(api.amendments.addItems, addition)).rejects.toMatchObject({
      code: 'wrong_state',
    });
  });

  test('leave an earlier refund as it is', async () => {
    const { shop, orderId, addItems } = await openShopWithOrder('wallet');
    await shop.refundAmount(orderId, 100);
    expect(await addItems()).toMatchObject({ total: 2600, refunded: 100, paid: 2600, repaid: 100 });
  });

  test('are refused once the capture of an expiring hold has made the bill final', async () => {
    const { addItems } = await openShopWithOrder('card');
    await captureExpiringHolds();
    await expect(addItems()).rejects.toThrow('This order has been billed');
  });

  test('make a paid bank transfer owe the difference', async () => {
    const { addItems } = await openShopWithOrder('custom');
    expect(await addItems()).toMatchObject({ paymentState: 'pending', due: 300 });
  });
});

describe('a wallet', () => {
  test('pays for added items at once', async () => {
    const { shop, addItems } = await openShopWithOrder('wallet');
    expect(await addItems()).toMatchObject({ paid: 2600, due: 0 });
    expect(await shop.getBalance()).toBe(2400);
  });

  test('that does not cover them is unchanged', async () => {
    const { shop, addItems } = await openShopWithOrder('wallet', { price: 1351 });
    await expect(addItems()).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await shop.getBalance()).toBe(2700);
  });
});

describe('a card order', () => {
  async function startHoldIncrease() {
    const setup = await openShopWithOrder('card');
    const { shop, orderId, addition } = setup;
    const firstChargeId = await shop.getChargeId(orderId);
    const increase = await shop.customer.call(api.amendments.increaseHold, addition);
    return { ...setup, firstChargeId, increaseId: increase.id };
  }

  async function approveCharge(chargeId) {
    await site.gateway.approvePayment(chargeId);
    await site.server.catchUp();
  }

  const getGatewayStatus = async (chargeId) => (await site.gateway.getCharge(chargeId)).status;

  test('takes no items until the larger hold is approved', async () => {
    const { addItems } = await startHoldIncrease();
    await expect(addItems()).rejects.toMatchObject({ code: 'payment_unavailable' });
  });

  test('has its first hold voided when the larger one is approved', async () => {
    const { shop, orderId, firstChargeId, increaseId } = await startHoldIncrease();
    await approveCharge(increaseId);

    expect(await getGatewayStatus(firstChargeId)).toBe('cancelled');
    expect(await shop.getOrder(orderId)).toMatchObject({ status: 'new', paymentState: 'paid', held: 2600 });
  });

  test('is captured once, for everything', async () => {
    const { shop, orderId, increaseId, addItems } = await startHoldIncrease();
    await approveCharge(increaseId);
    await addItems();
    await shop.advanceTo(orderId, 'out');

    expect(await shop.getGatewayCharge(orderId)).toMatchObject({ status: 'captured', capturedAmount: 2600 });
  });

  test('keeps its first hold when the larger one is never approved', async () => {
    const { shop, orderId, increaseId } = await startHoldIncrease();
    await advanceClock(16 * MINUTE);

    expect(await getGatewayStatus(increaseId)).toBe('cancelled');
    expect(await shop.getOrder(orderId)).toMatchObject({ status: 'new', paymentState: 'paid', held: 2300 });
  });

  test.for<[string, (shop, orderId) => Promise<unknown>]>([
    ['was cancelled', (shop, orderId) => shop.cancelOrder(orderId)],
    ['left the shop', (shop, orderId) => shop.advanceTo(orderId, 'out')],
  ])('has a hold voided that is approved after it %s', async ([, closeOrder]) => {
    const { shop, orderId, increaseId } = await startHoldIncrease();
    await closeOrder(shop, orderId);
    await approveCharge(increaseId);

    expect(await getGatewayStatus(increaseId)).toBe('cancelled');
  });

  test('keeps its first hold when the gateway cannot start the larger one', async () => {
    const { shop, orderId, addition } = await openShopWithOrder('card');
    site.gateway.faults.unreachable = true;

    await expect(shop.customer.call(api.amendments.increaseHold, addition)).rejects.toMatchObject({
      code: 'payment_unavailable',
    });
    expect(await shop.getOrder(orderId)).toMatchObject({ status: 'new', held: 2300 });
  });

  test('cannot have its hold increased by staff', async () => {
    const { shop, addition } = await openShopWithOrder('card');
    await expect(shop.staff.call(api.amendments.increaseHold, addition)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
