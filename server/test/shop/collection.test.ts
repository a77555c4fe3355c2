import { api } from '@grocer/core/api';
import { payByCard } from '@grocer/dev/fixtures/payments';
import { describe, expect, test } from 'vitest';
import { listMailTo } from '../support/mail';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

const NO_ADDRESS = { address: undefined, lat: undefined, lng: undefined };

/** Delivery costs 3.00, with a minimum order of 15.00. Each order is for one product at 10.00. */
async function openCollectionShop(options = {}) {
  const shop = await openPaymentShop({ zone: { fee: 300, minOrder: 1500 }, ...options });
  const { owner, staff, customer, branchId } = shop;
  const updateBranch = (changes) => owner.call(api.stores.updateBranch, { branchId, ...changes });
  await updateBranch({ offersCollection: true });
  const getArgs = (fields) =>
    shop.orderArgs([[shop.product, 1]], { ...NO_ADDRESS, collectionBranchId: branchId, ...fields });
  const advanceOrder = (orderId, status, cashCollected?) =>
    staff.call(api.orders.advance, { orderId, status, cashCollected });

  return {
    ...shop,
    updateBranch,
    advanceOrder,
    placeCollection: (fields = {}) => customer.call(api.checkout.placeOrder, getArgs(fields)),
    placePhoneOrder: (fields = {}) => staff.call(api.checkout.placePhoneOrder, getArgs(fields)),
    async markReady({ id }) {
      await advanceOrder(id, 'preparing');
      return advanceOrder(id, 'ready');
    },
  };
}

describe('an order for collection', () => {
  test('has no fee, minimum, zone or address', async () => {
    const shop = await openCollectionShop();
    expect(await shop.placeCollection({ address: 'Outside every zone', lat: 0, lng: 0 })).toMatchObject({
      fulfilment: 'collection',
      total: 1000,
      zoneId: null,
      address: null,
      lat: null,
    });
  });

  test.for([{ offersCollection: false }, { open: false }])(
    'is refused at a branch with %o',
    async (changes) => {
      const shop = await openCollectionShop();
      await shop.updateBranch(changes);
      await expect(shop.placeCollection()).rejects.toMatchObject({ code: 'branch_closed' });
    },
  );

  test('needs an address when it names no branch', async () => {
    const shop = await openCollectionShop();
    await expect(shop.placeCollection({ collectionBranchId: undefined })).rejects.toMatchObject({
      field: 'address',
    });
  });

  test('is paid in cash at the counter', async () => {
    const shop = await openCollectionShop();
    const { id } = await shop.markReady(await shop.placeCollection());
    expect(await shop.advanceOrder(id, 'delivered', 1000)).toMatchObject({
      paymentState: 'collected',
      paymentLabel: 'Cash at the counter',
      receiptNumber: 1,
    });
  });

  test('has its card captured at the handover', async () => {
    const shop = await openCollectionShop();
    const order = await shop.placeCollection({ paymentMethodId: shop.methods.card });
    await payByCard(site, shop.customer, order.id);
    await shop.markReady(order);
    expect(await shop.getGatewayCharge(order.id)).toMatchObject({ status: 'held' });

    await shop.advanceOrder(order.id, 'delivered');
    expect(await shop.getGatewayCharge(order.id)).toMatchObject({ status: 'captured', capturedAmount: 1000 });
  });

  test('cannot go out for delivery', async () => {
    const shop = await openCollectionShop();
    const { id } = await shop.markReady(await shop.placeCollection());
    await expect(shop.advanceOrder(id, 'out')).rejects.toThrow(
      'from "Ready to collect" to "Out for delivery"',
    );
  });

  test('passes through ready in a store that skips that status', async () => {
    const shop = await openCollectionShop();
    await shop.owner.call(api.stores.update, { workflowSkipReady: true });
    expect(await shop.markReady(await shop.placeCollection())).toMatchObject({ status: 'ready' });
  });

  test('takes no rider', async () => {
    const shop = await openCollectionShop();
    const args = { orderId: (await shop.placeCollection()).id, riderId: shop.rider.id };
    await expect(shop.staff.call(api.orders.assignRider, args)).rejects.toMatchObject({
      code: 'wrong_state',
    });
  });

  test('is not listed for dispatch', async () => {
    const shop = await openCollectionShop();
    const { slotId, slotStartsAt } = await shop.placeCollection();
    expect((await shop.staff.call(api.dispatch.listSlots, {})).items).toEqual([]);
    expect((await shop.staff.call(api.dispatch.listOrders, { slotId, slotStartsAt })).items).toEqual([]);
  });

  test('is mailed as ready to collect, with the branch', async () => {
    const shop = await openCollectionShop();
    const { number } = await shop.markReady(await shop.placeCollection());
    expect(await listMailTo(shop.customer.email)).toContainEqual(
      expect.objectContaining({
        subject: `Order #${number} is ready to collect`,
        text: expect.stringContaining('High Street'),
      }),
    );
  });
});

describe('a phone order', () => {
  test('belongs to no account, and sends no mail to whoever took it', async () => {
    const shop = await openCollectionShop();
    const earlierMail = await listMailTo(shop.staff.email);
    const { id } = await shop.markReady(await shop.placePhoneOrder());

    expect(await shop.advanceOrder(id, 'delivered', 1000)).toMatchObject({ customerId: null });
    expect(await listMailTo(shop.staff.email)).toEqual(earlierMail);
  });

  test("for delivery is held to the zone's minimum", async () => {
    const shop = await openCollectionShop();
    const args = shop.orderArgs([[shop.product, 1]]);
    await expect(shop.staff.call(api.checkout.placePhoneOrder, args)).rejects.toMatchObject({
      code: 'below_minimum',
    });
  });

  test("is delivered by a rider, with the zone's fee", async () => {
    const shop = await openCollectionShop();
    const order = await shop.staff.call(api.checkout.placePhoneOrder, shop.orderArgs([[shop.product, 2]]));
    await shop.staff.call(api.orders.assignRider, { orderId: order.id, riderId: shop.rider.id });
    await shop.markReady(order);
    await shop.rider.call(api.riders.startRun, {});

    const delivery = { orderId: order.id, status: 'delivered', cashCollected: 2300 } as const;
    expect(await shop.rider.call(api.orders.advance, delivery)).toMatchObject({ fee: 300, due: 0 });
  });

  test("counts against the slot's capacity", async () => {
    const shop = await openCollectionShop({ slotCapacity: 1 });
    await shop.placePhoneOrder();
    await expect(shop.placeCollection()).rejects.toMatchObject({ code: 'slot_full' });
  });

  test.for(['card', 'wallet'])('cannot be paid by %s', async (kind) => {
    const shop = await openCollectionShop();
    await expect(shop.placePhoneOrder({ paymentMethodId: shop.methods[kind] })).rejects.toMatchObject({
      code: 'payment_unavailable',
    });
  });

  test('is exempt from the limit on unpaid orders', async () => {
    const shop = await openCollectionShop();
    const orders = await Promise.all(
      [1, 2, 3, 4].map(() => shop.placePhoneOrder({ paymentMethodId: shop.methods.custom })),
    );
    expect(orders.map((order) => order.paymentState)).toEqual(Array(4).fill('pending'));
  });
});
