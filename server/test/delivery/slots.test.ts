import { api } from '@grocer/core/api';
import { FAR_AWAY } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { beforeEach, describe, expect, test } from 'vitest';
import { site } from '../support/site';

// Each shop has a 10:00-12:00 slot every day, and `shop.slot` is Tuesday's.
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14'];
const UNAVAILABLE = { code: 'slot_unavailable' };

beforeEach(() => site.clock.set(`${MONDAY}T06:00:00Z`));

const listAvailable = async (shop) => (await shop.customer.call(api.delivery.listAvailableSlots, {})).items;
const listDates = async (shop) => (await listAvailable(shop)).map(({ date }) => date);
const listTimes = async (shop, date) =>
  (await listAvailable(shop)).filter((slot) => slot.date === date).map(({ start, end }) => `${start}-${end}`);
const createSlot = (shop, weekday, start, end, capacity = 5) =>
  shop.owner.call(api.delivery.createSlot, { weekday, start, end, capacity });
const placeOrder = async (shop) => shop.placeOrder([[await shop.addProduct(), 1]]);

describe('weekly slots', () => {
  test('09:00 in London is 09:00Z on 27 March 2027 and 08:00Z on the 28th', async () => {
    site.clock.set('2027-03-26T12:00:00Z');
    const shop = await openShop(site);
    await createSlot(shop, 6, '09:00', '10:00');
    await createSlot(shop, 0, '09:00', '10:00');

    const slots = (await listAvailable(shop)).filter(({ start }) => start === '09:00');

    expect(slots.map(({ startsAt }) => startsAt)).toEqual([
      '2027-03-27T09:00:00.000Z',
      '2027-03-28T08:00:00.000Z',
    ]);
  });

  test('a second slot with the same times is refused', async () => {
    const shop = await openShop(site);
    await expect(createSlot(shop, 2, '10:00', '12:00')).rejects.toMatchObject({ code: 'duplicate' });
  });

  test('a slot that ends before it starts is refused', async () => {
    const shop = await openShop(site);
    await expect(createSlot(shop, 2, '14:00', '13:00')).rejects.toMatchObject({ field: 'end' });
  });

  test('editing a slot does not change the times of an existing order', async () => {
    const shop = await openShop(site);
    const order = await placeOrder(shop);

    await shop.owner.call(api.delivery.updateSlot, {
      slotId: shop.slot.slotId,
      start: '15:00',
      end: '17:00',
      capacity: 5,
    });

    expect(await listTimes(shop, TUESDAY)).toEqual(['15:00-17:00']);
    expect(await shop.staff.call(api.orders.get, { orderId: order.id })).toMatchObject({
      slotStart: '10:00',
    });
  });

  test('a deleted slot takes no orders', async () => {
    const shop = await openShop(site);
    await shop.owner.call(api.delivery.deleteSlot, { slotId: shop.slot.slotId });
    await expect(placeOrder(shop)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a slot that is deleted and added again keeps its bookings', async () => {
    const shop = await openShop(site);
    await placeOrder(shop);

    await shop.owner.call(api.delivery.deleteSlot, { slotId: shop.slot.slotId });
    await createSlot(shop, 2, '10:00', '12:00', 1);

    expect(await listAvailable(shop)).toContainEqual({ ...shop.slot, full: true });
  });
});

describe('copying a weekday', () => {
  test('replaces the slots of the target days only', async () => {
    const shop = await openShop(site);
    await createSlot(shop, 1, '14:00', '16:00');
    await createSlot(shop, 2, '18:00', '20:00');

    await shop.owner.call(api.delivery.copySlots, { fromWeekday: 1, toWeekdays: [2] });

    expect(await listTimes(shop, TUESDAY)).toEqual(['10:00-12:00', '14:00-16:00']);
    expect(await listTimes(shop, WEDNESDAY)).toEqual(['10:00-12:00']);
  });

  test('keeps the bookings of a slot with the same times', async () => {
    const shop = await openShop(site, { slotCapacity: 1 });
    await placeOrder(shop);
    await shop.owner.call(api.delivery.copySlots, { fromWeekday: 1, toWeekdays: [2] });
    expect(await listAvailable(shop)).toContainEqual({ ...shop.slot, full: true });
  });
});

describe('closures', () => {
  const TUESDAY_CLOSURE = { startDate: TUESDAY, endDate: TUESDAY, reason: 'Holiday' };
  const createClosure = (shop, fields = {}) =>
    shop.owner.call(api.delivery.createClosure, { ...TUESDAY_CLOSURE, ...fields });

  test('closed until 12:40, only 13:00-14:00 is offered', async () => {
    const shop = await openShop(site);
    await createSlot(shop, 2, '12:00', '13:00');
    await createSlot(shop, 2, '13:00', '14:00');
    await createClosure(shop, { endTime: '12:40' });
    expect(await listTimes(shop, TUESDAY)).toEqual(['13:00-14:00']);
  });

  test('a holiday hides each of its dates', async () => {
    const shop = await openShop(site);
    await createClosure(shop, { endDate: WEDNESDAY });
    expect((await listDates(shop)).slice(0, 2)).toEqual([MONDAY, THURSDAY]);
  });

  test('checkout refuses a slot that was closed after it was chosen', async () => {
    const shop = await openShop(site);
    await createClosure(shop, { startTime: '11:30' });
    await expect(placeOrder(shop)).rejects.toMatchObject(UNAVAILABLE);
  });

  test("another branch's closure has no effect", async () => {
    const shop = await openShop(site);
    const branch = await shop.owner.call(api.stores.createBranch, { name: 'North', ...FAR_AWAY });
    await createClosure(shop, { branchId: branch.id });
    expect(await placeOrder(shop)).toMatchObject({ slotDate: TUESDAY });
  });

  test('moving a closure reopens its previous date', async () => {
    const shop = await openShop(site);
    const { id: closureId } = await createClosure(shop);
    await shop.owner.call(api.delivery.updateClosure, {
      ...TUESDAY_CLOSURE,
      closureId,
      startDate: WEDNESDAY,
      endDate: WEDNESDAY,
    });
    expect((await listDates(shop)).slice(0, 3)).toEqual([MONDAY, TUESDAY, THURSDAY]);
  });

  test('deleting a closure reopens its slots', async () => {
    const shop = await openShop(site);
    const { id: closureId } = await createClosure(shop);
    await shop.owner.call(api.delivery.deleteClosure, { closureId });
    expect(await listDates(shop)).toContain(TUESDAY);
  });

  test('a closure lists the open orders already booked in it', async () => {
    const shop = await openShop(site);
    const { number } = await placeOrder(shop);
    const { id: orderId } = await placeOrder(shop);
    await shop.staff.call(api.orders.cancel, { orderId, reason: 'Away' });
    expect(await createClosure(shop)).toMatchObject({ orderCount: 1, orders: [{ number }] });
  });

  test.each([
    [{ endDate: MONDAY }, 'endDate'],
    [{ startTime: '14:00', endTime: '13:00' }, 'endTime'],
    [{ startDate: '2027-01-01', endDate: '2027-01-10' }, 'endDate'],
  ])('the period %o is refused', async (fields, expectedField) => {
    const shop = await openShop(site);
    await expect(createClosure(shop, fields)).rejects.toMatchObject({
      code: 'invalid_input',
      field: expectedField,
    });
  });
});

describe('capacity for one date', () => {
  const setDateCapacity = (shop, dateCapacity, date = TUESDAY) =>
    shop.owner.call(api.delivery.setDateCapacity, { slotId: shop.slot.slotId, date, dateCapacity });

  test.each([
    [0, 0],
    [4, 4],
    [null, 2],
  ])(
    'an override of %s on a capacity of 2 admits %i concurrent orders',
    async (dateCapacity, expectedCount) => {
      const shop = await openShop(site, { slotCapacity: 2 });
      await setDateCapacity(shop, dateCapacity);

      const results = await Promise.allSettled(Array.from({ length: 7 }, () => placeOrder(shop)));

      expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(expectedCount);
      expect(await listAvailable(shop)).toContainEqual({ ...shop.slot, full: true });
    },
  );

  test('an override keeps the existing bookings', async () => {
    const shop = await openShop(site);
    await placeOrder(shop);
    expect(await setDateCapacity(shop, 9)).toMatchObject({ booked: 1, dateCapacity: 9 });
  });

  test('an override does not apply to the following week', async () => {
    const shop = await openShop(site);
    await setDateCapacity(shop, 0);
    const { items } = await shop.staff.call(api.delivery.listSlotUsage, { date: '2027-01-19' });
    expect(items).toMatchObject([{ id: shop.slot.slotId, dateCapacity: null }]);
  });

  test('a date on another weekday is refused', async () => {
    const shop = await openShop(site);
    await expect(setDateCapacity(shop, 3, WEDNESDAY)).rejects.toMatchObject({ field: 'date' });
  });
});

describe('booking rules', () => {
  const DEFAULT_RULES = { cutOffMinutes: 30, bookingDaysAhead: 7 };
  const setRules = (shop, rules) =>
    shop.owner.call(api.delivery.setBookingRules, { ...DEFAULT_RULES, ...rules });

  test('a new store has a 30-minute cut-off and books 7 days ahead', async () => {
    const shop = await openShop(site);
    expect(await shop.owner.call(api.delivery.getBookingRules, {})).toEqual(DEFAULT_RULES);
  });

  test('the cut-off applies to the list and to checkout', async () => {
    const shop = await openShop(site);
    await setRules(shop, { cutOffMinutes: 48 * 60 });
    expect((await listDates(shop))[0]).toBe(WEDNESDAY);
    await expect(placeOrder(shop)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('the days-ahead limit applies to the list and to checkout', async () => {
    const shop = await openShop(site);
    await setRules(shop, { bookingDaysAhead: 0 });
    expect(await listDates(shop)).toEqual([MONDAY]);
    await expect(placeOrder(shop)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a cut-off that leaves nothing to book is refused', async () => {
    const shop = await openShop(site);
    await expect(setRules(shop, { cutOffMinutes: 24 * 60, bookingDaysAhead: 0 })).rejects.toMatchObject({
      field: 'bookingDaysAhead',
    });
  });
});
