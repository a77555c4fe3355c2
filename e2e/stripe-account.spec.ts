import { api } from '@grocer/core/api';
import { button, text } from './support/screen';
import { expect, test } from './support/test';

test('an owner connects Stripe, tests the connection and switches card on', async ({ shop, open }) => {
  const page = await open(shop.owner, '/payment-methods');
  await button(page, /^Take card payments/).click();
  await page.getByLabel('Restricted key').fill('rk_test_dummy_key');
  await button(page, 'Connect').click();

  await button(page, 'Test connection').click();
  await expect(text(page, 'The connection works')).toBeVisible();

  await page.getByRole('switch', { name: 'Card' }).click();
  await expect
    .poll(async () => (await shop.customer.call(api.payments.listMethods, {})).items)
    .toContainEqual(expect.objectContaining({ kind: 'card', available: true }));
});
