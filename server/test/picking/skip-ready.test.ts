import { api } from '@grocer/core/api';
import { beforeEach, describe, expect, test } from 'vitest';
import { listMailTo } from '../support/mail';
import { openPickingShop } from './picking-shop';

let shop: Awaited<ReturnType<typeof openPickingShop>>;
let order, orderId;

beforeEach(async () => {
  shop = await openPickingShop();
  await shop.owner.call(api.stores.update, { workflowSkipReady: true });
  order = await shop.createOrder([[shop.product, 3]]);
  orderId = order.id;
  await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
});

async function listShortageMails() {
  return (await listMailTo(shop.customer.email)).filter(({ subject }) => subject.startsWith('Changes'));
}

describe('an order that is packed without recording picks', () => {
  beforeEach(async () => {
    await shop.advanceTo(orderId, 'preparing');
    await shop.staff.call(api.picking.pack, { orderId, bagCount: 1 });
  });

  test('is not expected on the shelf by a count', async () => {
    await shop.staff.call(api.stock.count, { items: [{ productId: shop.product.id, qty: 97 }] });

    expect(await shop.stockOf(shop.product)).toBe(97);
  });

  test('takes no more items', async () => {
    const items = [{ productId: shop.product.id, qty: 1 }];

    await expect(shop.staff.call(api.amendments.addItems, { orderId, items })).rejects.toMatchObject({
      code: 'wrong_state',
    });
  });
});

describe('an order that is being picked, with a shortage', () => {
  beforeEach(async () => {
    await shop.pickProduct(order, shop.product, 2);
  });

  test("stays in the shop when its rider's run starts", async () => {
    const otherOrderId = await shop.placeOrder('cod');
    await shop.staff.call(api.orders.assignRider, { orderId: otherOrderId, riderId: shop.rider.id });
    await shop.advanceTo(otherOrderId, 'preparing');

    await shop.rider.call(api.riders.startRun, {});

    expect(await shop.getOrder(orderId)).toMatchObject({ status: 'preparing' });
  });

  test('cannot be marked out by its rider', async () => {
    await expect(shop.rider.call(api.orders.advance, { orderId, status: 'out' })).rejects.toMatchObject({
      code: 'wrong_state',
    });
  });

  test('mails the shortage when staff send it out in one tap', async () => {
    await shop.staff.call(api.orders.advance, { orderId, status: 'out' });

    expect(await listShortageMails()).toMatchObject([{ text: expect.stringContaining('only 2 available') }]);
  });

  test('mails the shortage once when it is packed and then taken out', async () => {
    await shop.staff.call(api.picking.pack, { orderId, bagCount: 1 });
    await shop.rider.call(api.riders.startRun, {});

    expect(await listShortageMails()).toHaveLength(1);
  });
});
