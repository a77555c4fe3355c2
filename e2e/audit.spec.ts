import { api } from '@grocer/core/api';
import { button, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('the owner finds a bulk price edit in the activity log, and opens its products', async ({
  shop,
  open,
}) => {
  const products = [await shop.addProduct({ name: 'Tea' }), await shop.addProduct()];
  await shop.staff.call(api.catalog.bulkUpdateProducts, {
    productIds: products.map(({ id }) => id),
    price: 150,
  });
  const page = await open(shop.owner, '/activity');

  await button(page, /^Kind of change/).click();
  await button(sheet(page), 'Prices and offers').click();
  await button(page, /^staff changed 2 prices in a bulk edit/).click();

  await expect(text(page, 'staff changed the price of Tea from £1.20 to £1.50')).toBeVisible();
});
