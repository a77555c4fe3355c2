import { api } from '@grocer/core/api';
import { drawLogo } from '@grocer/dev/demo/catalog/draw-picture';
import { signIn } from '@grocer/dev/fixtures/person';
import { button, field, openTab, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test('check 1: a new user creates a store, which starts empty @tablet', async ({ site, open }) => {
  const user = await signIn(site);
  const page = await open(user, '/', { timezoneId: 'Europe/Dublin' });
  const logo = await drawLogo('#1d3557');

  await button(page, /^Create store/).click();
  await field(page, 'Store name').fill('Liffey Larder');
  await field(page, 'Address').fill('1 High');
  await button(page, '1 High Street').click();
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Add a logo').click();
  await (
    await fileChooser
  ).setFiles({ name: logo.name, mimeType: logo.type, buffer: Buffer.from(await logo.bytes()) });
  await button(page, 'Use picture').click();
  await expect(button(page, 'Change logo')).toBeVisible();
  await page.getByRole('radio', { name: 'Navy' }).click();
  await button(page, 'Create store').click();

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(button(page, '0 New')).toBeVisible();
  await openTab(page, 'Products');
  await expect(text(page, 'Add your first product').first()).toBeVisible();
  const [{ storeId }] = (await user.call(api.auth.getAccount, {})).memberships;
  expect(await user.at(storeId).call(api.stores.get, {})).toMatchObject({
    currency: 'EUR',
    timeZone: 'Europe/Dublin',
    primaryColor: '#1d3557',
    logoUrl: expect.any(String),
  });
});

test("branding and layout changes appear in a customer's open shop", async ({ shop, open }) => {
  const category = await shop.owner.call(api.catalog.createCategory, { name: 'Dairy' });
  await shop.addProduct({ categoryId: category.id });
  const [owner, customer] = await Promise.all([
    open(shop.owner, '/settings/branding'),
    open(shop.customer, '/shop'),
  ]);
  const sectionHeadings = customer.getByRole('heading', { name: /^(Shop by category|New in)$/ });
  const getCardWidth = async () => (await customer.getByRole('article').first().boundingBox()).width;
  await expect(sectionHeadings).toHaveText(['Shop by category', 'New in']);
  expect(await getCardWidth()).toBeLessThan(200);

  await field(owner, 'Store name').fill('Zest Market');
  await owner.getByRole('radio', { name: 'Berry' }).click();
  await button(owner, 'Save').click();
  await expect(customer.getByRole('heading', { name: 'Zest Market' })).toBeVisible();
  await expect(text(customer.getByRole('navigation'), 'Home')).toHaveCSS('color', 'rgb(180, 35, 90)');

  await owner.goto('/settings/layout');
  await owner.getByRole('radio', { name: 'List' }).click();
  await button(owner, 'Hide Shop by category').click();
  await button(owner, 'Show Shop by category').click();
  await button(owner, 'Save').click();
  await expect(sectionHeadings).toHaveText(['New in', 'Shop by category']);
  expect(await getCardWidth()).toBeGreaterThan(300);
});

test("skipping Ready changes the orders board's tabs and next step", async ({ shop, open }) => {
  const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]]);
  await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });
  await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
  const [owner, staff] = await Promise.all([
    open(shop.owner, '/settings/store'),
    open(shop.staff, '/orders/preparing'),
  ]);
  const readyTab = staff.getByRole('tab', { name: /^Ready/ });
  await expect(readyTab).toBeVisible();

  await owner.getByRole('switch', { name: 'Skip the Ready step' }).click();
  await button(owner, 'Save').click();

  await expect(readyTab).toBeHidden();
  await expect(button(staff, 'Send out')).toBeVisible();
});

test('an invited rider joins the team, and loses the store when removed', async ({ site, shop, open }) => {
  const invitee = await signIn(site);
  const owner = await open(shop.owner, '/settings/team');
  await button(owner, 'Invite someone').click();
  await field(owner, 'Email').fill(invitee.email);
  await owner.getByRole('radio', { name: 'Rider' }).click();
  await button(owner, 'Send invitation').click();
  await expect(owner.getByRole('region', { name: 'Invited' })).toContainText(invitee.email);

  const rider = await open(invitee, '/invitations');
  await button(rider, 'Accept').click();
  await expect(rider.getByRole('heading', { name: 'Deliveries' })).toBeVisible();

  await text(owner.getByRole('region', { name: 'Riders' }), invitee.email).click();
  await button(owner, 'Remove from the team').click();
  await button(sheet(owner), 'Remove from the team').click();
  await expect(rider.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});
