import { members, type Samples, staff } from '../sample';

export const samples: Samples = {
  findStore: { who: 'public', args: ({ store }) => ({ code: store.code }) },
  listCategories: { who: 'public' },
  listProducts: { who: 'public' },
  getProduct: { who: 'public', args: async (shop) => ({ productId: (await shop.addProduct()).id }) },
  lookUpProducts: { who: 'public', args: async (shop) => ({ productIds: [(await shop.addProduct()).id] }) },
  getDeliverySummary: { who: 'public' },
  getLink: { who: staff },
  getPoster: { who: staff },
  listBestSellers: { who: 'public' },
  listPurchased: { who: members },
  listFavourites: { who: members },
  setFavourite: {
    who: members,
    args: async (shop) => ({ productId: (await shop.addProduct()).id, isFavourite: true }),
  },
};
