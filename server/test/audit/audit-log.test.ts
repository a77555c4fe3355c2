import { api } from '@grocer/core/api';
import { creditWallet } from '@grocer/dev/fixtures/payments';
import { beforeEach, describe, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';
import { query, site } from '../support/site';

let shop: Awaited<ReturnType<typeof openPaymentShop>>;
beforeEach(async () => void (shop = await openPaymentShop()));

const listEntries = async (filters = {}) => (await shop.owner.call(api.audit.list, filters)).items;
const listSentences = async (filters) =>
  (await listEntries(filters)).map(({ userName, action }) => `${userName} ${action}`);
const setPrice = (person, product, price) =>
  person.call(api.catalog.updateProduct, { productId: product.id, price });

describe('prices', () => {
  async function raiseTwoPrices() {
    const tea = await shop.addProduct({ name: 'Tea', price: 200 });
    await shop.staff.call(api.catalog.bulkUpdateProducts, {
      productIds: [shop.product.id, tea.id],
      pricePercent: 10,
    });
    return tea;
  }

  test('an edit is logged with the old and the new price', async () => {
    await setPrice(shop.staff, shop.product, 1050);

    expect(await listSentences({ category: 'prices' })).toEqual([
      'staff changed the price of Coffee from £10.00 to £10.50.',
    ]);
  });

  test('saving a product at its current price is not logged', async () => {
    await setPrice(shop.staff, shop.product, 1000);

    expect(await listEntries({ category: 'prices' })).toEqual([]);
  });

  test('a bulk edit is one entry', async () => {
    await raiseTwoPrices();

    expect(await listSentences({ category: 'prices' })).toEqual(['staff changed 2 prices in a bulk edit.']);
  });

  test('the `at` filter lists each product of a bulk edit', async () => {
    await raiseTwoPrices();
    const [{ at }] = await listEntries({ category: 'prices' });

    expect(await listSentences({ category: 'prices', at })).toEqual([
      'staff changed the price of Tea from £2.00 to £2.20 in a bulk edit.',
      'staff changed the price of Coffee from £10.00 to £11.00 in a bulk edit.',
    ]);
  });

  test("the product filter lists only that product's price and stock changes", async () => {
    const tea = await raiseTwoPrices();

    expect(await listSentences({ productId: tea.id })).toEqual([
      'staff changed the price of Tea from £2.00 to £2.20 in a bulk edit.',
      'owner raised the stock of Tea by 100.',
    ]);
  });
});

describe('stock', () => {
  test('waste is logged with its unit, branch and note', async () => {
    const bananas = await shop.addProduct({ name: 'Bananas', typeId: shop.types.weighed, unit: 'kg' });
    await shop.staff.call(api.stock.adjust, {
      productId: bananas.id,
      delta: -1.5,
      reason: 'waste',
      note: 'Bruised',
    });

    expect(await listEntries({ category: 'stock', userId: shop.staff.id })).toMatchObject([
      { action: 'lowered the stock of Bananas by 1.5 kg.', note: 'Waste at High Street: Bruised' },
    ]);
  });

  test('a goods-in sheet is one entry', async () => {
    const items = [shop.product, await shop.addProduct()].map(({ id }) => ({ productId: id, qty: 6 }));
    await shop.staff.call(api.stock.receive, { items });

    expect(await listSentences({ category: 'stock', userId: shop.staff.id })).toEqual([
      'staff updated the stock of 2 products.',
    ]);
  });

  test('placing and cancelling an unpaid order is not logged', async () => {
    const expectedEntries = await listEntries();

    await shop.cancelOrder(await shop.placeOrder('cod'));

    expect(await listEntries()).toEqual(expectedEntries);
  });
});

describe('money', () => {
  test.each(['card', 'wallet', 'cod', 'custom'])('a refund of a %s order is logged once', async (kind) => {
    const orderId = await shop.placePaidOrder(kind);
    const { number } = await shop.refundAmount(orderId, 350);

    expect(await listEntries({ category: 'refunds' })).toMatchObject([
      { userName: 'staff', action: `refunded £3.50 on order #${number}.`, note: 'Damaged', orderId },
    ]);
  });

  test('a cash repayment is logged against the person who paid it', async () => {
    const orderId = await shop.placePaidOrder('cod');
    const { number } = await shop.refundAmount(orderId, 350);
    await shop.owner.call(api.payments.recordRepayment, { orderId, amount: 350 });

    expect(await listSentences({ category: 'refunds', userId: shop.owner.id })).toEqual([
      `owner marked £3.50 as repaid on order #${number}.`,
    ]);
  });

  test('wallet credits and withdrawals are logged, and spending is not', async () => {
    await shop.placePaidOrder('wallet');
    await shop.owner.call(api.wallet.withdraw, { userId: shop.customer.id, amount: 500, note: 'Paid out' });

    expect(await listSentences({ category: 'wallets' })).toEqual([
      "owner took £5.00 out of customer's wallet.",
      "owner added £50.00 to customer's wallet.",
    ]);
  });

  test('a change of the refund limit is logged', async () => {
    await shop.owner.call(api.payments.setRefundLimit, { staffRefundLimit: 1500 });

    expect(await listSentences({ category: 'settings' })).toContain(
      'owner limited refunds by staff to £15.00 an order.',
    );
  });
});

describe('people', () => {
  test("each step of a team member's history is logged", async () => {
    await shop.owner.call(api.team.changeRole, { userId: shop.rider.id, role: 'owner' });
    await shop.owner.call(api.team.removeMember, { userId: shop.rider.id });

    const sentences = await listSentences({ category: 'people' });

    expect(sentences.filter((sentence) => sentence.includes('rider'))).toEqual([
      'owner removed rider from the team.',
      "owner changed rider's role from Rider to Owner.",
      'rider joined the team as Rider.',
      `owner invited ${shop.rider.email} to the team as Rider.`,
    ]);
  });

  test('blocking a customer is logged', async () => {
    await shop.owner.call(api.customers.setBlocked, { userId: shop.customer.id, blocked: true });

    expect(await listSentences({ category: 'people' })).toContain('owner blocked the customer customer.');
  });
});

test("the date filter uses the store's time zone", async () => {
  site.clock.set('2026-07-04T23:30Z');
  await setPrice(shop.staff, shop.product, 1050);

  expect(await listEntries({ from: '2026-07-04', to: '2026-07-04' })).toHaveLength(0);
  expect(await listEntries({ from: '2026-07-05', to: '2026-07-05' })).toHaveLength(1);
});

test('paging lists each entry once when entries of several sources share an instant', async () => {
  for (let index = 1; index <= 30; index++) {
    await setPrice(shop.staff, shop.product, 1000 + index);
    await creditWallet(shop.owner, shop.customer, index);
    await shop.owner.call(api.payments.setRefundLimit, { staffRefundLimit: index });
  }
  for (const table of ['wallet_entries', 'audit_events']) {
    await query(`update ${table} set at = '2026-01-01' where store_id = $1`, shop.store.id);
  }
  // Two invitations, their acceptance, the card account, and the opening stock.
  const setupEntryCount = 6;

  const firstPage = await shop.owner.call(api.audit.list, {});
  const secondPage = await shop.owner.call(api.audit.list, { cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(ids).toHaveLength(90 + setupEntryCount);
  expect(new Set(ids).size).toBe(ids.length);
});
