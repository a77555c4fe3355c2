import { api } from '@grocer/core/api';
import { DEFAULT_SCALE_LABEL_LAYOUT } from '@grocer/core/picking/scale-label';
import { listWalkLines, MAX_WALK_ORDERS } from '@grocer/core/picking/walk';
import { pickProduct } from '@grocer/dev/fixtures/picking';
import { beforeEach, describe, expect, test } from 'vitest';
import { listMailTo } from '../support/mail';
import { openPickingShop } from './picking-shop';

let shop: Awaited<ReturnType<typeof openPickingShop>>;
let order;

beforeEach(async () => {
  shop = await openPickingShop();
  order = await shop.createOrder([[shop.product, 2]]);
});

const claimOrders = (person, orderIds, takeOver?) => person.call(api.picking.claim, { orderIds, takeOver });
const getWalk = (person) => person.call(api.picking.getWalk, {});
const packOrder = (bagCount) => shop.staff.call(api.picking.pack, { orderId: order.id, bagCount });

describe('claims', () => {
  test('the first pick accepts and claims the order', async () => {
    expect(await shop.pickProduct(order, shop.product, 2)).toMatchObject({
      status: 'preparing',
      pickerId: shop.staff.id,
      crateNumber: 1,
    });
  });

  test('of two pickers at the same moment, one gets the order', async () => {
    const results = await Promise.allSettled(
      [shop.staff, shop.owner].map((person) => pickProduct(person, order, [shop.product, 2])),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'in_use' } },
    ]);
  });

  test("one picker's simultaneous claims get different crates", async () => {
    const orderIds = [order.id, await shop.placeOrder('cod'), await shop.placeOrder('cod')];

    await Promise.all(orderIds.map((orderId) => claimOrders(shop.staff, [orderId])));

    expect((await getWalk(shop.staff)).orders.map(({ crateNumber }) => crateNumber)).toEqual([1, 2, 3]);
  });

  test('no order is claimed if one of them is taken', async () => {
    const takenOrderId = await shop.placeOrder('cod');
    await claimOrders(shop.owner, [takenOrderId]);

    await expect(claimOrders(shop.staff, [order.id, takenOrderId])).rejects.toThrow('is already picking');

    expect((await getWalk(shop.staff)).orders).toEqual([]);
  });

  test('a walk has a limited number of orders', async () => {
    await claimOrders(
      shop.staff,
      await Promise.all(Array.from({ length: MAX_WALK_ORDERS }, () => shop.placeOrder('cod'))),
    );

    await expect(claimOrders(shop.staff, [order.id])).rejects.toMatchObject({ code: 'limit_reached' });
  });

  test('a released order keeps its picks for the next picker', async () => {
    await shop.pickProduct(order, shop.product, 1);

    await shop.staff.call(api.picking.release, { orderId: order.id });

    expect((await claimOrders(shop.owner, [order.id])).items).toMatchObject([
      { pickerId: shop.owner.id, items: [{ pickedQty: 1 }] },
    ]);
  });

  test('taking over an order locks out its previous picker', async () => {
    await claimOrders(shop.staff, [order.id]);

    await claimOrders(shop.owner, [order.id], true);

    await expect(shop.pickProduct(order, shop.product, 2)).rejects.toMatchObject({ code: 'in_use' });
  });

  test('the customer is not told who the picker is', async () => {
    await claimOrders(shop.staff, [order.id]);

    expect(await shop.customer.call(api.orders.get, { orderId: order.id })).toMatchObject({
      pickerId: null,
      pickerName: null,
    });
  });
});

describe('the queue and the walk', () => {
  test('the queue omits unpaid card orders and ready orders', async () => {
    await shop.placeOrder('card');
    await shop.advanceTo(await shop.placeOrder('cod'), 'ready');

    expect((await shop.staff.call(api.picking.listQueue, {})).items).toMatchObject([
      { id: order.id, itemCount: 1, pickedCount: 0 },
    ]);
  });

  test('the items of several orders are merged in shelf order, with unshelved products last', async () => {
    const [a2, a10, b1] = await Promise.all(['a2', 'A10', 'B1'].map((shelf) => shop.addProduct({ shelf })));
    const secondId = await shop.placeOrder('cod', [
      [b1, 1],
      [a2, 1],
    ]);
    const thirdId = await shop.placeOrder('cod', [
      [a10, 1],
      [a2, 1],
    ]);

    await claimOrders(shop.staff, [order.id, secondId, thirdId]);

    const lines = listWalkLines(await getWalk(shop.staff));
    expect(lines.map((line) => `${line.product.shelf}/${line.order.crateNumber}`)).toEqual([
      'a2/2',
      'a2/3',
      'A10/3',
      'B1/2',
      '/1',
    ]);
  });

  test('a deleted product stays in the walk', async () => {
    await claimOrders(shop.staff, [order.id]);

    await shop.owner.call(api.catalog.deleteProduct, { productId: shop.product.id });

    expect(listWalkLines(await getWalk(shop.staff))).toHaveLength(1);
  });

  test("the walk has the store's scale label layout", async () => {
    const layout = { ...DEFAULT_SCALE_LABEL_LAYOUT, enabled: true, prefix: '28' };

    await shop.owner.call(api.picking.setScaleLabelLayout, layout);

    expect((await getWalk(shop.staff)).scaleLabelLayout).toEqual(layout);
  });
});

describe('packing', () => {
  test('packing records the bags and makes the order ready', async () => {
    await shop.pickProduct(order, shop.product, 2);

    expect(await packOrder(3)).toMatchObject({ status: 'ready', bagCount: 3 });
  });

  test('an order with items to pick cannot be packed', async () => {
    await claimOrders(shop.staff, [order.id]);

    await expect(packOrder(1)).rejects.toThrow('This order still has 1 item to pick.');
  });

  test('bags can be counted after a one-tap advance', async () => {
    await shop.advanceTo(order.id, 'ready');

    expect(await packOrder(2)).toMatchObject({ status: 'ready', bagCount: 2 });
  });

  test('where Ready is skipped, a packed order leaves the walk without being sent out', async () => {
    await shop.owner.call(api.stores.update, { workflowSkipReady: true });
    await shop.pickProduct(order, shop.product, 2);

    expect(await packOrder(1)).toMatchObject({ status: 'preparing' });

    expect((await getWalk(shop.staff)).orders).toEqual([]);
  });

  test('packing an order with a shortage mails the customer', async () => {
    await shop.pickProduct(order, shop.product, 1);

    await packOrder(1);

    const mail = (await listMailTo(shop.customer.email)).find(({ subject }) => subject.startsWith('Changes'));
    expect(mail.text).toContain('Ordered 2, only 1 available');
  });

  test('advancing an order with a shortage in one tap mails the customer', async () => {
    await shop.pickProduct(order, shop.product, 1);

    await shop.advanceTo(order.id, 'ready');

    const subjects = (await listMailTo(shop.customer.email)).map(({ subject }) => subject);
    expect(subjects).toContain(`Changes to order #${order.number}`);
  });

  test('the packing slip lists shortages and substitutes, with names escaped', async () => {
    await shop.substituteProduct(order, shop.product, await shop.addProduct({ name: '<b>Tea</b>' }));

    const response = await shop.staff.send(api.picking.printPackingSlip, { orderId: order.id });

    expect(await response.text()).toContain(
      'Ordered 2, none available. Replaced with 2 × &lt;b&gt;Tea&lt;/b&gt;.',
    );
  });
});
