import { api } from '@grocer/core/api';
import { enableCard, payByCard } from '@grocer/dev/fixtures/payments';
import { site } from '../../support/site';
import { members, type Samples } from '../sample';

async function getAdditionArgs(shop, person, fields = {}) {
  const args = shop.orderArgs([[await shop.addProduct(), 1]], fields);
  return { orderId: (await person.call(api.checkout.placeOrder, args)).id, items: args.items };
}

export const samples: Samples = {
  changeSlot: {
    who: members,
    async args(shop, person) {
      const { orderId } = await getAdditionArgs(shop, person);
      const { slotId, date } = (
        await person.call(api.delivery.listAvailableSlots, { branchId: shop.branchId })
      ).items[2];
      return { orderId, slotId, slotDate: date };
    },
  },
  quoteAddition: { who: members, args: getAdditionArgs },
  addItems: { who: members, args: getAdditionArgs },
  increaseHold: {
    who: members,
    async args(shop, person) {
      await enableCard(shop);
      const args = await getAdditionArgs(shop, person, { paymentMethodId: shop.methods.card });
      await payByCard(site, person, args.orderId);
      return args;
    },
  },
};
