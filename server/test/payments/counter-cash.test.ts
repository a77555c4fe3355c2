import { api } from '@grocer/core/api';
import { addDays } from '@grocer/core/date-range';
import { SHOP } from '@grocer/dev/fixtures/places';
import { beforeEach, describe, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

const TODAY = '2027-07-05';
let shop: Awaited<ReturnType<typeof openPaymentShop>>;

beforeEach(async () => {
  site.clock.set('2027-07-04T23:30Z');
  shop = await openPaymentShop();
});

const getCounterCash = (fields = {}) =>
  shop.owner.call(api.cashUp.getCounterCash, { branchId: shop.branchId, from: TODAY, to: TODAY, ...fields });
const refundInCash = (orderId, amount) =>
  shop.staff.call(api.payments.refund, { orderId, amount, reason: 'Damaged', isRepaidInCash: true });

describe('the counter', () => {
  test('has the cash of a collection order, and who took it', async () => {
    await shop.owner.call(api.stores.updateBranch, { branchId: shop.branchId, offersCollection: true });
    const orderId = await shop.placeOrder('cod', undefined, { collectionBranchId: shop.branchId });
    await shop.advanceTo(orderId, 'ready');
    await shop.staff.call(api.orders.advance, { orderId, status: 'delivered', cashCollected: 2000 });
    expect(await getCounterCash()).toMatchObject({
      takenIn: 2000,
      entries: [{ orderId, orderNumber: 1001, amount: 2000, userName: shop.staff.name }],
    });
  });

  test("has none of a rider's cash, but has the rest that is paid later", async () => {
    const orderId = await shop.placeOrder('cod');
    await shop.staff.call(api.orders.assignRider, { orderId, riderId: shop.rider.id });
    await shop.advanceTo(orderId, 'delivered', 1500);
    await shop.staff.call(api.payments.recordPayment, { orderId, amount: 500 });
    expect(await getCounterCash()).toMatchObject({ takenIn: 500 });
  });

  test.each([
    [undefined, 0],
    [true, 2000],
  ])('for a bank transfer order that is marked paid with isCash %s, has %d', async (isCash, takenIn) => {
    const orderId = await shop.placeOrder('custom');
    await shop.staff.call(api.payments.recordPayment, { orderId, amount: 2000, isCash });
    expect(await getCounterCash()).toMatchObject({ takenIn });
  });

  test.each([
    [undefined, 500],
    [false, 0],
  ])('for a cash order that is marked repaid with isCash %s, pays out %d', async (isCash, paidOut) => {
    const orderId = await shop.placePaidOrder('cod');
    await shop.refundAmount(orderId, 500);
    await shop.staff.call(api.payments.recordRepayment, { orderId, amount: 500, isCash });
    expect(await getCounterCash()).toMatchObject({ paidOut });
  });

  test('has only the wallet adjustments that were made in cash', async () => {
    const fields = { userId: shop.customer.id, note: 'At the till' };
    await shop.owner.call(api.wallet.credit, { ...fields, amount: 5000 });
    await shop.owner.call(api.wallet.credit, { ...fields, amount: 1000, isCash: true });
    await shop.owner.call(api.wallet.withdraw, { ...fields, amount: 300, isCash: true });
    expect(await getCounterCash()).toMatchObject({ takenIn: 1000, paidOut: 300 });
  });

  test("goes by the store's day", async () => {
    await shop.placePaidOrder('cod');
    const yesterday = addDays(TODAY, -1);
    expect(await getCounterCash({ from: yesterday, to: yesterday })).toEqual({
      takenIn: 0,
      paidOut: 0,
      entries: [],
    });
  });

  test("has none of another branch's cash", async () => {
    await shop.placePaidOrder('cod');
    const branch = await shop.owner.call(api.stores.createBranch, { name: 'Station', ...SHOP });
    expect(await getCounterCash({ branchId: branch.id })).toMatchObject({ takenIn: 0 });
  });
});

describe('a refund that is repaid in cash', () => {
  test.each(['cod', 'custom'])('leaves nothing to repay on a %s order', async (kind) => {
    expect(await refundInCash(await shop.placePaidOrder(kind), 500)).toMatchObject({
      repaid: 500,
      toRepay: 0,
    });
    expect(await getCounterCash()).toMatchObject({ paidOut: 500 });
  });

  test('does not repay an earlier refund', async () => {
    const orderId = await shop.placePaidOrder('cod');
    await shop.refundAmount(orderId, 300);
    expect(await refundInCash(orderId, 500)).toMatchObject({ repaid: 500, toRepay: 300 });
  });

  test('is reduced by what the customer still owes', async () => {
    const orderId = await shop.placeOrder('cod');
    await shop.advanceTo(orderId, 'delivered', 1800);
    expect(await refundInCash(orderId, 500)).toMatchObject({ repaid: 300, due: 0, toRepay: 0 });
  });

  test.each(['card', 'wallet'])('is refused for a %s order', async (kind) => {
    await expect(refundInCash(await shop.placePaidOrder(kind), 500)).rejects.toMatchObject({
      field: 'isRepaidInCash',
    });
  });
});
