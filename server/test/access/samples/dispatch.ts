import { api } from '@grocer/core/api';
import { owners, type Samples, staff } from '../sample';

const placeOrder = async (shop) => shop.placeOrder([[await shop.addProduct(), 1]]);

async function createPlannableSlot(shop) {
  await shop.staff.call(api.dispatch.startShift, { riderId: shop.rider.id });
  const { slotId, slotStartsAt } = await placeOrder(shop);
  return { slotId, slotStartsAt };
}

export const samples: Samples = {
  listSlots: { who: staff },
  listOrders: { who: staff, args: createPlannableSlot },
  listRiders: { who: staff },
  startShift: { who: staff, args: (shop) => ({ riderId: shop.rider.id, branchId: shop.branchId }) },
  endShift: { who: staff, args: (shop) => ({ riderId: shop.rider.id }) },
  draftRuns: { who: staff, args: createPlannableSlot },
  confirmRuns: {
    who: staff,
    args: async (shop) => ({
      runs: [{ riderId: shop.rider.id, orderIds: [(await placeOrder(shop)).id] }],
      unplannedOrderIds: [(await placeOrder(shop)).id],
    }),
  },
  getRidingTimes: { who: staff },
  updateRidingTimes: { who: owners, args: () => ({ ridingSpeedKmh: 20, stopMinutes: 5 }) },
};
