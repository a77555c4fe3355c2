import { api } from '@grocer/core/api';
import { after } from '@grocer/core/clock';
import { createOutOrder } from '@grocer/dev/fixtures/runs';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

const getSlotDayReport = ({ owner, slot }) =>
  owner.call(api.analytics.getReport, { from: slot.date, to: slot.date });

async function deliverOrder(shop, { rider = shop.rider, delayMs = 0 }) {
  site.clock.set(new Date());
  const order = await createOutOrder(shop, { rider });
  site.clock.set(after(new Date(order.slotEndsAt), delayMs));
  await shop.staff.call(api.orders.advance, {
    orderId: order.id,
    status: 'delivered',
    cashCollected: order.due,
  });
}

test('a delivery is on time until its slot ends', async () => {
  const shop = await openShop(site);
  await deliverOrder(shop, { delayMs: -30_000 });
  await deliverOrder(shop, { delayMs: 30_000 });

  expect((await getSlotDayReport(shop)).current).toMatchObject({ deliveryCount: 2, onTimeCount: 1 });
});

test('riders are listed by their number of deliveries', async () => {
  const shop = await openShop(site);
  for (const rider of [shop.rider, shop.staff, shop.staff, null]) await deliverOrder(shop, { rider });

  expect((await getSlotDayReport(shop)).riders).toMatchObject([
    { riderId: shop.staff.id, deliveryCount: 2 },
    { riderId: shop.rider.id, deliveryCount: 1 },
  ]);
});

test('a short line is not supplied in full, but a slightly lighter weight is', async () => {
  const shop = await openPaymentShop();
  const bananas = await shop.addProduct({ typeId: shop.types.weighed, unit: 'kg' });
  const orderId = await shop.placeOrder('cod', [
    [shop.product, 3],
    [bananas, 1],
    [await shop.addProduct(), 1],
  ]);
  const { items, slotStartsAt } = await shop.advanceTo(orderId, 'preparing');
  for (const [index, qty] of [2, 0.97, 1].entries()) {
    await shop.staff.call(api.picking.pick, { orderId, itemId: items[index].id, qty });
  }

  site.clock.set(slotStartsAt);
  await shop.advanceTo(orderId, 'delivered');

  expect((await getSlotDayReport(shop)).current).toMatchObject({ lineCount: 3, fullLineCount: 2 });
});
