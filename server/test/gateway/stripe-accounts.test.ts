import { api } from '@grocer/core/api';
import { getRequiredAccess, KEY_RETENTION_DAYS, STRIPE_PERMISSIONS } from '@grocer/core/cards/account';
import { after, DAY, MINUTE } from '@grocer/core/clock';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { openStripeShop, processEvents, setUpStripeSite, site, stripe } from '../support/stripe';

await setUpStripeSite();

const connectKey = ({ owner }, apiKey) => owner.call(api.cards.connectAccount, { apiKey });
const createKeyForNewAccount = () => stripe.createApiKey(stripe.createAccount());
const runQuery = async (text, ...values) => (await site.server.services.db.$client.query(text, values)).rows;

async function expireRetention(storeId) {
  const disconnectedAt = after(site.clock.now(), -KEY_RETENTION_DAYS * DAY - MINUTE);
  await runQuery(
    'update gateway_accounts set disconnected_at = $2 where store_id = $1',
    storeId,
    disconnectedAt,
  );
  await processEvents();
}

describe('connecting', () => {
  test('card cannot be switched on without an account', async () => {
    const { owner, methods } = await openShop(site);
    await expect(
      owner.call(api.payments.updateMethod, { methodId: methods.card, enabled: true }),
    ).rejects.toThrow('Connect a Stripe account first.');
  });

  test('the response describes the account without its key', async () => {
    expect(await connectKey(await openShop(site), ` ${createKeyForNewAccount()}\n`)).toEqual({
      account: { isLive: false, connectedAt: expect.any(String) },
      previousAccountChargeCount: 0,
    });
  });

  test.each([
    ['pk_test_dummy_12345678', 'publishable key'],
    ['rk_test_', "isn't a whole Stripe key"],
    ['rk_test_dummy_unknown', "Stripe doesn't accept this key"],
  ])('%s is refused beside its field', async (apiKey, message) => {
    await expect(connectKey(await openShop(site), apiKey)).rejects.toMatchObject({
      field: 'apiKey',
      message: expect.stringContaining(message),
    });
  });

  test.each(STRIPE_PERMISSIONS)('a key without %s is refused, naming that permission', async (permission) => {
    const apiKey = stripe.createApiKey(
      stripe.createAccount(),
      STRIPE_PERMISSIONS.filter((name) => name !== permission),
    );
    await expect(connectKey(await openShop(site), apiKey)).rejects.toThrow(
      `set ${permission} to ${getRequiredAccess(permission)}`,
    );
  });

  test("an account that cannot take the store's currency is refused", async () => {
    const shop = await openShop(site, { store: { currency: 'CUP' } });
    await expect(connectKey(shop, createKeyForNewAccount())).rejects.toThrow('Invalid currency');
  });

  test('a refused key leaves the connected account working', async () => {
    const shop = await openStripeShop();
    await expect(connectKey(shop, 'rk_test_dummy_unknown')).rejects.toThrow();
    expect((await shop.placeCardOrder()).payment.account).toBe(shop.account);
  });
});

describe('stored credentials', () => {
  test('neither the key nor the webhook secret is stored in plain text', async () => {
    const { store } = await openStripeShop();
    const [row] = await runQuery('select * from gateway_accounts where store_id = $1', store.id);
    expect(JSON.stringify(row) + atob(row.encrypted_credentials)).not.toMatch(/rk_test|whsec/);
  });

  async function openShopWithForeignCiphertext() {
    const [shop, otherShop] = await Promise.all([openStripeShop(), openStripeShop()]);
    await runQuery(
      `update gateway_accounts set encrypted_credentials =
        (select encrypted_credentials from gateway_accounts where store_id = $2) where store_id = $1`,
      shop.store.id,
      otherShop.store.id,
    );
    return shop;
  }

  test("another store's ciphertext does not decrypt", async () => {
    const { owner } = await openShopWithForeignCiphertext();
    await expect(owner.call(api.cards.testAccount, {})).rejects.toThrow('can no longer be read');
  });

  test('credentials that do not decrypt are repaired by entering a key again', async () => {
    const shop = await openShopWithForeignCiphertext();
    await connectKey(shop, shop.apiKey);
    expect((await shop.placeCardOrder()).payment.account).toBe(shop.account);
  });
});

