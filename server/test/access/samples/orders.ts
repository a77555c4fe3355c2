import { api } from '@grocer/core/api';
import { members, riders, type Samples, staff } from '../sample';

async function ownOrder(shop, person) {
  const order = await person.call(api.checkout.placeOrder, shop.orderArgs([[await shop.addProduct(), 1]]));
  return { orderId: order.id };
}

export const samples: Samples = {
  list: { who: members },
  count: { who: staff },
  get: { who: members, args: ownOrder },
  listTimeline: { who: members, args: ownOrder },
  advance: {
    who: riders,
    async args(shop, person) {
      const { orderId } = await ownOrder(shop, shop.customer);
      await shop.staff.call(api.orders.assignRider, { orderId, riderId: person.id });
      await shop.staff.call(api.orders.advance, { orderId, status: 'preparing' });
      await shop.staff.call(api.orders.advance, { orderId, status: 'ready' });
      return { orderId, status: 'out' };
    },
  },
  assignRider: {
    who: staff,
    args: async (shop) => ({ ...(await ownOrder(shop, shop.customer)), riderId: shop.rider.id }),
  },
  cancel: {
    who: members,
    args: async (shop, person) => ({ ...(await ownOrder(shop, person)), reason: 'Away' }),
  },
};
