import { api } from '@grocer/core/api';
import { createCode } from '@grocer/dev/fixtures/offers';
import { getItem, pickProduct } from '@grocer/dev/fixtures/picking';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findViolations } from '../bookkeeping/invariants';
import { captureExpiringHolds, openPaymentShop } from '../support/payments';
import { site } from '../support/site';

const PREPAID_KINDS = ['card', 'wallet', 'custom'];

async function createAmountCode(shop, amount) {
  return { discountCode: (await createCode(shop, { deal: { kind: 'amount_off', amount } })).code };
}

async function acceptPaidOrder(shop, kind, basket?, fields?) {
  return shop.advanceTo(await shop.placePaidOrder(kind, basket, fields), 'preparing');
}

function refundOneUnit({ staff }, order, product) {
  const lines = [{ itemId: getItem(order, product).id, qty: 1 }];
  return staff.call(api.payments.refund, { orderId: order.id, lines, reason: 'Dented' });
}

function refuseOneUnit({ staff }, order) {
  const lines = [{ itemId: order.items[0].id, qty: 1 }];
  return staff.call(api.doorstep.refuseItems, { orderId: order.id, lines, reason: 'Damaged' });
}

/** Delivers the order, and returns what it cost the customer. */
async function getFinalCost(shop, order) {
  const { paid, repaid, due, toRepay } = await shop.advanceTo(order.id, 'delivered');
  return paid + due - repaid - toRepay;
}

describe('with a code for 5.00 off two lines of 10.00, a missing line leaves the whole discount', () => {
  async function acceptCodeOrder(kind) {
    const shop = await openPaymentShop();
    const basket = [shop.product, await shop.addProduct({ price: 1000 })].map((product) => [product, 1]);
    return { shop, order: await acceptPaidOrder(shop, kind, basket, await createAmountCode(shop, 500)) };
  }

  test.each(PREPAID_KINDS)('after a refund of 1.00 on a %s order', async (kind) => {
    const { shop, order } = await acceptCodeOrder(kind);
    await shop.refundAmount(order.id, 100);
    await pickProduct(shop.staff, order, [shop.product, 0]);
    expect(await getFinalCost(shop, order)).toBe(400);
  });

  test('after the capture of an expiring hold', async () => {
    const { shop, order } = await acceptCodeOrder('card');
    await captureExpiringHolds();
    await pickProduct(shop.staff, order, [shop.product, 0]);
    expect(await getFinalCost(shop, order)).toBe(500);
  });
});

test('a refund costs the customer the same before and after picking', async () => {
  const scenario = fc.record({
    kind: fc.constantFrom(...PREPAID_KINDS),
    pricesIncludeTax: fc.boolean(),
    price: fc.integer({ min: 400, max: 600 }),
    codeAmount: fc.integer({ min: 1, max: 500 }),
    // Null refunds one unit instead.
    refundAmount: fc.option(fc.integer({ min: 1, max: 300 }), { freq: 2 }),
    foundCount: fc.nat(3),
    foundGrams: fc.nat(1300),
  });

  await fc.assert(
    fc.asyncProperty(scenario, async ({ kind, pricesIncludeTax, price, refundAmount, ...amounts }) => {
      const shop = await openPaymentShop({ zone: { fee: 299, freeAbove: null } });
      await shop.owner.call(api.billing.updateSettings, { pricesIncludeTax, feeTaxRate: 20 });
      const refundedProduct = await shop.addProduct({ price, taxRate: 20 });
      const shortProduct = await shop.addProduct({ price, taxRate: 8.875 });
      const weighedProduct = await shop.addProduct({ price, typeId: shop.types.weighed });
      const basket = [
        [refundedProduct, 2],
        [shortProduct, 3],
        [weighedProduct, 1],
      ];
      const fields = await createAmountCode(shop, amounts.codeAmount);

      const refundOrder = (order) =>
        refundAmount
          ? shop.refundAmount(order.id, refundAmount)
          : refundOneUnit(shop, order, refundedProduct);
      async function pickOrder(order) {
        await pickProduct(shop.staff, order, [shortProduct, amounts.foundCount]);
        await pickProduct(shop.staff, order, [weighedProduct, amounts.foundGrams / 1000]);
      }
      async function getCostAfter(...steps) {
        const order = await acceptPaidOrder(shop, kind, basket, fields);
        for (const runStep of steps) await runStep(order);
        return getFinalCost(shop, order);
      }

      expect(await getCostAfter(refundOrder, pickOrder)).toBe(await getCostAfter(pickOrder, refundOrder));
      await site.server.catchUp();
      expect(await findViolations(shop.store.id)).toEqual([]);
    }),
    { seed: 1, numRuns: 12, endOnFailure: true },
  );
});

