import { api } from '@grocer/core/api';
import * as fc from 'fast-check';

const outcome = fc.constantFrom('restocked', 'wasted');

/** Few random sequences would reach the door unaided, so an accepted order is first sent out. */
async function sendOut({ staff, rider, advanceTo }, order) {
  if (order.status !== 'preparing' && order.status !== 'ready') return;
  await staff.call(api.orders.assignRider, { orderId: order.id, riderId: rider.id });
  await advanceTo(order.id, 'out');
}

async function failAttempt(shop, order) {
  if (order.failedAttemptReason !== null) return;
  await sendOut(shop, order);
  await shop.staff.call(api.doorstep.failAttempt, { orderId: order.id, reason: 'Nobody home' });
}

export const DOORSTEP_COMMANDS = {
  refuseItem: {
    weight: 4,
    args: { itemIndex: fc.nat(2) },
    async run(shop, order, { itemIndex }) {
      await sendOut(shop, order);
      const item = order.items[itemIndex % order.items.length];
      const lines = [{ itemId: item.id, qty: item.sellByWeight ? 0.137 : 1 }];
      await shop.staff.call(api.doorstep.refuseItems, { orderId: order.id, lines, reason: 'Damaged' });
    },
  },
  resolveRefusedItem: {
    weight: 2,
    args: { outcome },
    async run({ staff }, _order, args) {
      const [item] = (await staff.call(api.doorstep.listPendingReturns, {})).refusedItems;
      if (item) await staff.call(api.doorstep.resolveRefusedItem, { refusedItemId: item.id, ...args });
    },
  },
  failAttempt: { weight: 1, run: failAttempt },
  rebook: {
    weight: 2,
    async run(shop, order) {
      await failAttempt(shop, order);
      const { slotId, date } = (await shop.staff.call(api.delivery.listAvailableSlots, {})).items[2];
      await shop.staff.call(api.doorstep.rebook, { orderId: order.id, slotId, slotDate: date });
    },
  },
  returnOrder: {
    weight: 2,
    args: { outcomes: fc.tuple(outcome, outcome) },
    async run(shop, order, { outcomes }) {
      await failAttempt(shop, order);
      const lines = order.items.map(({ id }, index) => ({ itemId: id, outcome: outcomes[index % 2] }));
      await shop.staff.call(api.doorstep.returnOrder, { orderId: order.id, lines });
    },
  },
  countCash: {
    weight: 1,
    async run({ staff, rider }) {
      const { expected } = await staff.call(api.cashUp.getRiderCash, { riderId: rider.id });
      await staff.call(api.cashUp.create, { riderId: rider.id, expected, counted: expected });
    },
  },
};
