import { api } from '@grocer/core/api';
import { after, MINUTE } from '@grocer/core/clock';
import { scheduleRun } from '@grocer/core/dispatch/draft';
import { SHOP } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { query, site } from '../support/site';

// 0.009 degrees of latitude is 1 km, which takes 4 minutes at the default 15 km/h.
const getPoint = (kmNorth) => ({ lat: SHOP.lat + 0.009 * kmNorth, lng: SHOP.lng });
const getIds = (orders) => orders.map((order) => order.id);

/** One unassigned ready order for each distance north of the shop. */
async function openShopWithOrders(...distancesKm) {
  const shop = await openShop(site);
  const orders = [];
  for (const km of distancesKm) orders.push(await createReadyOrder(shop, { ...getPoint(km), rider: null }));
  const slotKey = { slotId: shop.slot.slotId, slotStartsAt: shop.slot.startsAt };
  return {
    ...shop,
    orders,
    startShift: (person, loadLimit?) =>
      shop.owner.call(api.dispatch.startShift, { riderId: person.id, loadLimit }),
    draftRuns: (arrangement?) => shop.owner.call(api.dispatch.draftRuns, { ...slotKey, arrangement }),
    confirmRun: (runOrders, unplannedOrders = []) =>
      shop.owner.call(api.dispatch.confirmRuns, {
        runs: [{ riderId: shop.rider.id, orderIds: getIds(runOrders) }],
        unplannedOrderIds: getIds(unplannedOrders),
      }),
    getRiderOrderIds: async () =>
      (await shop.rider.call(api.riders.getDeliveries, {})).stops.map((stop) => stop.order.id),
    setMinutesLeft: (minutes) => site.clock.set(after(new Date(orders[0].slotEndsAt), -minutes * MINUTE)),
  };
}

