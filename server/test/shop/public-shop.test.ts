import { api } from '@grocer/core/api';
import { caller } from '@grocer/dev/fixtures/person';
import { FAR_AWAY, squareAround } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { site } from '../support/site';

async function openShopWithGuest(options?) {
  const shop = await openShop(site, options);
  return { ...shop, guest: caller(site, { storeId: shop.store.id }) };
}

const getNames = ({ items }) => items.map(({ name }) => name);

test('a store is found by its code in any letter case', async () => {
  const { guest, store } = await openShopWithGuest();
  expect(await guest.call(api.shop.findStore, { code: store.code.toLowerCase() })).toMatchObject({
    id: store.id,
  });
});

test("a guest is not sent the store's own settings", async () => {
  const { guest, store } = await openShopWithGuest();
  const response = await guest.send(api.shop.findStore, { code: store.code });
  expect(await response.text()).not.toMatch(/workflowSkipReady|deliveryProof|sellerDetails/);
});

test('an unknown store code is refused', async () => {
  await expect(caller(site).call(api.shop.findStore, { code: '000000' })).rejects.toThrow(
    "We couldn't find that shop.",
  );
});

test('no public product endpoint returns a staff field', async () => {
  const { guest, addProduct } = await openShopWithGuest();
  const { id } = await addProduct({ cost: 70, shelf: 'A1', lowStock: 3 });

  const products = [
    await guest.call(api.shop.getProduct, { productId: id }),
    ...(await guest.call(api.shop.listProducts, {})).items,
    ...(await guest.call(api.shop.lookUpProducts, { productIds: [id] })).items,
  ];

  expect(products).toHaveLength(3);
  for (const field of ['cost', 'shelf', 'lowStock', 'sku'])
    expect(products.flatMap(Object.keys)).not.toContain(field);
});

test('an inactive product is hidden from guests', async () => {
  const { guest, addProduct } = await openShopWithGuest();
  const { id } = await addProduct({ active: false });

  expect((await guest.call(api.shop.listProducts, {})).items).toEqual([]);
  expect(await guest.call(api.shop.lookUpProducts, { productIds: [id] })).toEqual({
    items: [],
    unavailableIds: [id],
  });
  await expect(guest.call(api.shop.getProduct, { productId: id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test("a lookup does not return another store's product", async () => {
  const [{ guest }, otherShop] = await Promise.all([openShopWithGuest(), openShop(site)]);
  const { id } = await otherShop.addProduct();
  expect((await guest.call(api.shop.lookUpProducts, { productIds: [id] })).items).toEqual([]);
});

test('the public list applies the sort and the allergen filter', async () => {
  const { guest, addProduct } = await openShopWithGuest();
  await addProduct({ name: 'Apples', price: 100 });
  await addProduct({ name: 'Brie', price: 200, allergens: ['milk'] });
  await addProduct({ name: 'Coffee', price: 300 });

  const page = await guest.call(api.shop.listProducts, { sort: 'price-high', excludeAllergens: 'milk,nuts' });

  expect(getNames(page)).toEqual(['Coffee', 'Apples']);
});

test('the allergen filter hides a bundle when one of its items has the allergen', async () => {
  const { guest, addProduct, types } = await openShopWithGuest();
  const brie = await addProduct({ name: 'Brie', allergens: ['milk'] });
  await addProduct({
    name: 'Picnic box',
    typeId: types.bundle,
    bundleItems: [{ productId: brie.id, qty: 1 }],
  });

  expect((await guest.call(api.shop.listProducts, { excludeAllergens: 'milk' })).items).toEqual([]);
});

test("a bundle's page lists its own allergens and those of its items", async () => {
  const { guest, addProduct, types } = await openShopWithGuest();
  const quiche = await addProduct({ allergens: ['milk', 'eggs'] });
  const bundleItems = [{ productId: quiche.id, qty: 1 }];
  const box = await addProduct({ typeId: types.bundle, allergens: ['nuts', 'milk'], bundleItems });

  const product = await guest.call(api.shop.getProduct, { productId: box.id });

  expect(product.containedAllergens).toEqual(['eggs', 'milk', 'nuts']);
});

test('only categories with a product on sale are listed, once each', async () => {
  const { guest, owner, addProduct } = await openShopWithGuest();
  const dairy = await owner.call(api.catalog.createCategory, { name: 'Dairy' });
  const drafts = await owner.call(api.catalog.createCategory, { name: 'Drafts' });
  await addProduct({ categoryId: dairy.id });
  await addProduct({ categoryId: dairy.id });
  await addProduct({ categoryId: drafts.id, active: false });

  expect(getNames(await guest.call(api.shop.listCategories, {}))).toEqual(['Dairy']);
});

test('the next free slot skips a full one', async () => {
  const { guest, owner, addProduct, placeOrder } = await openShopWithGuest({ slotCapacity: 1 });
  const [firstSlot, secondSlot] = (await owner.call(api.delivery.listAvailableSlots, {})).items;
  await placeOrder([[await addProduct(), 1]], { slotId: firstSlot.slotId, slotDate: firstSlot.date });

  const { nextSlot } = await guest.call(api.shop.getDeliverySummary, {});

  expect(nextSlot).toEqual({ slotDate: secondSlot.date, slotStart: '10:00', slotEnd: '12:00' });
});

test('the delivery summary gives the terms of the cheapest zone', async () => {
  const { guest, owner } = await openShopWithGuest();
  const terms = { fee: 150, minOrder: 500, freeAbove: null };
  await owner.call(api.delivery.createZone, { ...terms, name: 'North', polygon: squareAround(FAR_AWAY) });

  expect((await guest.call(api.shop.getDeliverySummary, {})).cheapestTerms).toEqual(terms);
});

test('best sellers are ranked by order count, without cancelled orders', async () => {
  const { guest, staff, addProduct, placeOrder } = await openShopWithGuest();
  const [tea, milk, figs] = [await addProduct(), await addProduct(), await addProduct()];
  await placeOrder([[milk, 1]]);
  await placeOrder([[milk, 1]]);
  await placeOrder([[tea, 9]]);
  await staff.call(api.orders.cancel, { orderId: (await placeOrder([[figs, 1]])).id, reason: 'Mistake' });

  expect((await guest.call(api.shop.listBestSellers, {})).productIds).toEqual([milk.id, tea.id]);
});

test("the shop link ends with the store's code", async () => {
  const { owner, store } = await openShop(site);
  expect(new URL((await owner.call(api.shop.getLink, {})).url).pathname).toBe(`/s/${store.code}`);
});

test("the poster escapes the store's name", async () => {
  const { owner } = await openShop(site, { store: { name: 'Fish & <b>Chips</b>' } });
  const poster = await (await owner.send(api.shop.getPoster, {})).text();
  expect(poster).toContain('<h1>Fish &amp; &lt;b&gt;Chips&lt;/b&gt;</h1>');
});
