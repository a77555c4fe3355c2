import { members, type Samples } from '../sample';

export const samples: Samples = {
  placeOrder: { who: members, args: async (shop) => shop.orderArgs([[await shop.addProduct(), 1]]) },
};
