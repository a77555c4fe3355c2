import { api } from '@grocer/core/api';
import { SHOP } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { site } from '../support/site';

const shop = await openShop(site);
const { call } = shop.staff;

const getProduct = ({ id }) => call(api.catalog.getProduct, { productId: id });
const deleteProduct = ({ id }) => call(api.catalog.deleteProduct, { productId: id });
const lookUpProductId = async (code) => (await call(api.catalog.lookUpProduct, { code })).product?.id;
const addBundle = ({ id }) =>
  shop.addProduct({ name: 'Box', typeId: shop.types.bundle, bundleItems: [{ productId: id, qty: 2 }] });

test('saving a form opened at stock 10 keeps the 7 left after 3 sell', async () => {
  const form = await shop.addProduct({ stock: 10 });
  await shop.placeOrder([[form, 3]]);
  await call(api.catalog.updateProduct, { ...form, productId: form.id, name: 'Whole milk' });
  expect(await getProduct(form)).toMatchObject({ name: 'Whole milk', stock: 7 });
});

describe('requests for products that arrive together', () => {
  const repeatRequests = (sendRequests) => Promise.all(Array.from({ length: 8 }, sendRequests).flat());

  test('each get the stock of their own branch', async () => {
    const { owner, addProduct, branchId } = await openShop(site);
    const { id: productId } = await addProduct({ stock: 7 });
    const emptyBranch = await owner.call(api.stores.createBranch, { name: 'Station Road', ...SHOP });

    const products = await repeatRequests(() => [
      owner.call(api.catalog.getProduct, { productId, branchId }),
      owner.call(api.catalog.getProduct, { productId, branchId: emptyBranch.id }),
    ]);

    expect(products.map(({ stock }) => stock)).toEqual(Array(8).fill([7, 0]).flat());
  });

  test("do not get another store's product", async () => {
    const otherShop = await openShop(site);
    const { id: productId } = await shop.addProduct();

    const responses = await repeatRequests(() => [
      shop.staff.send(api.catalog.getProduct, { productId }),
      otherShop.staff.send(api.catalog.getProduct, { productId }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill([200, 404]).flat());
  });
});

test('a SKU is unique whatever its letter case', async () => {
  await shop.addProduct({ sku: 'egg-6' });
  await expect(shop.addProduct({ sku: ' EGG-6 ' })).rejects.toMatchObject({
    code: 'duplicate',
    field: 'sku',
  });
});

test('bundles do not nest', async () => {
  const bundle = await addBundle(await shop.addProduct());
  await expect(addBundle(bundle)).rejects.toThrow("A bundle can't hold another bundle.");
});

describe('barcodes', () => {
  test('a stored EAN-13 is found by its UPC-A', async () => {
    const product = await shop.addProduct({ barcodes: ['0036000291452'] });
    expect(await lookUpProductId('036000291452')).toBe(product.id);
  });

  test('a barcode is returned as it was typed', async () => {
    expect((await shop.addProduct({ barcodes: ['04252614'] })).barcodes).toEqual(['04252614']);
  });

  test('a code that is no barcode is looked up as a SKU', async () => {
    const product = await shop.addProduct({ sku: 'Deli-7' });
    expect(await lookUpProductId('DELI-7')).toBe(product.id);
  });

  test('a barcode takes precedence over an equal SKU', async () => {
    await shop.addProduct({ sku: '4011' });
    const bananas = await shop.addProduct({ barcodes: ['4011'] });
    expect(await lookUpProductId('4011')).toBe(bananas.id);
  });

  test('a duplicate is refused with the name of the product that has it', async () => {
    await shop.addProduct({ name: 'Oat milk', barcodes: ['012345000065'] });
    await expect(shop.addProduct({ barcodes: ['01234565'] })).rejects.toThrow('Oat milk already has');
  });

  test('a removed barcode is no longer found', async () => {
    const product = await shop.addProduct({ barcodes: ['96385074'] });
    await call(api.catalog.updateProduct, { productId: product.id, barcodes: [] });
    expect(await lookUpProductId('96385074')).toBeUndefined();
  });
});

describe('deleting', () => {
  test('the SKU and barcodes can be reused', async () => {
    const fields = { sku: 'REUSED', barcodes: ['5012345678900'] };
    await deleteProduct(await shop.addProduct(fields));
    expect(await shop.addProduct(fields)).toMatchObject(fields);
  });

  test('the product can no longer be ordered', async () => {
    const milk = await shop.addProduct();
    await deleteProduct(milk);
    await expect(shop.placeOrder([[milk, 1]])).rejects.toMatchObject({ code: 'not_found' });
  });

  test('an existing order can still be cancelled', async () => {
    const milk = await shop.addProduct();
    const { id: orderId } = await shop.placeOrder([[milk, 1]]);
    await deleteProduct(milk);
    const order = await call(api.orders.cancel, { orderId, reason: 'Discontinued' });
    expect(order).toMatchObject({ status: 'cancelled', items: [{ name: 'Milk' }] });
  });

  test("a bundle's component can be deleted only after the bundle", async () => {
    const milk = await shop.addProduct();
    const bundle = await addBundle(milk);
    await expect(deleteProduct(milk)).rejects.toThrow('Take Milk out of the bundle Box first.');
    await deleteProduct(bundle);
    await expect(deleteProduct(milk)).resolves.toEqual({});
  });
});

describe('bulk updates', () => {
  const updateProducts = (products, changes, options?) =>
    call(api.catalog.bulkUpdateProducts, { productIds: products.map(({ id }) => id), ...changes }, options);

  test.for([
    { price: 130, pricePercent: 5, expectedPrice: 137 },
    { price: 199, pricePercent: -12.5, expectedPrice: 174 },
    { price: 1, pricePercent: -99, expectedPrice: 1 },
  ])('$price changed by $pricePercent% is $expectedPrice', async ({ price, pricePercent, expectedPrice }) => {
    const product = await shop.addProduct({ price });
    await updateProducts([product], { pricePercent });
    expect((await getProduct(product)).price).toBe(expectedPrice);
  });

  test.for([0, 8.875, null])('the tax rate can be set to %s', async (taxRate) => {
    const product = await shop.addProduct({ taxRate: 5 });
    await updateProducts([product], { taxRate });
    expect((await getProduct(product)).taxRate).toBe(taxRate);
  });

  test('a retried percentage is applied once', async () => {
    const product = await shop.addProduct({ price: 100 });
    await updateProducts([product], { pricePercent: 10 }, { idempotencyKey: 'retry' });
    await updateProducts([product], { pricePercent: 10 }, { idempotencyKey: 'retry' });
    expect((await getProduct(product)).price).toBe(110);
  });

  test('only the given fields of the selected products change', async () => {
    const products = await Promise.all([100, 200, 300].map((price) => shop.addProduct({ price })));
    const { id: categoryId } = await call(api.catalog.createCategory, { name: 'Seasonal' });
    await updateProducts(products.slice(0, 2), { categoryId, active: false });
    expect(await Promise.all(products.map(getProduct))).toMatchObject([
      { price: 100, categoryId, active: false },
      { price: 200, categoryId, active: false },
      { price: 300, categoryId: null, active: true },
    ]);
  });

  test('a deleted product in the selection fails the whole update', async () => {
    const [milk, bread] = [await shop.addProduct({ price: 100 }), await shop.addProduct()];
    await deleteProduct(bread);
    await expect(updateProducts([milk, bread], { price: 500 })).rejects.toMatchObject({ code: 'not_found' });
    expect((await getProduct(milk)).price).toBe(100);
  });
});
