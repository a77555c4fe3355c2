import { api } from '@grocer/core/api';
import { DAY, HOUR } from '@grocer/core/clock';
import { creditWallet, enableCard, payByCard } from '@grocer/dev/fixtures/payments';
import { openShop } from '@grocer/dev/fixtures/shop';
import { transact } from '../../src/db/transact';
import { settleBill } from '../../src/features/billing/settle-bill';
import { lockOrderById } from '../../src/features/orders/find-order';
import { changeOrder } from '../../src/features/orders/record-change';
import { query, site } from './site';

const STATUSES = ['new', 'preparing', 'ready', 'out', 'delivered'];

/** A shop with all four payment methods, no delivery fee by default, and a product that costs 10.00. */
export async function openPaymentShop(options = {}) {
  const shop = await openShop(site, { zone: { fee: 0 }, ...options });
  const { owner, staff, customer } = shop;
  const [product, custom] = await Promise.all([
    shop.addProduct({ name: 'Coffee', price: 1000 }),
    owner.call(api.payments.createMethod, { label: 'Bank transfer' }),
    enableCard(shop),
  ]);
  const methods = { ...shop.methods, custom: custom.id };
  const getOrder = (orderId) => owner.call(api.orders.get, { orderId });

  /** Returns the id of a new order, by default for 20.00. */
  async function placeOrder(kind, basket: any = [[product, 2]], fields = {}) {
    return (await shop.placeOrder(basket, { paymentMethodId: methods[kind], ...fields })).id;
  }

  /** On delivery the cash due is collected, unless `cashCollected` is given. */
  async function advanceTo(orderId, targetStatus, cashCollected?) {
    let order = await getOrder(orderId);
    for (const status of STATUSES.slice(
      STATUSES.indexOf(order.status) + 1,
      STATUSES.indexOf(targetStatus) + 1,
    )) {
      const cashDue = order.paymentState === 'cod_due' ? order.due : undefined;
      const cash = status === 'delivered' ? { cashCollected: cashCollected ?? cashDue } : {};
      order = await staff.call(api.orders.advance, { orderId, status: status as any, ...cash });
    }
    return order;
  }

  return {
    ...shop,
    product,
    methods,
    getOrder,
    placeOrder,
    advanceTo,
    /** A cash order is delivered. A wallet starts with 50.00 more than it had. */
    async placePaidOrder(kind, basket?, fields?) {
      if (kind === 'wallet') await creditWallet(owner, customer, 5000);
      const orderId = await placeOrder(kind, basket, fields);
      if (kind === 'card') await payByCard(site, customer, orderId);
      if (kind === 'cod') await advanceTo(orderId, 'delivered');
      if (kind === 'custom')
        await staff.call(api.payments.recordPayment, { orderId, amount: (await getOrder(orderId)).due });
      return orderId;
    },
    cancelOrder: (orderId) => staff.call(api.orders.cancel, { orderId, reason: 'Away' }),
    refundAmount: (orderId, amount) =>
      staff.call(api.payments.refund, { orderId, amount, reason: 'Damaged' }),
    getBalance: async () => (await customer.call(api.wallet.get, {})).balance,
    getChargeId: async (orderId) => (await customer.call(api.cards.getOrderCharge, { orderId })).id,
    /** Runs the outstanding jobs, and returns the gateway's own record of the order's charge. */
    getGatewayCharge: async (orderId) => {
      await site.server.catchUp();
      return site.gateway.getCharge((await customer.call(api.cards.getOrderCharge, { orderId })).id);
    },
    async setSuppliedQty(orderId, productId, qty) {
      await query(
        'update order_items set supplied_qty = $3 where order_id = $1 and product_id = $2',
        orderId,
        productId,
        qty,
      );
      const actor = { ...site.server.services, userId: null };
      return transact(actor, async (tx) => {
        const order = await lockOrderById(tx, shop.store.id, orderId);
        const set = await settleBill(tx, actor, order, 'Refused');
        return changeOrder(tx, actor, order, { kind: 'payment', note: 'Bill changed', set });
      });
    },
  };
}

export async function advanceClock(milliseconds: number) {
  site.clock.advance(milliseconds);
  await site.server.catchUp();
}

/** Moves the clock past the capture deadline of the holds that were just placed. */
export const captureExpiringHolds = () => advanceClock(7 * DAY - 11 * HOUR);
