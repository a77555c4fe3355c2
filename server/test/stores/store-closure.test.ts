import { api } from '@grocer/core/api';
import { addDays } from '@grocer/core/date-range';
import { creditWallet } from '@grocer/dev/fixtures/payments';
import { caller, signIn } from '@grocer/dev/fixtures/person';
import { describe, expect, test } from 'vitest';
import { deleteAccount } from '../privacy/personal-history';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

const closeStore = ({ owner, store }) => owner.call(api.storeClosure.close, { code: store.code });

describe('a closed store', async () => {
  const shop = await openPaymentShop();
  const { owner, store } = shop;
  const invitee = await signIn(site);
  const { id: invitationId } = await owner.call(api.team.invite, { email: invitee.email, role: 'owner' });
  const { secret: tillKey } = await owner.call(api.tills.createKey, { name: 'Till' });
  const range = { from: addDays(shop.slot.date, -5), to: shop.slot.date };
  const exportAccounts = async () => (await owner.send(api.billing.exportAccounts, range)).text();
  await shop.advanceTo(await shop.placePaidOrder('custom'), 'delivered');
  const expectedAccounts = await exportAccounts();
  await closeStore(shop);

  test('still exports the same accounts to its owner', async () => {
    expect(await exportAccounts()).toBe(expectedAccounts);
  });

  test("refuses its owner's writes", async () => {
    await expect(shop.addProduct()).rejects.toMatchObject({ code: 'wrong_state' });
  });

  test.each(['staff', 'rider', 'customer'])('is not found by its %s', async (role) => {
    await expect(shop[role].call(api.stores.get, {})).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([
    { endpoint: api.shop.findStore, args: { code: store.code } },
    { endpoint: api.shop.listCategories, args: {} },
    { endpoint: api.shop.listProducts, args: {} },
    { endpoint: api.shop.getProduct, args: { productId: shop.product.id } },
    { endpoint: api.shop.listBestSellers, args: {} },
    { endpoint: api.offers.listRunning, args: {} },
    { endpoint: api.shoppingList.match, args: { text: 'coffee' } },
  ])('is not found by a guest at $endpoint.path', async ({ endpoint, args }) => {
    expect((await caller(site, { storeId: store.id }).send(endpoint, args)).status).toBe(404);
  });

  test('cannot be joined by its code', async () => {
    await expect(shop.customer.call(api.stores.join, { code: store.code })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('cannot be joined by an earlier invitation', async () => {
    await expect(invitee.call(api.team.acceptInvitation, { invitationId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('refuses its till keys', async () => {
    const till = caller(site, { storeId: store.id, token: tillKey });

    expect((await till.send(api.tills.applyBatch, {})).status).toBe(401);
  });
});

test('the only owner of a closed store can delete their account', async () => {
  const shop = await openPaymentShop();
  await closeStore(shop);

  await expect(deleteAccount(shop.owner)).resolves.toEqual({});
});

describe('closing is refused', () => {
  test.each([
    { kind: 'open_orders', setUp: (shop) => shop.placeOrder('card') },
    {
      kind: 'unsettled_orders',
      setUp: async (shop) => shop.cancelOrder(await shop.placePaidOrder('custom')),
    },
    {
      kind: 'pending_card_payment',
      setUp: (shop) => shop.customer.call(api.cards.createTopUp, { amount: 1000 }),
    },
    { kind: 'wallet_balance', setUp: (shop) => creditWallet(shop.owner, shop.customer, 1) },
    {
      kind: 'uncounted_cash',
      setUp: (shop) => shop.owner.call(api.cashUp.setFloat, { riderId: shop.rider.id, float: 2000 }),
    },
  ])('for $kind', async ({ kind, setUp }) => {
    const shop = await openPaymentShop();
    await setUp(shop);

    await expect(closeStore(shop)).rejects.toMatchObject({ code: 'in_use' });

    expect((await shop.owner.call(api.storeClosure.listBlockers, {})).items).toMatchObject([{ kind }]);
  });

  test("with a code other than the store's", async () => {
    const { owner } = await openPaymentShop();

    await expect(closeStore({ owner, store: { code: '000000' } })).rejects.toMatchObject({ field: 'code' });
  });
});

test.each([
  { name: 'checkout', sendRequest: (shop) => shop.placeOrder('cod') },
  { name: 'top-up', sendRequest: (shop) => shop.customer.call(api.cards.createTopUp, { amount: 1000 }) },
])('of a closure and a concurrent $name, exactly one succeeds', async ({ sendRequest }) => {
  const shop = await openPaymentShop();

  const results = await Promise.allSettled([closeStore(shop), sendRequest(shop)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