describe('the connection test', () => {
  test('reports a revoked key', async () => {
    const { owner, apiKey } = await openStripeShop();
    stripe.revokeApiKey(apiKey);
    await expect(owner.call(api.cards.testAccount, {})).rejects.toThrow("Stripe doesn't accept this key");
  });

  test('reports an outage', async () => {
    const { owner } = await openStripeShop();
    stripe.faults.unreachable = true;
    await expect(owner.call(api.cards.testAccount, {})).rejects.toThrow("We couldn't reach Stripe");
  });

  test('recreates a deleted webhook', async () => {
    const shop = await openStripeShop();
    shop.account.webhookEndpoints.clear();
    await shop.owner.call(api.cards.testAccount, {});
    const { orderId } = await shop.placeHeldOrder();
    expect(await shop.getOrder(orderId)).toMatchObject({ paymentState: 'paid' });
  });
});

describe('replacing the key', () => {
  test('a new key of the same account captures a hold whose key and webhook were deleted', async () => {
    const shop = await openStripeShop();
    const { orderId, payment } = await shop.placeHeldOrder();
    stripe.revokeApiKey(shop.apiKey);
    shop.account.webhookEndpoints.clear();
    await connectKey(shop, stripe.createApiKey(shop.account));
    await shop.dispatchOrder(orderId);
    expect(payment.intent.amount_received).toBe(2000);
  });

  test('a new key of the same account adds no second webhook', async () => {
    const shop = await openStripeShop();
    await connectKey(shop, stripe.createApiKey(shop.account));
    expect(shop.account.webhookEndpoints.size).toBe(1);
  });

  test('a hold is captured on the previous account', async () => {
    const shop = await openStripeShop();
    const { orderId, payment } = await shop.placeHeldOrder();
    expect(await connectKey(shop, createKeyForNewAccount())).toMatchObject({ previousAccountChargeCount: 1 });
    await shop.dispatchOrder(orderId);
    expect(payment.intent.amount_received).toBe(2000);
  });

  test('new charges go to the new account', async () => {
    const shop = await openStripeShop();
    const newAccount = stripe.createAccount();
    await connectKey(shop, stripe.createApiKey(newAccount));
    expect((await shop.placeCardOrder()).payment.account).toBe(newAccount);
  });
});

describe('disconnecting', () => {
  async function openDisconnectedShop() {
    const shop = await openStripeShop();
    const order = await shop.placeHeldOrder();
    await shop.owner.call(api.cards.disconnectAccount, {});
    await shop.dispatchOrder(order.orderId);
    return { ...shop, ...order };
  }

  test('card is no longer offered', async () => {
    const { customer } = await openDisconnectedShop();
    const { items } = await customer.call(api.payments.listMethods, {});
    expect(items.map(({ kind }) => kind)).toEqual(['cod', 'wallet']);
  });

  test('an open hold is still captured and refunded', async () => {
    const { refundOrder, orderId, payment } = await openDisconnectedShop();
    await refundOrder(orderId, 500);
    expect(payment).toMatchObject({ intent: { amount_received: 2000 }, refunds: [{ amount: 500 }] });
  });

  test('the credentials and the webhook are removed after the retention period', async () => {
    const { store, account } = await openDisconnectedShop();
    await expireRetention(store.id);
    expect(await runQuery('select * from gateway_accounts where store_id = $1', store.id)).toMatchObject([
      { encrypted_credentials: null },
    ]);
    expect(account.webhookEndpoints.size).toBe(0);
  });

  test('a refund after the retention period becomes an amount to repay', async () => {
    const { store, refundOrder, getOrder, orderId } = await openDisconnectedShop();
    await expireRetention(store.id);
    await refundOrder(orderId, 500);
    expect(await getOrder(orderId)).toMatchObject({ paid: 2000, toRepay: 500 });
  });
});
