import { api } from '@grocer/core/api';
import { MAX_TILL_KEYS } from '@grocer/core/tills/api';
import { caller } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { connect } from '../support/listen';
import { query, site } from '../support/site';
import { createSecondBranch, listMoves } from '../support/stock';

const shop = await openShop(site);

async function connectTill(branchId = shop.branchId) {
  const key = await shop.owner.call(api.tills.createKey, { name: 'Front till', branchId });
  const { call } = caller(site, { storeId: shop.store.id, token: key.secret });
  return { key, sendBatch: (kind, items, options?) => call(api.tills.applyBatch, { kind, items }, options) };
}

const till = await connectTill();

test.for([
  { kind: 'sale', expectedStock: 7 },
  { kind: 'waste', expectedStock: 7 },
  { kind: 'return', expectedStock: 13 },
  { kind: 'restock', expectedStock: 13 },
  { kind: 'count', expectedStock: 3 },
])('a $kind of 3 takes stock from 10 to $expectedStock', async ({ kind, expectedStock }) => {
  const milk = await shop.addProduct({ stock: 10 });
  await till.sendBatch(kind, [{ sku: milk.sku, qty: 3 }]);
  expect((await listMoves(shop, milk))[0]).toMatchObject({ stockAfter: expectedStock, note: 'Front till' });
});

test('items that name one product by barcode and by SKU are summed', async () => {
  const milk = await shop.addProduct({ stock: 10, sku: 'Milk-1', barcodes: ['0036000291452'] });
  const { applied } = await till.sendBatch('sale', [
    { barcode: '036000291452', qty: 1 },
    { sku: 'MILK-1', qty: 2 },
  ]);
  expect(applied).toEqual([{ productId: milk.id, delta: -3, stock: 7 }]);
});

test('unusable items are reported, and the rest are applied', async () => {
  const { sku } = await shop.addProduct({ stock: 10 });
  const result = await till.sendBatch('sale', [
    { sku: 'NEWSPAPER', qty: 1 },
    { sku, qty: 2 },
    { sku, qty: 0.5 },
  ]);
  expect(result).toMatchObject({ applied: [{ stock: 8 }], rejected: [{ index: 0 }, { index: 2 }] });
});

test("a bundle's sale takes its components", async () => {
  const milk = await shop.addProduct({ stock: 10 });
  const bundle = await shop.addProduct({
    typeId: shop.types.bundle,
    bundleItems: [{ productId: milk.id, qty: 2 }],
  });
  await till.sendBatch('sale', [{ sku: bundle.sku, qty: 3 }]);
  expect(await shop.stockOf(milk)).toBe(4);
});

test('a retried batch is applied once', async () => {
  const milk = await shop.addProduct({ stock: 10 });
  const sendSale = () =>
    till.sendBatch('sale', [{ sku: milk.sku, qty: 1 }], { idempotencyKey: 'receipt-81' });
  await Promise.all([sendSale(), sendSale()]);
  expect(await shop.stockOf(milk)).toBe(9);
});

test('a key changes only its own branch', async () => {
  const milk = await shop.addProduct({ stock: 10 });
  const otherTill = await connectTill(await createSecondBranch(shop));
  const { applied } = await otherTill.sendBatch('restock', [{ sku: milk.sku, qty: 4 }]);
  expect(applied).toMatchObject([{ stock: 4 }]);
  expect(await shop.stockOf(milk)).toBe(10);
});

test('a key is refused by another store', async () => {
  const { store } = await openShop(site);
  const response = till.sendBatch('sale', [{ sku: 'any', qty: 1 }], { storeId: store.id });
  await expect(response).rejects.toMatchObject({ code: 'wrong_credentials' });
});

test('a revoked key is refused', async () => {
  const { key, sendBatch } = await connectTill();
  await shop.owner.call(api.tills.revokeKey, { keyId: key.id });
  await expect(sendBatch('sale', [{ sku: 'any', qty: 1 }])).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
});

test('a key cannot open the live socket', async () => {
  const { closeCode } = await connect(site, shop.store.id, till.key.secret);
  expect(await closeCode).toBe(4401);
});

test('the secret is not stored', async () => {
  const rows = await query('select * from till_keys where id = $1', till.key.id);
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(till.key.secret.slice(-20));
});

test('concurrent requests cannot exceed the limit of keys', async () => {
  const { owner } = await openShop(site);
  await Promise.allSettled(
    Array.from({ length: MAX_TILL_KEYS + 10 }, () => owner.call(api.tills.createKey, { name: 'Till' })),
  );
  expect((await owner.call(api.tills.listKeys, {})).items).toHaveLength(MAX_TILL_KEYS);
});
