import { readFile } from 'node:fs/promises';
import { api } from '@grocer/core/api';
import { creditWallet } from '@grocer/dev/fixtures/payments';
import { button, field, sheet, text } from './support/screen';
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

test('a customer downloads their data, and deletes their account once the wallet is paid out', async ({
  shop,
  open,
}) => {
  const { owner, customer } = shop;
  await creditWallet(owner, customer, 500);
  const page = await open(customer, '/shop/account');
  await button(page, /^Your data/).click();

  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(customer.email);

  await expect(text(page, 'Your wallet holds £5.00.')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await owner.call(api.wallet.withdraw, { userId: customer.id, amount: 500, note: 'Paid out' });
  await button(page, 'Delete my account').click();
  await field(page, 'Your email').fill(customer.email);
  await button(page, 'Delete for good').click();

  await expect(button(page, 'Email me a code')).toBeVisible();
  expect((await owner.call(api.customers.list, {})).items).toEqual([]);
});
