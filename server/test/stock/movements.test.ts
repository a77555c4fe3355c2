import { api } from '@grocer/core/api';
import { addQuantities } from '@grocer/core/quantity';
import { openShop } from '@grocer/dev/fixtures/shop';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { site } from '../support/site';
import { createSecondBranch, listMoves, receiveProduct } from '../support/stock';

const shop = await openShop(site);
const { staff, branchId } = shop;
const otherBranchId = await createSecondBranch(shop);

const adjustStock = (product, delta, reason, options?) =>
  staff.call(api.stock.adjust, { productId: product.id, branchId, delta, reason }, options);
const countShelf = (product, qty) =>
  staff.call(api.stock.count, { branchId, items: [{ productId: product.id, qty }] });
const transferStock = (product, qty, fromBranchId = branchId, toBranchId = otherBranchId) =>
  staff.call(api.stock.transfer, {
    branchId: fromBranchId,
    toBranchId,
    items: [{ productId: product.id, qty }],
  });
const getOtherBranchStock = async (product) =>
  (await staff.call(api.stock.getLevel, { productId: product.id, branchId: otherBranchId })).stock;
const addBundle = (product, qty) =>
  shop.addProduct({ typeId: shop.types.bundle, bundleItems: [{ productId: product.id, qty }] });

describe('adjustments', () => {
  test('an adjustment may take stock below zero', async () => {
    const milk = await shop.addProduct({ stock: 2 });
    expect(await adjustStock(milk, -5, 'correction')).toMatchObject({ stock: -3 });
  });

  test('a retried adjustment is applied once', async () => {
    const milk = await shop.addProduct({ stock: 2 });
    await adjustStock(milk, 5, 'restock', { idempotencyKey: 'retry' });
    await adjustStock(milk, 5, 'restock', { idempotencyKey: 'retry' });
    expect(await shop.stockOf(milk)).toBe(7);
  });

  test.for([
    { delta: 0, reason: 'correction', field: 'delta' },
    { delta: 1.5, reason: 'correction', field: 'delta' },
    { delta: 50123452, reason: 'restock', field: 'delta' },
    { delta: 1, reason: 'waste', field: 'reason' },
    { delta: -1, reason: 'restock', field: 'reason' },
    { delta: -1, reason: 'sale', field: 'reason' },
  ])('$delta as $reason is refused', async ({ delta, reason, field }) => {
    const milk = await shop.addProduct({ stock: 2 });
    await expect(adjustStock(milk, delta, reason)).rejects.toMatchObject({ code: 'invalid_input', field });
    expect(await shop.stockOf(milk)).toBe(2);
  });

  test('a bundle cannot be adjusted', async () => {
    const bundle = await addBundle(await shop.addProduct(), 2);
    await expect(adjustStock(bundle, 1, 'restock')).rejects.toThrow('comes from the products in it');
  });

  test('waste keeps the cost that applied when it was recorded', async () => {
    const ham = await shop.addProduct({ typeId: shop.types.weighed, cost: 999 });
    await staff.call(api.stock.recordWaste, { branchId, items: [{ productId: ham.id, qty: 0.5 }] });
    await staff.call(api.catalog.updateProduct, { productId: ham.id, cost: 2000 });
    expect((await listMoves(shop, ham))[0]).toMatchObject({ reason: 'waste', delta: -0.5, cost: 500 });
  });
});

describe('history', () => {
  test('movements are listed newest first, with their order or user', async () => {
    const milk = await shop.addProduct({ stock: 10 });
    const order = await shop.placeOrder([[milk, 3]]);
    await adjustStock(milk, -1, 'waste');
    expect(await listMoves(shop, milk)).toMatchObject([
      { reason: 'waste', delta: -1, stockAfter: 6, userName: staff.name },
      { reason: 'sale', delta: -3, stockAfter: 7, orderNumber: order.number },
      { reason: 'restock', delta: 10, stockAfter: 10, note: 'Opening stock' },
    ]);
  });

  test('a second page continues after the first 50', async () => {
    const milk = await shop.addProduct({ stock: 1 });
    await Promise.all(Array.from({ length: 51 }, () => adjustStock(milk, 1, 'correction')));
    const args = { productId: milk.id, branchId };
    const { nextCursor } = await staff.call(api.stock.listMoves, args);
    const { items } = await staff.call(api.stock.listMoves, { ...args, cursor: nextCursor });
    expect(items.map((move) => move.stockAfter)).toEqual([2, 1]);
  });
});

