import { api } from '@grocer/core/api';
import { members, type Samples } from '../sample';
import { deliverUnpaidOrder } from './payments';

export const samples: Samples = {
  list: { who: members, args: deliverUnpaidOrder },
  print: {
    who: members,
    async args(shop, person) {
      const { orderId } = await deliverUnpaidOrder(shop, person);
      return { orderId, receiptId: (await person.call(api.receipts.list, { orderId })).items[0].id };
    },
  },
};
