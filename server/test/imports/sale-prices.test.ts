import { api } from '@grocer/core/api';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { beforeEach, expect, test } from 'vitest';
import { findProduct, parseFile, uploadCsv } from '../support/imports';
import { importCsv } from '../support/run-import';
import { site } from '../support/site';

const HEADER = 'sku,name,price,stock,sale price,sale starts,sale ends';

let shop: Shop;
beforeEach(async () => {
  site.clock.set('2027-03-01T07:00:00Z');
  shop = await openShop(site);
});

const listOffers = async () => (await shop.owner.call(api.offers.list, {})).items;

test('a customer pays the imported sale price', async () => {
  await shop.customer.call(api.offers.listRunning, {});
  await importCsv(shop, HEADER, 'T,Tea,2.00,9,1.50');

  const order = await shop.placeOrder([[await findProduct(shop, 'T'), 1]]);

  expect(order.subtotal).toBe(150);
});

test("the offer has the sale's dates", async () => {
  await importCsv(shop, HEADER, 'T,Tea,2.00,9,1.50,2027-03-05 0:00:00,2027-03-09 23:59:59');
  expect(await listOffers()).toMatchObject([{ startDate: '2027-03-05', endDate: '2027-03-09' }]);
});

test.for([
  ['has ended', '1.50,,2027-02-28'],
  ['is not below the price', '2.00'],
])('a sale that %s creates no offer', async ([, saleCells]) => {
  await importCsv(shop, HEADER, `T,Tea,2.00,9,${saleCells}`);
  expect(await listOffers()).toEqual([]);
});

test('an ambiguous date leaves out the sale, but not the product', async () => {
  const { rows } = await parseFile(`${HEADER}\nT,Tea,2.00,9,1.50,,03/04/2027`);
  expect(rows[0].values).toEqual({ sku: 'T', name: 'Tea', price: 200, stock: 9 });
  expect(rows[0].warnings[0].message).toBe('Sale ends: "03/04/2027" is not a date like 2027-01-31.');
});

test('importing the same sale again changes nothing', async () => {
  await importCsv(shop, HEADER, 'T,Tea,2.00,9,1.50');
  const { counts } = await uploadCsv(shop, HEADER, 'T,Tea,2.00,9,1.50');
  expect(counts).toMatchObject({ updated: 0, unchanged: 1 });
});

test.for([
  { cell: '1.25', expectedPrices: [125] },
  { cell: '0', expectedPrices: [] },
  { cell: '', expectedPrices: [150] },
])('a later sale price of $cell leaves offers at $expectedPrices', async ({ cell, expectedPrices }) => {
  await importCsv(shop, HEADER, 'T,Tea,2.00,9,1.50');
  await importCsv(shop, HEADER, `T,Tea,2.00,9,${cell}`);
  expect(await listOffers()).toMatchObject(expectedPrices.map((price) => ({ deal: { price } })));
});

test('sale prices past the limit of 1,000 offers are left out', async () => {
  const lines = Array.from({ length: 1001 }, (_, index) => `T${index},Tea ${index},2.00,9,1.50`);
  await importCsv(shop, HEADER, ...lines);
  expect((await shop.customer.call(api.offers.listRunning, {})).offers).toHaveLength(1000);
});