describe('shelf counts', () => {
  test('10 counted with 3 ordered and unpicked leaves 7 to sell', async () => {
    const milk = await shop.addProduct({ stock: 12 });
    await shop.placeOrder([[milk, 3]]);
    expect((await countShelf(milk, 10)).items).toMatchObject([{ stock: 7, delta: -2 }]);
  });

  test('components of an unpicked bundle are allowed for', async () => {
    const milk = await shop.addProduct({ stock: 12 });
    await shop.placeOrder([[await addBundle(milk, 2), 2]]);
    await countShelf(milk, 10);
    expect(await shop.stockOf(milk)).toBe(6);
  });

  test('a ready order has left the shelf', async () => {
    const milk = await shop.addProduct({ stock: 12 });
    const { id: orderId } = await shop.placeOrder([[milk, 3]]);
    await staff.call(api.orders.advance, { orderId, status: 'preparing' });
    await staff.call(api.orders.advance, { orderId, status: 'ready' });
    await countShelf(milk, 10);
    expect(await shop.stockOf(milk)).toBe(10);
  });

  test('orders that race with counts are subtracted exactly once', async () => {
    const milk = await shop.addProduct({ stock: 50 });
    await Promise.all([1, 2, 3, 4].flatMap(() => [shop.placeOrder([[milk, 1]]), countShelf(milk, 30)]));
    expect(await shop.stockOf(milk)).toBe(26);
  });

  test('concurrent first counts of a product do not add up', async () => {
    const milk = await shop.addProduct({ stock: 0 });
    await Promise.all([countShelf(milk, 8), countShelf(milk, 8)]);
    expect(await shop.stockOf(milk)).toBe(8);
  });
});

describe('transfers', () => {
  test('stock leaves one branch and arrives at the other', async () => {
    const milk = await shop.addProduct({ stock: 10 });
    await transferStock(milk, 4);
    expect([await shop.stockOf(milk), await getOtherBranchStock(milk)]).toEqual([6, 4]);
  });

  test('more than the stock is refused, and nothing moves', async () => {
    const milk = await shop.addProduct({ stock: 2 });
    await expect(transferStock(milk, 3)).rejects.toThrow('Only 2 left of Milk.');
    expect([await shop.stockOf(milk), await getOtherBranchStock(milk)]).toEqual([2, 0]);
  });

  test('the destination must differ from the source', async () => {
    const milk = await shop.addProduct();
    await expect(transferStock(milk, 1, branchId, branchId)).rejects.toMatchObject({ field: 'toBranchId' });
  });

  test('concurrent transfers in opposite directions all succeed', async () => {
    const milk = await shop.addProduct({ stock: 40 });
    await transferStock(milk, 20);
    await Promise.all(
      [1, 2, 3, 4].flatMap(() => [transferStock(milk, 2), transferStock(milk, 1, otherBranchId, branchId)]),
    );
    expect([await shop.stockOf(milk), await getOtherBranchStock(milk)]).toEqual([16, 24]);
  });
});

test('stock equals the sum of its movements after any concurrent operations', async () => {
  const operation = fc.constantFrom(
    (product, qty) => receiveProduct(shop, product, qty),
    (product, qty) =>
      staff.call(api.stock.recordWaste, { branchId, items: [{ productId: product.id, qty }] }),
    (product, qty) => countShelf(product, addQuantities(100, qty)),
    (product, qty) => transferStock(product, qty),
  );
  const steps = fc.array(fc.record({ run: operation, grams: fc.integer({ min: 1, max: 5000 }) }), {
    maxLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(steps, async (generatedSteps) => {
      const apples = await shop.addProduct({ typeId: shop.types.weighed, stock: 100 });
      await Promise.all(generatedSteps.map(({ run, grams }) => run(apples, grams / 1000)));
      const deltas = (await listMoves(shop, apples)).map((move) => move.delta);
      expect(await shop.stockOf(apples)).toBe(addQuantities(...deltas));
    }),
    { seed: 1, numRuns: 15 },
  );
});
