import { api } from '@grocer/core/api';
import { CLOSE_ACCESS_ENDED } from '@grocer/core/live/messages';
import { signIn } from '@grocer/dev/fixtures/person';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { describe, expect, onTestFinished, test } from 'vitest';
import { listen } from '../support/listen';
import { waitForBlockedConnections } from '../support/locks';
import { query, site } from '../support/site';

async function createAssignedOrder(shop: Shop, statuses = []) {
  const { id: orderId, total } = await shop.placeOrder([[await shop.addProduct(), 1]]);
  await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
  for (const status of statuses) {
    const cashCollected = status === 'delivered' ? total : undefined;
    await shop.staff.call(api.orders.advance, { orderId, status, cashCollected });
  }
  return orderId;
}

/** Holds the store's membership rows until every request is waiting for a lock, so that they overlap. */
async function raceRequests(storeId: string, requests: (() => Promise<unknown>)[]) {
  const connection = await site.server.services.db.$client.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('begin');
  await connection.query('select from memberships where store_id = $1 for update', [storeId]);
  const results = Promise.allSettled(requests.map((sendRequest) => sendRequest()));
  await waitForBlockedConnections(requests.length);
  await connection.query('commit');
  return results;
}

describe('roles', () => {
  test('a demotion applies to the next request with the same token', async () => {
    const { owner, staff } = await openShop(site);

    await owner.call(api.team.changeRole, { userId: staff.id, role: 'rider' });

    await expect(staff.call(api.team.list, {})).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a role change closes the socket that was opened with the previous role', async () => {
    const { owner, staff, store } = await openShop(site);
    const listener = await listen(site, store.id, staff);

    await owner.call(api.team.changeRole, { userId: staff.id, role: 'rider' });

    expect(await listener.closeCode).toBe(CLOSE_ACCESS_ENDED);
  });

  test('a customer cannot be given a role without an invitation', async () => {
    const { owner, customer } = await openShop(site);

    const request = owner.call(api.team.changeRole, { userId: customer.id, role: 'staff' });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('the last owner', () => {
  test('cannot be demoted', async () => {
    const { owner } = await openShop(site);

    await expect(owner.call(api.team.changeRole, { userId: owner.id, role: 'staff' })).rejects.toMatchObject({
      code: 'last_owner',
    });
    expect((await owner.call(api.auth.getAccount, {})).memberships).toMatchObject([{ role: 'owner' }]);
  });

  test('cannot be removed', async () => {
    const { owner } = await openShop(site);

    await expect(owner.call(api.team.removeMember, { userId: owner.id })).rejects.toMatchObject({
      code: 'last_owner',
    });
  });

  test('can leave after making someone else an owner', async () => {
    const { owner, staff } = await openShop(site);
    await owner.call(api.team.changeRole, { userId: staff.id, role: 'owner' });

    await owner.call(api.team.removeMember, { userId: owner.id });

    expect((await owner.call(api.auth.getAccount, {})).memberships).toEqual([]);
  });

  test('remains when two owners remove and demote each other concurrently', async () => {
    const { owner, staff: secondOwner, store } = await openShop(site);
    await owner.call(api.team.changeRole, { userId: secondOwner.id, role: 'owner' });

    const results = await raceRequests(store.id, [
      () => owner.call(api.team.removeMember, { userId: secondOwner.id }),
      () => secondOwner.call(api.team.changeRole, { userId: owner.id, role: 'staff' }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'last_owner' } },
    ]);
    expect(
      await query(
        `select user_id from memberships where store_id = $1 and role = 'owner' and active`,
        store.id,
      ),
    ).toHaveLength(1);
  });
});

describe('removal', () => {
  const removeRider = ({ owner, rider }: Shop) => owner.call(api.team.removeMember, { userId: rider.id });

  test("ends the token's access to the store", async () => {
    const shop = await openShop(site);

    await removeRider(shop);

    await expect(shop.rider.call(api.stores.get, {})).rejects.toMatchObject({ code: 'not_found' });
  });

  test('ends their open shift', async () => {
    const shop = await openShop(site);
    await shop.staff.call(api.dispatch.startShift, { riderId: shop.rider.id });

    await removeRider(shop);

    expect(await query('select ended_at from shifts where rider_id = $1', shop.rider.id)).toEqual([
      { ended_at: expect.any(Date) },
    ]);
  });

  test('closes the socket', async () => {
    const shop = await openShop(site);
    const listener = await listen(site, shop.store.id, shop.rider);

    await removeRider(shop);

    expect(await listener.closeCode).toBe(CLOSE_ACCESS_ENDED);
  });

  test('lets the person rejoin by store code only as a customer', async () => {
    const shop = await openShop(site);
    await removeRider(shop);

    await shop.rider.call(api.stores.join, { code: shop.store.code });

    expect((await shop.rider.call(api.auth.getAccount, {})).memberships).toMatchObject([
      { role: 'customer' },
    ]);
  });

  test("unassigns the rider's open orders and leaves delivered ones unchanged", async () => {
    const shop = await openShop(site);
    const orderIds = [
      await createAssignedOrder(shop),
      await createAssignedOrder(shop, ['preparing', 'ready', 'out']),
      await createAssignedOrder(shop, ['preparing', 'ready', 'out', 'delivered']),
    ];

    expect(await removeRider(shop)).toMatchObject({ unassignedOrderCount: 2 });

    expect(
      await Promise.all(orderIds.map((orderId) => shop.staff.call(api.orders.get, { orderId }))),
    ).toMatchObject([
      { status: 'new', riderId: null, riderName: null },
      { status: 'out', riderId: null, riderName: null },
      { status: 'delivered', riderId: shop.rider.id },
    ]);
  });

  test("ends the rider's run", async () => {
    const shop = await openShop(site);
    await createAssignedOrder(shop, ['preparing', 'ready']);
    await shop.rider.call(api.riders.startRun, {});

    await removeRider(shop);

    expect(await query('select rider_id from runs where store_id = $1', shop.store.id)).toEqual([]);
  });

  test('concurrent with an assignment leaves the order without a rider', async () => {
    const shop = await openShop(site);
    const { id: orderId } = await shop.placeOrder([[await shop.addProduct(), 1]]);

    await raceRequests(shop.store.id, [
      () => removeRider(shop),
      () => shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id }),
    ]);

    expect(await shop.staff.call(api.orders.get, { orderId })).toMatchObject({ riderId: null });
  });
});

test.each([
  { change: 'removed', endpoint: api.team.removeMember, args: {} },
  { change: 'demoted', endpoint: api.team.changeRole, args: { role: 'staff' } },
])('an invitation cannot be accepted once the owner who sent it is $change', async ({ endpoint, args }) => {
  const [{ owner, staff: sender }, invitee] = await Promise.all([openShop(site), signIn(site)]);
  await owner.call(api.team.changeRole, { userId: sender.id, role: 'owner' });
  const { id: invitationId } = await sender.call(api.team.invite, { email: invitee.email, role: 'owner' });

  await owner.call(endpoint, { userId: sender.id, ...args });

  await expect(invitee.call(api.team.acceptInvitation, { invitationId })).rejects.toMatchObject({
    code: 'not_found',
  });
});
