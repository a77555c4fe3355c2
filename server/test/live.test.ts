import { EventEmitter } from 'node:events';
import { api } from '@grocer/core/api';
import { CLOSE_ACCESS_ENDED, CLOSE_TRY_AGAIN_LATER } from '@grocer/core/live/messages';
import { signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { startSite } from '@grocer/dev/server/start-site';
import { expect, onTestFinished, test } from 'vitest';
import { queriesOn } from '../src/db/connect';
import { buildOutboxInsert } from '../src/live/outbox';
import { MAX_SOCKETS_PER_USER, registerSocket } from '../src/live/socket-limit';
import { connect, listen } from './support/listen';
import { site } from './support/site';

const CLOSE_ABNORMAL = 1006;

test('everyone sees the stock fall, but only staff and its customer see the order', async () => {
  const shop = await openShop(site);
  const milk = await shop.addProduct({ stock: 5 });
  const neighbour = await joinAsCustomer(shop.store, await signIn(site));
  const listeners = await Promise.all(
    [shop.staff, shop.customer, shop.rider, neighbour].map((person) => listen(site, shop.store.id, person)),
  );

  const order = await shop.placeOrder([[milk, 3]]);

  for (const listener of listeners) {
    await expect
      .poll(() => listener.from('products'))
      .toMatchObject([{ eventType: 'UPDATE', new: { id: milk.id, stock: 2 }, old: { stock: 5 } }]);
  }
  const placed = [{ eventType: 'INSERT', new: { id: order.id, status: 'new' }, old: null }];
  expect(listeners.map((listener) => listener.from('orders'))).toMatchObject([placed, placed, [], []]);
});

test('a refused order and another store send nothing', async () => {
  const [shop, other] = [await openShop(site), await openShop(site)];
  const milk = await shop.addProduct({ stock: 1 });
  const staff = await listen(site, shop.store.id, shop.staff);

  await expect(shop.placeOrder([[milk, 2]])).rejects.toThrow('Only 1 left');
  await other.placeOrder([[await other.addProduct(), 1]]);
  await shop.staff.call(api.catalog.createCategory, { name: 'Last' });

  await expect.poll(() => staff.messages).toEqual([{ type: 'ready' }, { type: 'changed', topic: 'catalog' }]);
});

test('the rider is told of an assignment, and the customer of each status', async () => {
  const shop = await openShop(site);
  const { id: orderId, number } = await shop.placeOrder([[await shop.addProduct(), 1]]);
  const [rider, customer] = [
    await listen(site, shop.store.id, shop.rider),
    await listen(site, shop.store.id, shop.customer),
  ];

  await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
  await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });

  await expect.poll(() => rider.messages).toContainEqual({ type: 'assigned', orderId, number });
  await expect
    .poll(() => customer.messages)
    .toContainEqual({ type: 'order_status', orderId, number, status: 'preparing', fulfilment: 'delivery' });
});

test('an order placed through one server arrives through another', async () => {
  const second = await startSite(site.server.services.settings);
  onTestFinished(second.close);
  const shop = await openShop(site);
  const staff = await listen(second, shop.store.id, shop.staff);

  const order = await shop.placeOrder([[await shop.addProduct(), 1]]);

  await expect.poll(() => staff.from('orders')).toMatchObject([{ new: { id: order.id } }]);
});

test('a slow transaction neither holds up later events nor loses its own', async () => {
  const shop = await openShop(site);
  const staff = await listen(site, shop.store.id, shop.staff);
  const slow = await site.server.services.db.$client.connect();
  onTestFinished(() => slow.release());
  const message = { type: 'changed', topic: 'store' } as const;
  await slow.query('begin');
  const audience = { storeId: shop.store.id, roles: ['staff'] } as const;
  await slow.query(buildOutboxInsert(queriesOn(slow), [{ audience, messages: [message] }]));

  await shop.addProduct();
  await expect.poll(() => staff.from('products')).toHaveLength(1);
  expect(staff.messages).not.toContainEqual(message);

  await slow.query('commit');
  await expect.poll(() => staff.messages).toContainEqual(message);
});

test('a socket that stops reading is dropped, while the others receive every message', async () => {
  const shop = await openShop(site);
  const stalled = await listen(site, shop.store.id, shop.staff);
  const reading = await listen(site, shop.store.id, shop.staff);
  // In total, more than the server's limit plus the kernel's socket buffers.
  const messageCount = 12;
  const message = { type: 'changed', topic: 'store', padding: 'x'.repeat(2_000_000) } as const;
  const { db } = site.server.services;
  const audience = { storeId: shop.store.id, roles: ['staff'] } as const;

  stalled.socket.pause();
  for (let sentCount = 1; sentCount <= messageCount; sentCount++) {
    await db.$client.query(buildOutboxInsert(db, [{ audience, messages: [message] }]));
    await expect.poll(() => reading.messages.filter(({ padding }) => padding).length).toBe(sentCount);
  }

  stalled.socket.resume();
  expect(await stalled.closeCode).toBe(CLOSE_ABNORMAL);
});

test('the socket is closed to a bad token and a stranger, and at sign-out', async () => {
  const { store, staff } = await openShop(site);
  for (const token of ['nonsense', (await signIn(site)).token]) {
    const refused = await connect(site, store.id, token);
    expect([await refused.closeCode, refused.messages]).toEqual([CLOSE_ACCESS_ENDED, []]);
  }

  const listener = await listen(site, store.id, staff);
  await staff.call(api.auth.signOut, {});
  expect(await listener.closeCode).toBe(CLOSE_ACCESS_ENDED);
});

test("a socket past a user's limit is closed, until one of the others closes", async () => {
  const { store, staff } = await openShop(site);
  const otherSockets = Array.from({ length: MAX_SOCKETS_PER_USER }, () => new EventEmitter());
  for (const socket of otherSockets) registerSocket(staff.id, socket);

  const refused = await connect(site, store.id, staff.token);
  expect(await refused.closeCode).toBe(CLOSE_TRY_AGAIN_LATER);

  otherSockets[0].emit('close');
  expect((await listen(site, store.id, staff)).messages).toEqual([{ type: 'ready' }]);
});
