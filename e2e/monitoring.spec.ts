import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

/** Switches Datadog on, and collects the events that its real browser SDKs send. */
async function captureDatadogEvents(page: Page) {
  // The intake host derives from the site. This one resolves to the test's own server, never to Datadog.
  const site = `datadog.localhost:${new URL(page.url()).port}`;
  const datadog = { clientToken: 'pub-test', applicationId: 'test', env: 'test', site };
  const events: any[] = [];
  await page.route('**/api/v1/monitoring', (route) => route.fulfill({ json: { datadog } }));
  await page.route(/browser-intake/, (route) => {
    events.push(
      ...route
        .request()
        .postData()
        .split('\n')
        .map((line) => JSON.parse(line)),
    );
    return route.fulfill({ status: 202 });
  });
  await page.clock.install();
  await page.reload();
  await page.waitForFunction(() => (window as any).DD_RUM?.getInternalContext()?.view?.name === 'new');
  return events;
}

const DATADOG_FLUSH_INTERVAL_MS = 30_000;

test('Datadog receives tagged views, requests and errors, without names or addresses', async ({
  shop,
  open,
}) => {
  const page = await open(shop.staff, '/orders');
  const events = await captureDatadogEvents(page);

  await Promise.all([page.waitForResponse(/Margaret/), page.getByRole('searchbox').fill('Margaret')]);
  await page.evaluate(() =>
    console.error(new TypeError('Margaret', { cause: new Error('12 Orchard Road') })),
  );

  const tags = { storeId: shop.store.id, role: 'staff' };
  await expect(async () => {
    await page.clock.fastForward(DATADOG_FLUSH_INTERVAL_MS);
    for (const type of ['view', 'resource', 'error']) {
      expect(events).toContainEqual(expect.objectContaining({ type, context: tags }));
    }
    expect(events).toContainEqual(
      expect.objectContaining({ status: 'error', message: 'TypeError', ...tags }),
    );
  }).toPass();
  expect(JSON.stringify(events)).not.toMatch(/Margaret|Orchard/);
});
