import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { transact } from '../src/db/transact';
import { importCsv } from './support/run-import';
import { query, site } from './support/site';

const PRODUCT_COUNT = 1200;

const { db } = site.server.services;
const [smallShop, largeShop] = await Promise.all([openShop(site), openShop(site)]);
await smallShop.addProduct();
const lines = Array.from({ length: PRODUCT_COUNT }, (_, index) => `S${index},Product ${index},1,2`);
await importCsv(largeShop, 'sku,name,price,stock', ...lines);

test('a large import leaves current statistics', async () => {
  const { rows } = await db.execute("select reltuples from pg_class where relname = 'products'");
  expect(rows).toEqual([{ reltuples: PRODUCT_COUNT + 1 }]);
});

test("a generic plan expects the largest store's row count, not the average", async () => {
  const { rows } = await transact({ db }, async (tx) => {
    await tx.execute('set local plan_cache_mode = force_generic_plan');
    await tx.execute('prepare list_products as select from products where store_id = $1');
    return tx.execute('explain (format json) execute list_products(null)');
  });
  expect(rows).toMatchObject([{ 'QUERY PLAN': [{ Plan: { 'Plan Rows': PRODUCT_COUNT } }] }]);
});

test('the first orders get statistics without autovacuum', async () => {
  await query('alter table order_items set (autovacuum_enabled = false)');
  const { items } = await largeShop.customer.call(api.catalog.listProducts, {});
  const basket = items.map((product) => [product, 1]);
  await largeShop.placeOrder(basket);
  await largeShop.placeOrder(basket);
  await expect
    .poll(() => query("select reltuples > 0 as analyzed from pg_class where relname = 'order_items'"))
    .toEqual([{ analyzed: true }]);
});
