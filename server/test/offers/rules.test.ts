import { api } from '@grocer/core/api';
import { createRule, selectProducts } from '@grocer/dev/fixtures/offers';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';
import { query, site } from '../support/site';

const BAG_FEE = { kind: 'add_fee', name: 'Bags', amount: 40 } as const;
const AGE_CHECK = { kind: 'age_check', minimumAge: 18 } as const;

const createProductCondition = (product) =>
  ({ kind: 'products', selection: selectProducts([product]) }) as const;

async function openMilkShop() {
  const shop = await openShop(site);
  const milk = await shop.addProduct({ price: 100 });
  return { ...shop, milk, orderMilk: (qty = 1, fields = {}) => shop.placeOrder([[milk, qty]], fields) };
}

test('checkout gives a rule the branch, zone, slot and payment method', async () => {
  const shop = await openMilkShop();
  await createRule(
    shop,
    [
      { kind: 'branch', ids: [shop.branchId] },
      { kind: 'zone', ids: [shop.zone.id] },
      { kind: 'day', weekdays: [new Date(shop.slot.date).getUTCDay()] },
      { kind: 'time', from: '10:00', to: '10:01' },
      { kind: 'payment_method', ids: [shop.methods.cod] },
    ],
    BAG_FEE,
  );
  expect(await shop.orderMilk()).toMatchObject({
    surcharges: [{ name: 'Bags', amount: 40 }],
    fee: 340,
    total: 440,
  });
});

test('a rule on a zone does not apply to a collection', async () => {
  const shop = await openMilkShop();
  await query('update branches set offers_collection = true where id = $1', shop.branchId);
  await createRule(shop, [{ kind: 'zone', ids: [shop.zone.id] }], BAG_FEE);
  expect((await shop.orderMilk(1, { collectionBranchId: shop.branchId })).fee).toBe(0);
});

test('pausing a rule applies to the very next order', async () => {
  const shop = await openMilkShop();
  const rule = await createRule(shop, [], BAG_FEE);
  await shop.orderMilk();
  await shop.owner.call(api.rules.update, { ...rule, ruleId: rule.id, active: false });
  expect((await shop.orderMilk()).surcharges).toEqual([]);
});

test('a fee can be refunded by itself', async () => {
  const shop = await openPaymentShop({ zone: { fee: 300 } });
  const rule = await createRule(shop, [], BAG_FEE);
  const orderId = await shop.placePaidOrder('cod');
  await shop.staff.call(api.payments.refund, {
    orderId,
    lines: [{ itemId: rule.id, qty: 1 }],
    reason: 'No bags',
  });
  const { items } = await shop.staff.call(api.payments.listRefundableLines, { orderId });
  expect(items).toMatchObject([
    { name: 'Coffee', total: 2000 },
    { name: 'Delivery', total: 300 },
  ]);
});

test('an order over a quantity limit is refused, also when split over lines', async () => {
  const { milk, ...shop } = await openMilkShop();
  await createRule(shop, [createProductCondition(milk)], {
    kind: 'limit_quantity',
    maxQty: 2,
    scope: 'each',
  });
  await expect(
    shop.placeOrder([
      [milk, 2],
      [milk, 1],
    ]),
  ).rejects.toThrow('You can order at most 2 of Milk.');
});

test('a hidden payment method is refused', async () => {
  const shop = await openMilkShop();
  await createRule(shop, [], { kind: 'hide_payment_method', ids: [shop.methods.cod] });
  await expect(shop.orderMilk()).rejects.toMatchObject({ code: 'payment_unavailable' });
});

test("a refusal carries the owner's message and takes no stock", async () => {
  const shop = await openMilkShop();
  await createRule(shop, [], { kind: 'refuse', message: 'Our van is being mended.' });
  await expect(shop.orderMilk()).rejects.toMatchObject({
    code: 'refused_by_rule',
    message: 'Our van is being mended.',
  });
  expect(await shop.stockOf(shop.milk)).toBe(100);
});

describe('an age check', () => {
  test('on a category applies to a bundle that contains one of its products', async () => {
    const shop = await openShop(site);
    const { id: categoryId } = await shop.owner.call(api.catalog.createCategory, { name: 'Wine' });
    const wine = await shop.addProduct({ categoryId });
    const hamper = await shop.addProduct({
      typeId: shop.types.bundle,
      bundleItems: [{ productId: wine.id, qty: 1 }],
    });
    await createRule(
      shop,
      [{ kind: 'products', selection: { productIds: [], categoryIds: [categoryId] } }],
      AGE_CHECK,
    );
    expect((await shop.placeOrder([[hamper, 1]])).minimumAge).toBe(18);
  });

  test('applies when its product is added as a substitute', async () => {
    const shop = await openPaymentShop();
    const liqueur = await shop.addProduct({ name: 'Coffee liqueur' });
    await createRule(shop, [createProductCondition(liqueur)], AGE_CHECK);
    const orderId = await shop.placeOrder('cod');
    const itemId = (await shop.advanceTo(orderId, 'preparing')).items[0].id;
    await shop.staff.call(api.picking.pick, { orderId, itemId, qty: 0 });

    const order = await shop.staff.call(api.picking.addSubstitute, {
      orderId,
      itemId,
      productId: liqueur.id,
      qty: 1,
    });

    expect(order.minimumAge).toBe(18);
  });
});

describe('free delivery on a first order', () => {
  async function openWelcomeShop() {
    const shop = await openMilkShop();
    await createRule(shop, [{ kind: 'first_order' }], { kind: 'free_delivery' });
    return shop;
  }

  test('applies to one of four simultaneous orders', async () => {
    const shop = await openWelcomeShop();
    const orders = await Promise.all(Array.from({ length: 4 }, () => shop.orderMilk()));
    expect(orders.filter(({ fee }) => fee === 0)).toHaveLength(1);
  });

  test('applies again after that order is cancelled', async () => {
    const shop = await openWelcomeShop();
    await shop.customer.call(api.orders.cancel, { orderId: (await shop.orderMilk()).id, reason: 'Away' });
    expect((await shop.orderMilk()).fee).toBe(0);
  });

  test('does not apply to a phone order', async () => {
    const shop = await openWelcomeShop();
    expect((await shop.staff.call(api.checkout.placePhoneOrder, shop.orderArgs([[shop.milk, 1]]))).fee).toBe(
      300,
    );
  });
});

test("the owner's list gives each rule as a sentence", async () => {
  const shop = await openMilkShop();
  const conditions: any[] = [createProductCondition(shop.milk), { kind: 'zone', ids: [shop.zone.id] }];
  await createRule(shop, conditions, { kind: 'hide_payment_method', ids: [shop.methods.cod] });
  expect((await shop.owner.call(api.rules.list, {})).items).toMatchObject([
    { description: 'When the cart has Milk and the zone is Town, hide Cash on delivery' },
  ]);
});
