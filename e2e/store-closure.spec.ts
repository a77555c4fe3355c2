import { expect, test } from './support/test';

test('an owner closes the store by typing its code', async ({ shop, open }) => {
  const page = await open(shop.owner, '/settings/close-store');

  await page.getByRole('button', { name: 'Close this store' }).click();
  await page.getByRole('textbox', { name: 'Store code' }).fill(shop.store.code);
  await page.getByRole('button', { name: 'Close for good', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Export your accounts' })).toBeVisible();
});
