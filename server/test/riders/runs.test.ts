import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { SHOP } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { query, site } from '../support/site';

async function openShopWithRun(stopCount = 1) {
  const shop = await openShop(site);
  const orders = [];
  while (orders.length < stopCount) orders.push(await createReadyOrder(shop));
  await shop.rider.call(api.riders.startRun, {});
  return { ...shop, orders };
}

const getDeliveries = (rider) => rider.call(api.riders.getDeliveries, {});
const getStatuses = ({ stops }) => stops.map(({ order }) => [order.id, order.status]);
const deliverOrder = (person, order) =>
  person.call(api.orders.advance, { orderId: order.id, status: 'delivered', cashCollected: order.total });

describe('starting a run', () => {
  test('marks only the ready orders out', async () => {
    const shop = await openShop(site);
    const newOrder = await shop.placeOrder([[await shop.addProduct(), 1]]);
    await shop.staff.call(api.orders.assignRider, { orderId: newOrder.id, riderId: shop.rider.id });
    const readyOrder = await createReadyOrder(shop);

    const deliveries = await shop.rider.call(api.riders.startRun, {});

    expect(getStatuses(deliveries)).toEqual([
      [readyOrder.id, 'out'],
      [newOrder.id, 'new'],
    ]);
  });

  test("leaves other riders' orders in the shop", async () => {
    const shop = await openShop(site);
    await createReadyOrder(shop);
    const otherOrder = await createReadyOrder(shop, { rider: shop.staff });

    await shop.rider.call(api.riders.startRun, {});

    expect(getStatuses(await getDeliveries(shop.staff))).toEqual([[otherOrder.id, 'ready']]);
  });

  test('takes only the orders in orderIds', async () => {
    const shop = await openShop(site);
    const laterOrder = await createReadyOrder(shop);
    const selectedOrder = await createReadyOrder(shop);

    const deliveries = await shop.rider.call(api.riders.startRun, { orderIds: [selectedOrder.id] });

    expect(getStatuses(deliveries)).toEqual([
      [selectedOrder.id, 'out'],
      [laterOrder.id, 'ready'],
    ]);
  });

  test('takes orders that are being prepared when the store skips Ready', async () => {
    const shop = await openShop(site);
    await shop.owner.call(api.stores.update, { workflowSkipReady: true });
    const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]]);
    await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
    await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });

    expect(getStatuses(await shop.rider.call(api.riders.startRun, {}))).toEqual([[orderId, 'out']]);
  });

  test('is refused when no order is ready', async () => {
    const { rider } = await openShop(site);
    await expect(rider.call(api.riders.startRun, {})).rejects.toThrow('None of your orders is ready');
  });

  test('twice at once marks each order out once', async () => {
    const shop = await openShop(site);
    const order = await createReadyOrder(shop);

    await Promise.all([shop.rider.call(api.riders.startRun, {}), shop.rider.call(api.riders.startRun, {})]);

    const timeline = await shop.staff.call(api.orders.listTimeline, { orderId: order.id });
    expect(timeline.items.filter(({ kind, status }) => kind === 'status' && status === 'out')).toHaveLength(
      1,
    );
  });

  test('on a second device stops the first from reporting positions', async () => {
    const { store, rider } = await openShopWithRun();
    const secondDevice = (await signIn(site, rider.email)).at(store.id);

    await secondDevice.call(api.riders.startRun, { orderIds: [] });

    expect((await getDeliveries(rider)).run.isOnThisDevice).toBe(false);
    await expect(rider.call(api.tracking.reportLocation, SHOP)).rejects.toMatchObject({
      code: 'wrong_state',
    });
  });
});

describe('a run', () => {
  test('continues while a stop remains', async () => {
    const { rider, orders } = await openShopWithRun(2);
    await deliverOrder(rider, orders[0]);
    expect((await getDeliveries(rider)).run).not.toBeNull();
  });

  test('ends at the last stop', async () => {
    const { rider, orders } = await openShopWithRun();
    await deliverOrder(rider, orders[0]);
    expect(await getDeliveries(rider)).toEqual({ run: null, stops: [] });
  });

  test('ends when its last stops are delivered concurrently', async () => {
    const { rider, orders } = await openShopWithRun(4);
    await Promise.all(orders.map((order) => deliverOrder(rider, order)));
    expect((await getDeliveries(rider)).run).toBeNull();
  });

  test('ends at End run, and its orders stay out', async () => {
    const { rider } = await openShopWithRun();
    expect(await rider.call(api.riders.endRun, {})).toMatchObject({
      run: null,
      stops: [{ order: { status: 'out' } }],
    });
  });

  test('can be started again for orders that are still out', async () => {
    const { rider } = await openShopWithRun();
    await rider.call(api.riders.endRun, {});
    expect((await rider.call(api.riders.startRun, {})).run).toMatchObject({ isOnThisDevice: true });
  });

  test('ends at sign-out, and no position is kept', async () => {
    const { rider } = await openShopWithRun();
    await rider.call(api.tracking.reportLocation, SHOP);

    await rider.call(api.auth.signOut, {});

    expect(await query('select 1 from runs where rider_id = $1', rider.id)).toEqual([]);
  });

  test("survives a sign-out on the rider's other device", async () => {
    const { rider } = await openShopWithRun();
    await (await signIn(site, rider.email)).call(api.auth.signOut, {});
    expect((await getDeliveries(rider)).run).not.toBeNull();
  });
});

describe('moving a stop mid-run', () => {
  test('transfers it to the other rider, still out', async () => {
    const { owner, staff, rider, orders } = await openShopWithRun(2);

    await owner.call(api.orders.assignRider, { orderId: orders[0].id, riderId: staff.id });

    expect(getStatuses(await getDeliveries(rider))).toEqual([[orders[1].id, 'out']]);
    expect(getStatuses(await getDeliveries(staff))).toEqual([[orders[0].id, 'out']]);
  });

  test('ends the run that it leaves empty', async () => {
    const { owner, staff, rider, orders } = await openShopWithRun();
    await owner.call(api.orders.assignRider, { orderId: orders[0].id, riderId: staff.id });
    expect((await getDeliveries(rider)).run).toBeNull();
  });
});

describe('an assignment', () => {
  const isUnseen = async (person, order) =>
    (await person.call(api.tracking.getOrderTracking, { orderId: order.id })).isUnseen;

  test('is unseen until the rider marks it seen', async () => {
    const shop = await openShop(site);
    const order = await createReadyOrder(shop);
    expect(await isUnseen(shop.staff, order)).toBe(true);

    await shop.rider.call(api.riders.markSeen, { orderIds: [order.id] });

    expect(await isUnseen(shop.staff, order)).toBe(false);
  });

  test('is unseen again after moving to another rider', async () => {
    const { owner, staff, orders } = await openShopWithRun();
    await owner.call(api.orders.assignRider, { orderId: orders[0].id, riderId: staff.id });
    expect(await isUnseen(owner, orders[0])).toBe(true);
  });

  test('cannot be marked seen by someone else', async () => {
    const shop = await openShop(site);
    const order = await createReadyOrder(shop);
    await expect(shop.staff.call(api.riders.markSeen, { orderIds: [order.id] })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

test("a rider's search does not reveal the name on a closed order", async () => {
  const shop = await openShop(site);
  const { id: orderId } = await createReadyOrder(shop, { contactName: 'Ada Lovelace' });
  await shop.staff.call(api.orders.cancel, { orderId, reason: 'Changed plans' });

  expect((await shop.rider.call(api.orders.list, { q: 'Ada' })).items).toEqual([]);
});
