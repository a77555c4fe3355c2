import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { expect, test } from 'vitest';
import { site } from '../support/site';

async function openCashShop() {
  const shop = await openShop(site, { zone: { fee: 0 } });
  const riderId = shop.rider.id;
  return {
    ...shop,
    riderId,
    async deliverOrder(total, cashCollected = total, actor = shop.rider) {
      const product = await shop.addProduct({ price: total });
      const { id: orderId } = await createReadyOrder(shop, { items: [{ productId: product.id, qty: 1 }] });
      await actor.call(api.orders.advance, { orderId, status: 'out' });
      return actor.call(api.orders.advance, { orderId, status: 'delivered', cashCollected });
    },
    setFloat: (float) => shop.staff.call(api.cashUp.setFloat, { riderId, float }),
    getCash: () => shop.staff.call(api.cashUp.getRiderCash, { riderId }),
    countCash: (expected, fields = {}) =>
      shop.staff.call(api.cashUp.create, { riderId, expected, counted: expected, ...fields }),
  };
}

test('float 20.00, collected 18.40 and 31.10, counted 67.50: expected 69.50 and 2.00 short', async () => {
  const shop = await openCashShop();
  await shop.setFloat(2000);
  await shop.deliverOrder(1840);
  await shop.deliverOrder(3110);

  const cashUp = await shop.countCash((await shop.getCash()).expected, { counted: 6750 });

  expect(cashUp).toMatchObject({
    float: 2000,
    collected: 4950,
    expected: 6950,
    counted: 6750,
    difference: -200,
    countedByName: shop.staff.name,
  });
});

test('the next cash-up covers only what came after the last', async () => {
  const shop = await openCashShop();
  await shop.setFloat(2000);
  await shop.deliverOrder(500);
  await shop.countCash(2500);

  await shop.deliverOrder(700);

  expect(await shop.getCash()).toMatchObject({ float: 0, expected: 700, collections: [{ amount: 700 }] });
});

test('a cash-up keeps the collections that it covered', async () => {
  const shop = await openCashShop();
  const order = await shop.deliverOrder(500);
  const { id: cashUpId } = await shop.countCash(500);
  await shop.deliverOrder(700);

  const { collections } = await shop.staff.call(api.cashUp.get, { cashUpId });

  expect(collections).toMatchObject([{ orderNumber: order.number, amount: 500 }]);
});

test("cash that staff enter on a rider's behalf is expected from the rider", async () => {
  const shop = await openCashShop();

  await shop.deliverOrder(500, 500, shop.staff);

  const { items } = await shop.staff.call(api.cashUp.listRiderCash, {});
  expect(items).toMatchObject([{ riderId: shop.riderId, expected: 500 }]);
});

test.for([
  { cashCollected: 800, endpoint: api.payments.recordPayment },
  { cashCollected: 1200, endpoint: api.payments.recordRepayment },
])('$cashCollected for a bill of 1000 is flagged until settled', async ({ cashCollected, endpoint }) => {
  const shop = await openCashShop();
  const order = await shop.deliverOrder(1000, cashCollected);
  const { id: cashUpId } = await shop.countCash(cashCollected);
  const getCollections = async () => (await shop.staff.call(api.cashUp.get, { cashUpId })).collections;
  expect(await getCollections()).toMatchObject([{ due: 1000, amount: cashCollected, isUnsettled: true }]);

  await shop.staff.call(endpoint, { orderId: order.id, amount: 200 });

  expect(await getCollections()).toMatchObject([{ amount: cashCollected, isUnsettled: false }]);
});

test('a count is refused, and changes nothing, if more cash was collected meanwhile', async () => {
  const shop = await openCashShop();
  await shop.setFloat(2000);
  await shop.deliverOrder(500);

  await expect(shop.countCash(2000)).rejects.toMatchObject({ code: 'total_changed' });

  expect((await shop.getCash()).expected).toBe(2500);
  expect((await shop.staff.call(api.cashUp.list, {})).items).toEqual([]);
});

test('of simultaneous counts of the same cash, one is recorded', async () => {
  const shop = await openCashShop();
  await shop.setFloat(2000);

  await Promise.allSettled([shop.countCash(2000), shop.countCash(2000), shop.countCash(2000)]);

  expect((await shop.staff.call(api.cashUp.list, {})).items).toHaveLength(1);
});

test.for([true, false])('shouldEndShift %s decides whether the shift ends', async (shouldEndShift) => {
  const shop = await openCashShop();
  await shop.staff.call(api.dispatch.startShift, { riderId: shop.riderId });

  await shop.countCash(0, { shouldEndShift });

  expect((await shop.getCash()).isOnShift).toBe(!shouldEndShift);
});

test('staff cannot count their own cash', async () => {
  const shop = await openCashShop();

  await expect(shop.countCash(0, { riderId: shop.staff.id })).rejects.toMatchObject({ code: 'forbidden' });
});

test("a rider cannot read a colleague's cash", async () => {
  const { rider, staff } = await openCashShop();

  const response = await rider.send(api.cashUp.getRiderCash, { riderId: staff.id });

  expect(response.status).toBe(404);
});

test('a customer cannot be given a float', async () => {
  const { staff, customer } = await openCashShop();

  const response = await staff.send(api.cashUp.setFloat, { riderId: customer.id, float: 2000 });

  expect(response.status).toBe(404);
});

test('the cash of a removed rider can still be counted', async () => {
  const shop = await openCashShop();
  await shop.deliverOrder(500);
  await shop.owner.call(api.team.removeMember, { userId: shop.riderId });

  const { items } = await shop.staff.call(api.cashUp.listRiderCash, {});

  expect(await shop.countCash(items[0].expected)).toMatchObject({ collected: 500 });
});
