import { randomUUID } from 'node:crypto';
import { api } from '@grocer/core/api';
import { enableCard, FAKE_API_KEY } from '@grocer/dev/fixtures/payments';
import { members, owners, type Samples } from '../sample';

async function createOwnCharge(shop, person) {
  await enableCard(shop);
  return { chargeId: (await person.call(api.cards.createTopUp, { amount: 500 })).id };
}

export const samples: Samples = {
  createTopUp: { who: members, args: (shop) => enableCard(shop).then(() => ({ amount: 500 })) },
  getOrderCharge: {
    who: members,
    async args(shop, person) {
      await enableCard(shop);
      const args = shop.orderArgs([[await shop.addProduct(), 1]], { paymentMethodId: shop.methods.card });
      return { orderId: (await person.call(api.checkout.placeOrder, args)).id };
    },
  },
  getCharge: { who: members, args: createOwnCharge },
  confirmCharge: { who: members, args: createOwnCharge },
  getAppReturnPage: { who: 'public', args: () => ({ chargeId: randomUUID() }) },
  getAccount: { who: owners },
  connectAccount: { who: owners, args: () => ({ apiKey: FAKE_API_KEY }) },
  testAccount: { who: owners, args: (shop) => enableCard(shop).then(() => ({})) },
  disconnectAccount: { who: owners },
};
