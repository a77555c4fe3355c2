import { api } from '@grocer/core/api';
import { signIn } from '@grocer/dev/fixtures/person';
import { joinAsCustomer } from '@grocer/dev/fixtures/team';
import { site } from '../../support/site';
import { members, owners, type Samples, staff, unique } from '../sample';

async function createMethod(shop) {
  const method = await shop.owner.call(api.payments.createMethod, { label: unique('Transfer') });
  return { methodId: method.id };
}

async function placeUnpaidOrder(shop, person = shop.customer) {
  const { methodId: paymentMethodId } = await createMethod(shop);
  return person.call(
    api.checkout.placeOrder,
    shop.orderArgs([[await shop.addProduct(), 1]], { paymentMethodId }),
  );
}

export async function deliverUnpaidOrder(shop, person = shop.customer) {
  const { id: orderId } = await placeUnpaidOrder(shop, person);
  for (const status of ['preparing', 'ready', 'out', 'delivered'])
    await shop.owner.call(api.orders.advance, { orderId, status });
  return { orderId };
}

async function placePaidOrder(shop, person = shop.customer) {
  const order = await placeUnpaidOrder(shop, person);
  return shop.owner.call(api.payments.recordPayment, { orderId: order.id, amount: order.due });
}

async function placeRefundedOrder(shop, person = shop.customer) {
  const order = await placePaidOrder(shop, person);
  return shop.owner.call(api.payments.refund, { orderId: order.id, amount: 100, reason: 'Late' });
}

export const samples: Samples = {
  listMethods: { who: members },
  createMethod: { who: owners, args: () => ({ label: unique('Voucher') }) },
  updateMethod: { who: owners, args: async (shop) => ({ ...(await createMethod(shop)), enabled: false }) },
  deleteMethod: { who: owners, args: createMethod },
  listLedger: {
    who: members,
    args: async (shop, person) => ({ orderId: (await placePaidOrder(shop, person)).id }),
  },
  recordPayment: {
    who: staff,
    async args(shop) {
      const customer = await joinAsCustomer(shop.store, await signIn(site));
      return { orderId: (await placeUnpaidOrder(shop, customer)).id, amount: 100 };
    },
  },
  recordRepayment: {
    who: staff,
    args: async (shop) => ({ orderId: (await placeRefundedOrder(shop)).id, amount: 100 }),
  },
  writeOff: {
    who: staff,
    args: async (shop) => ({ ...(await deliverUnpaidOrder(shop)), reason: 'Never paid' }),
  },
  listRefundableLines: { who: staff, args: async (shop) => ({ orderId: (await placePaidOrder(shop)).id }) },
  getRefundLimit: { who: staff },
  setRefundLimit: { who: owners, args: () => ({ staffRefundLimit: 1000 }) },
  refund: {
    who: staff,
    async args(shop) {
      const order = await placePaidOrder(shop);
      return { orderId: order.id, lines: [{ itemId: order.items[0].id, qty: 1 }], reason: 'Sour' };
    },
  },
};
