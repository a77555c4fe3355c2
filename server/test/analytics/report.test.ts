import { api } from '@grocer/core/api';
import { expect, test } from 'vitest';
import { openSalesShop } from '../support/sales';
import { site } from '../support/site';

test('a store without orders reports zeros for every day', async () => {
  const { getReport } = await openSalesShop();

  expect(await getReport('2027-03-01', '2027-03-02')).toMatchObject({
    current: { revenue: 0, averageBasket: 0, customerCount: 0, wasteCost: 0 },
    salesByDay: [
      { date: '2027-03-01', revenue: 0 },
      { date: '2027-03-02', revenue: 0 },
    ],
    topProducts: [],
    busyHours: [],
  });
});

test('revenue counts only delivered orders', async () => {
  const { createOrder, getReport } = await openSalesShop();
  for (const status of ['new', 'out', 'cancelled', 'delivered'])
    await createOrder({ at: '2027-03-01T08:00Z', status });

  expect((await getReport('2027-03-01')).current).toMatchObject({ revenue: 400, deliveredCount: 1 });
});

test('a later refund reduces the revenue of the day of delivery', async () => {
  const { staff, createOrder, getReport } = await openSalesShop();
  const order = await createOrder({ at: '2027-03-01T08:00Z' });
  await getReport('2027-03-01');
  site.clock.set('2027-03-05T08:00Z');

  await staff.call(api.payments.refund, { orderId: order.id, amount: 150, reason: 'Damaged' });

  expect((await getReport('2027-03-01')).current).toMatchObject({
    revenue: 250,
    refunded: 150,
    deliveredCount: 1,
  });
});

test('a London sale at 2027-07-04T23:30Z belongs to 5 July', async () => {
  const { createOrder, getReport } = await openSalesShop();
  await createOrder({ at: '2027-07-04T23:30Z' });

  expect(await getReport('2027-07-04', '2027-07-05')).toMatchObject({
    salesByDay: [
      { date: '2027-07-04', revenue: 0 },
      { date: '2027-07-05', revenue: 400 },
    ],
    busyHours: [{ weekday: 1, hour: 0, orderCount: 1 }],
  });
});

test.each(['new', 'delivered'])(
  'busy hours follow the change to summer time for %s orders',
  async (status) => {
    const { createOrder, getReport } = await openSalesShop();
    await createOrder({ at: '2027-03-27T09:00Z', status });
    await createOrder({ at: '2027-03-28T08:00Z', status });

    expect((await getReport('2027-03-27', '2027-03-28')).busyHours).toEqual([
      { weekday: 0, hour: 9, orderCount: 1 },
      { weekday: 6, hour: 9, orderCount: 1 },
    ]);
  },
);

test('orders are counted by status on the day they were placed', async () => {
  const { createOrder, getReport } = await openSalesShop();
  for (const status of ['new', 'ready', 'cancelled', 'delivered', 'delivered']) {
    await createOrder({ placedAt: '2027-03-01T20:00Z', at: '2027-03-02T11:00Z', status });
  }

  expect((await getReport('2027-03-01')).ordersByStatus).toEqual({
    new: 1,
    ready: 1,
    cancelled: 1,
    delivered: 2,
  });
  expect((await getReport('2027-03-02')).ordersByStatus).toEqual({});
});

test('the previous period has the same length and ends the day before', async () => {
  const { createOrder, getReport } = await openSalesShop();
  for (const date of ['02-21', '02-22', '02-28', '03-01']) await createOrder({ at: `2027-${date}T11:00Z` });

  const { previous } = await getReport('2027-03-01', '2027-03-07');

  expect(previous).toMatchObject({ from: '2027-02-22', to: '2027-02-28', revenue: 800 });
});

test('a customer of another branch is returning, not new', async () => {
  const { addBranch, createOrder, getReport } = await openSalesShop();
  const branch = await addBranch();
  await createOrder({ at: '2027-02-10T11:00Z' });
  await createOrder({ at: '2027-03-01T11:00Z', branch });

  const { current } = await getReport('2027-03-01', '2027-03-01', branch.id);

  expect(current).toMatchObject({ customerCount: 1, newCustomerCount: 0, repeatCustomerCount: 0 });
});

test('the top product is found even if it is never among the best sellers of one day', async () => {
  const { addProduct, milk, createOrder, getReport } = await openSalesShop();
  for (const date of ['2027-03-01', '2027-03-02']) {
    const products = await Promise.all(Array.from({ length: 25 }, () => addProduct({ price: 150 })));
    await createOrder({ at: `${date}T11:00Z`, basket: [...products, milk].map((product) => [product, 1]) });
  }

  const { topProducts } = await getReport('2027-03-01', '2027-03-02');

  expect(topProducts).toHaveLength(10);
  expect(topProducts[0]).toMatchObject({ productId: milk.id, name: 'Milk', qty: 2, amount: 200 });
});

test("waste is valued at cost on the store's day, and waste without a cost is counted apart", async () => {
  const { staff, addProduct, milk, getReport } = await openSalesShop();
  const cheese = await addProduct({ price: 400, cost: 250 });
  site.clock.set('2027-07-04T23:30Z');
  await staff.call(api.stock.recordWaste, {
    items: [cheese, milk].map(({ id }) => ({ productId: id, qty: 3 })),
  });

  expect(await getReport('2027-07-05')).toMatchObject({
    current: { wasteCost: 750, uncostedWasteCount: 1 },
    previous: { wasteCost: 0, uncostedWasteCount: 0 },
  });
});

test.each([
  ['2027-03-02', '2027-03-01', "The last day can't be before the first."],
  ['2020-01-01', '2027-03-01', 'Choose two years or less.'],
  ['2027-02-30', '2027-03-01', 'Enter a date as YYYY-MM-DD.'],
])('the range from %s to %s is refused', async (from, to, expectedMessage) => {
  const { getReport } = await openSalesShop();

  await expect(getReport(from, to)).rejects.toThrow(expectedMessage);
});

test('concurrent reports and sweeps count each order once', async () => {
  const { createOrder, getReport } = await openSalesShop();
  const deliverAndReport = async () => {
    await createOrder({ at: '2027-03-01T08:00Z' });
    await Promise.all([getReport('2027-03-01'), site.server.catchUp()]);
  };

  await Promise.all(Array.from({ length: 5 }, deliverAndReport));

  expect((await getReport('2027-03-01')).current).toMatchObject({ revenue: 2000, deliveredCount: 5 });
});

test("past sales move to the new days when the store's time zone changes", async () => {
  const { owner, createOrder, getReport } = await openSalesShop();
  await createOrder({ at: '2027-07-04T23:30Z' });
  await getReport('2027-07-05');
  await createOrder({ at: '2027-07-04T23:40Z' });

  await owner.call(api.stores.update, { timeZone: 'America/New_York' });

  const { salesByDay } = await getReport('2027-07-04', '2027-07-05');
  expect(salesByDay.map(({ revenue }) => revenue)).toEqual([800, 0]);
});
