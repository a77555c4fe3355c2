import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { api } from '@grocer/core/api';
import { caller, newEmail } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import {
  EXPENSIVE_CONCURRENCY,
  MAX_TASKS_PER_CALLER,
  REQUEST_CONCURRENCY,
  runExpensiveTask,
  runRequest,
} from '../../src/access/concurrency-limit';
import { limitPublicRequests, PUBLIC_REQUESTS_PER_MINUTE } from '../../src/access/public-rate-limit';
import { getWebhookUrl } from '../../src/features/cards/webhook';
import { createImageFile } from '../support/images';
import { site } from '../support/site';

const shop = await openShop(site);
const { owner, customer } = shop;

/** Starts tasks that end when the returned function is called, or else with the test. */
function startBlockedTasks(runTask: typeof runRequest, callerKey: string, taskCount: number) {
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  const tasks = range(taskCount).map(() => runTask(callerKey, () => unblocked));
  async function endTasks() {
    unblock();
    await Promise.all(tasks);
  }
  onTestFinished(endTasks);
  return endTasks;
}

test('a burst of requests from one user is answered in full', async () => {
  const wallets = await Promise.all(range(100).map(() => owner.call(api.wallet.get, {})));
  expect(wallets).toEqual(range(100).map(() => expect.objectContaining({ balance: 0 })));
});

test("a request past a user's concurrency waits, and another user's does not", async () => {
  const endTasks = startBlockedTasks(runRequest, owner.id, REQUEST_CONCURRENCY);

  const renaming = owner.call(api.stores.update, { name: 'Renamed' });
  await shop.staff.call(api.catalog.listProducts, {});
  expect(await customer.call(api.stores.get, {})).toMatchObject({ name: shop.store.name });

  await endTasks();
  expect(await renaming).toMatchObject({ name: 'Renamed' });
});

test("a request past a user's queue is refused with Retry-After", async () => {
  startBlockedTasks(runRequest, owner.id, MAX_TASKS_PER_CALLER);
  const response = await owner.send(api.wallet.get, {});
  expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '1']);
});

test('a request without a session token counts for its client address', async () => {
  startBlockedTasks(runRequest, '127.0.0.1', MAX_TASKS_PER_CALLER);
  const { send } = caller(site, { storeId: shop.store.id, token: 'till_unknown' });

  expect((await send(api.stores.getPolicies, {})).status).toBe(429);
  expect((await send(api.tills.applyBatch, {})).status).toBe(429);
  expect((await customer.send(api.wallet.get, {})).status).toBe(200);
});

test('the webhook and the health check count for their client address', async () => {
  startBlockedTasks(runRequest, '127.0.0.1', MAX_TASKS_PER_CALLER);
  const webhookUrl = getWebhookUrl(site.url, { storeId: shop.store.id, id: randomUUID() });

  expect((await fetch(webhookUrl, { method: 'POST', body: '{}' })).status).toBe(429);
  expect((await fetch(`${site.url}/healthz`)).status).toBe(429);
});

test('expensive requests have a queue of their own', async () => {
  startBlockedTasks(runExpensiveTask, owner.id, MAX_TASKS_PER_CALLER);

  expect((await owner.send(api.images.upload, { file: await createImageFile() })).status).toBe(429);
  expect((await owner.send(api.wallet.get, {})).status).toBe(200);
});

test("an export reads its rows as one of the user's expensive tasks", async () => {
  const endTasks = startBlockedTasks(runExpensiveTask, owner.id, EXPENSIVE_CONCURRENCY);
  const credentials = { storeId: shop.store.id, token: owner.token };
  const response = await caller(site, credentials, { 'Accept-Encoding': 'identity' }).send(
    api.dataExports.products,
    {},
  );

  await shop.addProduct({ name: 'Added during the wait' });
  await endTasks();

  expect(await response.text()).toContain('Added during the wait');
});

test.for([
  ['declared length', { 'Content-Length': 1000 }],
  ['chunked', {}],
] as const)('an upload that is aborted releases its permit: %s', async ([, headers]) => {
  startBlockedTasks(runExpensiveTask, owner.id, EXPENSIVE_CONCURRENCY - 1);
  const upload = request(`${site.url}/api/v1/stores/${shop.store.id}/images`, {
    method: 'POST',
    headers: {
      ...headers,
      Authorization: `Bearer ${owner.token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  upload.destroy();
  await once(upload, 'error');

  expect((await owner.send(api.images.upload, { file: await createImageFile() })).status).toBe(200);
});

test('Retry-After gives the seconds until a rate limit resets', async () => {
  const email = newEmail();
  const responses = await Promise.all(range(6).map(() => caller(site).send(api.auth.requestCode, { email })));
  const retryAfter = Number(responses.find(({ status }) => status === 429)!.headers.get('Retry-After'));
  expect(retryAfter).toBeGreaterThan(10 * 60);
  expect(retryAfter).toBeLessThanOrEqual(15 * 60);
});

test('public requests are limited for each client address', async () => {
  for (let count = 0; count < PUBLIC_REQUESTS_PER_MINUTE; count++) await limitPublicRequests('192.0.2.1');
  await expect(limitPublicRequests('192.0.2.1')).rejects.toMatchObject({ code: 'rate_limited' });
  await expect(limitPublicRequests('192.0.2.2')).resolves.toBeUndefined();
});
