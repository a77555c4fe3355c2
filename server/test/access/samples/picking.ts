import { api } from '@grocer/core/api';
import { DEFAULT_SCALE_LABEL_LAYOUT } from '@grocer/core/picking/scale-label';
import { members, owners, type Samples, staff } from '../sample';

async function placeOrder(shop, customer = shop.customer) {
  const order = await customer.call(api.checkout.placeOrder, shop.orderArgs([[await shop.addProduct(), 1]]));
  return { orderId: order.id, itemId: order.items[0].id };
}

async function placeAcceptedOrder(shop) {
  const { orderId } = await placeOrder(shop);
  await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });
  return { orderId };
}

/** The order is released, so that any picker may change it. */
async function createShortage(shop, customer?) {
  const { orderId, itemId } = await placeOrder(shop, customer);
  await shop.staff.call(api.picking.pick, { orderId, itemId, qty: 0 });
  await shop.staff.call(api.picking.release, { orderId });
  return { orderId, itemId, productId: (await shop.addProduct()).id, qty: 1 };
}

async function createSubstitute(shop, customer) {
  const order = await shop.staff.call(api.picking.addSubstitute, await createShortage(shop, customer));
  await shop.staff.call(api.picking.release, { orderId: order.id });
  return { orderId: order.id, substituteId: order.items[1].id };
}

export const samples: Samples = {
  listQueue: { who: staff },
  getWalk: { who: staff },
  claim: { who: staff, args: async (shop) => ({ orderIds: [(await placeOrder(shop)).orderId] }) },
  release: { who: staff, args: placeAcceptedOrder },
  pick: { who: staff, args: async (shop) => ({ ...(await placeOrder(shop)), qty: 1 }) },
  undoPick: { who: staff, args: (shop) => placeOrder(shop) },
  suggestSubstitutes: { who: staff, args: (shop) => placeOrder(shop) },
  addSubstitute: { who: staff, args: (shop) => createShortage(shop) },
  removeSubstitute: { who: staff, args: (shop) => createSubstitute(shop, shop.customer) },
  declineSubstitute: { who: members, args: createSubstitute },
  pack: { who: staff, args: async (shop) => ({ ...(await placeAcceptedOrder(shop)), bagCount: 2 }) },
  printPackingSlip: { who: staff, args: placeAcceptedOrder },
  getScaleLabelLayout: { who: staff },
  setScaleLabelLayout: { who: owners, args: () => DEFAULT_SCALE_LABEL_LAYOUT },
};