test.each(PREPAID_KINDS)(
  'a refunded amount is not reduced by a later refusal on a %s order',
  async (kind) => {
    const shop = await openPaymentShop();
    const order = await shop.advanceTo(await shop.placePaidOrder(kind), 'out');
    await shop.refundAmount(order.id, 300);
    await refuseOneUnit(shop, order);
    expect(await getFinalCost(shop, order)).toBe(700);
  },
);

test('a refunded unit that is then missing is not refunded twice', async () => {
  const shop = await openPaymentShop();
  const order = await acceptPaidOrder(shop, 'wallet');
  await refundOneUnit(shop, order, shop.product);
  await pickProduct(shop.staff, order, [shop.product, 1]);
  expect(await getFinalCost(shop, order)).toBe(1000);
});

test('refusing a refunded unit leaves nothing due on a card, however the two round', async () => {
  const shop = await openPaymentShop();
  const basket = [[shop.product, 2]];
  const orderId = await shop.placePaidOrder('card', basket, await createAmountCode(shop, 1));
  const order = await shop.advanceTo(orderId, 'out');
  await refundOneUnit(shop, order, shop.product);
  expect(await refuseOneUnit(shop, order)).toMatchObject({ refunded: 1000, due: 0 });
});

test('a refund is capped at the bill that picking leaves', async () => {
  const shop = await openPaymentShop();
  const order = await acceptPaidOrder(shop, 'wallet');
  await shop.refundAmount(order.id, 1500);
  await pickProduct(shop.staff, order, [shop.product, 1]);
  expect(await getFinalCost(shop, order)).toBe(0);
});

test('a refund of a held card reduces the capture', async () => {
  const shop = await openPaymentShop();
  const orderId = await shop.placePaidOrder('card');
  await shop.refundAmount(orderId, 500);
  await shop.advanceTo(orderId, 'out');
  expect(await shop.getGatewayCharge(orderId)).toMatchObject({ capturedAmount: 1500, refunds: [] });
});

test('the whole of a reduced capture can be refunded', async () => {
  const shop = await openPaymentShop();
  const orderId = await shop.placePaidOrder('card');
  await shop.refundAmount(orderId, 500);
  await shop.advanceTo(orderId, 'delivered');
  expect(await shop.refundAmount(orderId, 1500)).toMatchObject({ refunded: 2000, repaid: 1500 });
});

test('a refund gets its credit note with the receipt, at the handover', async () => {
  const shop = await openPaymentShop();
  const orderId = await shop.placePaidOrder('wallet');
  const listReceipts = async () => (await shop.customer.call(api.receipts.list, { orderId })).items;
  await shop.refundAmount(orderId, 500);
  expect(await listReceipts()).toEqual([]);

  await shop.advanceTo(orderId, 'delivered');
  expect(await listReceipts()).toMatchObject([
    { kind: 'receipt', total: 2000 },
    { kind: 'credit_note', total: 500, reason: 'Damaged' },
  ]);
});

test.each(['new', 'delivered'])('a refund is in the audit log once when its order is %s', async (status) => {
  const shop = await openPaymentShop();
  const orderId = await shop.placePaidOrder('wallet');
  await shop.refundAmount(orderId, 500);
  await shop.advanceTo(orderId, status);
  expect((await shop.owner.call(api.audit.list, { category: 'refunds' })).items).toMatchObject([
    { userId: shop.staff.id, orderId, action: 'refunded £5.00 on order #1001.' },
  ]);
});
