import { api } from '@grocer/core/api';
import { MINUTE } from '@grocer/core/clock';
import { getNextStatus } from '@grocer/core/orders/status';
import { creditWallet, payByCard } from '@grocer/dev/fixtures/payments';
import * as fc from 'fast-check';
import { advanceClock } from '../support/payments';
import { site } from '../support/site';
import { DOORSTEP_COMMANDS } from './doorstep-commands';

export interface Command {
  /** The relative frequency of the command. */
  weight: number;
  args?: Record<string, fc.Arbitrary<unknown>>;
  /** `order` is a random one of the shop's orders. The command may be refused, but must not fail otherwise. */
  run: (shop, order, args) => Promise<unknown>;
}

const percentage = fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 120 }));
const getShare = (amount, percent) => Math.round((amount * percent) / 100);
const selectByIndex = (items, index) => items[index % items.length];
const getPickedQty = ({ qty, sellByWeight }, percent) =>
  sellByWeight ? getShare(qty * 1000, percent) / 1000 : Math.min(getShare(qty, percent), qty);

/** To cover another action with the bookkeeping invariants, add it here. */
export const COMMANDS: Record<string, Command> = {
  pay: {
    weight: 4,
    args: { percent: percentage },
    run: ({ staff, customer }, order, { percent }) =>
      order.paymentKind === 'card'
        ? payByCard(site, customer, order.id)
        : staff.call(api.payments.recordPayment, { orderId: order.id, amount: getShare(order.due, percent) }),
  },
  advance: {
    weight: 12,
    args: { cashPercent: percentage },
    run: ({ staff, store }, order, { cashPercent }) =>
      staff.call(api.orders.advance, {
        orderId: order.id,
        status: getNextStatus(order, store),
        cashCollected: order.paymentState === 'cod_due' ? getShare(order.due, cashPercent) : undefined,
      }),
  },
  pick: {
    weight: 6,
    args: { itemIndex: fc.nat(2), percent: fc.integer({ min: 0, max: 130 }) },
    run({ staff }, order, { itemIndex, percent }) {
      const item = selectByIndex(order.items, itemIndex);
      return staff.call(api.picking.pick, {
        orderId: order.id,
        itemId: item.id,
        qty: getPickedQty(item, percent),
      });
    },
  },
  undoPick: {
    weight: 1,
    args: { itemIndex: fc.nat(2) },
    run: ({ staff }, order, { itemIndex }) =>
      staff.call(api.picking.undoPick, {
        orderId: order.id,
        itemId: selectByIndex(order.items, itemIndex).id,
      }),
  },
  substitute: {
    weight: 6,
    args: { itemIndex: fc.nat(2), foundPercent: fc.nat(60), price: fc.integer({ min: 1, max: 999 }) },
    async run({ staff, addProduct }, order, { itemIndex, foundPercent, price }) {
      const item = selectByIndex(order.items, itemIndex);
      const itemKey = { orderId: order.id, itemId: item.id };
      await staff.call(api.picking.pick, { ...itemKey, qty: getPickedQty(item, foundPercent) });
      const product = await addProduct({ price, taxRate: 20 });
      await staff.call(api.picking.addSubstitute, { ...itemKey, productId: product.id, qty: 2 });
    },
  },
  withdrawSubstitute: {
    weight: 6,
    args: { endpointName: fc.constantFrom('declineSubstitute', 'declineSubstitute', 'removeSubstitute') },
    async run({ staff }, order, { endpointName }) {
      const substitute = order.items.findLast((item) => item.substituteForId !== null);
      if (substitute)
        await staff.call(api.picking[endpointName], { orderId: order.id, substituteId: substitute.id });
    },
  },
  addItems: {
    weight: 4,
    args: { itemIndex: fc.nat(2) },
    async run({ customer }, order, { itemIndex }) {
      const { productId, qty } = selectByIndex(order.items, itemIndex);
      const addition = { orderId: order.id, items: [{ productId, qty }] };
      if (order.paymentKind === 'card') {
        const increase = await customer.call(api.amendments.increaseHold, addition);
        await site.gateway.approvePayment(increase.id);
        await site.server.catchUp();
      }
      await customer.call(api.amendments.addItems, addition);
    },
  },
  cancel: { weight: 1, run: (shop, order) => shop.cancelOrder(order.id) },
  refundAmount: {
    weight: 2,
    args: { percent: percentage },
    run: (shop, order, { percent }) =>
      shop.refundAmount(order.id, getShare(order.total - order.refunded, percent)),
  },
  refundLine: {
    weight: 2,
    args: { itemIndex: fc.nat(2) },
    run({ staff }, order, { itemIndex }) {
      const item = selectByIndex(order.items, itemIndex);
      const lines = [{ itemId: item.id, qty: item.sellByWeight ? 0.137 : 1 }];
      return staff.call(api.payments.refund, { orderId: order.id, lines, reason: 'Damaged' });
    },
  },
  repay: {
    weight: 2,
    run: ({ staff }, order) =>
      staff.call(api.payments.recordRepayment, { orderId: order.id, amount: order.toRepay }),
  },
  // It delivers the order first, because random commands rarely leave a delivered order with `due` above 0.
  writeOff: {
    weight: 2,
    args: { cashPercent: fc.nat(99) },
    async run({ staff, advanceTo }, order, { cashPercent }) {
      const cashCollected = order.paymentState === 'cod_due' ? getShare(order.due, cashPercent) : undefined;
      await advanceTo(order.id, 'delivered', cashCollected);
      await staff.call(api.payments.writeOff, { orderId: order.id, reason: 'Never paid' });
    },
  },
  creditWallet: {
    weight: 1,
    args: { amount: fc.integer({ min: 1, max: 300 }) },
    run: ({ owner, customer }, _order, { amount }) => creditWallet(owner, customer, amount),
  },
  failAtGateway: {
    weight: 1,
    args: { failure: fc.constantFrom('expireHold', 'failRefunds') },
    run: async (shop, order, { failure }) => site.gateway[failure](await shop.getChargeId(order.id)),
  },
  reverseAtGateway: {
    weight: 6,
    args: {
      action: fc.constantFrom('refundInDashboard', 'chargeBack', 'winDispute'),
      amount: fc.integer({ min: 1, max: 500 }),
    },
    run: async (shop, order, { action, amount }) =>
      site.gateway[action](await shop.getChargeId(order.id), amount),
  },
  advanceClock: { weight: 1, run: () => advanceClock(8 * MINUTE) },
  ...DOORSTEP_COMMANDS,
};
