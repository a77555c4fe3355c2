import { button, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('a blocked customer loses the shop at once, and its link does not let them back in', async ({
  shop,
  open,
}) => {
  const customerPage = await open(shop.customer, '/shop');
  const ownerPage = await open(shop.owner, '/customers');

  await button(ownerPage, /^customer/).click();
  await button(ownerPage, 'Block customer').click();
  await button(sheet(ownerPage), 'Block customer').click();

  await expect(customerPage.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await customerPage.goto(`/s/${shop.store.code}`);
  await button(customerPage, 'Start shopping').click();
  await expect(text(customerPage, "You can't shop at Corner Grocer at the moment.")).toBeVisible();
});
