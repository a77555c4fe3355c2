import { api } from '@grocer/core/api';
import { DAY } from '@grocer/core/clock';
import { type Person, signIn } from '@grocer/dev/fixtures/person';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { startSite } from '@grocer/dev/server/start-site';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDevice } from '../support/push-service';
import { query, site } from '../support/site';

async function registerDevice(person: Person, device = createDevice()) {
  await person.call(api.notices.registerDevice, device.token);
  return device;
}

async function placeOrder(shop: Shop) {
  const order = await shop.placeOrder([[await shop.addProduct(), 1]]);
  await site.server.catchUp();
  return order;
}

const isRegistered = async (person: Person) => (await person.call(api.notices.getPushStatus, {})).registered;
const getBodies = (devices) => devices.map(({ messages }) => messages.map(({ body }) => body));

describe('recipients', () => {
  const registerDevices = ({ staff, rider, customer }: Shop) =>
    Promise.all([staff, rider, customer].map((person) => registerDevice(person)));

  test('a new order is pushed to staff only, with a link to it', async () => {
    const shop = await openShop(site);
    const devices = await registerDevices(shop);

    const order = await placeOrder(shop);

    const expectedMessage = {
      title: 'Corner Grocer',
      body: 'Order #1001 has come in',
      path: `/stores/${shop.store.id}/orders/${order.id}`,
    };
    expect(devices.map(({ messages }) => messages)).toEqual([[expectedMessage], [], []]);
  });

  test('an assignment is pushed to the rider only', async () => {
    const shop = await openShop(site);
    const order = await placeOrder(shop);
    const devices = await registerDevices(shop);

    await shop.owner.call(api.orders.assignRider, { orderId: order.id, riderId: shop.rider.id });
    await site.server.catchUp();

    expect(getBodies(devices)).toEqual([[], ['Order #1001 is yours to deliver'], []]);
  });

  test('the customer is pushed only the latest status', async () => {
    const shop = await openShop(site);
    const { id: orderId } = await placeOrder(shop);
    const devices = await registerDevices(shop);

    await shop.owner.call(api.orders.advance, { orderId, status: 'preparing' });
    await shop.owner.call(api.orders.advance, { orderId, status: 'ready' });
    await site.server.catchUp();

    expect(getBodies(devices)).toEqual([[], [], ['Order #1001 is packed and ready']]);
  });

  test('a person is not pushed their own action', async () => {
    const shop = await openShop(site);
    const order = await placeOrder(shop);
    const device = await registerDevice(shop.customer);

    await shop.customer.call(api.orders.cancel, { orderId: order.id, reason: 'Changed my mind' });
    await site.server.catchUp();

    expect(device.messages).toEqual([]);
  });

  test("another store's staff are pushed nothing", async () => {
    const device = await registerDevice((await openShop(site)).staff);

    await placeOrder(await openShop(site));

    expect(device.messages).toEqual([]);
  });
});

describe('a device token', () => {
  test.for<[string, (shop: Shop) => Promise<unknown>]>([
    ['unregistering', ({ staff }) => staff.call(api.notices.unregisterDevice, {})],
    ['signing out', ({ staff }) => staff.call(api.auth.signOut, {})],
    ['removal from the team', ({ owner, staff }) => owner.call(api.team.removeMember, { userId: staff.id })],
    [
      'the expiry of its session',
      () => {
        site.clock.advance(31 * DAY);
        return site.server.catchUp();
      },
    ],
  ])('is deleted by %s', async ([, runAction]) => {
    const shop = await openShop(site);
    await registerDevice(shop.staff);

    await runAction(shop);

    expect(await query('select endpoint from device_tokens where store_id = $1', shop.store.id)).toEqual([]);
  });

  test('moves to the next user who registers the same browser', async () => {
    const { staff, customer } = await openShop(site);

    await registerDevice(customer, await registerDevice(staff));

    expect([await isRegistered(staff), await isRegistered(customer)]).toEqual([false, true]);
  });

  test.for([404, 410])('is deleted when the push service responds with %i', async (status) => {
    const shop = await openShop(site);
    await registerDevice(shop.staff, createDevice(status));

    await placeOrder(shop);

    expect(await isRegistered(shop.staff)).toBe(false);
  });

  test('is refused when its endpoint is not an allowed push service', async () => {
    const { staff } = await openShop(site);

    const request = staff.call(api.notices.registerDevice, {
      ...createDevice().token,
      endpoint: `${site.url}/healthz`,
    });

    await expect(request).rejects.toMatchObject({ code: 'invalid_input', field: 'endpoint' });
  });

  test('is refused by a server without push configured', async () => {
    const siteWithoutPush = await startSite(site.server.services.settings);
    onTestFinished(siteWithoutPush.close);
    const shop = await openShop(site);
    const staff = (await signIn(siteWithoutPush, shop.staff.email)).at(shop.store.id);

    await expect(registerDevice(staff)).rejects.toMatchObject({ code: 'wrong_state' });
    expect(await staff.call(api.notices.getPushStatus, {})).toEqual({ publicKey: null, registered: false });
  });
});

test('a failed send is logged, and neither deletes the token nor affects other devices', async () => {
  const warn = vi.spyOn(site.server.services.log, 'warn').mockReturnValue();
  onTestFinished(() => warn.mockRestore());
  const shop = await openShop(site);
  await registerDevice(shop.staff, createDevice(503));
  const workingDevice = await registerDevice(shop.owner);

  await placeOrder(shop);

  expect(warn.mock.calls).toEqual([[expect.anything(), 'A push notice could not be sent']]);
  expect(await isRegistered(shop.staff)).toBe(true);
  expect(workingDevice.messages).toHaveLength(1);
});
