import { api } from '@grocer/core/api';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { downloadCsv, findProduct } from '../support/imports';
import { importCsv } from '../support/run-import';
import { query, site } from '../support/site';
import { getFutureDate, receiveProduct } from '../support/stock';

const exportProducts = (shop: Shop) => downloadCsv(shop, api.dataExports.products);

async function openStockedShop(currency = 'GBP') {
  const shop = await openShop(site, { store: { currency } });
  const category = await shop.owner.call(api.catalog.createCategory, { name: '@Dairy > Fresh, chilled' });
  const milk = await shop.addProduct({
    name: '=SUM(A1:A2)',
    sku: '0017',
    price: 1250,
    barcodes: ['036000291452', '96385074'],
    categoryId: category.id,
    description: '- Rich; "creamy"\n<b>cold</b> &amp; fresh',
    brand: "'=Dale",
    shelf: '+A1',
    packSize: { amount: 1.136, unit: 'l' },
    allergens: ['eggs', 'milk'],
    taxRate: 0.25,
    cost: 0,
    lowStock: 3,
  });
  const figs = await shop.addProduct({
    name: 'Total',
    sku: '-F; 2 x',
    price: 8000,
    typeId: shop.types.weighed,
    unit: 'kg',
    step: 1.125,
    stock: 2.375,
    active: false,
  });
  const bundleItems = [
    { productId: milk.id, qty: 2 },
    { productId: figs.id, qty: 1.125 },
  ];
  await shop.addProduct({ name: 'A kit', price: 9000, typeId: shop.types.bundle, bundleItems });
  return shop;
}

describe('the product export', () => {
  test.for(['GBP', 'JPY', 'KWD'])('imports back unchanged in %s', async (currency) => {
    const shop = await openStockedShop(currency);
    const result = await importCsv(shop, (await exportProducts(shop)).text);
    expect(result).toMatchObject({ counts: { unchanged: 3 }, problemGroups: [] });
    expect(await findProduct(shop, '0017')).toMatchObject({
      sku: '0017',
      barcodes: ['036000291452', '96385074'],
    });
  });

  test('recreates the catalog in an empty store', async () => {
    const { text } = await exportProducts(await openStockedShop());
    const emptyShop = await openShop(site);
    await importCsv(emptyShop, text);
    expect((await exportProducts(emptyShop)).text).toBe(text);
  });

  test('has no cell that runs as a formula', async () => {
    const { records } = await exportProducts(await openStockedShop());
    expect(records[0].Name).toBe("'=SUM(A1:A2)");
    expect(records.flatMap(Object.values).filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  });

  test('imported with new prices after 3 of 10 sell, leaves stock at 7', async () => {
    const shop = await openShop(site);
    const milk = await shop.addProduct({ sku: 'A', stock: 10 });
    const { text } = await exportProducts(shop);
    await shop.placeOrder([[milk, 3]]);
    await importCsv(shop, text.replace('1.20', '1.35'));
    expect(await findProduct(shop, 'A')).toMatchObject({ price: 135, stock: 7 });
  });
});

test('exports longer than a page have every row once', async () => {
  const shop = await openShop(site);
  const skus = Array.from({ length: 1001 }, (_, index) => `S${index}`);
  await importCsv(shop, 'sku,name,price,stock', ...skus.map((sku) => `${sku},Tea,1,1`));
  const range = { from: getFutureDate(-1), to: getFutureDate(1) };
  for (const { records } of [
    await exportProducts(shop),
    await downloadCsv(shop, api.dataExports.stockMoves, range),
  ]) {
    expect(records.map(({ SKU }) => SKU)).toEqual(skus);
  }
});

test('a movement outside the range is omitted, even between two that are in it', async () => {
  const shop = await openShop(site);
  const product = await shop.addProduct({ stock: 1 });
  await receiveProduct(shop, product, 2);
  await receiveProduct(shop, product, 3);
  await query("update stock_moves set at = '2020-01-01' where product_id = $1 and delta = 2", product.id);

  const range = { from: getFutureDate(-1), to: getFutureDate(1) };
  const { records } = await downloadCsv(shop, api.dataExports.stockMoves, range);
  expect(records.map(({ Change }) => Change)).toEqual(['1', '3']);
});

describe('history exports of a London sale at 2027-07-04T23:30Z', async () => {
  const shop = await openShop(site);
  const order = await shop.placeOrder([[await shop.addProduct({ sku: 'A', stock: 10 }), 3]], {
    contactName: '=1+1',
  });
  await query("update orders set created_at = '2027-07-04T23:30Z' where id = $1", order.id);
  await query("update stock_moves set at = '2027-07-04T23:30Z' where store_id = $1", shop.store.id);
  const exportDay = async (endpoint, date = '2027-07-05') =>
    (await downloadCsv(shop, endpoint, { from: date, to: date })).records;

  test('orders have one row each', async () => {
    expect(await exportDay(api.dataExports.orders)).toMatchObject([
      {
        Order: String(order.number),
        Placed: '2027-07-05 00:30:00',
        Customer: "'=1+1",
        Subtotal: '3.60',
        Total: '6.60',
      },
    ]);
  });

  test('order items have one row each', async () => {
    expect(await exportDay(api.dataExports.orderItems)).toMatchObject([
      { SKU: 'A', Ordered: '3', Total: '3.60' },
    ]);
  });

  test('a negative stock change stays a number', async () => {
    expect(await exportDay(api.dataExports.stockMoves)).toMatchObject([
      { Reason: 'Goods in', Change: '10' },
      { Reason: 'Sold', Change: '-3', 'Stock after': '7', Order: String(order.number) },
    ]);
  });

  test.for(['orders', 'orderItems', 'stockMoves'])('%s of 4 July are empty', async (name) => {
    expect(await exportDay(api.dataExports[name], '2027-07-04')).toEqual([]);
  });
});
