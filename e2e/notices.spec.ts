import { api } from '@grocer/core/api';
import { getOrderLinkPath } from '@grocer/core/notices/notice';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { button, openTab, text } from './support/screen';
import { expect, test } from './support/test';

test.use({ hasWebGl: false });

test('a status notice opens the order', async ({ shop, open }) => {
  const order = await shop.placeOrder([[await shop.addProduct(), 1]]);
  const page = await open(shop.customer, '/shop/account');
  // Once the rename is visible, the page has received a live event or refetched after connecting.
  await expect(text(page, 'Customer at Corner Grocer')).toBeVisible();
  await shop.owner.call(api.stores.update, { name: 'Renamed' });
  await expect(text(page, 'Customer at Renamed')).toBeVisible();

  await shop.staff.call(api.orders.advance, { orderId: order.id, status: 'preparing' });
  await button(page.getByRole('alert').filter({ hasText: 'Order #1001 is being prepared' }), 'View').click();

  await expect(page).toHaveURL(`/shop/orders/${order.id}`);
});

test("an order link switches to the order's store, and opens the rider's stop", async ({
  site,
  shop,
  open,
}) => {
  const order = await shop.placeOrder([[await shop.addProduct(), 1]]);
  await shop.staff.call(api.orders.assignRider, { orderId: order.id, riderId: shop.rider.id });
  // The app starts in the store whose name sorts first.
  await joinAsCustomer((await openShop(site, { store: { name: 'Another Shop' } })).store, shop.rider);

  const page = await open(shop.rider, getOrderLinkPath(shop.store.id, order.id));

  await expect(page).toHaveURL(`/ride/stops/${order.id}`);
});

test('a new order chimes until someone opens Orders', async ({ shop, open }) => {
  const [staff, owner] = await Promise.all([open(shop.staff, '/more'), open(shop.owner, '/more')]);
  let chimeCount = 0;
  await staff.exposeFunction('countChime', () => ++chimeCount);
  await staff.evaluate('HTMLAudioElement.prototype.play = () => countChime(); undefined');
  await staff.clock.install();

  await shop.placeOrder([[await shop.addProduct(), 1]]);
  await expect.poll(() => chimeCount).toBeGreaterThan(0);
  await staff.clock.fastForward(10_000);
  await expect.poll(() => chimeCount).toBeGreaterThan(1);

  await expect(text(owner, '1 order has come in')).toBeVisible();
  await openTab(owner, 'Orders');
  await expect(text(staff, '1 order has come in')).toBeHidden();
  const finalChimeCount = chimeCount;
  await staff.clock.fastForward(10_000);
  expect(chimeCount).toBe(finalChimeCount);
});

test('the service worker displays a push message', async ({ site, open }) => {
  const page = await open(null, '/', { serviceWorkers: 'allow', permissions: ['notifications'] });
  await page.evaluate(() => navigator.serviceWorker.ready);
  const devTools = await page.context().newCDPSession(page);
  const registrationId = new Promise<string>((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [registration] }) => {
      if (registration) resolve(registration.registrationId);
    }),
  );
  await devTools.send('ServiceWorker.enable');
  const message = { title: 'Corner Grocer', body: 'Order #1001 has come in', path: '/orders' };

  const push = { origin: site.url, registrationId: await registrationId, data: JSON.stringify(message) };
  const listNotifications = () =>
    page.evaluate(async () => {
      const notifications = await (await navigator.serviceWorker.ready).getNotifications();
      return notifications.map(({ title, body, data }) => ({ title, body, path: data }));
    });

  // A busy Chromium can lose a simulated push, so it is repeated. A repeat replaces the same notification.
  await expect(async () => {
    const notifications = await listNotifications();
    await devTools.send('ServiceWorker.deliverPushMessage', push);
    expect(notifications).toEqual([message]);
  }).toPass();
});
