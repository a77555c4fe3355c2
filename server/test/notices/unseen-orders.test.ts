import { api } from '@grocer/core/api';
import { enableCard, payByCard } from '@grocer/dev/fixtures/payments';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { listen } from '../support/listen';
import { site } from '../support/site';

const countUnseen = async ({ owner }: Shop) => (await owner.call(api.notices.countUnseenOrders, {})).count;
const placeOrder = async (shop: Shop, fields = {}) => shop.placeOrder([[await shop.addProduct(), 1]], fields);

test('an order that one person has seen is seen for everyone', async () => {
  const shop = await openShop(site);
  const order = await placeOrder(shop);
  expect(await countUnseen(shop)).toBe(1);

  await shop.staff.call(api.notices.markOrdersSeen, { latestNumber: order.number });

  expect(await countUnseen(shop)).toBe(0);
});

test('marking orders as seen is announced to other staff', async () => {
  const shop = await openShop(site);
  const order = await placeOrder(shop);
  const listener = await listen(site, shop.store.id, shop.owner);

  await shop.staff.call(api.notices.markOrdersSeen, { latestNumber: order.number });

  await expect.poll(() => listener.messages).toContainEqual({ type: 'changed', topic: 'unseen-orders' });
});

test('an order placed after `latestNumber` stays unseen', async () => {
  const shop = await openShop(site);
  const [first, second] = [await placeOrder(shop), await placeOrder(shop)];

  const unseen = await shop.staff.call(api.notices.markOrdersSeen, { latestNumber: first.number });

  expect(unseen).toEqual({ count: 1, latestNumber: second.number });
});

test('an order taken by phone counts as seen', async () => {
  const shop = await openShop(site);
  await shop.staff.call(api.checkout.placePhoneOrder, shop.orderArgs([[await shop.addProduct(), 1]]));
  expect(await countUnseen(shop)).toBe(0);
});

test('an accepted order counts as seen', async () => {
  const shop = await openShop(site);
  const order = await placeOrder(shop);

  await shop.staff.call(api.orders.advance, { orderId: order.id, status: 'preparing' });

  expect(await countUnseen(shop)).toBe(0);
});

test('a card order becomes unseen when it is paid, even if later orders were seen', async () => {
  const shop = await openShop(site);
  await enableCard(shop);
  const cardOrder = await placeOrder(shop, { paymentMethodId: shop.methods.card });
  await shop.staff.call(api.notices.markOrdersSeen, { latestNumber: (await placeOrder(shop)).number });
  expect(await countUnseen(shop)).toBe(0);

  await payByCard(site, shop.customer, cardOrder.id);

  expect(await countUnseen(shop)).toBe(1);
});
