import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { loadSearchIndex } from '../../src/features/search/load-index';
import { importCsv } from '../support/run-import';
import { site } from '../support/site';

let shop;
beforeEach(async () => {
  shop = await openShop(site);
});

const loadIndex = () => loadSearchIndex(site.server.services, shop.store.id);
const searchIds = async (query) => (await loadIndex()).search(query);
const updateProduct = ({ id: productId }, changes) =>
  shop.owner.call(api.catalog.updateProduct, { productId, ...changes });

test('an import of several batches is indexed completely', async () => {
  await loadIndex();
  await importCsv(shop, 'sku,name,price', ...range(1100).map((index) => `S${index},Tea ${index},1`));
  expect(await searchIds('tea')).toHaveLength(1100);
});

test("a product is found by its category's new name only", async () => {
  const { id: categoryId, icon } = await shop.owner.call(api.catalog.createCategory, {
    name: 'Dairy',
    icon: 'basket',
  });
  const product = await shop.addProduct({ categoryId });
  await loadIndex();
  await shop.owner.call(api.catalog.updateCategory, { categoryId, name: 'Chilled', icon });
  expect([await searchIds('dairy'), await searchIds('chilled')]).toEqual([[], [product.id]]);
});

test('a deleted product leaves the index', async () => {
  const { id: productId } = await shop.addProduct({ name: 'Milk' });
  await searchIds('milk');
  await shop.owner.call(api.catalog.deleteProduct, { productId });
  expect(await searchIds('milk')).toEqual([]);
});

test('an edited product keeps the rank that its sales give it', async () => {
  const slowSeller = await shop.addProduct({ name: 'Goat milk' });
  const bestSeller = await shop.addProduct({ name: 'Whole milk' });
  await shop.placeOrder([[bestSeller, 1]]);
  await loadIndex();
  await updateProduct(bestSeller, { price: 150 });
  expect(await searchIds('milk')).toEqual([bestSeller.id, slowSeller.id]);
});

test('repeated edits do not grow the index without limit', async () => {
  const product = await shop.addProduct({ name: 'Tea 0' });
  const { size: initialSize } = await loadIndex();
  for (const editNumber of range(1, 20)) {
    await updateProduct(product, { name: `Tea ${editNumber}` });
    await loadIndex();
  }
  expect((await loadIndex()).size).toBeLessThanOrEqual(2 * initialSize);
});

test('a rebuilt index keeps the synonyms', async () => {
  const product = await shop.addProduct({ name: 'Rocket' });
  await shop.owner.call(api.search.setSynonyms, { groups: [['rocket', 'arugula']] });
  const firstIndex = await loadIndex();
  for (let price = 1; (await loadIndex()) === firstIndex; price++) await updateProduct(product, { price });
  expect(await searchIds('arugula')).toEqual([product.id]);
});
