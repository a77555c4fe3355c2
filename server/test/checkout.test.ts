import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { FAR_AWAY, SHOP, squareAround } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { describe, expect, onTestFinished, test } from 'vitest';
import { waitForBlockedConnections } from './support/locks';
import { site } from './support/site';

const ordersIn = async (shop) => (await shop.owner.call(api.orders.list, {})).items;

describe('stock', () => {
  test('an order for more than is left is refused, and changes nothing', async () => {
    const shop = await openShop(site);
    const [bread, milk] = [
      await shop.addProduct({ name: 'Bread', stock: 9 }),
      await shop.addProduct({ stock: 2 }),
    ];

    await expect(
      shop.placeOrder([
        [bread, 1],
        [milk, 3],
      ]),
    ).rejects.toThrow('Only 2 left of Milk.');

    expect(await ordersIn(shop)).toEqual([]);
    expect([await shop.stockOf(bread), await shop.stockOf(milk)]).toEqual([9, 2]);
  });

  test('fifty shoppers at once for ten units make exactly ten orders', async () => {
    const shop = await openShop(site);
    const milk = await shop.addProduct({ stock: 10 });
    const shoppers = await Promise.all(
      Array.from({ length: 50 }, async () => joinAsCustomer(shop.store, await signIn(site))),
    );

    const outcomes = await Promise.all(
      shoppers.map(({ call }) =>
        call(api.checkout.placeOrder, shop.orderArgs([[milk, 1]])).catch((error) => error.code),
      ),
    );

    expect(outcomes.filter((outcome) => outcome === 'out_of_stock')).toHaveLength(40);
    expect(await ordersIn(shop)).toHaveLength(10);
    expect(await shop.stockOf(milk)).toBe(0);
  });

  test('of two orders of three for five units, one is told that two are left', async () => {
    const shop = await openShop(site);
    const milk = await shop.addProduct({ stock: 5 });
    const outcomes = await Promise.all(
      [1, 2].map(() =>
        shop.placeOrder([[milk, 3]]).then(
          () => 'placed',
          (error) => error.message,
        ),
      ),
    );
    expect(new Set(outcomes)).toEqual(new Set(['Only 2 left of Milk.', 'placed']));
  });

  test('baskets in opposite orders do not deadlock', async () => {
    const shop = await openShop(site);
    const basket = await Promise.all(Array.from({ length: 8 }, async () => [await shop.addProduct(), 1]));
    await Promise.all(
      Array.from({ length: 20 }, (_, n) => shop.placeOrder(n % 2 ? basket : basket.toReversed())),
    );
    expect(await shop.stockOf(basket[0][0])).toBe(80);
  });

  test('a bundle takes its components, and shares them with the rest of the cart', async () => {
    const shop = await openShop(site);
    const milk = await shop.addProduct({ stock: 4 });
    const pair = await shop.addProduct({
      name: 'Twin pack',
      typeId: shop.types.bundle,
      bundleItems: [{ productId: milk.id, qty: 2 }],
    });

    await expect(
      shop.placeOrder([
        [milk, 1],
        [pair, 2],
      ]),
    ).rejects.toThrow('Only 1 left of Twin pack.');
    await shop.placeOrder([[pair, 1]]);

    expect([await shop.stockOf(milk), await shop.stockOf(pair)]).toEqual([2, 1]);
  });

  test('a bundle that is edited during checkout is ordered with its new components', async () => {
    const shop = await openShop(site);
    const bundleItems = [{ productId: (await shop.addProduct()).id, qty: 2 }];
    const bundle = await shop.addProduct({ typeId: shop.types.bundle, price: 200, bundleItems });
    const editor = await site.server.services.db.$client.connect();
    onTestFinished(() => editor.release(true));
    await editor.query('begin');
    await editor.query('update products set price = 300 where id = $1', [bundle.id]);
    await editor.query('update bundle_items set qty = 3 where bundle_id = $1', [bundle.id]);

    const order = shop.placeOrder([[bundle, 1]]);
    await waitForBlockedConnections(1);
    await editor.query('commit');

    expect((await order).items).toMatchObject([{ price: 300, components: [{ qty: 3 }] }]);
  });

  test('only goods sold by weight come in fractions', async () => {
    const shop = await openShop(site);
    const plums = await shop.addProduct({ typeId: shop.types.weighed, unit: 'kg', price: 199, stock: 0.8 });

    await expect(shop.placeOrder([[await shop.addProduct(), 0.5]])).rejects.toThrow('whole numbers');
    expect(await shop.placeOrder([[plums, 0.5]])).toMatchObject({ subtotal: 100 });
    await expect(shop.placeOrder([[plums, 0.5]])).rejects.toThrow('Only 0.3 kg left');
  });
});

