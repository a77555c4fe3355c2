import { api } from '@grocer/core/api';
import { MINUTE } from '@grocer/core/clock';
import { addDays } from '@grocer/core/date-range';
import { creditWallet } from '@grocer/dev/fixtures/payments';
import { signIn } from '@grocer/dev/fixtures/person';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { describe, expect, test } from 'vitest';
import { advanceClock, openPaymentShop } from '../support/payments';
import { searchDatabase } from '../support/search-database';
import { query, site } from '../support/site';
import { deleteAccount, deleteAndErase, openShopWithHistory } from './personal-history';

const exportData = async (person) => (await person.send(api.privacy.exportData, {})).text();

describe('the export', () => {
  test("has each of a customer's details", async () => {
    const { shop, details } = await openShopWithHistory();

    const file = await exportData(shop.customer);

    expect(details.customer.filter((detail) => !file.includes(detail))).toEqual([]);
  });

  test("of a team member has none of the customers' details", async () => {
    const { shop, details } = await openShopWithHistory();

    const files = (await exportData(shop.owner)) + (await exportData(shop.rider));

    expect(details.customer.filter((detail) => files.includes(detail))).toEqual([]);
  });

  test('includes a store that has blocked the user', async () => {
    const shop = await openPaymentShop();
    await shop.placePaidOrder('cod');
    await shop.owner.call(api.customers.setBlocked, { userId: shop.customer.id, blocked: true });

    expect(JSON.parse(await exportData(shop.customer)).stores).toMatchObject([
      { orders: [{ total: 2000, payments: [{ amount: 2000 }], receipts: [{ number: 1 }] }] },
    ]);
  });
});

describe('deletion', () => {
  test.each(['customer', 'rider', 'staff'])("leaves none of a %s's details in any table", async (role) => {
    const { shop, details } = await openShopWithHistory();
    const storedValues = (await searchDatabase(details[role])).map(({ value }) => value);
    expect(new Set(storedValues)).toEqual(new Set(details[role]));

    await deleteAndErase(shop[role]);

    expect(await searchDatabase(details[role])).toEqual([]);
  });

  test('deletes the rows that only the customer had a use for', async () => {
    const { shop } = await openShopWithHistory();

    await deleteAndErase(shop.customer);

    const tables = (await searchDatabase([shop.customer.id])).map(({ table }) => table);
    for (const table of [
      'carts',
      'favourites',
      'saved_addresses',
      'device_tokens',
      'sessions',
      'idempotency_keys',
    ]) {
      expect(tables).not.toContain(`public.${table}`);
    }
  });

  test("deletes the photo of the customer's door", async () => {
    const { shop, deliveredOrderId } = await openShopWithHistory();

    await deleteAndErase(shop.customer);

    expect(await query('select from proof_photos where order_id = $1', deliveredOrderId)).toEqual([]);
  });

  test("leaves the accountant's export and the analytics unchanged", async () => {
    const { shop } = await openShopWithHistory();
    const range = { from: addDays(shop.slot.date, -5), to: shop.slot.date };
    const readBooks = async () => ({
      accounts: await (await shop.owner.send(api.billing.exportAccounts, range)).text(),
      report: await shop.owner.call(api.analytics.getReport, range),
    });
    const expectedBooks = await readBooks();

    await deleteAndErase(shop.customer);

    expect(await readBooks()).toEqual(expectedBooks);
  });

  test("does not let a colleague's retried refund run twice", async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('cod');
    const sendRefund = () =>
      shop.staff.send(
        api.payments.refund,
        { orderId, amount: 100, reason: 'Late' },
        { idempotencyKey: orderId },
      );
    await sendRefund();
    await shop.staff.call(api.payments.recordRepayment, { orderId, amount: 100 });
    await deleteAndErase(shop.customer);

    await sendRefund();

    expect(await shop.getOrder(orderId)).toMatchObject({ refunded: 100 });
  });

  test("erases the reason of an open order's refund from the audit log", async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('card');
    await shop.refundAmount(orderId, 100);
    await shop.cancelOrder(orderId);
    await site.server.catchUp();

    await deleteAndErase(shop.customer);

    const { items } = await shop.owner.call(api.audit.list, { category: 'refunds' });
    expect(items).toMatchObject([{ note: 'Details removed' }]);
  });

  test('stops mail about later refunds', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placePaidOrder('cod');
    await deleteAndErase(shop.customer);
    const expectedMails = [...site.mailbox.received];

    await shop.refundAmount(orderId, 100);
    await site.server.catchUp();

    expect(site.mailbox.received).toEqual(expectedMails);
  });

  test('ends the sessions of other devices', async () => {
    const person = await signIn(site);
    const otherDevice = await signIn(site, person.email);

    await deleteAccount(person);

    await expect(otherDevice.call(api.auth.getAccount, {})).rejects.toMatchObject({ code: 'not_signed_in' });
  });

  test('frees the email address for a new, empty account', async () => {
    const { customer } = await openPaymentShop();
    await deleteAccount(customer);

    const newUser = await signIn(site, customer.email);

    expect((await newUser.call(api.auth.getAccount, {})).memberships).toEqual([]);
  });

  test('keeps the address of an order that raced it, while that order is open', async () => {
    const shop = await openPaymentShop();
    const orderId = await shop.placeOrder('cod');
    await query('update users set deleted_at = now() where id = $1', shop.customer.id);

    await advanceClock(2 * MINUTE);

    expect((await shop.getOrder(orderId)).address).not.toBeNull();
  });
});

describe('deletion is refused', () => {
  test.each([
    { kind: 'last_owner', role: 'owner', setUp: () => undefined },
    { kind: 'wallet_balance', role: 'customer', setUp: (shop) => creditWallet(shop.owner, shop.customer, 1) },
    { kind: 'open_orders', role: 'customer', setUp: (shop) => shop.placeOrder('card') },
    {
      kind: 'unsettled_orders',
      role: 'customer',
      setUp: async (shop) => shop.refundAmount(await shop.placePaidOrder('cod'), 100),
    },
    {
      kind: 'pending_card_payment',
      role: 'customer',
      setUp: (shop) => shop.customer.call(api.cards.createTopUp, { amount: 1000 }),
    },
    { kind: 'assigned_orders', role: 'rider', setUp: createReadyOrder },
    {
      kind: 'uncounted_cash',
      role: 'rider',
      setUp: (shop) => shop.owner.call(api.cashUp.setFloat, { riderId: shop.rider.id, float: 2000 }),
    },
  ])('for $kind', async ({ kind, role, setUp }) => {
    const shop = await openPaymentShop();
    await setUp(shop);

    await expect(deleteAccount(shop[role])).rejects.toMatchObject({ code: 'in_use' });

    expect((await shop[role].call(api.privacy.listDeletionBlockers, {})).items).toMatchObject([{ kind }]);
  });

  test('for one of two owners who delete their accounts concurrently', async () => {
    const { owner, staff } = await openPaymentShop();
    await owner.call(api.team.changeRole, { userId: staff.id, role: 'owner' });

    const results = await Promise.allSettled([owner, staff].map(deleteAccount));

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test("with an email address other than the account's", async () => {
    const deletion = (await signIn(site)).call(api.privacy.deleteAccount, { email: 'other@shop.example' });

    await expect(deletion).rejects.toMatchObject({ field: 'email' });
  });
});
