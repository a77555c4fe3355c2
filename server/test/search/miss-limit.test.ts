import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { beforeEach, expect, test } from 'vitest';
import { query, site } from '../support/site';

const MAX_STORED_MISSES = 5000;

// The store is at its limit. Its oldest query, "miss 5000", is also its most frequent.
let shop;
beforeEach(async () => {
  shop = await openShop(site);
  await query(
    `insert into search_misses (store_id, query, search_count, last_searched_at)
     select $1, 'miss ' || n, n, now() - n * interval '1 minute' from generate_series(1, $2::int) n`,
    shop.store.id,
    MAX_STORED_MISSES,
  );
});

const searchProducts = (q) => shop.customer.call(api.catalog.listProducts, { q });

async function getSearchCounts() {
  const rows = await query(
    'select query, search_count from search_misses where store_id = $1',
    shop.store.id,
  );
  return new Map(rows.map((row) => [row.query, row.search_count]));
}

test('a stored query is still counted', async () => {
  await searchProducts('miss 7');
  expect((await getSearchCounts()).get('miss 7')).toBe(8);
});

test('new queries are still counted', async () => {
  for (const q of ['quinoa', 'tahini', 'quinoa']) await searchProducts(q);
  expect((await getSearchCounts()).get('quinoa')).toBe(2);
});

test('concurrent new queries leave the store within its limit', async () => {
  await Promise.all(['quinoa', 'tahini', 'sumac'].map(searchProducts));
  expect((await getSearchCounts()).size).toBeLessThanOrEqual(MAX_STORED_MISSES);
});

test('a frequent query is retained although it is the oldest', async () => {
  await searchProducts('quinoa');
  expect((await getSearchCounts()).get('miss 5000')).toBe(5000);
});
