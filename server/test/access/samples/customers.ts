import { owners, type Samples } from '../sample';

export const samples: Samples = {
  list: { who: owners },
  get: { who: owners, args: (shop) => ({ userId: shop.customer.id }) },
  setBlocked: { who: owners, args: (shop) => ({ userId: shop.customer.id, blocked: false }) },
};
