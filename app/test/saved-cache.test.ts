import { setImmediate as flushPromises } from 'node:timers/promises';
import { openSavedCache } from '../src/data/saved-cache';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';

const PRODUCTS_KEY = '@"/stores/:storeId/products"';
const ORDERS_KEY = '@"/stores/:storeId/orders"';
const storage = createAsyncStorage('test');

beforeEach(() => storage.clear());

async function saveResponses(userId: string, entries: [key: string, data: unknown][]) {
  const cache = await openSavedCache(storage, userId);
  for (const [key, data] of entries) cache.set(key, { data });
  await flushPromises();
}

test('only the first pages of a long list are persisted', async () => {
  const pages = Array.from({ length: 100 }, (_, index) => ({ items: [index] }));
  await saveResponses('anna', [[PRODUCTS_KEY, pages]]);

  const cache = await openSavedCache(storage, 'anna');

  expect(cache.get(PRODUCTS_KEY).data).toEqual(pages.slice(0, 4));
});

test("many responses of one endpoint do not evict another endpoint's", async () => {
  const searches = Array.from({ length: 100 }, (_, index): [string, unknown] => [PRODUCTS_KEY + index, {}]);
  await saveResponses('anna', [[ORDERS_KEY, { items: [] }], ...searches]);

  const cache = await openSavedCache(storage, 'anna');

  expect(cache.get(ORDERS_KEY).data).toEqual({ items: [] });
  expect(cache.get(PRODUCTS_KEY + 0)).toBeUndefined();
});

test('a refetch that returns the same data is not written again', async () => {
  const setItem = jest.spyOn(storage, 'setItem');
  const data = { items: [] };

  await saveResponses('anna', [
    [ORDERS_KEY, data],
    [ORDERS_KEY, data],
  ]);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test("one user cannot read another user's responses", async () => {
  await saveResponses('anna', [[ORDERS_KEY, { items: [] }]]);

  const cache = await openSavedCache(storage, 'ben');

  expect(cache.get(ORDERS_KEY)).toBeUndefined();
});

test('a response saved by an older version of the app is not restored', async () => {
  const entry = { version: 0, key: ORDERS_KEY, data: { items: [] }, savedAt: 1 };
  await storage.setItem(`cache:anna:${ORDERS_KEY}`, JSON.stringify(entry));

  const cache = await openSavedCache(storage, 'anna');

  expect(cache.get(ORDERS_KEY)).toBeUndefined();
});
