import { api } from '@grocer/core/api';
import { HOME } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { screen, userEvent, waitFor } from '@testing-library/react-native/pure';
import { createTestPorts, renderApp, site } from './support/render-app';
import { fillField, pressButton } from './support/user-actions';

const serverFetch = globalThis.fetch;
let shop: Shop;

beforeEach(async () => {
  shop = await openShop(site);
});

afterEach(() => {
  globalThis.fetch = serverFetch;
});

const getOrder = ({ id }: { id: string }) => shop.staff.call(api.orders.get, { orderId: id });

test('a visitor requests a sign-in code', async () => {
  await renderApp(null);

  await fillField('Email', shop.customer.email);
  await pressButton('Email me a code');

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('an owner adds a product', async () => {
  await renderApp(shop.owner, 'products');

  await pressButton('Add product');
  await fillField('Name', 'Rye bread');
  await fillField('SKU', 'RYE-1');
  await fillField('Price', '2,40');
  await pressButton('Save');

  await waitFor(async () => {
    const { items } = await shop.owner.call(api.catalog.listProducts, {});
    expect(items).toMatchObject([{ name: 'Rye bread', price: 240 }]);
  });
});

test('staff accept an order that arrives over the socket', async () => {
  await renderApp(shop.staff, 'orders');
  await screen.findByText('No new orders');
  const order = await shop.placeOrder([[await shop.addProduct(), 1]]);

  await pressButton(/^Accept/);

  await waitFor(async () => expect(await getOrder(order)).toMatchObject({ status: 'preparing' }));
});

test('staff see cached orders, read-only, after a cold start with no network', async () => {
  await shop.placeOrder([[await shop.addProduct(), 1]]);
  const { storage } = createTestPorts(shop.staff);
  const firstLaunch = await renderApp(shop.staff, 'orders', { storage });
  await screen.findByRole('button', { name: /#1001/ });
  await firstLaunch.unmount();
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

  await renderApp(shop.staff, 'orders', { storage });

  expect(await screen.findByRole('button', { name: /^Accept/, disabled: true })).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a customer fills a cart and orders with cash on delivery', async () => {
  await shop.addProduct({ name: 'Olive oil', price: 700 });
  await renderApp(shop.customer, 'shop');

  await pressButton('Add Olive oil');
  await pressButton(/^View cart/);
  await pressButton(/^Check out/);
  await fillField('Address', HOME.address);
  await pressButton(HOME.address);
  await userEvent.press(await screen.findByRole('radio', { name: /10:00–12:00/ }));
  await fillField('Phone', '07700 900123');
  await userEvent.press(await screen.findByRole('radio', { name: /Cash on delivery/ }));
  await pressButton('Place order · £10.00');

  expect(await screen.findByRole('heading', { name: 'Order received' })).toBeOnTheScreen();
});

test('a rider delivers an order and records the cash', async () => {
  const order = await createReadyOrder(shop);
  await renderApp(shop.rider, 'ride');

  await pressButton('Start run');
  await pressButton('Delivered');
  await fillField('Cash received', '20.00');
  await pressButton('Mark delivered');

  await waitFor(async () =>
    expect(await getOrder(order)).toMatchObject({ status: 'delivered', paymentState: 'collected' }),
  );
});

test("a download is passed to saveFile under the server's file name", async () => {
  const saveFile = jest.fn();
  await renderApp(shop.owner, 'accounts-export', { saveFile });

  await pressButton('Download spreadsheet');

  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  expect(saveFile.mock.lastCall[0].fileName).toMatch(/\.csv$/);
});

test('a printed page is passed to printHtml as HTML', async () => {
  const printHtml = jest.fn();
  await renderApp(shop.owner, 'share', { printHtml });

  await pressButton('Print a poster');

  await waitFor(() => expect(printHtml).toHaveBeenCalledWith(expect.stringContaining(shop.store.name)));
});
