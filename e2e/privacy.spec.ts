import { readFile } from 'node:fs/promises';
import { api } from '@grocer/core/api';
import { creditWallet } from '@grocer/dev/fixtures/payments';
import { button, field, text } from './support/screen';
import { expect, test } from './support/test';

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
