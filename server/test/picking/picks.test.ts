import { api } from '@grocer/core/api';
import { getItem } from '@grocer/dev/fixtures/picking';
import { describe, expect, test } from 'vitest';
import { listMoves } from '../support/stock';
import { openPickingShop } from './picking-shop';

const shop = await openPickingShop();

async function orderMilk(qty = 3) {
  const milk = await shop.addProduct({ price: 120, stock: 10 });
  return { milk, order: await shop.createOrder([[milk, qty]]) };
}

const countShelf = (product, qty) =>
  shop.staff.call(api.stock.count, { items: [{ productId: product.id, qty }] });

describe('weighing', () => {
  test('the last 0.300 kg at 6.00/kg weighs 0.270: billed 1.62, with 0.030 to sell', async () => {
    const cheese = await shop.addWeighedProduct({ stock: 0.3 });

    const order = await shop.pickProduct(await shop.createOrder([[cheese, 0.3]]), cheese, 0.27);

    expect(order.total).toBe(162);
    expect(await shop.stockOf(cheese)).toBe(0.03);
  });

  test('weight above the margin leaves stock but is not billed', async () => {
    const cheese = await shop.addWeighedProduct({ stock: 1 });

    const order = await shop.pickProduct(await shop.createOrder([[cheese, 1]]), cheese, 1.3);

    expect(order.total).toBe(690);
    expect(await shop.stockOf(cheese)).toBe(-0.3);
  });

  test('a weight that is short is not restocked', async () => {
    const cheese = await shop.addWeighedProduct({ stock: 1 });

    await shop.pickProduct(await shop.createOrder([[cheese, 1]]), cheese, 0.4, {
      missingProductIds: [cheese.id],
    });

    expect(await shop.stockOf(cheese)).toBe(0);
  });

  test('a weight of 0 is missing', async () => {
    const cheese = await shop.addWeighedProduct({ stock: 1 });

    await shop.pickProduct(await shop.createOrder([[cheese, 1]]), cheese, 0);

    expect(await shop.stockOf(cheese)).toBe(0);
  });
});

describe('shortages', () => {
  test('3 at 1.20 with two found: billed 2.40, and the missing one is not restocked', async () => {
    const { milk, order } = await orderMilk();

    expect(await shop.pickProduct(order, milk, 2)).toMatchObject({ total: 240, due: 240 });

    expect(await shop.stockOf(milk)).toBe(7);
  });

  test('the missing quantity is a correction in the stock history', async () => {
    const { milk, order } = await orderMilk();

    await shop.pickProduct(order, milk, 2);

    expect(await listMoves(shop as any, milk)).toContainEqual(
      expect.objectContaining({ reason: 'correction', delta: -1 }),
    );
  });

  test('markSoldOut takes the remaining stock off sale', async () => {
    const { milk, order } = await orderMilk();

    await shop.pickProduct(order, milk, 2, { markSoldOut: true });

    expect(await shop.stockOf(milk)).toBe(0);
  });

  test('an incomplete bundle restocks only the components that did not run out', async () => {
    const [bread, eggs] = await Promise.all([shop.addProduct({ stock: 10 }), shop.addProduct({ stock: 10 })]);
    const bundleItems = [
      { productId: bread.id, qty: 1 },
      { productId: eggs.id, qty: 2 },
    ];
    const bundle = await shop.addProduct({ typeId: shop.types.bundle, bundleItems });

    await shop.pickProduct(await shop.createOrder([[bundle, 2]]), bundle, 1, {
      missingProductIds: [eggs.id],
    });

    expect([await shop.stockOf(bread), await shop.stockOf(eggs)]).toEqual([9, 6]);
  });

  test('cancelling restocks what was picked and what was still to pick, but not what was missing', async () => {
    const [milk, bread] = await Promise.all([shop.addProduct({ stock: 10 }), shop.addProduct({ stock: 10 })]);
    const order = await shop.createOrder([
      [milk, 3],
      [bread, 2],
    ]);
    await shop.pickProduct(order, milk, 2);

    await shop.cancelOrder(order.id);

    expect([await shop.stockOf(milk), await shop.stockOf(bread)]).toEqual([9, 10]);
  });

  test('a shelf count does not expect picked items on the shelf', async () => {
    const { milk, order } = await orderMilk();
    await shop.pickProduct(order, milk, 3);

    await countShelf(milk, 7);

    expect(await shop.stockOf(milk)).toBe(7);
  });
});

describe('corrections', () => {
  test('picking again replaces a shortage and its write-off', async () => {
    const { milk, order } = await orderMilk();
    await shop.pickProduct(order, milk, 0, { markSoldOut: true });

    expect(await shop.pickProduct(order, milk, 3)).toMatchObject({ total: 360, items: [{ isShort: false }] });

    expect(await shop.stockOf(milk)).toBe(7);
  });

  test('a sold-out write-off is not reversed once the shelf has been counted', async () => {
    const { milk, order } = await orderMilk();
    await shop.pickProduct(order, milk, 0, { markSoldOut: true });
    await countShelf(milk, 20);

    await shop.pickProduct(order, milk, 3);

    expect(await shop.stockOf(milk)).toBe(17);
  });

  test('undoing a pick restores the item, the bill and the stock', async () => {
    const cheese = await shop.addWeighedProduct({ stock: 5 });
    const order = await shop.createOrder([[cheese, 1]]);
    await shop.pickProduct(order, cheese, 1.1);

    const response = await shop.staff.call(api.picking.undoPick, {
      orderId: order.id,
      itemId: getItem(order, cheese).id,
    });

    expect(response).toMatchObject({ total: 600, items: order.items });
    expect(await shop.stockOf(cheese)).toBe(4);
  });

  test('repeating a pick changes nothing', async () => {
    const { milk, order } = await orderMilk();

    await Promise.all([shop.pickProduct(order, milk, 2), shop.pickProduct(order, milk, 2)]);

    expect(await listMoves(shop as any, milk)).toHaveLength(4);
  });
});

describe('refusals', () => {
  test.each([
    [4, 'The order is for only 3.'],
    [1.5, 'Milk is counted in whole numbers.'],
  ])('a count of %s is refused, and claims nothing', async (qty, message) => {
    const { milk, order } = await orderMilk();

    await expect(shop.pickProduct(order, milk, qty)).rejects.toThrow(message);

    expect(await shop.getOrder(order.id)).toEqual(order);
  });

  test('a product that is not part of the item cannot be marked missing', async () => {
    const { milk, order } = await orderMilk();

    await expect(shop.pickProduct(order, milk, 1, { missingProductIds: [shop.product.id] })).rejects.toThrow(
      "isn't part of Milk",
    );
  });

  test('a ready order cannot be picked', async () => {
    const { milk, order } = await orderMilk();
    await shop.advanceTo(order.id, 'ready');

    await expect(shop.pickProduct(order, milk, 2)).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test('an unpaid card order cannot be picked', async () => {
    const order = await shop.getOrder(await shop.placeOrder('card'));

    await expect(shop.pickProduct(order, shop.product, 2)).rejects.toThrow("hasn't been paid");
  });
});

test('advancing a half-picked order supplies the rest as ordered', async () => {
  const milk = await shop.addProduct({ price: 120 });
  const order = await shop.createOrder([
    [milk, 3],
    [shop.product, 1],
  ]);
  await shop.pickProduct(order, milk, 2);

  expect(await shop.advanceTo(order.id, 'ready')).toMatchObject({
    total: 1240,
    items: [{ suppliedQty: 2 }, { suppliedQty: 1 }],
  });
});