describe('a shift', () => {
  test('starts with the load limit of the previous one', async () => {
    const shop = await openShopWithOrders();
    await shop.startShift(shop.rider, 9);
    await shop.owner.call(api.dispatch.endShift, { riderId: shop.rider.id });

    expect(await shop.startShift(shop.rider)).toMatchObject({ loadLimit: 9 });
  });

  test('started twice at once exists once', async () => {
    const { rider, startShift } = await openShopWithOrders();
    await Promise.all([startShift(rider), startShift(rider)]);
    expect(await query('select 1 from shifts where rider_id = $1', rider.id)).toHaveLength(1);
  });

  test('cannot be started for a customer', async () => {
    const { customer, startShift } = await openShopWithOrders();
    await expect(startShift(customer)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('that has ended gets no runs', async () => {
    const shop = await openShopWithOrders(1);
    await shop.startShift(shop.rider);
    await shop.owner.call(api.dispatch.endShift, { riderId: shop.rider.id });

    await expect(shop.draftRuns()).rejects.toThrow('Put a rider on shift at High Street first.');
  });
});

describe('planning runs', () => {
  test('gives neighbouring orders to the same rider', async () => {
    const shop = await openShopWithOrders(1, -1, 2, -2);
    await Promise.all([shop.startShift(shop.rider, 2), shop.startShift(shop.staff, 2)]);

    const { runs } = await shop.draftRuns();

    const directions = runs.map((run) =>
      run.orders.map(({ lat }) => (lat > SHOP.lat ? 'north' : 'south')).join(),
    );
    expect(new Set(directions)).toEqual(new Set(['north,north', 'south,south']));
  });

  test("lists the orders beyond the riders' load limits", async () => {
    const shop = await openShopWithOrders(0.5, 1, 2);
    await shop.startShift(shop.rider, 2);

    const { runs, unplanned } = await shop.draftRuns();

    expect([runs[0].orders.length, getIds(unplanned)]).toEqual([2, [shop.orders[2].id]]);
  });

  test('lists an order that nobody can reach within its slot', async () => {
    const shop = await openShopWithOrders(1, 2);
    await Promise.all([shop.startShift(shop.rider), shop.startShift(shop.staff)]);
    shop.setMinutesLeft(6);

    expect(getIds((await shop.draftRuns()).unplanned)).toEqual([shop.orders[1].id]);
  });

  test('finds the only sequence that is on time', async () => {
    const shop = await openShopWithOrders(2, 0.5, 1);
    await shop.startShift(shop.rider);
    shop.setMinutesLeft(17);

    const draft = await shop.draftRuns();

    const [far, near, middle] = shop.orders;
    expect(getIds(draft.runs[0].orders)).toEqual(getIds([near, middle, far]));
    expect(scheduleRun(draft, draft.runs[0]).at(-1).expectedAt <= far.slotEndsAt).toBe(true);
  });

  test('waits for a rider who is on a run to come back', async () => {
    const shop = await openShopWithOrders(2, 1);
    await shop.startShift(shop.rider);
    await shop.confirmRun([shop.orders[0]]);
    await shop.rider.call(api.riders.startRun, {});

    const { runs } = await shop.draftRuns();

    expect((Date.parse(runs[0].availableAt) - site.clock.now().getTime()) / MINUTE).toBeCloseTo(8 + 4 + 8, 0);
  });

  test("uses the store's riding speed, labelled as an estimate", async () => {
    const shop = await openShopWithOrders(1);
    await shop.startShift(shop.rider);
    await shop.owner.call(api.dispatch.updateRidingTimes, { ridingSpeedKmh: 30, stopMinutes: 2 });

    expect((await shop.draftRuns()).travelTimes).toEqual({
      seconds: [
        [0, 120],
        [120, 0],
      ],
      stopMinutes: 2,
      isEstimate: true,
    });
  });

  test('assigns nothing', async () => {
    const shop = await openShopWithOrders(1);
    await shop.startShift(shop.rider);
    await shop.draftRuns();
    expect(await shop.getRiderOrderIds()).toEqual([]);
  });

  test('by hand starts from the confirmed runs', async () => {
    const shop = await openShopWithOrders(0.5, 1, 2);
    const [near, middle, far] = shop.orders;
    await shop.startShift(shop.rider);
    await shop.confirmRun([far, near]);

    const { runs, unplanned } = await shop.draftRuns('current');

    expect([getIds(runs[0].orders), getIds(unplanned)]).toEqual([[far.id, near.id], [middle.id]]);
  });
});

describe('confirming runs', () => {
  test('gives the rider the stops in the confirmed order', async () => {
    const shop = await openShopWithOrders(0.5, 1, 2);
    await shop.confirmRun(shop.orders.toReversed());
    expect(await shop.getRiderOrderIds()).toEqual(getIds(shop.orders.toReversed()));
  });

  test('takes an unplanned order away from its rider', async () => {
    const shop = await openShopWithOrders(1, 2);
    await shop.confirmRun(shop.orders);

    await shop.confirmRun([shop.orders[0]], [shop.orders[1]]);

    expect(await shop.getRiderOrderIds()).toEqual([shop.orders[0].id]);
  });

  test('twice records one assignment', async () => {
    const shop = await openShopWithOrders(1);
    await Promise.all([shop.confirmRun(shop.orders), shop.confirmRun(shop.orders)]);

    const timeline = await shop.owner.call(api.orders.listTimeline, { orderId: shop.orders[0].id });
    expect(timeline.items.filter(({ kind }) => kind === 'assigned')).toHaveLength(1);
  });

  test('changes nothing if an order was cancelled meanwhile', async () => {
    const shop = await openShopWithOrders(1, 2);
    await shop.owner.call(api.orders.cancel, { orderId: shop.orders[1].id, reason: 'Away' });

    await expect(shop.confirmRun(shop.orders)).rejects.toThrow('Order #1002 is now cancelled.');
    expect(await shop.getRiderOrderIds()).toEqual([]);
  });

  test('refuses an order that appears twice', async () => {
    const shop = await openShopWithOrders(1);
    await expect(shop.confirmRun(shop.orders, shop.orders)).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

test('the slot list counts only open orders', async () => {
  const { owner, orders, slot } = await openShopWithOrders(1, 2);
  await owner.call(api.orders.cancel, { orderId: orders[0].id, reason: 'Away' });

  expect((await owner.call(api.dispatch.listSlots, {})).items).toMatchObject([
    { slotId: slot.slotId, orderCount: 1 },
  ]);
});
