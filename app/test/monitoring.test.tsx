import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { screen, waitFor } from '@testing-library/react-native/pure';
import { renderApp, site } from './support/render-app';
import { pressButton } from './support/user-actions';

const serverFetch = globalThis.fetch;
let shop: Shop;

beforeAll(async () => {
  shop = await openShop(site);
});

afterEach(() => {
  globalThis.fetch = serverFetch;
});

/** The shared test server has no Datadog settings, so this supplies the response of one that has. */
function configureDatadog() {
  const datadog = { clientToken: 'pub-test', applicationId: 'test', site: 'datadoghq.eu', env: 'test' };
  globalThis.fetch = async (url: string, options) =>
    url.endsWith('/monitoring') ? Response.json({ datadog }) : serverFetch(url, options);
}

async function renderMonitoredApp(path: string) {
  const monitor = { setTags: jest.fn(), clearTags: jest.fn(), startView: jest.fn() };
  configureDatadog();
  await renderApp(shop.staff, path, { startMonitor: async () => monitor });
  return monitor;
}

test('monitoring does not start until it is configured', async () => {
  const startMonitor = jest.fn();

  await renderApp(shop.staff, 'orders', { startMonitor });
  await screen.findByText('No new orders');

  expect(startMonitor).not.toHaveBeenCalled();
});

test.each([
  ['never starts', () => new Promise<never>(() => undefined)],
  ['fails to start', () => Promise.reject(new Error('Blocked'))],
])('the app works when the SDK %s', async (_description, implementation) => {
  const startMonitor = jest.fn(implementation);
  configureDatadog();

  await renderApp(shop.staff, 'orders', { startMonitor });

  expect(await screen.findByText('No new orders')).toBeOnTheScreen();
  expect(startMonitor).toHaveBeenCalledTimes(1);
});

test('events are tagged with the store and role', async () => {
  const monitor = await renderMonitoredApp('orders');

  await waitFor(() =>
    expect(monitor.setTags).toHaveBeenCalledWith({ storeId: shop.store.id, role: 'staff' }),
  );
});

test('opening a screen starts a view with its route name', async () => {
  const monitor = await renderMonitoredApp('orders');

  await pressButton('More');

  await waitFor(() => expect(monitor.startView).toHaveBeenLastCalledWith('More'));
});
