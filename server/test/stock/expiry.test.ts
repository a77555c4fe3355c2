import { api } from '@grocer/core/api';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { site } from '../support/site';
import { createSecondBranch, getFutureDate, listLots, listMoves, receiveProduct } from '../support/stock';

const EARLY_DATE = getFutureDate(2);
const LATE_DATE = getFutureDate(9);

/** A shop with 10 of milk dated `EARLY_DATE` and 10 dated `LATE_DATE`. */
async function openShopWithLots() {
  const shop = await openShop(site);
  const milk = await shop.addProduct({ stock: 0, cost: 80 });
  await receiveProduct(shop, milk, 10, LATE_DATE);
  await receiveProduct(shop, milk, 10, EARLY_DATE);
  return { shop, milk };
}

async function getQuantitiesByDate(shop: Shop, branchId?: string) {
  return Object.fromEntries((await listLots(shop, branchId)).map(({ useBy, qty }) => [useBy, qty]));
}

test.for([
  { now: '2027-03-10T23:30:00-08:00', expectedStatus: 'expiring' },
  { now: '2027-03-11T00:30:00-08:00', expectedStatus: 'expired' },
])('use by 10 March is $expectedStatus at $now, store time', async ({ now, expectedStatus }) => {
  site.clock.set('2027-03-08T12:00:00Z');
  const shop = await openShop(site, { store: { timeZone: 'America/Los_Angeles' } });
  await receiveProduct(shop, await shop.addProduct(), 5, '2027-03-10');
  site.clock.set(now);
  expect(await listLots(shop)).toMatchObject([{ status: expectedStatus }]);
});

test('dates beyond the requested days are not listed', async () => {
  const { shop } = await openShopWithLots();
  expect((await shop.staff.call(api.stock.listExpiring, {})).items).toMatchObject([{ useBy: EARLY_DATE }]);
});

test('the earliest date is assumed to sell first', async () => {
  const { shop, milk } = await openShopWithLots();
  await shop.placeOrder([[milk, 12]]);
  expect(await getQuantitiesByDate(shop)).toEqual({ [LATE_DATE]: 8 });
});

test('a cancelled order returns to its lot', async () => {
  const { shop, milk } = await openShopWithLots();
  const order = await shop.placeOrder([[milk, 12]]);
  await shop.staff.call(api.orders.cancel, { orderId: order.id, reason: 'Duplicate' });
  expect(await getQuantitiesByDate(shop)).toEqual({ [EARLY_DATE]: 10, [LATE_DATE]: 10 });
});

test('undated goods in do not restore a sold-out lot', async () => {
  const { shop, milk } = await openShopWithLots();
  await shop.placeOrder([[milk, 12]]);
  await receiveProduct(shop, milk, 50);
  expect(await getQuantitiesByDate(shop)).toEqual({ [LATE_DATE]: 8 });
});

test('lines with the same product and date form one lot', async () => {
  const { shop, milk } = await openShopWithLots();
  const line = { productId: milk.id, qty: 2, useBy: EARLY_DATE };
  await shop.staff.call(api.stock.receive, { items: [line, line] });
  expect(await getQuantitiesByDate(shop)).toEqual({ [EARLY_DATE]: 14, [LATE_DATE]: 10 });
});

test('a past use-by date is refused', async () => {
  const { shop, milk } = await openShopWithLots();
  await expect(receiveProduct(shop, milk, 1, '2020-01-01')).rejects.toMatchObject({ field: 'items.0.useBy' });
  expect(await shop.stockOf(milk)).toBe(20);
});

test('waste from a lot reduces that lot, not the earliest', async () => {
  const { shop } = await openShopWithLots();
  const [, lateLot] = await listLots(shop);
  await shop.staff.call(api.stock.wasteLot, { lotId: lateLot.id, qty: 4 });
  expect(await getQuantitiesByDate(shop)).toEqual({ [EARLY_DATE]: 10, [LATE_DATE]: 6 });
});

test('two people wasting a whole lot record it once, at cost', async () => {
  const { shop, milk } = await openShopWithLots();
  const args = { lotId: (await listLots(shop))[0].id, qty: 10 };
  await Promise.allSettled([shop.staff, shop.owner].map(({ call }) => call(api.stock.wasteLot, args)));
  const moves = await listMoves(shop, milk);
  expect(moves.filter((move) => move.reason === 'waste')).toMatchObject([{ delta: -10, cost: 800 }]);
});

test('deleting a lot leaves stock unchanged', async () => {
  const { shop, milk } = await openShopWithLots();
  await shop.staff.call(api.stock.deleteLot, { lotId: (await listLots(shop))[0].id });
  expect(await getQuantitiesByDate(shop)).toEqual({ [LATE_DATE]: 10 });
  expect(await shop.stockOf(milk)).toBe(20);
});

test('a transfer carries the earliest remaining dates', async () => {
  const { shop, milk } = await openShopWithLots();
  await shop.placeOrder([[milk, 7]]);
  const toBranchId = await createSecondBranch(shop);
  const items = [{ productId: milk.id, qty: 5 }];
  await shop.staff.call(api.stock.transfer, { branchId: shop.branchId, toBranchId, items });
  expect(await getQuantitiesByDate(shop, toBranchId)).toEqual({ [EARLY_DATE]: 3, [LATE_DATE]: 2 });
  expect(await getQuantitiesByDate(shop)).toEqual({ [LATE_DATE]: 8 });
});
