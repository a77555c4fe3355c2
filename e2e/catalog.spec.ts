import { api } from '@grocer/core/api';
import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('check 2: staff see stock fall from 5 to 2 without a refresh @tablet', async ({ shop, open }) => {
  const milk = await shop.addProduct({ stock: 5 });
  const page = await open(shop.staff, '/products');
  await expect(button(page, /Milk/)).toContainText('5 in stock');

  await shop.placeOrder([[milk, 3]]);

  await expect(button(page, /Milk/)).toContainText('2 in stock');
});

test('check 4: ordering a bundle of 2 takes its component from 4 to 2 @tablet', async ({ shop, open }) => {
  await shop.addProduct({ name: 'Avocado', stock: 4 });
  const page = await open(shop.staff, '/products');
  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Guacamole kit');
  await field(page, 'SKU').fill('KIT-1');
  await field(page, 'Price').fill('3,50');
  await button(page, /^Type/).click();
  await button(sheet(page), /^Bundles/).click();
  await button(page, 'Add a product').click();
  await button(sheet(page), /Avocado/).click();
  await field(page, 'Avocado').fill('2');
  await button(page, 'Save').click();
  await expect(button(page, /Guacamole kit/)).toContainText('2 in stock');

  const { product: bundle } = await shop.staff.call(api.catalog.lookUpProduct, { code: 'KIT-1' });
  await shop.placeOrder([[bundle, 1]]);

  await expect(button(page, /Avocado/)).toContainText('2 in stock');
  await expect(button(page, /Guacamole kit/)).toContainText('1 in stock');
});

test('saving a name keeps the sales and the price change made meanwhile', async ({ shop, open }) => {
  const milk = await shop.addProduct({ stock: 10 });
  const page = await open(shop.staff, `/products/${milk.id}`);
  await field(page, 'Name').fill('Whole milk');

  await shop.placeOrder([[milk, 3]]);
  await shop.owner.call(api.catalog.updateProduct, { productId: milk.id, price: 135 });
  await button(page, 'Save').click();

  await expect(text(page, 'Saved')).toBeVisible();
  const savedProduct = await shop.owner.call(api.catalog.getProduct, { productId: milk.id });
  expect(savedProduct).toMatchObject({ name: 'Whole milk', stock: 7, price: 135 });
});

test('staff raise the price of every product that matches a search', async ({ shop, open }) => {
  await Promise.all(['Oat milk', 'Goat milk', 'Bread'].map((name) => shop.addProduct({ name, price: 200 })));
  const page = await open(shop.staff, '/products?q=milk');
  await button(page, 'More actions').click();
  await button(page, /Change many at once/).click();
  await button(page, 'Select all').click();
  await button(page, 'Price').click();
  await field(page, 'Percentage').fill('5');
  await button(page, 'Change 2 products').click();
  await button(page, 'Clear search').click();

  await expect(button(page, /Bread/)).toContainText('£2.00');
  await expect(button(page, /Oat milk/)).toContainText('£2.10');
});
