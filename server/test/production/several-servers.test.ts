import { api } from '@grocer/core/api';
import { CLOSE_ACCESS_ENDED } from '@grocer/core/live/messages';
import { createDeployment } from '@grocer/dev/fixtures/deployment';
import { caller, newEmail, signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { Client } from 'pg';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { CODE_LIMITS } from '../../src/features/auth/limits';
import { listen } from '../support/listen';

const deployment = await createDeployment();
afterAll(() => deployment.close());

// Both start at once, so that they also race to migrate the empty database.
const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
const [serverA, serverB] = servers;
const shop = await openShop(serverA);
const storeId = shop.store.id;

const getCaller = (server, { token }) => caller(server, { token, storeId });
const getStatus = async (server, path: string) => (await fetch(server.url + path)).status;

async function openConnection(databaseUrl: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

describe('two servers on one database', () => {
  test('an order placed through one appears live on the other', async () => {
    const socket = await listen(serverB, storeId, shop.staff);
    const { id } = await shop.placeOrder([[await shop.addProduct(), 1]]);
    await expect.poll(() => socket.from('orders')).toMatchObject([{ eventType: 'INSERT', new: { id } }]);
  });

  test("a rename through one is in the other's next search", async () => {
    const searchProducts = async (q: string) =>
      (await getCaller(serverB, shop.staff).call(api.catalog.listProducts, { q })).items;
    const { id } = await shop.addProduct({ name: 'Rhubarb' });
    expect(await searchProducts('rhubarb')).toMatchObject([{ id }]);

    await shop.staff.call(api.catalog.updateProduct, { productId: id, name: 'Quince' });

    expect(await searchProducts('quince')).toMatchObject([{ id }]);
    expect(await searchProducts('rhubarb')).toEqual([]);
  });

  test('a rate limit counts the requests to both', async () => {
    const email = newEmail();
    for (let count = 0; count < CODE_LIMITS.perEmailAndClient.tries; count++) {
      await caller(servers[count % 2]).call(api.auth.requestCode, { email });
    }
    for (const server of servers) {
      expect((await caller(server).send(api.auth.requestCode, { email })).status).toBe(429);
    }
  });

  test('signing out through one ends the token and the socket on the other', async () => {
    const customer = await joinAsCustomer(shop.store, await signIn(serverA));
    const socket = await listen(serverB, storeId, customer);

    await customer.call(api.auth.signOut, {});

    expect((await getCaller(serverB, customer).send(api.stores.get, {})).status).toBe(401);
    expect(await socket.closeCode).toBe(CLOSE_ACCESS_ENDED);
  });

  test('one Idempotency-Key sent to both places one order', async () => {
    const product = await shop.addProduct({ stock: 5 });
    const args = shop.orderArgs([[product, 1]]);
    const orders = await Promise.all(
      servers.map((server) =>
        getCaller(server, shop.customer).call(api.checkout.placeOrder, args, { idempotencyKey: 'both' }),
      ),
    );
    expect(orders[1].id).toBe(orders[0].id);
    expect(await shop.stockOf(product)).toBe(4);
  });

  test('each job runs once', async () => {
    const emails = Array.from({ length: 30 }, () => newEmail());
    await Promise.all(
      emails.map((email, index) => caller(servers[index % 2]).call(api.auth.requestCode, { email })),
    );

    const database = await openConnection(deployment.databaseUrl);
    const countUnfinishedJobs = async () =>
      (await database.query(`select from pgboss.job where state <> 'completed'`)).rowCount;
    await expect.poll(countUnfinishedJobs).toBe(0);
    const recipients = deployment.mailbox.received.map(({ to }) => to).filter((to) => emails.includes(to));
    expect(recipients.toSorted()).toEqual(emails.toSorted());
  });
});

describe('a database outage', () => {
  /** Terminates every connection to the scratch database, and refuses new ones while `action` runs. */
  async function runDuringOutage(action: () => Promise<unknown>) {
    const url = new URL(deployment.databaseUrl);
    const name = url.pathname.slice(1);
    url.pathname = 'postgres';
    const admin = await openConnection(url.href);
    await admin.query(`alter database ${name} allow_connections false`);
    try {
      await admin.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      await action();
    } finally {
      await admin.query(`alter database ${name} allow_connections true`);
    }
  }

  test('fails /healthz while it lasts, but not /livez', async () => {
    await runDuringOutage(async () => {
      expect(await getStatus(serverA, '/healthz')).toBe(503);
      expect(await getStatus(serverA, '/livez')).toBe(200);
    });
    expect(await getStatus(serverA, '/healthz')).toBe(200);
  });

  test('fails a request with an id that is in the log', async () => {
    await runDuringOutage(async () => {
      const { error } = await (await shop.staff.send(api.orders.list, {})).json();
      expect(error).toMatchObject({ code: 'internal', requestId: expect.any(String) });
      await expect.poll(() => serverA.logLines.join()).toContain(error.requestId);
    });
  });

  test('closes the sockets, and live events resume after it', async () => {
    const oldSocket = await listen(serverB, storeId, shop.staff);
    await runDuringOutage(() => oldSocket.closeCode);

    const newSocket = await listen(serverB, storeId, shop.staff);
    const { id } = await shop.placeOrder([[await shop.addProduct(), 1]]);
    await expect.poll(() => newSocket.from('orders')).toMatchObject([{ new: { id } }]);
  });

  test('interrupts the job workers, which resume after it', async () => {
    const countFailures = (server) =>
      server.logLines.filter((line) => line.includes('The job queue failed')).length;
    const initialCounts = servers.map(countFailures);
    await runDuringOutage(() =>
      expect
        .poll(() => servers.every((server, index) => countFailures(server) > initialCounts[index]))
        .toBe(true),
    );
    expect((await signIn(serverB)).token).toEqual(expect.any(String));
  });
});

test('on SIGTERM a server finishes the request in progress, closes its sockets and exits with code 0', async () => {
  const server = await deployment.startServer();
  const socket = await listen(server, storeId, shop.staff);
  const { id: productId } = await shop.addProduct();
  const database = await openConnection(deployment.databaseUrl);
  await database.query('begin');
  await database.query('select from products where id = $1 for update', [productId]);
  const update = getCaller(server, shop.staff).call(api.catalog.updateProduct, { productId, price: 999 });
  const countBlockedLocks = async () =>
    (
      await database.query(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      )
    ).rowCount;
  await expect.poll(countBlockedLocks).toBe(1);

  const exitCode = server.stop('SIGTERM');
  await socket.closeCode;
  await database.query('rollback');

  expect(await update).toMatchObject({ price: 999 });
  expect(await exitCode).toBe(0);
});
