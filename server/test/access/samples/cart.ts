import { members, type Samples } from '../sample';

export const samples: Samples = {
  get: { who: members },
  update: {
    who: members,
    args: async (shop) => ({ items: [{ productId: (await shop.addProduct()).id, qty: 1 }] }),
  },
};
