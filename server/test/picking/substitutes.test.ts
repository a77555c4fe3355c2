import { api } from '@grocer/core/api';
import { getItem } from '@grocer/dev/fixtures/picking';
import { beforeEach, describe, expect, test } from 'vitest';
import { captureExpiringHolds } from '../support/payments';
import { site } from '../support/site';
import { getFutureDate } from '../support/stock';
import { openPickingShop } from './picking-shop';

let shop: Awaited<ReturnType<typeof openPickingShop>>;
let milk, oatMilk;

beforeEach(async () => {
  shop = await openPickingShop();
  milk = await shop.addProduct({ name: 'Whole milk', price: 120, stock: 10 });
  oatMilk = await shop.addProduct({ name: 'Oat milk', price: 200, stock: 10, taxRate: 20 });
});

const orderMilk = (kind?) => shop.createOrder([[milk, 2]], kind);
const createSubstitutedOrder = async (kind?) => shop.substituteProduct(await orderMilk(kind), milk, oatMilk);

describe('pricing', () => {
  test('a dearer substitute costs the same as what it replaces', async () => {
    expect((await createSubstitutedOrder()).total).toBe(240);
  });

  test('a cheaper substitute costs its own price', async () => {
    expect(
      (await shop.substituteProduct(await orderMilk(), milk, await shop.addProduct({ price: 90 }))).total,
    ).toBe(180);
  });

  test.each([
    [false, 120],
    [true, 200],
  ])('one substitute for two items, with replacesAll %s, costs %i', async (replacesAll, expectedTotal) => {
    expect(
      (await shop.substituteProduct(await orderMilk(), milk, oatMilk, { qty: 1, replacesAll })).total,
    ).toBe(expectedTotal);
  });

  test('a higher tax rate on top of the price does not raise the bill', async () => {
    await shop.owner.call(api.billing.updateSettings, { pricesIncludeTax: false });

    expect(await createSubstitutedOrder()).toMatchObject({ subtotal: 200, tax: 40, total: 240 });
  });
});

describe('adding', () => {
  test("a substitute takes its own stock, and the missing item's is not restocked", async () => {
    await createSubstitutedOrder();

    expect([await shop.stockOf(milk), await shop.stockOf(oatMilk)]).toEqual([8, 8]);
  });

  test('stock that other orders hold cannot be used', async () => {
    await shop.createOrder([[oatMilk, 9]]);

    await expect(createSubstitutedOrder()).rejects.toThrow('Only 1 left');

    expect(await shop.stockOf(oatMilk)).toBe(1);
  });

  test('a customer who asked for nothing gets no substitute', async () => {
    const items = [{ productId: milk.id, qty: 1, allowSubstitute: false }];
    const order = await shop.customer.call(api.checkout.placeOrder, shop.orderArgs([], { items }));

    await expect(shop.substituteProduct(order, milk, oatMilk)).rejects.toThrow("doesn't want a substitute");
  });

  test('a new allergen must be accepted', async () => {
    const almondMilk = await shop.addProduct({ allergens: ['nuts'] });

    await expect(shop.substituteProduct(await orderMilk(), milk, almondMilk)).rejects.toThrow(
      'Contains nuts, unlike Whole milk.',
    );
  });

  test('an accepted allergen is recorded for the customer', async () => {
    const almondMilk = await shop.addProduct({ allergens: ['nuts'] });

    const order = await shop.substituteProduct(await orderMilk(), milk, almondMilk, {
      acceptNewAllergens: true,
    });

    expect(getItem(order, almondMilk).newAllergens).toEqual(['nuts']);
  });

  test('a final bill takes no substitute', async () => {
    const order = await orderMilk('card');
    await captureExpiringHolds();

    await expect(shop.substituteProduct(order, milk, oatMilk)).rejects.toThrow('already been charged');
  });

  test('a substituted item cannot be picked again', async () => {
    await expect(shop.pickProduct(await createSubstitutedOrder(), milk, 2)).rejects.toThrow(
      'Remove the substitute',
    );
  });

  test('removing a substitute deletes its line and restocks it', async () => {
    const order = await createSubstitutedOrder();

    const response = await shop.staff.call(api.picking.removeSubstitute, {
      orderId: order.id,
      substituteId: getItem(order, oatMilk).id,
    });

    expect(response).toMatchObject({ total: 0, items: [{ productId: milk.id }] });
    expect(await shop.stockOf(oatMilk)).toBe(10);
  });
});

