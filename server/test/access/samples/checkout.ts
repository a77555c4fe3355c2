import { members, type Samples, staff } from '../sample';

export const samples: Samples = {
  placeOrder: { who: members, args: async (shop) => shop.orderArgs([[await shop.addProduct(), 1]]) },
  placePhoneOrder: { who: staff, args: async (shop) => shop.orderArgs([[await shop.addProduct(), 1]]) },
};
