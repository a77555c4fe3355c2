import { readFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { api } from '@grocer/core/api';
import { createDeployment } from '@grocer/dev/fixtures/deployment';
import { newEmail, signIn } from '@grocer/dev/fixtures/person';
import { HOME, SHOP } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { afterAll, describe, expect, test } from 'vitest';
import { SETTING_NAMES } from '../../read-environment';
import { createWorkbook } from '../support/imports';

const deployment = await createDeployment();
afterAll(() => deployment.close());

const creatorEmail = newEmail('owner');
const server = await deployment.startServer({
  STORE_CREATORS: `other@shop.example, ${creatorEmail.toUpperCase()}`,
  LOG_LEVEL: 'debug',
  METRICS_PORT: '0',
});
const shop = await openShop(server, {
  emailFor: (role) => (role === 'owner' ? creatorEmail : newEmail(role)),
});

describe('the server bundle', () => {
  test('contains no module of dev/ or of the tests', () => {
    const modules = deployment.bundledModules.map((path) => relative(process.cwd(), path));
    expect(modules).toContain('server/main.ts');
    expect(modules.filter((path) => /^(dev|e2e|bench|\w+\/test)\//.test(path))).toEqual([]);
  });

  test('has no sign-in without a code', async () => {
    const body = JSON.stringify({ email: creatorEmail });
    expect((await fetch(`${server.url}/dev/sign-in`, { method: 'POST', body })).status).toBe(404);
  });

  test('reads a workbook in its bundled worker', async () => {
    const workbook = createWorkbook({
      Products: [
        ['name', 'price'],
        ['Milk', 1.2],
      ],
    });
    const file = new File([workbook], 'products.xlsx');
    expect(await shop.owner.call(api.imports.create, { file })).toMatchObject({ state: 'ready', errors: [] });
  });

  test('plans routes in its bundled worker', async () => {
    await shop.staff.call(api.dispatch.startShift, { riderId: shop.rider.id });
    const { id, slotId, slotStartsAt } = await shop.placeOrder([[await shop.addProduct(), 1]]);
    const draft = await shop.staff.call(api.dispatch.draftRuns, { slotId, slotStartsAt });
    expect(JSON.stringify(draft.runs)).toContain(id);
  });
});

describe('settings', () => {
  test('each missing or invalid setting is named at start', async () => {
    const env = {
      DATABASE_URL: '',
      SECRET: undefined,
      PUBLIC_URL: 'http://shop.example',
      STORE_CREATORS: 'everybody',
      PORT: '70000',
    };
    await expect(deployment.startServer(env)).rejects.toThrow(
      [
        'Server exited with code 1:',
        'DATABASE_URL is not set.',
        'SECRET is not set.',
        'PUBLIC_URL must start with https:// unless its host is localhost.',
        'STORE_CREATORS must be "anyone", or email addresses separated by commas.',
        'PORT must be a port number.',
      ].join('\n'),
    );
  });

  test('a database that does not exist stops the server', async () => {
    const url = new URL(deployment.databaseUrl);
    url.pathname += '_missing';
    await expect(deployment.startServer({ DATABASE_URL: url.href })).rejects.toThrow(
      /does not exist.*DATABASE_URL/,
    );
  });

  test('the deployment guide describes every setting', async () => {
    const guide = await readFile('docs/deploying.md', 'utf8');
    expect(SETTING_NAMES.filter((name) => !guide.includes(`\`${name}\``))).toEqual([]);
  });
});

describe('STORE_CREATORS', () => {
  const newStore = {
    name: 'Deli',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    branch: { name: 'Main', ...SHOP },
  };

  test('matches a listed address in any letter case', async () => {
    expect(await shop.owner.call(api.auth.getAccount, {})).toMatchObject({ canCreateStore: true });
  });

  test('refuses a user who is not listed', async () => {
    await expect(shop.customer.call(api.stores.create, newStore)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('allows no one by default', async () => {
    const user = await signIn(await deployment.startServer({ STORE_CREATORS: undefined }));
    expect(await user.call(api.auth.getAccount, {})).toMatchObject({ canCreateStore: false });
  });
});

describe('observability', () => {
  test('request logs are JSON and contain no personal data', async () => {
    await shop.placeOrder([[await shop.addProduct(), 1]], {
      contactName: 'Ada Shopper',
      phone: '07700 900456',
    });
    await shop.staff.call(api.orders.list, { q: 'Ada Shopper' });
    const getEntries = () =>
      server.logLines.filter((line) => line.startsWith('{')).map((line) => JSON.parse(line));
    await expect
      .poll(getEntries)
      .toContainEqual(expect.objectContaining({ route: 'GET /api/v1/stores/:storeId/orders', status: 200 }));

    const log = server.logLines.join('\n');
    for (const value of ['Ada', '07700 900456', HOME.address, shop.customer.email, shop.customer.token]) {
      expect(log).not.toContain(value);
    }
  });

  test('METRICS_PORT serves request and pool metrics', async () => {
    const { port } = JSON.parse(server.logLines.find((line) => line.includes('Serving metrics')));
    const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
    expect(metrics).toContain(
      'grocer_http_request_duration_seconds_count{route="POST /api/v1/stores",status="200"} 1',
    );
    expect(metrics).toContain('grocer_database_pool_clients{state="idle"}');
  });

  test('the public port serves no metrics', async () => {
    expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('grocer_http');
  });
});
