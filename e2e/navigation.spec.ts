import { api } from '@grocer/core/api';
import type { Locator, Page } from '@playwright/test';
import { button, openTab, text } from './support/screen';
import { expect, test } from './support/test';

const WAYS_TO_LEAVE_NEW_ORDERS = {
  'an order': (page: Page) => button(page, /#1001/).click(),
  'a main tab': (page: Page) => openTab(page, 'Products'),
  'a status tab': (page: Page) => page.getByRole('tab', { name: 'Preparing' }).click(),
};

function canReceiveFocus(target: Locator): Promise<boolean> {
  return target.evaluate((element) => {
    element.focus({ preventScroll: true });
    return document.activeElement === element;
  });
}

for (const [destination, leaveList] of Object.entries(WAYS_TO_LEAVE_NEW_ORDERS)) {
  test(`a list that ${destination} hides cannot receive keyboard focus`, async ({ shop, open }) => {
    await shop.placeOrder([[await shop.addProduct(), 1]]);
    const page = await open(shop.staff, '/orders/new');
    const acceptButton = page.locator('article [aria-label="Accept"]');
    await expect.poll(() => canReceiveFocus(acceptButton)).toBe(true);

    await leaveList(page);

    await expect.poll(() => canReceiveFocus(acceptButton)).toBe(false);
  });
}

test('the button that opens a screen loses keyboard focus', async ({ shop, open }) => {
  await shop.placeOrder([[await shop.addProduct(), 1]]);
  const page = await open(shop.staff, '/orders/new');

  await button(page, /#1001/).press('Enter');

  await expect(page.getByRole('heading', { name: 'Order #1001' })).toBeVisible();
  await expect(page.locator('article button').first()).not.toBeFocused();
});

test('a list shows the first order that it received while hidden', async ({ shop, open }) => {
  const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]]);
  const page = await open(shop.staff, '/orders/preparing');
  await expect(text(page, 'Nothing being prepared')).toBeVisible();
  await openTab(page, 'Products');

  await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });
  await expect(page.locator('article[aria-label="Order 1001"]')).toBeAttached();
  await openTab(page, 'Orders');

  await expect(page.getByRole('article', { name: 'Order 1001' })).toBeInViewport({ ratio: 1 });
});

test('a link to the last status scrolls its tab into view', async ({ shop, open }) => {
  const page = await open(shop.staff, '/orders/cancelled');

  await expect(page.getByRole('tab', { name: 'Cancelled', selected: true })).toBeInViewport();
});

test("a status tab links to its list's address", async ({ shop, open }) => {
  const page = await open(shop.staff, '/orders/new');

  await expect(page.getByRole('tab', { name: 'Preparing' })).toHaveAttribute('href', '/orders/preparing');
});