describe('declining', () => {
  test('declining on a ready order returns the money to the wallet', async () => {
    const order = await createSubstitutedOrder('wallet');
    await shop.advanceTo(order.id, 'ready');

    await shop.declineSubstitute(order, oatMilk);

    expect(await shop.getBalance()).toBe(5000);
  });

  test('declining twice at once restocks once', async () => {
    const order = await createSubstitutedOrder();

    await Promise.allSettled([
      shop.declineSubstitute(order, oatMilk),
      shop.declineSubstitute(order, oatMilk, shop.staff),
    ]);

    expect(await shop.stockOf(oatMilk)).toBe(10);
  });

  test('a substitute cannot be declined once the order is out', async () => {
    const order = await createSubstitutedOrder();
    await shop.advanceTo(order.id, 'out');

    await expect(shop.declineSubstitute(order, oatMilk)).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test('an ordered item cannot be declined', async () => {
    const order = await shop.pickProduct(await orderMilk(), milk, 2);

    await expect(shop.declineSubstitute(order, milk)).rejects.toMatchObject({ code: 'not_found' });
  });

  test("the order's rider cannot decline", async () => {
    const order = await createSubstitutedOrder();
    await shop.staff.call(api.orders.assignRider, { orderId: order.id, riderId: shop.rider.id });

    await expect(shop.declineSubstitute(order, oatMilk, shop.rider)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

test('suggestions are in stock and on sale, and ranked by kind, then price', async () => {
  const { id: categoryId } = await shop.owner.call(api.catalog.createCategory, { name: 'Dairy' });
  const addDairy = (name, fields = {}) => shop.addProduct({ name, categoryId, price: 150, ...fields });
  const order = await shop.createOrder([[await addDairy('Greek yoghurt'), 1]]);
  await Promise.all([
    addDairy('Natural yoghurt'),
    addDairy('Luxury yoghurt', { price: 400 }),
    addDairy('Light Greek yoghurt', { price: 160 }),
    addDairy('Organic Greek yoghurt', { stock: 0 }),
    addDairy('Honey Greek yoghurt', { active: false }),
  ]);

  const { items } = await shop.staff.call(api.picking.suggestSubstitutes, {
    orderId: order.id,
    itemId: order.items[0].id,
  });

  expect(items.map(({ name }) => name)).toEqual(['Light Greek yoghurt', 'Natural yoghurt', 'Luxury yoghurt']);
});

test('a product that shares only the category is not suggested', async () => {
  const { id: categoryId } = await shop.owner.call(api.catalog.createCategory, { name: 'Frozen' });
  await shop.addProduct({ name: 'Lemon sorbet', categoryId });
  const order = await shop.createOrder([
    [await shop.addProduct({ name: 'Margherita pizza', categoryId }), 1],
  ]);

  const { items } = await shop.staff.call(api.picking.suggestSubstitutes, {
    orderId: order.id,
    itemId: order.items[0].id,
  });

  expect(items).toEqual([]);
});

test('Buy again lists what was supplied', async () => {
  await createSubstitutedOrder();

  expect(await shop.customer.call(api.shop.listPurchased, {})).toEqual({ productIds: [oatMilk.id] });
});

test('top products count what was supplied', async () => {
  await shop.advanceTo((await createSubstitutedOrder()).id, 'delivered');
  await site.server.catchUp();

  const report = await shop.owner.call(api.analytics.getReport, {
    from: getFutureDate(-1),
    to: getFutureDate(1),
  });

  expect(report.topProducts).toMatchObject([{ name: 'Oat milk', qty: 2 }]);
});

test('a change of quantity keeps the preferences of a cart item', async () => {
  const preferences = { allowSubstitute: false, pickerNote: 'Longest date' };
  await shop.customer.call(api.cart.update, { items: [{ productId: milk.id, qty: 1, ...preferences }] });

  const cart = await shop.customer.call(api.cart.update, { items: [{ productId: milk.id, qty: 2 }] });

  expect(cart.items).toMatchObject([{ qty: 2, ...preferences }]);
});
