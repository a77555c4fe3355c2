import { randomUUID } from 'node:crypto';
import { api } from '@grocer/core/api';
import { createCode } from '@grocer/dev/fixtures/offers';
import { signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { describe, expect, test } from 'vitest';
import { site } from '../support/site';

/** The code is SAVE10, and an order is one product of 10.00. */
async function openCodeShop(codeFields = {}) {
  const shop = await openShop(site);
  const [code, product] = await Promise.all([createCode(shop, codeFields), shop.addProduct({ price: 1000 })]);
  const getOrderArgs = (discountCode = 'SAVE10') => shop.orderArgs([[product, 1]], { discountCode });
  return {
    ...shop,
    code,
    product,
    getOrderArgs,
    orderWithCode: (discountCode?) => shop.customer.call(api.checkout.placeOrder, getOrderArgs(discountCode)),
    checkCode: (discountCode) => shop.customer.call(api.offers.checkCode, { discountCode }),
    getUseCount: async () => (await shop.owner.call(api.offers.listCodes, {})).items[0].useCount,
  };
}

/** Each order has its own product and slot, so that the code is the only row that they contend for. */
async function countSimultaneousOrders(shop, customers) {
  const slots = (await shop.owner.call(api.delivery.listAvailableSlots, {})).items.slice(1);
  const products = await Promise.all(customers.map(() => shop.addProduct()));
  const results = await Promise.allSettled(
    customers.map((customer, index) => {
      const fields = { discountCode: 'SAVE10', slotId: slots[index].slotId, slotDate: slots[index].date };
      return customer.call(api.checkout.placeOrder, shop.orderArgs([[products[index], 1]], fields));
    }),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

test('a code is accepted in any letter case and with spaces around it', async () => {
  const shop = await openCodeShop();
  expect(await shop.orderWithCode(' save10 ')).toMatchObject({ subtotal: 900, discountCode: 'SAVE10' });
});

test('a store cannot have the same code twice', async () => {
  const shop = await openCodeShop();
  await expect(createCode(shop, { code: 'save10' })).rejects.toMatchObject({
    code: 'duplicate',
    field: 'code',
  });
});

test("another store's code is unknown", async () => {
  const [shop] = await Promise.all([openCodeShop(), openCodeShop({ code: 'THEIRS' })]);
  await expect(shop.orderWithCode('THEIRS')).rejects.toThrow("We don't know that code.");
});

test.each([
  [{ endDate: '2020-01-02' }, 'That code has expired.'],
  [{ startDate: '2999-01-01' }, "We don't know that code."],
  [{ minSubtotal: 1250 }, 'Add £2.50 more to use that code.'],
])('an order with a code that has %j is refused', async (codeFields, expectedMessage) => {
  const shop = await openCodeShop(codeFields);
  await expect(shop.orderWithCode()).rejects.toThrow(expectedMessage);
});

describe('limits', () => {
  test('six customers at once for two uses make two orders', async () => {
    const shop = await openCodeShop({ maxUses: 2 });
    const customers = await Promise.all(
      Array.from({ length: 6 }, async () => joinAsCustomer(shop.store, await signIn(site))),
    );
    expect(await countSimultaneousOrders(shop, customers)).toBe(2);
    expect(await shop.getUseCount()).toBe(2);
  });

  test('six orders at once by a customer who may use it once make one order', async () => {
    const shop = await openCodeShop({ maxUsesPerCustomer: 1 });
    expect(await countSimultaneousOrders(shop, Array(6).fill(shop.customer))).toBe(1);
  });

  test('an order past the limit takes no stock', async () => {
    const shop = await openCodeShop({ maxUses: 1 });
    await shop.orderWithCode();
    await expect(shop.orderWithCode()).rejects.toThrow('That code has been used up.');
    expect(await shop.stockOf(shop.product)).toBe(99);
  });

  test('the customer is told before checkout that they have used it', async () => {
    const shop = await openCodeShop({ maxUsesPerCustomer: 1 });
    await shop.orderWithCode();
    await expect(shop.checkCode('SAVE10')).rejects.toThrow("You've already used that code.");
  });

  test('a cancelled order gives its use back', async () => {
    const shop = await openCodeShop({ maxUses: 1, maxUsesPerCustomer: 1 });
    const { id: orderId } = await shop.orderWithCode();
    await shop.customer.call(api.orders.cancel, { orderId, reason: 'Away' });
    expect((await shop.orderWithCode()).subtotal).toBe(900);
  });

  test('a returned order gives its use back', async () => {
    const { staff, rider, orderWithCode } = await openCodeShop({ maxUses: 1, maxUsesPerCustomer: 1 });
    const { id: orderId, items } = await orderWithCode();
    await staff.call(api.orders.assignRider, { orderId, riderId: rider.id });
    for (const status of ['preparing', 'ready', 'out'] as const)
      await staff.call(api.orders.advance, { orderId, status });
    await rider.call(api.doorstep.failAttempt, { orderId, reason: 'Nobody home' });
    const lines = [{ itemId: items[0].id, outcome: 'restocked' as const }];
    await staff.call(api.doorstep.returnOrder, { orderId, lines });
    expect((await orderWithCode()).subtotal).toBe(900);
  });

  test('a repeated request gets its order back and counts one use', async () => {
    const shop = await openCodeShop({ maxUses: 1 });
    const options = { idempotencyKey: randomUUID() };
    const order = await shop.customer.call(api.checkout.placeOrder, shop.getOrderArgs(), options);
    expect(await shop.customer.call(api.checkout.placeOrder, shop.getOrderArgs(), options)).toEqual(order);
    expect(await shop.getUseCount()).toBe(1);
  });

  test('a phone order counts towards the total', async () => {
    const shop = await openCodeShop();
    await shop.staff.call(api.checkout.placePhoneOrder, shop.getOrderArgs());
    expect(await shop.getUseCount()).toBe(1);
  });

  test('a phone order cannot use a code that is limited per customer', async () => {
    const shop = await openCodeShop({ maxUsesPerCustomer: 1 });
    await expect(shop.staff.call(api.checkout.placePhoneOrder, shop.getOrderArgs())).rejects.toThrow(
      'with an account',
    );
  });
});

test('an order can be cancelled after its code is deleted', async () => {
  const shop = await openCodeShop();
  const { id: orderId } = await shop.orderWithCode();
  await shop.owner.call(api.offers.deleteCode, { codeId: shop.code.id });
  expect((await shop.customer.call(api.orders.cancel, { orderId, reason: 'Away' })).status).toBe('cancelled');
});

describe('guessing', () => {
  test.each(['checkCode', 'orderWithCode'])(
    'after ten unknown codes, %s refuses even a real one',
    async (action) => {
      const shop = await openCodeShop();
      await Promise.allSettled(Array.from({ length: 10 }, (_, index) => shop[action](`GUESS${index}`)));
      await expect(shop[action]('SAVE10')).rejects.toMatchObject({ code: 'rate_limited' });
    },
  );

  test('checking a real code is not a guess, even many times at once', async () => {
    const shop = await openCodeShop();
    await Promise.all(Array.from({ length: 32 }, () => shop.checkCode('SAVE10')));
    expect(await shop.checkCode('SAVE10')).toEqual({
      code: 'SAVE10',
      deal: shop.code.deal,
      minSubtotal: null,
    });
  });
});
