import { api } from '@grocer/core/api';
import { MINUTE } from '@grocer/core/clock';
import { signIn } from '@grocer/dev/fixtures/person';
import { SHOP } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { describe, expect, test } from 'vitest';
import { listen } from '../support/listen';
import { site } from '../support/site';

// 0.009 degrees of latitude is 1 km, which takes 4 minutes at the default 15 km/h.
const HALFWAY = { lat: SHOP.lat + 0.0045, lng: SHOP.lng };
const FIRST_DOOR = { lat: SHOP.lat + 0.009, lng: SHOP.lng };
const SECOND_DOOR = { lat: SHOP.lat + 0.018, lng: SHOP.lng };

/** The rider has two ready orders. `shop.customer` owns the second. */
async function openShopWithTwoStops() {
  const shop = await openShop(site);
  const firstCustomer = await joinAsCustomer(shop.store, await signIn(site));
  const firstOrder = await createReadyOrder(shop, { ...FIRST_DOOR, customer: firstCustomer });
  const order = await createReadyOrder(shop, SECOND_DOOR);
  return {
    ...shop,
    firstCustomer,
    firstOrder,
    order,
    startRun: (orderIds?) => shop.rider.call(api.riders.startRun, { orderIds }),
    moveRider: (position) => shop.rider.call(api.tracking.reportLocation, position),
    deliverFirstOrder: () =>
      shop.rider.call(api.orders.advance, {
        orderId: firstOrder.id,
        status: 'delivered',
        cashCollected: firstOrder.total,
      }),
    getProgress: async (person = shop.customer) =>
      (await person.call(api.tracking.getOrderTracking, { orderId: order.id })).run,
  };
}

/** The positions that `person`'s socket receives while `action` runs. */
async function collectPositions(shop, person, action) {
  const socket = await listen(site, shop.store.id, person);
  await action();
  // Events arrive in commit order, so this one marks the end of the action's events.
  await shop.owner.call(api.stores.update, { name: 'Renamed' });
  await expect.poll(() => socket.messages).toContainEqual({ type: 'changed', topic: 'store' });
  return socket.from('rider_locations').flatMap((event) => [event.old, event.new].filter(Boolean));
}

const getMinutesUntil = (instant) => Math.round((Date.parse(instant) - site.clock.now().getTime()) / MINUTE);

describe("a rider's position", () => {
  test('is refused outside a run', async () => {
    const shop = await openShopWithTwoStops();
    await expect(shop.moveRider(HALFWAY)).rejects.toThrow('only during a run');
  });

  test('is not given to the customer of an assigned order before the run starts', async () => {
    const shop = await openShopWithTwoStops();
    expect(await shop.getProgress()).toBeNull();
  });

  test('is not given to a customer whose order stayed in the shop', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun([shop.firstOrder.id]);

    expect(await collectPositions(shop, shop.customer, () => shop.moveRider(HALFWAY))).toEqual([]);
    expect(await shop.getProgress()).toBeNull();
  });

  test('reaches the customer of an order on the run', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();

    expect(await collectPositions(shop, shop.customer, () => shop.moveRider(HALFWAY))).toMatchObject([
      HALFWAY,
    ]);
    expect((await shop.getProgress()).location).toMatchObject(HALFWAY);
  });

  test("is withheld at another customer's door", async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();

    expect(await collectPositions(shop, shop.customer, () => shop.moveRider(FIRST_DOOR))).toEqual([]);
    expect(await shop.getProgress()).toMatchObject({ location: null, isAtAnotherDoor: true });
  });

  test('is still withheld at a door whose order was just delivered', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();
    await shop.moveRider(FIRST_DOOR);
    await shop.deliverFirstOrder();

    expect((await shop.getProgress()).location).toBeNull();
    expect(await collectPositions(shop, shop.customer, () => shop.moveRider(FIRST_DOOR))).toEqual([]);
  });

  test('that was withheld is not revealed by the next event', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();
    await shop.moveRider(FIRST_DOOR);

    expect(await collectPositions(shop, shop.customer, () => shop.moveRider(SECOND_DOOR))).toMatchObject([
      SECOND_DOOR,
    ]);
  });

  test('that was withheld is not revealed when the run ends', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();
    await shop.moveRider(FIRST_DOOR);

    expect(await collectPositions(shop, shop.customer, () => shop.rider.call(api.riders.endRun, {}))).toEqual(
      [],
    );
  });

  test('stops reaching a customer after their delivery', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();
    await shop.deliverFirstOrder();

    expect(await collectPositions(shop, shop.firstCustomer, () => shop.moveRider(HALFWAY))).toEqual([]);
  });

  test('reaches staff at every door', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();

    expect(await collectPositions(shop, shop.staff, () => shop.moveRider(FIRST_DOOR))).toMatchObject([
      FIRST_DOOR,
    ]);
    expect((await shop.staff.call(api.tracking.listActiveRiders, {})).items).toMatchObject([
      { riderId: shop.rider.id, location: FIRST_DOOR },
    ]);
  });
});

describe("a customer's expected time", () => {
  test('includes the ride and the stop ahead', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();

    const progress = await shop.getProgress();

    expect(progress).toMatchObject({ stopsAhead: 1, isEstimate: true });
    expect(getMinutesUntil(progress.expectedAt)).toBe(4 + 4 + 4);
  });

  test('follows the rider', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();
    await shop.moveRider(HALFWAY);

    expect(getMinutesUntil((await shop.getProgress()).expectedAt)).toBe(2 + 4 + 4);
  });

  test('counts from the last delivery when location is off', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();
    await shop.deliverFirstOrder();

    const progress = await shop.getProgress();

    expect([progress.stopsAhead, getMinutesUntil(progress.expectedAt)]).toEqual([0, 4]);
  });

  test('is never in the past', async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun([shop.order.id]);
    site.clock.advance(30 * MINUTE);

    expect(getMinutesUntil((await shop.getProgress()).expectedAt)).toBeCloseTo(0);
  });

  test("cannot be read for another customer's order", async () => {
    const shop = await openShopWithTwoStops();
    await shop.startRun();
    await expect(shop.getProgress(shop.firstCustomer)).rejects.toMatchObject({ code: 'not_found' });
  });
});

test('active riders are filtered by the branch whose orders they carry', async () => {
  const shop = await openShopWithTwoStops();
  const otherBranch = await shop.owner.call(api.stores.createBranch, { name: 'North', ...SHOP });
  await shop.startRun();
  const listRiders = async (branchId) =>
    (await shop.staff.call(api.tracking.listActiveRiders, { branchId })).items;

  expect(await listRiders(shop.branchId)).toMatchObject([{ riderId: shop.rider.id }]);
  expect(await listRiders(otherBranch.id)).toEqual([]);
});
