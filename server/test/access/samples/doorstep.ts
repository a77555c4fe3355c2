import { api } from '@grocer/core/api';
import { createOutOrder } from '@grocer/dev/fixtures/runs';
import { createImageFile } from '../../support/images';
import { members, riders, type Samples, staff } from '../sample';

const reason = 'Nobody home';

async function createFailedOrder(shop) {
  const order = await createOutOrder(shop);
  await shop.rider.call(api.doorstep.failAttempt, { orderId: order.id, reason });
  return order;
}

async function getRefuseArgs(shop) {
  const order = await createOutOrder(shop, { items: [{ productId: (await shop.addProduct()).id, qty: 2 }] });
  return { orderId: order.id, lines: [{ itemId: order.items[0].id, qty: 1 }], reason: 'Damaged' };
}

async function createPhotographedOrder(shop, customer) {
  const { id: orderId } = await createOutOrder(shop, { customer });
  await shop.rider.call(api.doorstep.uploadPhoto, { orderId, file: await createImageFile() });
  return { orderId };
}

export const samples: Samples = {
  getProof: { who: members, args: createPhotographedOrder },
  getPhoto: { who: members, args: createPhotographedOrder },
  uploadPhoto: {
    who: riders,
    args: async (shop) => ({ orderId: (await createOutOrder(shop)).id, file: await createImageFile() }),
  },
  refuseItems: { who: riders, args: getRefuseArgs },
  failAttempt: { who: riders, args: async (shop) => ({ orderId: (await createOutOrder(shop)).id, reason }) },
  rebook: {
    who: staff,
    args: async (shop) => ({
      orderId: (await createFailedOrder(shop)).id,
      slotId: shop.slot.slotId,
      slotDate: shop.slot.date,
    }),
  },
  returnOrder: {
    who: staff,
    async args(shop) {
      const { id: orderId, items } = await createFailedOrder(shop);
      return { orderId, lines: [{ itemId: items[0].id, outcome: 'restocked' }] };
    },
  },
  listPendingReturns: { who: staff, args: ({ branchId }) => ({ branchId }) },
  resolveRefusedItem: {
    who: staff,
    async args(shop) {
      await shop.rider.call(api.doorstep.refuseItems, await getRefuseArgs(shop));
      const { refusedItems } = await shop.staff.call(api.doorstep.listPendingReturns, {});
      return { refusedItemId: refusedItems[0].id, outcome: 'wasted' };
    },
  },
};
