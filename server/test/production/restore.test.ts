import { execFileSync, spawnSync } from 'node:child_process';
import { api } from '@grocer/core/api';
import { createDeployment } from '@grocer/dev/fixtures/deployment';
import { caller } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { createScratchDatabase } from '@grocer/dev/server/databases';
import { beforeAll, describe, expect, test } from 'vitest';
import { uploadImage } from '../support/images';

const hasPgDump = spawnSync('pg_dump', ['--version']).status === 0;

/** Runs the commands of docs/backup.md. */
function copyDatabase(sourceUrl: string, targetUrl: string) {
  const dump = execFileSync('pg_dump', ['--format=custom', `--dbname=${sourceUrl}`], { maxBuffer: Infinity });
  execFileSync(
    'pg_restore',
    ['--no-owner', '--no-privileges', '--single-transaction', `--dbname=${targetUrl}`],
    { input: dump },
  );
}

describe.runIf(hasPgDump)('a dump restored into an empty database', () => {
  let originalServer, restoredServer, shop, product, order, restoredOwner;

  beforeAll(async () => {
    const [deployment, emptyDatabase] = await Promise.all([createDeployment(), createScratchDatabase()]);
    originalServer = await deployment.startServer();
    shop = await openShop(originalServer);
    product = await shop.addProduct({ name: 'Crème fraîche', images: [await uploadImage(shop.owner)] });
    order = await shop.placeOrder([[product, 3]]);

    copyDatabase(deployment.databaseUrl, emptyDatabase.url);
    restoredServer = await deployment.startServer({ DATABASE_URL: emptyDatabase.url });
    restoredOwner = caller(restoredServer, { token: shop.owner.token, storeId: shop.store.id });
    return () => deployment.close().finally(emptyDatabase.drop);
  });

  test('has the same store, products and orders', async () => {
    for (const endpoint of [api.stores.get, api.catalog.listProducts, api.orders.list]) {
      expect(await restoredOwner.call(endpoint, {})).toEqual(await shop.owner.call(endpoint, {}));
    }
  });

  test('serves the same pictures', async () => {
    const [original, restored] = await Promise.all(
      [originalServer, restoredServer].map(({ url }) => fetch(url + product.images[0])),
    );
    expect(restored.status).toBe(200);
    expect(await restored.bytes()).toEqual(await original.bytes());
  });

  test('finds products by search', async () => {
    const { items } = await restoredOwner.call(api.catalog.listProducts, { q: 'creme friache' });
    expect(items).toMatchObject([{ id: product.id }]);
  });

  test('continues the order numbers', async () => {
    const nextOrder = await restoredOwner.call(api.checkout.placeOrder, shop.orderArgs([[product, 1]]));
    expect(nextOrder.number).toBe(order.number + 1);
  });
});
