import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { hire, joinAsCustomer } from '@grocer/dev/fixtures/team';
import { beforeEach, describe, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

let shop: Awaited<ReturnType<typeof openPaymentShop>>;
beforeEach(async () => void (shop = await openPaymentShop()));

const listIds = async (filters) =>
  (await shop.owner.call(api.customers.list, filters)).items.map(({ id }) => id);
const addCustomer = async () => joinAsCustomer(shop.store, await signIn(site));
const getCustomer = () => shop.owner.call(api.customers.get, { userId: shop.customer.id });
const setBlocked = (blocked, person = shop.customer) =>
  shop.owner.call(api.customers.setBlocked, { userId: person.id, blocked });

describe('the list', () => {
  test('has customers and no team members', async () => {
    expect(await listIds({})).toEqual([shop.customer.id]);
  });

  test('counts only delivered orders, less their refunds, as spend', async () => {
    await shop.refundAmount(await shop.placePaidOrder('cod'), 250);
    await shop.cancelOrder(await shop.placeOrder('cod'));
    await shop.placePaidOrder('wallet');

    expect(await getCustomer()).toMatchObject({
      orderCount: 3,
      deliveredOrderCount: 1,
      totalSpent: 1750,
      walletBalance: 3000,
    });
  });

  test("ignores a customer's orders at another store", async () => {
    const otherShop = await openShop(site);
    const customer = await joinAsCustomer(otherShop.store, shop.customer);
    await customer.call(api.checkout.placeOrder, otherShop.orderArgs([[await otherShop.addProduct(), 1]]));

    expect(await getCustomer()).toMatchObject({ orderCount: 0, lastOrder: null });
  });

  test.each(['CUSTOMER@', 'test shop', '07700900', '900 123'])('finds a customer by "%s"', async (q) => {
    await addCustomer();
    await shop.placeOrder('cod');

    expect(await listIds({ q })).toEqual([shop.customer.id]);
  });

  test('pages through customers who have the same name', async () => {
    await Promise.all(Array.from({ length: 52 }, addCustomer));

    const { nextCursor } = await shop.owner.call(api.customers.list, {});

    expect(new Set([...(await listIds({})), ...(await listIds({ cursor: nextCursor }))]).size).toBe(53);
  });

  test('can be filtered to blocked customers', async () => {
    await addCustomer();
    await setBlocked(true);

    expect(await listIds({ status: 'blocked' })).toEqual([shop.customer.id]);
  });
});

describe('blocking', () => {
  test('refuses the next order', async () => {
    await setBlocked(true);

    await expect(shop.placeOrder('cod')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is not undone by joining again', async () => {
    await setBlocked(true);

    await expect(joinAsCustomer(shop.store, shop.customer)).rejects.toMatchObject({ code: 'forbidden' });
    expect((await shop.customer.call(api.auth.getAccount, {})).memberships).toEqual([]);
  });

  test('revokes an invitation that was sent before it', async () => {
    const invitation = await shop.owner.call(api.team.invite, { email: shop.customer.email, role: 'staff' });
    await setBlocked(true);

    const acceptance = shop.customer.call(api.team.acceptInvitation, { invitationId: invitation.id });

    await expect(acceptance).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is lifted by an invitation that is sent after it', async () => {
    await setBlocked(true);

    await hire(shop.owner, shop.customer, 'rider');

    expect((await shop.customer.call(api.auth.getAccount, {})).memberships).toMatchObject([
      { role: 'rider' },
    ]);
  });

  test('leaves an open order to be cancelled and refunded', async () => {
    const orderId = await shop.placePaidOrder('wallet');
    await setBlocked(true);

    await shop.cancelOrder(orderId);

    expect(await getCustomer()).toMatchObject({ walletBalance: 5000 });
  });

  test('can be undone by the owner', async () => {
    await setBlocked(true);
    await setBlocked(false);

    expect(await shop.getOrder(await shop.placeOrder('cod'))).toMatchObject({ status: 'new' });
  });

  test('does not apply to a team member', async () => {
    await expect(setBlocked(true, shop.owner)).rejects.toMatchObject({ code: 'not_found' });
  });
});
