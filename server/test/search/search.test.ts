import { api } from '@grocer/core/api';
import { CATEGORY_ICONS } from '@grocer/core/catalog/category';
import { MINUTE } from '@grocer/core/clock';
import { openShop } from '@grocer/dev/fixtures/shop';
import { beforeEach, expect, test } from 'vitest';
import { site } from '../support/site';

let shop;
beforeEach(async () => {
  shop = await openShop(site);
});

async function listNames(query) {
  const names = [];
  let cursor;
  do {
    const page = await shop.customer.call(api.catalog.listProducts, { ...query, cursor });
    names.push(...page.items.map((product) => product.name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

test('a renamed product is found by its new name only', async () => {
  const product = await shop.addProduct({ name: 'Rocket' });
  await listNames({ q: 'rocket' });
  await shop.owner.call(api.catalog.updateProduct, { productId: product.id, name: 'Arugula' });
  expect([await listNames({ q: 'rocket' }), await listNames({ q: 'arugula' })]).toEqual([[], ['Arugula']]);
});

test('each of many concurrent searches finds the product that was added just before it', async () => {
  const names = Array.from({ length: 30 }, (_, index) => `Item${100 + index}`);
  const results = await Promise.all(
    names.map(async (name) => {
      await shop.addProduct({ name });
      return listNames({ q: name });
    }),
  );
  expect(results).toEqual(names.map((name) => [name]));
});

test('a write that commits after a later one is still indexed', async () => {
  const product = await shop.addProduct({ name: 'Rocket' });
  const connection = await site.server.services.db.$client.connect();
  await connection.query('begin');
  await connection.query(`update products set name = 'Arugula', writer = default where id = $1`, [
    product.id,
  ]);
  await shop.addProduct({ name: 'Cress' });
  await listNames({ q: 'cress' });
  await connection.query('commit');
  connection.release();
  expect(await listNames({ q: 'arugula' })).toEqual(['Arugula']);
});

test('a listed product reflects a price change at once', async () => {
  const { id: productId } = await shop.addProduct({ price: 100 });
  await listNames({});
  await shop.owner.call(api.catalog.updateProduct, { productId, price: 150 });
  expect((await shop.customer.call(api.catalog.listProducts, {})).items).toMatchObject([{ price: 150 }]);
});

test("a listed product reflects its category's new icon at once", async () => {
  const { id: categoryId } = await shop.owner.call(api.catalog.createCategory, {
    name: 'Dairy',
    icon: 'basket',
  });
  await shop.addProduct({ categoryId });
  await listNames({});
  await shop.owner.call(api.catalog.updateCategory, { categoryId, name: 'Dairy', icon: CATEGORY_ICONS[1] });
  const { items } = await shop.customer.call(api.catalog.listProducts, {});
  expect(items).toMatchObject([{ categoryIcon: CATEGORY_ICONS[1] }]);
});

test("a listed product reflects its type's new kind at once", async () => {
  const { typeId } = await shop.addProduct();
  await listNames({});
  await shop.owner.call(api.catalog.updateType, {
    typeId,
    name: 'Tins',
    baseKind: 'packaged',
    sellByWeight: false,
  });
  const { items } = await shop.customer.call(api.catalog.listProducts, {});
  expect(items).toMatchObject([{ baseKind: 'packaged' }]);
});

test.for([
  ['staff', api.catalog],
  ['customer', api.catalog],
  ['customer', api.shop],
] as const)('a product that is listed for %s equals its own page (%#)', async ([role, endpoints]) => {
  const { id: productId } = await shop.addProduct({ name: 'Crème "fraîche" 牛奶 🥛 \\}', cost: 80 });
  await shop.owner.call(api.catalog.listProducts, {});
  const { items } = await shop[role].call(endpoints.listProducts, {});
  expect(items).toEqual([await shop[role].call(endpoints.getProduct, { productId })]);
});

test('a listed product reflects a sale at once', async () => {
  const product = await shop.addProduct({ stock: 5 });
  await listNames({});
  await shop.placeOrder([[product, 3]]);
  expect((await shop.customer.call(api.catalog.listProducts, {})).items).toMatchObject([{ stock: 2 }]);
});

test('a product that sells ranks higher', async () => {
  await shop.addProduct({ name: 'Goat milk' });
  const bestSeller = await shop.addProduct({ name: 'Whole milk' });
  await listNames({ q: 'milk' });
  await shop.placeOrder([[bestSeller, 1]]);
  site.clock.advance(11 * MINUTE);
  expect(await listNames({ q: 'milk' })).toEqual(['Whole milk', 'Goat milk']);
});

test('a product in stock ranks above a sold-out one', async () => {
  await shop.addProduct({ name: 'Milk', stock: 0 });
  await shop.addProduct({ name: 'Whole milk' });
  expect(await listNames({ q: 'milk' })).toEqual(['Whole milk', 'Milk']);
});

test('a customer cannot find an inactive product', async () => {
  await shop.addProduct({ name: 'Milk', active: false });
  expect(await listNames({ q: 'milk', state: 'inactive' })).toEqual([]);
});

test('excludeAllergens removes products with any of them', async () => {
  await shop.addProduct({ name: 'Almond milk', allergens: ['nuts'] });
  await shop.addProduct({ name: 'Rice milk' });
  expect(await listNames({ q: 'milk', excludeAllergens: 'soya,nuts' })).toEqual(['Rice milk']);
});

test.for([
  ['name', ['Black tea', 'Green tea', 'White tea']],
  ['price-low', ['Green tea', 'White tea', 'Black tea']],
  ['price-high', ['Black tea', 'White tea', 'Green tea']],
  ['newest', ['Green tea', 'Black tea', 'White tea']],
])('results sort by %s', async ([sort, expected]) => {
  await shop.addProduct({ name: 'White tea', price: 200 });
  await shop.addProduct({ name: 'Black tea', price: 300 });
  await shop.addProduct({ name: 'Green tea', price: 100 });
  expect(await listNames({ q: 'tea', sort })).toEqual(expected);
});

test('paging returns each visible match once, in every sort order', async () => {
  const products = await Promise.all(
    Array.from({ length: 80 }, (_, index) =>
      shop.addProduct({ name: `Tea ${index}`, active: index % 4 > 0 }),
    ),
  );
  const expected = products
    .filter((product) => product.active)
    .map((product): string => product.name)
    .toSorted();
  for (const sort of [undefined, 'name', 'price-low', 'price-high', 'newest']) {
    const names: string[] = await listNames({ q: 'tea', sort });
    expect(names.toSorted()).toEqual(expected);
  }
});

test('a synonym finds the product', async () => {
  await shop.addProduct({ name: 'Spring onions' });
  await listNames({ q: 'scallion' });
  await shop.owner.call(api.search.setSynonyms, { groups: [['Scallion', 'spring onion']] });
  expect(await listNames({ q: 'scallions' })).toEqual(['Spring onions']);
});

test('the owner sees failed queries without their prefixes', async () => {
  for (const q of ['quin', 'quinoa', 'Quinoa']) await listNames({ q });
  expect((await shop.owner.call(api.search.listMisses, {})).items).toEqual([
    { query: 'quinoa', searchCount: 2 },
  ]);
});

test('a failed query leaves the list once it has a match', async () => {
  await listNames({ q: 'quinoa' });
  await shop.addProduct({ name: 'Quinoa' });
  expect((await shop.owner.call(api.search.listMisses, {})).items).toEqual([]);
});
