import { api } from '@grocer/core/api';
import { sum } from '@grocer/core/decimal';
import { parseMoney } from '@grocer/core/money';
import { PAYMENT_KINDS } from '@grocer/core/payments/payment-state';
import { Refusal } from '@grocer/core/refusal';
import { createCode, createOffer, createRule } from '@grocer/dev/fixtures/offers';
import { creditWallet, payByCard } from '@grocer/dev/fixtures/payments';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportAccountRows } from '../support/accounts';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';
import { COMMANDS } from './commands';
import { findViolations } from './invariants';

const step = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, args = {} }]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      orderKind: fc.constantFrom(...PAYMENT_KINDS),
      args: fc.record(args),
    }),
  })),
);

const scenario = fc.record({
  pricesIncludeTax: fc.boolean(),
  isCardPaid: fc.constantFrom(true, true, false),
  hasOffers: fc.boolean(),
  price: fc.integer({ min: 1, max: 999 }),
  count: fc.integer({ min: 1, max: 3 }),
  grams: fc.integer({ min: 150, max: 2000 }),
  steps: fc.array(step, { maxLength: 80, size: 'max' }),
});

/** Returns a shop with one new order for each kind of payment, and an empty wallet. */
async function openShopWithOrders({ pricesIncludeTax, isCardPaid, hasOffers, price, count, grams }) {
  const shop = await openPaymentShop({ zone: { fee: 299 } });
  await shop.owner.call(api.billing.updateSettings, { pricesIncludeTax, feeTaxRate: 20 });
  const basket = [
    [await shop.addProduct({ price, taxRate: 8.875 }), count],
    [await shop.addProduct({ price, taxRate: 5, typeId: shop.types.weighed }), grams / 1000],
  ];
  const fields = hasOffers ? await createPromotions(shop, basket[0][0]) : {};
  const orderIds: Record<string, string> = { cod: await shop.placeOrder('cod', basket, fields) };
  const walletCredit = (await shop.getOrder(orderIds.cod)).total;
  await creditWallet(shop.owner, shop.customer, walletCredit);
  for (const kind of ['card', 'wallet', 'custom'])
    orderIds[kind] = await shop.placeOrder(kind, basket, fields);
  if (isCardPaid) await payByCard(site, shop.customer, orderIds.card);
  return { shop, orderIds };
}

/** Adds a multibuy, a code and a fee, and returns the order fields that use the code. */
async function createPromotions(shop, product) {
  await createOffer(shop, [product], { kind: 'multibuy_free', qty: 2, paidQty: 1 });
  await createRule(shop, [], { kind: 'add_fee', name: 'Bags', amount: 37 });
  return { discountCode: (await createCode(shop, { deal: { kind: 'amount_off', amount: 101 } })).code };
}

function ignoreRefusal(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
}

async function sumExportedOrderMoney(shop) {
  const rows = await exportAccountRows(shop, site.clock.now());
  const orderRows = rows.filter((row) => !row.Entry.startsWith('Wallet'));
  return ['Gross', 'Money'].map((column) =>
    sum(orderRows.map((row) => parseMoney(row[column] || '0', 'GBP'))),
  );
}

test('stock, wallets, ledgers, receipts and the export agree after any sequence of commands', async () => {
  await fc.assert(
    fc.asyncProperty(scenario, async ({ steps, ...setup }) => {
      const { shop, orderIds } = await openShopWithOrders(setup);
      for (const { name, orderKind, args } of steps) {
        const order = await shop.getOrder(orderIds[orderKind]);
        await COMMANDS[name].run(shop, order, args).catch(ignoreRefusal);
      }
      await site.server.catchUp();

      expect(await findViolations(shop.store.id)).toEqual([]);
      const orders = await Promise.all(Object.values(orderIds).map(shop.getOrder));
      const expectedSum = sum(orders.map((order) => order.paid - order.repaid - order.chargedBack));
      expect(await sumExportedOrderMoney(shop)).toEqual([expectedSum, expectedSum]);
    }),
    { seed: 1, numRuns: 15 },
  );
});
