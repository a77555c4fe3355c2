import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { FAR_AWAY, SHOP, squareAround } from '@grocer/dev/fixtures/places';
import { expect, test } from 'vitest';
import { openSalesShop } from '../support/sales';
import { site } from '../support/site';

function getOverviewAt({ staff }, instant, branchId?) {
  site.clock.set(instant);
  return staff.call(api.dashboard.getOverview, { branchId });
}

async function createEmptyStore() {
  const user = await signIn(site);
  const store = await user.call(api.stores.create, {
    name: 'Corner Grocer',
    currency: 'GBP',
    timeZone: 'Europe/London',
    branch: { name: 'High Street', ...SHOP },
  });
  return { store, owner: user.at(store.id) };
}

test("today's orders are those whose slot is today", async () => {
  const shop = await openSalesShop();
  for (const status of ['new', 'ready', 'ready', 'delivered', 'cancelled']) {
    await shop.createOrder({ at: '2027-03-01T08:00Z', status });
  }
  await shop.createOrder({ at: '2027-03-01T09:45Z', status: 'new' });

  const overview = await getOverviewAt(shop, '2027-03-01T09:50Z');

  expect(overview.todayByStatus).toEqual({ new: 1, ready: 2, delivered: 1, cancelled: 1 });
  expect(overview).toMatchObject({ newCount: 2, openTotal: 1200, revenue: 400 });
});

test('a London sale at 2027-07-04T23:30Z is in the revenue of 5 July', async () => {
  const shop = await openSalesShop();
  await shop.createOrder({ at: '2027-07-04T22:30Z' });
  await shop.createOrder({ at: '2027-07-04T23:30Z' });

  expect(await getOverviewAt(shop, '2027-07-04T23:45Z')).toMatchObject({ date: '2027-07-05', revenue: 400 });
});

test("last week's revenue stops at the same local time of day", async () => {
  const shop = await openSalesShop();
  await shop.createOrder({ at: '2027-03-22T11:30Z' });
  await shop.createOrder({ at: '2027-03-22T12:30Z' });

  expect(await getOverviewAt(shop, '2027-03-29T12:00+01:00')).toMatchObject({ lastWeekRevenue: 400 });
});

test.each([
  ['09:59', {}],
  ['10:01', { preparing: 1 }],
  ['12:01', { preparing: 1, out: 1 }],
])('late orders of the 10:00 to 12:00 slot at %s', async (time, expectedCounts) => {
  const shop = await openSalesShop();
  for (const status of ['preparing', 'out', 'delivered'])
    await shop.createOrder({ at: '2027-03-01T08:00Z', status });

  expect((await getOverviewAt(shop, `2027-03-01T${time}Z`)).lateByStatus).toEqual(expectedCounts);
});

test('the overview can be limited to one branch', async () => {
  const shop = await openSalesShop();
  const branch = await shop.addBranch();
  await shop.createOrder({ at: '2027-03-01T08:00Z' });
  await shop.createOrder({ at: '2027-03-01T08:00Z', branch, basket: [[shop.milk, 5]] });

  expect(await getOverviewAt(shop, '2027-03-01T09:00Z', branch.id)).toMatchObject({
    revenue: 800,
    todayByStatus: { delivered: 1 },
  });
});

test('the low-stock count equals the length of the low-stock list', async () => {
  const { staff, addProduct, types, branchId } = await openSalesShop();
  await addProduct({ stock: 6, lowStock: 5 });
  await addProduct({ stock: 5, lowStock: 5 });
  await addProduct({ stock: 0, active: false });
  const soldOut = await addProduct({ stock: 0 });
  await addProduct({ typeId: types.bundle, bundleItems: [{ productId: soldOut.id, qty: 1 }] });

  const alerts = await staff.call(api.dashboard.listStockAlerts, {});
  const list = await staff.call(api.catalog.listProducts, { stockStatus: 'low', state: 'active' });

  expect(alerts.items).toMatchObject([{ branchId, lowCount: 3, outCount: 2 }]);
  expect(list.items).toHaveLength(3);
});

test('a new store still needs a product, a zone and a slot', async () => {
  const { owner } = await createEmptyStore();

  const { items } = await owner.call(api.dashboard.getSetupProgress, {});

  expect(items[0]).toMatchObject({
    hasProduct: false,
    hasProductInStock: false,
    hasZone: false,
    hasSlot: false,
    isOpen: true,
    hasPaymentMethod: true,
    billingConfirmed: false,
    hasOrder: false,
  });
});

test('saving the tax settings unchanged confirms them', async () => {
  const { owner, store } = await createEmptyStore();

  await owner.call(api.billing.updateSettings, store.billing);

  const { items } = await owner.call(api.dashboard.getSetupProgress, {});
  expect(items[0].billingConfirmed).toBe(true);
});

test('a slot at one branch does not complete the set-up of another', async () => {
  const { owner, store } = await createEmptyStore();
  const north = await owner.call(api.stores.createBranch, { name: 'North', ...FAR_AWAY });
  const zone = { name: 'Town', polygon: squareAround(SHOP), fee: 0, minOrder: 0 };
  await owner.call(api.delivery.createZone, { ...zone, branchId: store.branches[0].id });
  await owner.call(api.delivery.createSlot, {
    weekday: 1,
    start: '10:00',
    end: '12:00',
    capacity: 5,
    branchId: north.id,
  });

  expect((await owner.call(api.dashboard.getSetupProgress, {})).items).toMatchObject([
    { branchId: store.branches[0].id, hasZone: true, hasSlot: false },
    { branchId: north.id, hasZone: false, hasSlot: true },
  ]);
});

test('the set-up is complete once the store has taken an order', async () => {
  const { owner, createOrder } = await openSalesShop();
  await createOrder({ at: '2027-03-01T08:00Z', status: 'new' });

  expect((await owner.call(api.dashboard.getSetupProgress, {})).items).toMatchObject([
    { hasProductInStock: true, hasZone: true, hasSlot: true, hasOrder: true },
  ]);
});

test('order counts include open, queued and rolled-up orders once each', async () => {
  const { staff, branchId, addBranch, createOrder, getReport } = await openSalesShop();
  const at = '2027-03-01T08:00Z';
  await createOrder({ at, branch: await addBranch() });
  await createOrder({ at });
  await getReport('2027-03-01');
  for (const status of ['delivered', 'cancelled', 'new']) await createOrder({ at, status });

  expect(await staff.call(api.orders.count, {})).toEqual({ new: 1, delivered: 3, cancelled: 1 });
  expect(await staff.call(api.orders.count, { branchId })).toEqual({ new: 1, delivered: 2, cancelled: 1 });
});
