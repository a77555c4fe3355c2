import { api } from '@grocer/core/api';
import { loadDemo } from '@grocer/dev/demo/load-demo';
import { loadOnce } from '@grocer/dev/demo/load-once';
import { demoEmail } from '@grocer/dev/demo/people';
import { signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { query, site } from '../support/site';

const LOAD_TIMEOUT_MS = 240_000;
// One minute into a day, and before its first slot: the hardest time to have orders in every status.
const NOW = new Date('2027-03-29T00:01+01:00');
const { databaseUrl } = site.server.services.settings;

async function signInAs(role) {
  const user = await signIn(site, demoEmail(role));
  const { memberships } = await user.call(api.auth.getAccount, {});
  return user.at(memberships[0].storeId);
}

beforeAll(async () => {
  const interruptedLoad = loadOnce(databaseUrl, async () => {
    const shop = await openShop(site, { emailFor: demoEmail });
    await shop.placeOrder([[await shop.addProduct(), 1]]);
    throw new Error('Interrupted');
  });
  await expect(interruptedLoad).rejects.toThrow('Interrupted');
  // This server shares the database, and its sweeps must not expire the payments being replayed.
  site.clock.set('2000-01-01T00:00Z');
  await loadDemo(databaseUrl, NOW);
}, LOAD_TIMEOUT_MS);

beforeEach(() => site.clock.set(NOW));

test('the store of an interrupted load is replaced', async () => {
  expect(await query('select name from stores')).toEqual([{ name: "Hartley's Grocers" }]);
});

test('a completed load is not repeated', async () => {
  const expectedStores = await query('select id from stores');

  await loadDemo(databaseUrl, NOW);

  expect(await query('select id from stores')).toEqual(expectedStores);
});

test('today has orders in every status', async () => {
  const { todayByStatus } = await (await signInAs('staff')).call(api.dashboard.getOverview, {});

  expect(Object.keys(todayByStatus)).toEqual(
    expect.arrayContaining(['new', 'preparing', 'ready', 'out', 'delivered', 'cancelled']),
  );
});

test('the customer has an order on a run', async () => {
  const customer = await signInAs('customer');
  const [order] = (await customer.call(api.orders.list, { status: 'out' })).items;

  expect((await customer.call(api.tracking.getOrderTracking, { orderId: order.id })).run).not.toBeNull();
});

test('the rider has deliveries to start', async () => {
  const { run, stops } = await (await signInAs('rider')).call(api.riders.getDeliveries, {});

  expect(run).toBeNull();
  expect(stops.map(({ order }) => order.status)).toEqual(['ready', 'ready', 'ready']);
});
