import { api } from '@grocer/core/api';
import { HOME, SHOP } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import type { Page } from '@playwright/test';
import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

const toGeolocation = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const AT_THE_SHOP = { geolocation: toGeolocation(SHOP), permissions: ['geolocation'] };

const getMarker = (page: Page, name: string) => page.getByRole('img', { name, exact: true });

async function getPixelsFromBranch(page: Page, riderName: string) {
  const [rider, branch] = await Promise.all(
    [riderName, 'High Street'].map((name) => getMarker(page, name).boundingBox()),
  );
  return Math.abs(rider.y + rider.height / 2 - (branch.y + branch.height / 2));
}

test('check 9: the customer and dashboard maps follow a moving rider @tablet', async ({ shop, open }) => {
  const order = await createReadyOrder(shop);
  const [riderPage, ...mapPages] = await Promise.all([
    open(shop.rider, '/', AT_THE_SHOP),
    open(shop.customer, `/shop/orders/${order.id}`),
    open(shop.staff, '/'),
  ]);

  await button(riderPage, 'Start run').click();
  for (const page of mapPages)
    await expect.poll(() => getPixelsFromBranch(page, shop.rider.name)).toBeLessThan(5);
  await riderPage.context().setGeolocation(toGeolocation(HOME));

  for (const page of mapPages)
    await expect.poll(() => getPixelsFromBranch(page, shop.rider.name)).toBeGreaterThan(50);
});

test('check 10: a rider delivers a cash order with 20.00 @tablet', async ({ shop, open }) => {
  const product = await shop.addProduct({ price: 1700 });
  const order = await createReadyOrder(shop, { items: [{ productId: product.id, qty: 1 }] });
  await shop.rider.call(api.riders.startRun, {});
  const page = await open(shop.rider, '/', AT_THE_SHOP);

  await button(page, 'Delivered').click();
  await field(page, 'Cash received').fill('20.00');
  await button(sheet(page), 'Mark delivered').click();

  await expect(text(page, 'Nothing to deliver')).toBeVisible();
  expect(await shop.staff.call(api.orders.get, { orderId: order.id })).toMatchObject({
    status: 'delivered',
    paymentState: 'collected',
  });
});

test('a run works with location off, up to the change to give', async ({ shop, open }) => {
  await createReadyOrder(shop);
  const page = await open(shop.rider, '/', { permissions: [] });

  await button(page, 'Start run').click();
  await expect(text(page, 'Location off')).toBeVisible();
  await button(page, 'Delivered').click();
  await page.getByRole('radio', { name: '£20.00' }).click();

  await expect(page.getByRole('group', { name: 'Change to give: £15.80' })).toBeVisible();
});

test('a position turns stale after 2 minutes without a new event', async ({ shop, open }) => {
  const order = await createReadyOrder(shop);
  await shop.rider.call(api.riders.startRun, {});
  const { at } = await shop.rider.call(api.tracking.reportLocation, SHOP);
  const page = await open(shop.staff, `/orders/${order.id}/map`);
  await expect(getMarker(page, shop.rider.name)).toBeVisible();

  await page.clock.setSystemTime(Date.parse(at) + 121_000);

  await expect(getMarker(page, `${shop.rider.name}, 2 min ago`)).toBeVisible();
});
