import { api } from '@grocer/core/api';
import { beforeEach, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';

let shop: Awaited<ReturnType<typeof openPaymentShop>>;
let orderId: string;

const setLimit = (staffRefundLimit) => shop.owner.call(api.payments.setRefundLimit, { staffRefundLimit });

beforeEach(async () => {
  shop = await openPaymentShop();
  orderId = await shop.placePaidOrder('wallet');
  await setLimit(500);
});

test('staff can refund exactly the limit', async () => {
  expect(await shop.refundAmount(orderId, 500)).toMatchObject({ refunded: 500 });
});

test('a refund above the limit is refused and moves no money', async () => {
  await expect(shop.refundAmount(orderId, 501)).rejects.toMatchObject({ code: 'forbidden' });

  expect(await shop.getBalance()).toBe(3000);
});

test("an order's earlier refunds count towards the limit", async () => {
  await shop.refundAmount(orderId, 300);

  await expect(shop.refundAmount(orderId, 300)).rejects.toThrow('You can refund up to £2.00 on this order.');
});

test('concurrent refunds cannot exceed the limit together', async () => {
  await Promise.allSettled(Array.from({ length: 5 }, () => shop.refundAmount(orderId, 200)));

  expect(await shop.getOrder(orderId)).toMatchObject({ refunded: 400 });
});

test('the limit applies to a refund by line', async () => {
  const lines = [{ itemId: (await shop.getOrder(orderId)).items[0].id, qty: 1 }];

  const refund = shop.staff.call(api.payments.refund, { orderId, lines, reason: 'Damaged' });

  await expect(refund).rejects.toMatchObject({ code: 'forbidden' });
});

test('a limit of 0 leaves every refund to an owner', async () => {
  await setLimit(0);

  await expect(shop.refundAmount(orderId, 1)).rejects.toThrow('Only an owner can refund this order.');
});

test('an owner is not limited', async () => {
  const order = await shop.owner.call(api.payments.refund, { orderId, amount: 2000, reason: 'Late' });

  expect(order.refunded).toBe(2000);
});

test('removing the limit lets staff refund in full', async () => {
  await setLimit(null);

  expect(await shop.refundAmount(orderId, 2000)).toMatchObject({ refunded: 2000 });
});
