import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { site } from '../support/site';

/** `staff` has claimed the order, and picked its only item. */
async function openShopWithClaim() {
  const shop = await openShop(site);
  const { id: orderId, items } = await shop.placeOrder([[await shop.addProduct(), 1]]);
  await shop.staff.call(api.picking.pick, { orderId, itemId: items[0].id, qty: 1 });
  return { ...shop, orderId };
}

const RELEASED_ORDER = { status: 'preparing', pickerId: null, crateNumber: null, items: [{ pickedQty: 1 }] };

test('removing a picker releases their order, and keeps its picks', async () => {
  const { owner, staff, orderId } = await openShopWithClaim();
  await owner.call(api.orders.assignRider, { orderId, riderId: staff.id });

  await owner.call(api.team.removeMember, { userId: staff.id });

  expect(await owner.call(api.orders.get, { orderId })).toMatchObject({ ...RELEASED_ORDER, riderId: null });
});

test('making a picker a rider releases their order', async () => {
  const { owner, staff, orderId } = await openShopWithClaim();
  await owner.call(api.team.changeRole, { userId: staff.id, role: 'rider' });
  expect(await owner.call(api.orders.get, { orderId })).toMatchObject(RELEASED_ORDER);
});

test("where Ready is skipped, a packed order does not block its picker's account deletion", async () => {
  const { owner, staff, orderId } = await openShopWithClaim();
  await owner.call(api.stores.update, { workflowSkipReady: true });
  await staff.call(api.picking.pack, { orderId, bagCount: 1 });
  expect((await staff.call(api.privacy.listDeletionBlockers, {})).items).toEqual([]);
});
