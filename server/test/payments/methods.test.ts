import { api } from '@grocer/core/api';
import { creditWallet } from '@grocer/dev/fixtures/payments';
import { describe, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';

describe('wallet', () => {
  test('a total above the balance is refused, and nothing changes', async () => {
    const shop = await openPaymentShop();
    await creditWallet(shop.owner, shop.customer, 1999);
    await expect(shop.placeOrder('wallet')).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect([await shop.getBalance(), await shop.stockOf(shop.product)]).toEqual([1999, 100]);
    expect((await shop.owner.call(api.orders.list, {})).items).toEqual([]);
  });

  test('a checkout that is sent again makes one order and one payment', async () => {
    const shop = await openPaymentShop();
    await creditWallet(shop.owner, shop.customer, 5000);
    const args = shop.orderArgs([[await shop.addProduct({ price: 1200 }), 1]], {
      paymentMethodId: shop.methods.wallet,
    });
    const orders = await Promise.all(
      [1, 2, 3].map(() => shop.customer.call(api.checkout.placeOrder, args, { idempotencyKey: 'key' })),
    );
    expect(new Set(orders.map((order) => order.id)).size).toBe(1);
    expect(await shop.getBalance()).toBe(3800);
  });

  test('concurrent orders cannot overdraw it', async () => {
    const shop = await openPaymentShop();
    await creditWallet(shop.owner, shop.customer, 5000);
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => shop.placeOrder('wallet')));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
    expect(await shop.getBalance()).toBe(1000);
  });

  test('its history shows a cancelled order paid and refunded', async () => {
    const shop = await openPaymentShop();
    await shop.cancelOrder(await shop.placePaidOrder('wallet'));
    expect((await shop.customer.call(api.wallet.listEntries, {})).items).toMatchObject([
      { kind: 'refund', amount: 2000, balanceAfter: 5000 },
      { kind: 'spend', amount: -2000, balanceAfter: 3000 },
      { kind: 'topup', amount: 5000, balanceAfter: 5000 },
    ]);
  });

  test('a withdrawal cannot exceed the balance', async () => {
    const { owner, customer } = await openPaymentShop();
    await creditWallet(owner, customer, 500);
    const withdrawAmount = (amount) =>
      owner.call(api.wallet.withdraw, { userId: customer.id, amount, note: 'Paid out' });
    await expect(withdrawAmount(501)).rejects.toMatchObject({ code: 'insufficient_balance' });
    expect(await withdrawAmount(500)).toEqual({ balance: 0 });
  });

  test("the owner's search finds only this store's members", async () => {
    const [shop] = await Promise.all([openPaymentShop(), openPaymentShop()]);
    const { items } = await shop.owner.call(api.wallet.listMemberWallets, { q: 'CUSTOMER@' });
    expect(items).toMatchObject([{ id: shop.customer.id, balance: 0 }]);
  });
});

describe('cash', () => {
  test('a cancelled order has no cash due', async () => {
    const shop = await openPaymentShop();
    expect(await shop.cancelOrder(await shop.placeOrder('cod'))).toMatchObject({
      paymentState: 'failed',
      due: 0,
    });
  });

  test.each([
    [1800, { due: 200, toRepay: 0 }],
    [2500, { due: 0, toRepay: 500 }],
  ])(
    'collecting %d for a bill of 2000 lists the order as unsettled',
    async (cashCollected, expectedBalance) => {
      const shop = await openPaymentShop();
      await shop.placePaidOrder('cod');
      await shop.advanceTo(await shop.placeOrder('cod'), 'delivered', cashCollected);
      const { items } = await shop.staff.call(api.orders.list, { payment: 'unsettled' });
      expect(items).toMatchObject([{ paymentState: 'collected', ...expectedBalance }]);
    },
  );
});

describe('custom methods', () => {
  test('an order is pending until all of it is recorded as paid', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placeOrder('custom');
    const recordPayment = (amount) => shop.staff.call(api.payments.recordPayment, { orderId, amount });
    expect(await recordPayment(1500)).toMatchObject({ paymentState: 'pending', due: 500 });
    expect(await recordPayment(500)).toMatchObject({ paymentState: 'paid', due: 0 });
  });

  test('two people who mark an order paid at once record one payment', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placeOrder('custom');
    await Promise.allSettled(
      [shop.staff, shop.owner].map(({ call }) => call(api.payments.recordPayment, { orderId, amount: 2000 })),
    );
    expect(await shop.getOrder(orderId)).toMatchObject({ paid: 2000 });
  });

  test('a deleted method cannot be used', async () => {
    const shop = await openPaymentShop();
    await shop.owner.call(api.payments.deleteMethod, { methodId: shop.methods.custom });
    await expect(shop.placeOrder('custom')).rejects.toMatchObject({ code: 'payment_unavailable' });
  });

  test('a built-in method cannot be deleted', async () => {
    const { owner, methods } = await openPaymentShop();
    await expect(owner.call(api.payments.deleteMethod, { methodId: methods.cod })).rejects.toThrow(
      'only be switched off',
    );
  });
});

