import { api } from '@grocer/core/api';
import { expect, test } from 'vitest';
import { listMailTo } from '../support/mail';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

async function openShopWithSlots(slotCapacity = 1) {
  const shop = await openPaymentShop({ slotCapacity });
  const listSlots = async () => (await shop.customer.call(api.delivery.listAvailableSlots, {})).items;
  const slots = await listSlots();
  const changeSlot = (orderId, { slotId, date }, person = shop.customer) =>
    person.call(api.amendments.changeSlot, { orderId, slotId, slotDate: date });
  const listFullDates = async () => (await listSlots()).filter(({ full }) => full).map(({ date }) => date);
  return { shop, laterSlot: slots[2], lastSlot: slots.at(-1), changeSlot, listFullDates };
}

test('a moved order frees its slot and fills the new one', async () => {
  const { shop, laterSlot, changeSlot, listFullDates } = await openShopWithSlots();
  const order = await changeSlot(await shop.placeOrder('cod'), laterSlot);

  expect(order).toMatchObject({ slotDate: laterSlot.date, slotStartsAt: laterSlot.startsAt });
  expect(await listFullDates()).toEqual([laterSlot.date]);
});

test('the customer is mailed when staff move their order', async () => {
  const { shop, laterSlot, changeSlot } = await openShopWithSlots();
  const { number } = await changeSlot(await shop.placeOrder('cod'), laterSlot, shop.staff);

  const subjects = (await listMailTo(shop.customer.email)).map((mail) => mail.subject);
  expect(subjects).toContain(`Order #${number} was updated`);
});

test('an order keeps its slot when the new one is full', async () => {
  const { shop, laterSlot, changeSlot, listFullDates } = await openShopWithSlots();
  await changeSlot(await shop.placeOrder('cod'), laterSlot);

  await expect(changeSlot(await shop.placeOrder('cod'), laterSlot)).rejects.toMatchObject({
    code: 'slot_full',
  });
  expect(await listFullDates()).toEqual([shop.slot.date, laterSlot.date]);
});

test('a slot past its cut-off is refused', async () => {
  const { shop, laterSlot, changeSlot } = await openShopWithSlots();
  const orderId = await shop.placeOrder('cod');
  site.clock.set(new Date(laterSlot.startsAt));

  await expect(changeSlot(orderId, laterSlot)).rejects.toMatchObject({ code: 'slot_unavailable' });
});

test('orders that swap slots at the same moment all move', async () => {
  const { shop, laterSlot, changeSlot } = await openShopWithSlots(20);
  const moves = [];
  for (let pairIndex = 0; pairIndex < 4; pairIndex++) {
    const movedOrder = await changeSlot(await shop.placeOrder('cod'), laterSlot);
    moves.push([movedOrder.id, shop.slot], [await shop.placeOrder('cod'), laterSlot]);
  }

  const orders = await Promise.all(moves.map(([orderId, slot]) => changeSlot(orderId, slot)));
  expect(orders.map((order) => order.slotDate)).toEqual(moves.map(([, slot]) => slot.date));
});

test("a moved order leaves its rider's list", async () => {
  const { shop, laterSlot, changeSlot } = await openShopWithSlots();
  const orderId = await shop.placeOrder('cod');
  await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
  await changeSlot(orderId, laterSlot);

  expect((await shop.rider.call(api.riders.getDeliveries, {})).stops).toEqual([]);
});

test("a rider cannot move a customer's order", async () => {
  const { shop, laterSlot, changeSlot } = await openShopWithSlots();
  const orderId = await shop.placeOrder('cod');
  await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });

  await expect(changeSlot(orderId, laterSlot, shop.rider)).rejects.toMatchObject({ code: 'forbidden' });
});

test("a card order cannot move beyond its hold's lifetime", async () => {
  const { shop, lastSlot, changeSlot } = await openShopWithSlots();
  const orderId = await shop.placePaidOrder('card');

  await expect(changeSlot(orderId, lastSlot)).rejects.toMatchObject({ code: 'payment_unavailable' });
});

test('only staff can move an accepted order', async () => {
  const { shop, laterSlot, changeSlot } = await openShopWithSlots();
  const orderId = await shop.placeOrder('cod');
  await shop.advanceTo(orderId, 'preparing');

  await expect(changeSlot(orderId, laterSlot)).rejects.toMatchObject({ code: 'wrong_state' });
  expect(await changeSlot(orderId, laterSlot, shop.staff)).toMatchObject({ slotDate: laterSlot.date });
});

test('staff cannot move an order that a picker has claimed', async () => {
  const { shop, laterSlot, changeSlot } = await openShopWithSlots();
  const orderId = await shop.placeOrder('cod');
  await shop.staff.call(api.picking.claim, { orderIds: [orderId] });

  await expect(changeSlot(orderId, laterSlot, shop.owner)).rejects.toMatchObject({ code: 'wrong_state' });
});
