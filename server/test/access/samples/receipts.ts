import { api } from '@grocer/core/api';
import { members, type Samples } from '../sample';
import { placeRefundedOrder } from './payments';

export const samples: Samples = {
  list: {
    who: members,
    args: async (shop, person) => ({ orderId: (await placeRefundedOrder(shop, person)).id }),
  },
  print: {
    who: members,
    async args(shop, person) {
      const { id: orderId } = await placeRefundedOrder(shop, person);
      return { orderId, receiptId: (await person.call(api.receipts.list, { orderId })).items[0].id };
    },
  },
};