describe('limits', () => {
  test('a customer can have three unpaid card or custom orders, even if placed at once', async () => {
    const shop = await openPaymentShop();
    const kinds = ['card', 'custom', 'card', 'custom', 'card', 'custom'];
    const results = await Promise.all(
      kinds.map((kind) => shop.placeOrder(kind).catch((error) => error.code)),
    );
    expect(results.filter((result) => result === 'limit_reached')).toHaveLength(3);
  });

  test('card is refused for a slot beyond the life of a hold', async () => {
    const shop = await openPaymentShop();
    const lastSlot = (await shop.customer.call(api.delivery.listAvailableSlots, {})).items.at(-1);
    const args = shop.orderArgs([[shop.product, 1]], {
      paymentMethodId: shop.methods.card,
      slotId: lastSlot.slotId,
      slotDate: lastSlot.date,
    });
    await expect(shop.customer.call(api.checkout.placeOrder, args)).rejects.toThrow('next 6 days');
  });

  test.each(['recordPayment', 'recordRepayment', 'refund'])(
    'staff cannot call %s on their own order',
    async (name) => {
      const shop = await openPaymentShop();
      const order = await shop.staff.call(
        api.checkout.placeOrder,
        shop.orderArgs([[shop.product, 1]], { paymentMethodId: shop.methods.custom }),
      );
      await expect(
        shop.staff.call(api.payments[name], { orderId: order.id, amount: 1000, reason: 'Mine' }),
      ).rejects.toMatchObject({ code: 'forbidden' });
    },
  );
});

describe('refunds', () => {
  test.each(['card', 'wallet', 'cod', 'custom'])(
    'of 20 paid by %s, 19 and then 2 is refused',
    async (kind) => {
      const shop = await openPaymentShop();
      const orderId = await shop.placePaidOrder(kind);
      await shop.refundAmount(orderId, 1900);
      await expect(shop.refundAmount(orderId, 200)).rejects.toThrow('There is only £1.00 to refund.');
      expect(await shop.refundAmount(orderId, 100)).toMatchObject({
        paymentState: 'refunded',
        refunded: 2000,
      });
    },
  );

  test.each(['card', 'cod', 'custom'])('an unpaid %s order has nothing to refund', async (kind) => {
    const shop = await openPaymentShop();
    await expect(shop.refundAmount(await shop.placeOrder(kind), 1)).rejects.toThrow(
      'There is nothing to refund.',
    );
  });

  test.each(['cod', 'custom'])('a %s refund is to repay until staff confirm it', async (kind) => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder(kind);
    expect(await shop.refundAmount(orderId, 500)).toMatchObject({ toRepay: 500 });
    expect(await shop.staff.call(api.payments.recordRepayment, { orderId, amount: 500 })).toMatchObject({
      toRepay: 0,
    });
  });

  test('a customer who paid too little can get all of it back, and no more', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placeOrder('cod');
    await shop.advanceTo(orderId, 'delivered', 1500);
    await shop.refundAmount(orderId, 1500);
    expect(await shop.refundAmount(orderId, 500)).toMatchObject({ refunded: 2000, toRepay: 1500 });
  });

  test('a refund does not restock', async () => {
    const shop = await openPaymentShop();
    await shop.refundAmount(await shop.placePaidOrder('wallet'), 2000);
    expect(await shop.stockOf(shop.product)).toBe(98);
  });

  test('cancelling after a partial refund returns only the remainder', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('wallet');
    await shop.refundAmount(orderId, 700);
    expect(await shop.cancelOrder(orderId)).toMatchObject({ paymentState: 'refunded', refunded: 2000 });
    expect(await shop.getBalance()).toBe(5000);
  });

  test('a line can be refunded only up to its quantity', async () => {
    const shop = await openPaymentShop();
    const order = await shop.getOrder(await shop.placePaidOrder('wallet'));
    const refundQty = (qty) =>
      shop.staff.call(api.payments.refund, {
        orderId: order.id,
        lines: [{ itemId: order.items[0].id, qty }],
        reason: 'Torn',
      });
    expect(await refundQty(1)).toMatchObject({ refunded: 1000 });
    await expect(refundQty(2)).rejects.toThrow('Only 1 of Coffee can be refunded.');
  });
});
