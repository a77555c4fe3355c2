import { api } from '@grocer/core/api';
import { createCode, createOffer, createRule, selectProducts } from '@grocer/dev/fixtures/offers';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { site } from '../support/site';

const FEE = { kind: 'add_fee', name: 'Cool bag', amount: 40 } as const;

/** Delivery is free, and each product costs 10.00. */
async function openAmendmentShop() {
  const shop = await openShop(site, { zone: { fee: 0 } });
  const [jam, wine] = await Promise.all(
    ['Jam', 'Wine'].map((name) => shop.addProduct({ name, price: 1000 })),
  );
  const { slotId, date } = (await shop.owner.call(api.delivery.listAvailableSlots, {})).items[2];
  return {
    ...shop,
    jam,
    wine,
    hasWine: { kind: 'products', selection: selectProducts([wine]) } as const,
    isLaterDay: { kind: 'day' as const, weekdays: [new Date(date).getUTCDay()] },
    addItem: ({ id: orderId }, product) =>
      shop.customer.call(api.amendments.addItems, { orderId, items: [{ productId: product.id, qty: 1 }] }),
    moveToLaterDay: ({ id: orderId }, person = shop.customer) =>
      person.call(api.amendments.changeSlot, { orderId, slotId, slotDate: date }),
  };
}

describe('an added item', () => {
  test('completes a multibuy', async () => {
    const shop = await openAmendmentShop();
    await createOffer(shop, [shop.jam], { kind: 'multibuy_price', qty: 3, price: 2500 });
    expect((await shop.addItem(await shop.placeOrder([[shop.jam, 2]]), shop.jam)).total).toBe(2500);
  });

  test.each([
    [{ kind: 'percent_off', percent: 10 } as const, 1800],
    [{ kind: 'amount_off', amount: 300 } as const, 1700],
  ])('under a code of %j makes a total of %d', async (deal, expectedTotal) => {
    const shop = await openAmendmentShop();
    await createCode(shop, { deal });
    const order = await shop.placeOrder([[shop.jam, 1]], { discountCode: 'SAVE10' });
    expect((await shop.addItem(order, shop.wine)).total).toBe(expectedTotal);
  });

  test('counts towards a quantity limit', async () => {
    const shop = await openAmendmentShop();
    await createRule(shop, [], { kind: 'limit_quantity', maxQty: 2, scope: 'each' });
    await expect(shop.addItem(await shop.placeOrder([[shop.jam, 2]]), shop.jam)).rejects.toThrow(
      'at most 2 of Jam',
    );
  });

  test('brings its age check', async () => {
    const shop = await openAmendmentShop();
    await createRule(shop, [shop.hasWine], { kind: 'age_check', minimumAge: 18 });
    expect((await shop.addItem(await shop.placeOrder([[shop.jam, 1]]), shop.wine)).minimumAge).toBe(18);
  });

  test('brings its fee once', async () => {
    const shop = await openAmendmentShop();
    await createRule(shop, [shop.hasWine], FEE);
    const order = await shop.placeOrder([[shop.jam, 1]]);
    await shop.addItem(order, shop.wine);
    expect(await shop.addItem(order, shop.wine)).toMatchObject({ fee: 40, total: 3040 });
  });

  test('does not bring an unrelated fee that was created after the order', async () => {
    const shop = await openAmendmentShop();
    const order = await shop.placeOrder([[shop.jam, 1]]);
    await createRule(shop, [], FEE);
    expect((await shop.addItem(order, shop.jam)).fee).toBe(0);
  });
});

describe('a slot change', () => {
  test('is refused for a day that a rule refuses', async () => {
    const shop = await openAmendmentShop();
    await createRule(shop, [shop.hasWine, shop.isLaterDay], { kind: 'refuse', message: 'No wine that day.' });
    await expect(shop.moveToLaterDay(await shop.placeOrder([[shop.wine, 1]]))).rejects.toThrow(
      'No wine that day.',
    );
  });

  test('is not refused by a quantity limit that was created after the order', async () => {
    const shop = await openAmendmentShop();
    const order = await shop.placeOrder([[shop.wine, 3]]);
    await createRule(shop, [shop.hasWine], { kind: 'limit_quantity', maxQty: 2, scope: 'each' });
    expect((await shop.moveToLaterDay(order)).slotDate).not.toBe(order.slotDate);
  });

  test("by the customer cannot avoid that day's fee", async () => {
    const shop = await openAmendmentShop();
    await createRule(shop, [shop.isLaterDay], FEE);
    await expect(shop.moveToLaterDay(await shop.placeOrder([[shop.jam, 1]]))).rejects.toThrow('costs more');
  });

  test("by staff waives that day's fee", async () => {
    const shop = await openAmendmentShop();
    await createRule(shop, [shop.isLaterDay], FEE);
    expect((await shop.moveToLaterDay(await shop.placeOrder([[shop.jam, 1]]), shop.staff)).fee).toBe(0);
  });
});
