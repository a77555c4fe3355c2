import { api } from '@grocer/core/api';
import type { Page } from '@playwright/test';
import { button, openTab, text } from './support/screen';
import { expect, test } from './support/test';

const getOfflineBanner = (page: Page) => text(page, /^Offline$/);

test('check 12: offline, Orders shows the cached list and a banner, with actions disabled @tablet', async ({
  shop,
  open,
}) => {
  await shop.placeOrder([[await shop.addProduct(), 1]]);
  const page = await open(shop.staff, '/orders');
  await expect(button(page, /^Accept/)).toBeEnabled();
  await openTab(page, 'More');

  await page.context().setOffline(true);
  await openTab(page, 'Orders');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(button(page, /#1001/)).toBeVisible();
  await expect(button(page, /^Accept/)).toBeDisabled();
});

test('a cold start with no network shows the cached orders and products', async ({ shop, open }) => {
  await shop.placeOrder([[await shop.addProduct({ name: 'Oat milk' }), 1]]);
  const firstPage = await open(shop.staff, '/products', { serviceWorkers: 'allow' });
  await expect(text(firstPage, 'Oat milk')).toBeVisible();
  await openTab(firstPage, 'Orders');
  await expect(button(firstPage, /#1001/)).toBeVisible();
  await firstPage.waitForFunction(() => navigator.serviceWorker.controller);
  const device = firstPage.context();
  await firstPage.close();

  await device.setOffline(true);
  await device.route('**/*', (route) => route.abort());
  const page = await device.newPage();
  await page.goto('/orders');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(button(page, /#1001/)).toBeVisible();
  await openTab(page, 'Products');
  await expect(text(page, 'Oat milk')).toBeVisible();
});

test('reconnecting refetches the orders that were placed meanwhile', async ({ shop, open }) => {
  const page = await open(shop.staff, '/orders');
  await expect(text(page, 'No new orders')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await shop.placeOrder([[await shop.addProduct(), 1]]);

  await page.context().setOffline(false);

  await expect(button(page, /#1001/)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a write that times out after 8 s shows a toast whose Retry completes it', async ({ shop, open }) => {
  const order = await shop.placeOrder([[await shop.addProduct(), 1]]);
  const page = await open(shop.staff, '/orders');
  await expect(button(page, /^Accept/)).toBeEnabled();
  await page.clock.install();
  await page.route('**/orders/*/status', () => undefined, { times: 1 });

  await Promise.all([page.waitForRequest('**/orders/*/status'), button(page, /^Accept/).click()]);
  await page.clock.fastForward(8000);
  await expect(text(page, 'This is taking too long.')).toBeVisible();
  await button(page, 'Retry').click();

  await expect
    .poll(() => shop.staff.call(api.orders.get, { orderId: order.id }))
    .toMatchObject({ status: 'preparing' });
});
