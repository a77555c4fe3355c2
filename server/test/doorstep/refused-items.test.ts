import { api } from '@grocer/core/api';
import { createOutOrder, createReadyOrder } from '@grocer/dev/fixtures/runs';
import { expect, test } from 'vitest';
import { findViolations } from '../bookkeeping/invariants';
import { openDoorstepShop } from './doorstep-shop';

async function resolveFirstItem(shop, outcome) {
  const [{ id: refusedItemId }] = (await shop.listPendingReturns()).refusedItems;
  return shop.staff.call(api.doorstep.resolveRefusedItem, { refusedItemId, outcome });
}

const getRefuseArgs = ({ id, items }) => ({
  orderId: id,
  lines: [{ itemId: items[0].id, qty: 1 }],
  reason: 'Damaged',
});

test('a refused item lowers the cash to collect', async () => {
  const shop = await openDoorstepShop('cod');

  expect(await shop.refuseItems([shop.milk, 1])).toMatchObject({ total: 2540, due: 2540, fee: 300 });
});

test('a refused item is refunded to the card', async () => {
  const shop = await openDoorstepShop('card');

  await shop.refuseItems([shop.milk, 1]);

  expect(await shop.getGatewayCharge(shop.orderId)).toMatchObject({
    capturedAmount: 2660,
    refunds: [{ amount: 120 }],
  });
  expect(await findViolations(shop.store.id)).toEqual([]);
});

test('a refused item is refunded to the wallet', async () => {
  const shop = await openDoorstepShop('wallet');

  await shop.refuseItems([shop.milk, 1]);

  expect(await shop.getBalance()).toBe(5000 - 2540);
});

test('a refused item waits for staff, and is not on sale meanwhile', async () => {
  const shop = await openDoorstepShop();

  await shop.refuseItems([shop.milk, 2]);

  expect((await shop.listPendingReturns()).refusedItems).toMatchObject([
    { name: 'Milk', qty: 2, reason: 'Damaged' },
  ]);
  expect((await shop.getOverview()).refusedItemCount).toBe(1);
  expect(await shop.stockOf(shop.milk)).toBe(97);
});

test('restocking it from two devices at once restocks it once', async () => {
  const shop = await openDoorstepShop();
  await shop.refuseItems([shop.milk, 2]);

  await Promise.allSettled([resolveFirstItem(shop, 'restocked'), resolveFirstItem(shop, 'restocked')]);

  expect(await shop.stockOf(shop.milk)).toBe(99);
  expect((await shop.listPendingReturns()).refusedItems).toEqual([]);
});

test('wasting it leaves the stock alone and reports its cost', async () => {
  const shop = await openDoorstepShop();
  await shop.refuseItems([shop.milk, 2]);

  await resolveFirstItem(shop, 'wasted');

  expect(await shop.stockOf(shop.milk)).toBe(97);
  expect((await shop.getTodayTotals()).wasteCost).toBe(160);
});

test('a refused bundle restocks its components', async () => {
  const shop = await openDoorstepShop();
  const eggs = await shop.addProduct({ name: 'Eggs' });
  const bundle = await shop.addProduct({
    typeId: shop.types.bundle,
    bundleItems: [{ productId: eggs.id, qty: 6 }],
  });
  const order = await createOutOrder(shop, { items: [{ productId: bundle.id, qty: 2 }] });
  await shop.rider.call(api.doorstep.refuseItems, getRefuseArgs(order));

  await resolveFirstItem(shop, 'restocked');

  expect(await shop.stockOf(eggs)).toBe(94);
});

test('a refused line does not count as supplied in full', async () => {
  const shop = await openDoorstepShop();
  await shop.refuseItems([shop.milk, 1]);

  await shop.advanceTo(shop.orderId, 'delivered');

  expect(await shop.getTodayTotals()).toMatchObject({ lineCount: 2, fullLineCount: 1 });
});

test.for([
  { name: 'more than was supplied', getLines: ({ milk }) => [[milk, 4]] },
  { name: 'a fraction of a counted item', getLines: ({ milk }) => [[milk, 0.5]] },
  {
    name: 'one item twice',
    getLines: ({ milk }) => [
      [milk, 1],
      [milk, 1],
    ],
  },
  {
    name: 'the whole order',
    getLines: ({ milk, coffee }) => [
      [milk, 3],
      [coffee, 2],
    ],
  },
])('refusing $name is rejected and changes nothing', async ({ getLines }) => {
  const shop = await openDoorstepShop('wallet');
  const expectedOrder = await shop.getOrder(shop.orderId);

  await expect(shop.refuseItems(...getLines(shop))).rejects.toMatchObject({ code: 'invalid_input' });

  expect(await shop.getOrder(shop.orderId)).toEqual(expectedOrder);
});

test('nothing can be refused before the order is out', async () => {
  const shop = await openDoorstepShop();
  const order = await createReadyOrder(shop);

  await expect(shop.rider.call(api.doorstep.refuseItems, getRefuseArgs(order))).rejects.toMatchObject({
    code: 'wrong_state',
  });
});

test('a rider cannot lower the bill of an order that they placed', async () => {
  const shop = await openDoorstepShop();
  const order = await createOutOrder(shop, { customer: shop.rider });

  await expect(shop.rider.call(api.doorstep.refuseItems, getRefuseArgs(order))).rejects.toMatchObject({
    code: 'forbidden',
  });
});
