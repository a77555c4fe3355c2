import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { site } from './support/site';

test('a customer can have at most 20 new cash orders, even when placing them concurrently', async () => {
  const shop = await openShop(site);
  const product = await shop.addProduct();
  const results = await Promise.allSettled(Array.from({ length: 23 }, () => shop.placeOrder([[product, 1]])));
  const errorCodes = results.flatMap((result) => (result.status === 'rejected' ? result.reason.code : []));
  expect(errorCodes).toEqual(['limit_reached', 'limit_reached', 'limit_reached']);
});

test('a listed order reflects a change at once', async () => {
  const shop = await openShop(site);
  const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]]);
  await shop.staff.call(api.orders.list, {});
  await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });
  expect((await shop.staff.call(api.orders.list, {})).items).toMatchObject([{ status: 'preparing' }]);
});

test('omit=items empties the items of a listed order, and keeps their count', async () => {
  const shop = await openShop(site);
  await shop.placeOrder([[await shop.addProduct(), 2]]);
  const fullPage = await shop.staff.call(api.orders.list, {});
  const pageWithoutItems = await shop.staff.call(api.orders.list, { omit: 'items' });
  expect(fullPage.items).toMatchObject([{ items: [{ qty: 2 }], itemCount: 1 }]);
  expect(pageWithoutItems.items).toEqual([{ ...fullPage.items[0], items: [] }]);
});
