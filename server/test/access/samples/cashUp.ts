import { api } from '@grocer/core/api';
import { riders, type Samples, staff } from '../sample';

const getCountArgs = (shop) => ({ riderId: shop.rider.id, expected: 0, counted: 0 });

export const samples: Samples = {
  listRiderCash: { who: staff },
  getRiderCash: { who: riders, args: (shop) => ({ riderId: shop.rider.id }) },
  setFloat: { who: staff, args: (shop) => ({ riderId: shop.rider.id, float: 2000 }) },
  create: { who: staff, args: getCountArgs },
  list: { who: staff },
  getCounterCash: {
    who: staff,
    args: ({ branchId }) => ({ branchId, from: '2027-01-01', to: '2027-01-01' }),
  },
  get: {
    who: staff,
    args: async (shop) => ({ cashUpId: (await shop.staff.call(api.cashUp.create, getCountArgs(shop))).id }),
  },
};
