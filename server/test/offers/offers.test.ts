import { api } from '@grocer/core/api';
import { moneyFormatter } from '@grocer/core/money';
import { getReceiptSections } from '@grocer/core/receipts/receipt-sections';
import { createCode, createOffer, createRule } from '@grocer/dev/fixtures/offers';
import { caller } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

const HALF_PRICE = { kind: 'percent_off', percent: 50 } as const;
const THREE_FOR_TWO = { kind: 'multibuy_free', qty: 3, paidQty: 2 } as const;
const FIVE_OFF = { deal: { kind: 'amount_off', amount: 500 } } as const;
const WITH_CODE = { discountCode: 'SAVE10' };

const createGuest = (shop) => caller(site, { storeId: shop.store.id });

test.each([
  ['2026-07-04T22:59:00Z', 0],
  ['2026-07-04T23:00:00Z', 1],
  ['2026-07-05T22:59:00Z', 1],
  ['2026-07-05T23:00:00Z', 0],
])('at %s, a London store with an offer for 5 July has %d running', async (now, expectedCount) => {
  const shop = await openShop(site);
  await createOffer(shop, [await shop.addProduct()], HALF_PRICE, {
    startDate: '2026-07-05',
    endDate: '2026-07-05',
  });
  site.clock.set('2026-07-05T12:00:00Z');
  await createGuest(shop).call(api.offers.listRunning, {});

  site.clock.set(now);

  expect((await createGuest(shop).call(api.offers.listRunning, {})).offers).toHaveLength(expectedCount);
});

test('creating, changing and deleting an offer each apply to the very next order', async () => {
  const shop = await openShop(site);
  const milk = await shop.addProduct({ price: 200 });
  const getOrderSubtotal = async () => (await shop.placeOrder([[milk, 1]])).subtotal;
  const subtotals = [await getOrderSubtotal()];

  const offer = await createOffer(shop, [milk], HALF_PRICE);
  subtotals.push(await getOrderSubtotal());
  await shop.owner.call(api.offers.update, {
    ...offer,
    offerId: offer.id,
    deal: { kind: 'sale_price', price: 150 },
  });
  subtotals.push(await getOrderSubtotal());
  await shop.owner.call(api.offers.delete, { offerId: offer.id });
  subtotals.push(await getOrderSubtotal());

  expect(subtotals).toEqual([200, 100, 150, 200]);
});

describe('the offers filter', () => {
  async function openOfferShop() {
    const shop = await openShop(site);
    const { id: categoryId } = await shop.owner.call(api.catalog.createCategory, { name: 'Fruit' });
    const [jam] = await Promise.all([
      shop.addProduct({ name: 'Apple jam' }),
      shop.addProduct({ name: 'Apple pie' }),
      shop.addProduct({ name: 'Lime', categoryId }),
      shop.addProduct({ name: 'Loose pears', categoryId, typeId: shop.types.weighed }),
    ]);
    await createOffer(shop, [jam], HALF_PRICE);
    const multibuy = await createOffer(shop, [], THREE_FOR_TWO, {
      selection: { productIds: [], categoryIds: [categoryId] },
    });
    const listNames = async (query) =>
      (await createGuest(shop).call(api.shop.listProducts, query)).items.map(({ name }) => name);
    return { multibuy, listNames };
  }

  test('lists only the products that an offer applies to', async () => {
    const { listNames } = await openOfferShop();
    expect(await listNames({ offer: 'any' })).toEqual(['Apple jam', 'Lime']);
  });

  test('can name one offer', async () => {
    const { multibuy, listNames } = await openOfferShop();
    expect(await listNames({ offer: multibuy.id })).toEqual(['Lime']);
  });

  test('narrows a search', async () => {
    const { listNames } = await openOfferShop();
    expect(await listNames({ offer: 'any', q: 'apple' })).toEqual(['Apple jam']);
  });
});

