import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('check 8: staff cancel a new order with a reason @tablet', async ({ shop, open }) => {
  const milk = await shop.addProduct({ stock: 5 });
  const page = await open(shop.staff, '/orders');
  await expect(text(page, 'No new orders')).toBeVisible();

  await shop.placeOrder([[milk, 3]]);
  await button(page, /#1001/).click();
  await button(page, 'Cancel order').click();
  await button(sheet(page), 'Cancel order').click();
  await expect(text(page, 'Give a reason.')).toBeVisible();
  await field(page, 'Reason').fill('Customer rang');
  await button(sheet(page), 'Cancel order').click();

  await expect(
    text(page.getByRole('region', { name: 'Timeline' }), 'Cancelled: Customer rang'),
  ).toBeVisible();
  expect(await shop.stockOf(milk)).toBe(5);
});
