import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { SHOP } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { button, openTab, text } from './support/screen';
import { expect, test } from './support/test';

test.use({ hasWebGl: false });

test('an order and the low stock it causes appear live, and open their lists', async ({ shop, open }) => {
  const cream = await shop.addProduct({ name: 'Double cream', stock: 5, lowStock: 2 });
  await shop.addProduct({ name: 'Butter' });
  const page = await open(shop.staff);
  await expect(text(page, 'All caught up')).toBeVisible();

  await shop.placeOrder([[cream, 3]]);

  await button(page, /^1 new order/).click();
  await expect(button(page, /#1001/)).toBeVisible();
  await openTab(page, 'Dashboard');
  await button(page, '0 Delivered').click();
  await expect(page).toHaveURL(/\/orders\/delivered/);
  await openTab(page, 'Dashboard');
  await button(page, /^1 product low on stock/).click();
  await expect(text(page, 'Double cream')).toBeVisible();
  await expect(text(page, 'Butter')).toHaveCount(0);
});

test("a new store's checklist follows its set-up and opens the next step", async ({ site, open }) => {
  const user = await signIn(site);
  const store = await user.call(api.stores.create, {
    name: 'Corner Grocer',
    currency: 'GBP',
    timeZone: 'Europe/London',
    branch: { name: 'High Street', ...SHOP },
  });
  const page = await open(user);
  await expect(text(page, '2 of 7 done')).toBeVisible();

  await user
    .at(store.id)
    .call(api.delivery.createSlot, { weekday: 1, start: '10:00', end: '12:00', capacity: 5 });

  await expect(text(page, '3 of 7 done')).toBeVisible();
  await button(page, /^Draw a delivery zone/).click();
  await expect(page.getByRole('heading', { name: 'New zone' })).toBeVisible();
});

test('analytics shows a delivered order only in a range that contains it', async ({ shop, open }) => {
  const order = await createReadyOrder(shop);
  await shop.staff.call(api.orders.advance, { orderId: order.id, status: 'out' });
  await shop.staff.call(api.orders.advance, {
    orderId: order.id,
    status: 'delivered',
    cashCollected: order.total,
  });
  const page = await open(shop.owner, '/analytics');
  const revenue = page.getByRole('group', { name: 'Revenue' });
  await expect(revenue).toContainText('£4.20');
  await expect(page.getByRole('region', { name: 'Top products' })).toContainText('1 sold');

  await page.getByRole('radio', { name: 'Last month' }).click();

  await expect(revenue).toContainText('£0.00');
  await expect(text(page, 'No orders on these dates')).toBeVisible();
});