describe('an order of 3 for 2 at 10.00', () => {
  async function placeMultibuyOrder() {
    const shop = await openPaymentShop();
    const offer = await createOffer(shop, [shop.product], THREE_FOR_TWO);
    return { shop, offer, orderId: await shop.placeOrder('cod', [[shop.product, 3]]) };
  }

  test('keeps the offer price when the shop is short, even after the offer is deleted', async () => {
    const { shop, offer, orderId } = await placeMultibuyOrder();
    await shop.owner.call(api.offers.delete, { offerId: offer.id });
    expect(await shop.setSuppliedQty(orderId, shop.product.id, 2)).toMatchObject({
      total: 1333,
      savings: [{ name: 'Special offer', amount: 667 }],
    });
  });

  test('refunds a unit at what was paid for it', async () => {
    const { shop, orderId } = await placeMultibuyOrder();
    const { items } = await shop.advanceTo(orderId, 'delivered');
    const lines = [{ itemId: items[0].id, qty: 1 }];
    expect((await shop.staff.call(api.payments.refund, { orderId, lines, reason: 'Damaged' })).refunded).toBe(
      667,
    );
  });
});

describe('a code for 5.00 off two lines of 10.00', () => {
  async function placeCodeOrder() {
    const shop = await openPaymentShop();
    await createCode(shop, FIVE_OFF);
    const basket = [
      [shop.product, 1],
      [await shop.addProduct({ price: 1000 }), 1],
    ];
    return { shop, orderId: await shop.placeOrder('cod', basket, WITH_CODE) };
  }

  test('is kept in full when the shop is missing a line', async () => {
    const { shop, orderId } = await placeCodeOrder();
    expect((await shop.setSuppliedQty(orderId, shop.product.id, 0)).total).toBe(500);
  });
});

describe('a substitute for a missing product of 10.00', () => {
  async function getSubstitutedTotal(shop, substitute, fields = {}) {
    const orderId = await shop.placeOrder('cod', [[shop.product, 1]], fields);
    const itemId = (await shop.advanceTo(orderId, 'preparing')).items[0].id;
    await shop.staff.call(api.picking.pick, { orderId, itemId, qty: 0 });
    return (
      await shop.staff.call(api.picking.addSubstitute, { orderId, itemId, productId: substitute.id, qty: 1 })
    ).total;
  }

  test("costs no more than that product's sale price", async () => {
    const shop = await openPaymentShop();
    await createOffer(shop, [shop.product], HALF_PRICE);
    expect(await getSubstitutedTotal(shop, await shop.addProduct({ price: 900 }))).toBe(500);
  });

  test('gets its own sale price', async () => {
    const shop = await openPaymentShop();
    const substitute = await shop.addProduct({ price: 1200 });
    await createOffer(shop, [substitute], HALF_PRICE);
    expect(await getSubstitutedTotal(shop, substitute)).toBe(600);
  });

  test("gets the order's percentage code", async () => {
    const shop = await openPaymentShop();
    await createCode(shop);
    expect(await getSubstitutedTotal(shop, await shop.addProduct({ price: 800 }), WITH_CODE)).toBe(720);
  });

  test("gets the order's fixed amount once", async () => {
    const shop = await openPaymentShop();
    await createCode(shop, FIVE_OFF);
    expect(await getSubstitutedTotal(shop, await shop.addProduct({ price: 1200 }), WITH_CODE)).toBe(500);
  });
});

test('a receipt names every fee and saving', async () => {
  const shop = await openPaymentShop();
  await createOffer(shop, [shop.product], HALF_PRICE, { name: 'Coffee week' });
  await createCode(shop);
  await createRule(shop, [], { kind: 'add_fee', name: 'Bags', amount: 40 });
  const orderId = await shop.placeOrder('cod', [[shop.product, 2]], WITH_CODE);
  await shop.advanceTo(orderId, 'delivered');

  const [receipt] = (await shop.customer.call(api.receipts.list, { orderId })).items;

  const [, ...sections] = getReceiptSections(receipt, moneyFormatter('GBP', 'en'));
  expect(sections.flatMap(({ rows }) => rows.map(({ label, value }) => `${label} ${value}`))).toEqual([
    '2 × Coffee £9.00',
    'Bags £0.40',
    'Total £9.40',
    'Saved with Coffee week £10.00',
    'Saved with Code SAVE10 £1.00',
  ]);
});
