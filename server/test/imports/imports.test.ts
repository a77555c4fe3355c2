import { api } from '@grocer/core/api';
import { after, DAY } from '@grocer/core/clock';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyImport as applyImportJob } from '../../src/features/imports/apply-import';
import { downloadCsv, findProduct, uploadCsv } from '../support/imports';
import { applyImport, importCsv } from '../support/run-import';
import { query, site } from '../support/site';
import { createSecondBranch, listMoves } from '../support/stock';

let shop: Shop;
beforeEach(async () => {
  shop = await openShop(site);
});

const updateImport = ({ id }, changes) => shop.owner.call(api.imports.update, { importId: id, ...changes });
const getImport = ({ id }) => shop.owner.call(api.imports.get, { importId: id });
const listRows = (table) => query(`select * from ${table} where store_id = $1`, shop.store.id);

describe('previews', () => {
  test('a preview counts every row and writes nothing', async () => {
    await shop.addProduct({ sku: 'A', price: 120 });
    await shop.addProduct({ sku: 'B', price: 120 });
    const productsBefore = await listRows('products');

    const preview = await uploadCsv(
      shop,
      'sku,name,price',
      'A,Milk,1.20',
      'B,Milk,1.30',
      'C,Tea,2',
      'D,Jam,',
    );

    expect(preview).toMatchObject({
      state: 'ready',
      counts: { created: 1, updated: 1, unchanged: 1, skipped: 1 },
      sampleChanges: [{ sku: 'B', oldPrice: 120, price: 130, changedFields: ['price'] }, { sku: 'C' }],
      errors: [{ row: 5, message: '"Jam" is new, so it needs a price.' }],
    });
    expect(await listRows('products')).toEqual(productsBefore);
  });

  test('prices that are all like 1,800 need the number format', async () => {
    const preview = await uploadCsv(shop, 'sku;name;price', 'A;Tea;1,800');
    expect(preview).toMatchObject({ state: 'needs_input', layout: { ambiguousNumber: '1,800' } });
    await expect(applyImport(shop, preview)).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test.for([
    [',', 180],
    ['.', 180_000],
  ])('with the decimal mark "%s", 1,800 is %d', async ([decimalMark, expectedPrice]) => {
    const preview = await uploadCsv(shop, 'sku;name;price', 'A;Tea;1,800');
    await applyImport(shop, await updateImport(preview, { decimalMark }));
    expect((await findProduct(shop, 'A')).price).toBe(expectedPrice);
  });

  test('an unreadable file is refused', async () => {
    await expect(uploadCsv(shop, '')).rejects.toMatchObject({ code: 'unreadable_file' });
  });

  test('an import is deleted after a week', async () => {
    const preview = await uploadCsv(shop, 'name,price', 'Tea,1');
    site.clock.set(after(new Date(), 8 * DAY));
    await site.server.catchUp();
    await expect(getImport(preview)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('products', () => {
  test('a new product is searchable', async () => {
    await importCsv(shop, 'name,price,stock', 'Crème fraîche,1.20,5');
    const { items } = await shop.customer.call(api.catalog.listProducts, { q: 'creme' });
    expect(items).toMatchObject([{ name: 'Crème fraîche', price: 120, stock: 5, unit: 'each' }]);
  });

  test('a category is created once, whatever its letter case', async () => {
    await importCsv(shop, 'name,price,category', 'Milk,1,Dairy', 'Brie,3,DAIRY');
    expect(await listRows('categories')).toMatchObject([{ name: 'Dairy', icon: 'dairy' }]);
  });

  test('importing the same file again changes nothing', async () => {
    const lines = [
      'name,price,stock,barcode,size',
      'Milk,1,5,96385074,1 L',
      'Milk,2,6,96385074,2 L',
      'Figs,8/kg,1.5,,',
    ];
    await importCsv(shop, ...lines);
    const rowsBefore = [await listRows('products'), await listRows('stock_moves')];

    expect((await importCsv(shop, ...lines)).counts.unchanged).toBe(3);
    expect([await listRows('products'), await listRows('stock_moves')]).toEqual(rowsBefore);
  });

  test.for([
    ['sku,price', '0017,1.50'],
    ['barcode,price', '0036000291452,1.50'],
    ['name,price', 'Milk,1.50'],
    ['sku,name,barcode,brand,price', '17,Milk,36000291452,,1.50'],
  ])('a file of %s changes only the price', async (lines) => {
    const milk = await shop.addProduct({
      sku: '0017',
      brand: 'Dale',
      barcodes: ['036000291452', '96385074'],
    });
    await importCsv(shop, ...lines);
    expect(await findProduct(shop, '0017')).toEqual({ ...milk, price: 150 });
  });

  test('a name that several products have is skipped', async () => {
    await Promise.all([shop.addProduct(), shop.addProduct()]);
    const { problemGroups } = await uploadCsv(shop, 'name,price', 'Milk,2');
    expect(problemGroups).toMatchObject([{ reason: 'Several products match', isSkipped: true }]);
  });

  test('a changed barcode finds the product, and the old one does not', async () => {
    await shop.addProduct({ sku: 'A', barcodes: ['96385074'] });
    await importCsv(shop, 'sku,barcode', 'A,0036000291452');
    expect((await findProduct(shop, '036000291452')).sku).toBe('A');
    expect(await findProduct(shop, '96385074')).toBeNull();
  });

  test("another product's barcode is left out and reported", async () => {
    await shop.addProduct({ barcodes: ['96385074'] });
    const { problemGroups } = await importCsv(shop, 'sku,name,price,barcode', 'T,Tea,1,96385074');
    expect((await findProduct(shop, 'T')).barcodes).toEqual([]);
    expect(problemGroups).toMatchObject([{ firstMessage: 'Milk already has the barcode 96385074.' }]);
  });

  test('a product that is added after the preview is updated, not duplicated', async () => {
    const preview = await uploadCsv(shop, 'sku,name,price', 'a,Milk,2');
    await shop.addProduct({ sku: 'A' });
    expect((await applyImport(shop, preview)).counts).toMatchObject({ created: 0, updated: 1 });
  });

  test('a bundle with an unknown item is skipped', async () => {
    const { errors } = await importCsv(shop, 'name,price,bundle items', 'Kit,5,2 x NOPE');
    expect(errors).toEqual([{ row: 2, message: 'No product has the SKU "NOPE".' }]);
  });

  test('the problem rows can be corrected and imported', async () => {
    const { id } = await importCsv(shop, 'sku,name,price', 'A,Tea,1', 'B,Jam,tbc');
    const { text, records } = await downloadCsv(shop, api.imports.exportProblems, { importId: id });
    expect(records).toMatchObject([{ Row: '3', Skipped: 'Yes', sku: 'B', price: 'tbc' }]);

    await importCsv(shop, text.replace(',tbc', ',2.40'));
    expect((await findProduct(shop, 'B')).price).toBe(240);
  });
});

describe('stock', () => {
  test('opening stock is a movement at the chosen branch', async () => {
    const branchId = await createSecondBranch(shop);
    await applyImport(
      shop,
      await updateImport(await uploadCsv(shop, 'sku,name,price,stock', 'A,Tea,1,5'), { branchId }),
    );
    const moves = await listMoves(shop, await findProduct(shop, 'A'), branchId);
    expect(moves).toMatchObject([{ delta: 5, reason: 'restock', note: 'Imported from products.csv' }]);
  });

  test('negative stock is taken as 0 and reported', async () => {
    const { problemGroups } = await importCsv(shop, 'sku,name,price,stock', 'A,Tea,1,-3');
    expect((await findProduct(shop, 'A')).stock).toBe(0);
    expect(problemGroups).toMatchObject([{ reason: 'Stock below zero', isSkipped: false }]);
  });

  test('a count of 12, with 3 ordered and unpicked, leaves 9 to sell', async () => {
    const milk = await shop.addProduct({ sku: 'A', stock: 10 });
    await shop.placeOrder([[milk, 3]]);
    await applyImport(
      shop,
      await updateImport(await uploadCsv(shop, 'sku,stock', 'A,12'), { isCount: true }),
    );
    expect(await shop.stockOf(milk)).toBe(9);
  });
});

describe('batches', () => {
  const { services } = site.server;

  /** Marks an import of three batches as running, without enqueuing its job. */
  async function createRunningImport() {
    const lines = Array.from({ length: 2200 }, (_, index) => `S${index},Product ${index},1,2`);
    const { id } = await uploadCsv(shop, 'sku,name,price,stock', ...lines);
    await query(
      "update catalog_imports set state = 'running', counts = counts || '{\"created\": 0}' where id = $1",
      id,
    );
    return { id, key: { storeId: shop.store.id, importId: id } };
  }

  test('two workers apply each batch once', async () => {
    const { id, key } = await createRunningImport();
    await Promise.all([applyImportJob.run(services, key), applyImportJob.run(services, key)]);
    expect(await getImport({ id })).toMatchObject({ state: 'done', counts: { created: 2200, unchanged: 0 } });
    expect(await listRows('stock_moves')).toHaveLength(2200);
  });

  test('an import that fails within a batch resumes at that batch', async () => {
    const { id, key } = await createRunningImport();
    await query("alter table products add constraint injected_fault check (sku <> 'S1200') not valid");
    for (let attempt = 0; attempt < 5; attempt++)
      await expect(applyImportJob.run(services, key)).rejects.toThrow();
    await query('alter table products drop constraint injected_fault');
    expect(await getImport({ id })).toMatchObject({ state: 'failed', counts: { created: 1000 } });

    expect(await applyImport(shop, { id })).toMatchObject({ state: 'done', counts: { created: 2200 } });
    expect(await listRows('stock_moves')).toHaveLength(2200);
  });

  test('applying a finished import again does nothing', async () => {
    const result = await importCsv(shop, 'name,price', 'Tea,1');
    expect(await applyImport(shop, result)).toEqual(result);
  });
});

describe('a name with a lost letter', () => {
  const lines = ['sku,name,price', 'A,Cr\uFFFDme,2.00'];

  test('creates a hidden product', async () => {
    await importCsv(shop, ...lines);
    expect(await findProduct(shop, 'A')).toMatchObject({ price: 200, active: false });
  });

  test('updates everything but the name of an existing product', async () => {
    await shop.addProduct({ sku: 'A', name: 'Crème' });
    await importCsv(shop, ...lines);
    expect(await findProduct(shop, 'A')).toMatchObject({ name: 'Crème', price: 200, active: true });
  });
});

test('only the files of the ten latest imports are stored', async () => {
  for (let uploadCount = 0; uploadCount < 11; uploadCount++) await uploadCsv(shop, 'name,price', 'Milk,1');
  expect(await listRows('import_files')).toHaveLength(10);
});

test("a weighed product with no unit gets the store's unit of weight", async () => {
  await shop.owner.call(api.stores.update, { units: { ...shop.store.units, weight: 'lb' } });
  await importCsv(shop, 'sku,name,price,sold by weight', 'B,Bananas,0.69,Y');
  expect((await findProduct(shop, 'B')).unit).toBe('lb');
});
