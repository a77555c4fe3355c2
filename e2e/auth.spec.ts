import { newEmail } from '@grocer/dev/fixtures/person';
import { button, field, mailedCode, openTab, sheet, signInByCode, text } from './support/screen';
import { expect, test } from './support/test';

test('a new user signs in by code, joins a store and signs out', async ({ site, shop, open }) => {
  const page = await open(null);
  await signInByCode(page, site, newEmail());

  await button(page, /Shop at a store/).click();
  await field(page, 'Store code').fill('000000');
  await button(page, 'Open the shop').click();
  await expect(text(page, 'No store has that code.')).toBeVisible();
  await field(page, 'Store code').fill(shop.store.code.toLowerCase());
  await button(page, 'Open the shop').click();

  await openTab(page, 'Account');
  await page.reload();
  await expect(text(page, 'Customer at Corner Grocer')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(button(page, 'Email me a code')).toBeVisible();
});

test('a password is set by code, and then signs in', async ({ site, open }) => {
  const [page, email] = [await open(null), newEmail()];
  await field(page, 'Email').fill(email);
  await button(page, 'Use a password').click();
  await button(page, 'Set or reset my password').click();
  await field(page, 'Code').fill(await mailedCode(site, email));
  await field(page, 'New password').fill('plums in the icebox');
  await button(page, 'Save password and sign in').click();
  await button(page, 'Sign out').click();

  await field(page, 'Email').fill(email);
  await button(page, 'Use a password').click();
  await field(page, 'Password').fill('pears in the icebox');
  await button(page, 'Sign in').click();
  await expect(text(page, "That email and password don't match.")).toBeVisible();
  await field(page, 'Password').fill('plums in the icebox');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});

test('with no server, the app says that it cannot sign in', async ({ open }) => {
  const page = await open(null);
  await field(page, 'Email').fill(newEmail());
  await page.route(/\/(api|healthz)/, (route) => route.abort());
  await button(page, 'Email me a code').click();
  await expect(text(page, "Can't sign in right now")).toBeVisible();
});