describe('zones', () => {
  test('delivery is free from the free-above amount', async () => {
    const shop = await openShop(site);
    const wine = await shop.addProduct({ price: 500 });
    expect(await shop.placeOrder([[wine, 7]])).toMatchObject({ subtotal: 3500, fee: 300, total: 3800 });
    expect(await shop.placeOrder([[wine, 8]])).toMatchObject({ subtotal: 4000, fee: 0, total: 4000 });
  });

  test('an address outside every zone, or a cart below the minimum, is refused', async () => {
    const shop = await openShop(site, { zone: { minOrder: 1000 } });
    const milk = await shop.addProduct();
    await expect(shop.placeOrder([[milk, 9]], FAR_AWAY)).rejects.toThrow("We don't deliver here yet.");
    await expect(shop.placeOrder([[milk, 8]])).rejects.toThrow('Add £0.40 more');
  });

  test('where zones overlap the lower fee wins, its edge included', async () => {
    const shop = await openShop(site);
    await shop.owner.call(api.delivery.createZone, {
      name: 'Near',
      polygon: squareAround(SHOP, 0.01),
      fee: 100,
      minOrder: 0,
    });
    const order = await shop.placeOrder([[await shop.addProduct(), 1]], {
      lat: SHOP.lat + 0.01,
      lng: SHOP.lng,
    });
    expect(order.fee).toBe(100);
  });
});

describe('slots', () => {
  test('a rush never overbooks, and cancelling frees the place', async () => {
    const shop = await openShop(site, { slotCapacity: 2 });
    const products = await Promise.all(Array.from({ length: 8 }, () => shop.addProduct()));
    const isFull = async () =>
      (await shop.customer.call(api.delivery.listAvailableSlots, {})).items.some((slot) => slot.full);

    await Promise.allSettled(products.map((product) => shop.placeOrder([[product, 1]])));
    const orders = await ordersIn(shop);
    expect([orders.length, await isFull()]).toEqual([2, true]);

    await shop.staff.call(api.orders.cancel, { orderId: orders[0].id, reason: 'Asked to' });
    expect(await isFull()).toBe(false);
  });

  test('the 10:00 slot is taken at 09:29 and refused at 09:31', async () => {
    site.clock.set('2027-01-11T09:29:00Z');
    const shop = await openShop(site);
    const milk = await shop.addProduct();
    const [{ slotId, date: slotDate }] = (await shop.customer.call(api.delivery.listAvailableSlots, {}))
      .items;

    expect(await shop.placeOrder([[milk, 1]], { slotId, slotDate })).toMatchObject({
      slotDate: '2027-01-11',
    });
    site.clock.set('2027-01-11T09:31:00Z');
    await expect(shop.placeOrder([[milk, 1]], { slotId, slotDate })).rejects.toMatchObject({
      code: 'slot_unavailable',
    });
    expect(await ordersIn(shop)).toHaveLength(1);
  });
});

test('a total other than the one shown asks the customer again', async () => {
  const shop = await openShop(site);
  const milk = await shop.addProduct({ price: 120 });
  await shop.staff.call(api.catalog.updateProduct, { productId: milk.id, price: 150 });
  await expect(shop.placeOrder([[milk, 1]], { expectedTotal: 420 })).rejects.toThrow(
    'The total is now £4.50',
  );
  expect(await ordersIn(shop)).toEqual([]);
});

describe('an idempotency key', () => {
  test.each([3, 100])('makes one order of repeats, together or later, with %i in stock', async (stock) => {
    const shop = await openShop(site);
    const milk = await shop.addProduct({ stock });
    const place = () =>
      shop.customer.call(api.checkout.placeOrder, shop.orderArgs([[milk, 3]]), { idempotencyKey: 'k' });

    const responses = [...(await Promise.all([place(), place(), place()])), await place()];

    expect(await ordersIn(shop)).toMatchObject([{ id: responses[0].id }]);
    expect(new Set(responses.map((order) => order.id)).size).toBe(1);
    expect(await shop.stockOf(milk)).toBe(stock - 3);
  });

  test('cannot be reused for a different order', async () => {
    const shop = await openShop(site);
    const milk = await shop.addProduct();
    const place = (qty) =>
      shop.customer.call(api.checkout.placeOrder, shop.orderArgs([[milk, qty]]), { idempotencyKey: 'k' });
    await place(1);
    await expect(place(2)).rejects.toMatchObject({ code: 'key_reused' });
    expect(await shop.stockOf(milk)).toBe(99);
  });
});
