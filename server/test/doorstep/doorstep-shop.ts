import { api } from '@grocer/core/api';
import { openPaymentShop } from '../support/payments';

/** A shop whose rider is on a run with one order: 2 coffee at 10.00, 3 milk at 1.20 and a fee of 3.00. */
export async function openDoorstepShop(paymentKind = 'cod', options = {}) {
  const shop = await openPaymentShop({ zone: { fee: 300 }, ...options });
  const { staff, rider, product: coffee } = shop;
  const milk = await shop.addProduct({ cost: 80 });
  const basket = [
    [coffee, 2],
    [milk, 3],
  ];
  const orderId = await (paymentKind === 'cod'
    ? shop.placeOrder('cod', basket)
    : shop.placePaidOrder(paymentKind, basket));
  await staff.call(api.orders.assignRider, { orderId, riderId: rider.id });
  const { items } = await shop.advanceTo(orderId, 'ready');
  await rider.call(api.riders.startRun, {});
  const getItemId = (product) => items.find(({ productId }) => productId === product.id).id;

  return {
    ...shop,
    orderId,
    coffee,
    milk,
    getItemId,
    refuseItems: (...refusedLines) =>
      rider.call(api.doorstep.refuseItems, {
        orderId,
        lines: refusedLines.map(([product, qty]) => ({ itemId: getItemId(product), qty })),
        reason: 'Damaged',
      }),
    failAttempt: () => rider.call(api.doorstep.failAttempt, { orderId, reason: 'Nobody home' }),
    /** Restocks the coffee and wastes the milk. */
    returnOrder: () =>
      staff.call(api.doorstep.returnOrder, {
        orderId,
        lines: [
          { itemId: getItemId(coffee), outcome: 'restocked' },
          { itemId: getItemId(milk), outcome: 'wasted' },
        ],
      }),
    listPendingReturns: () => staff.call(api.doorstep.listPendingReturns, {}),
    getOverview: () => staff.call(api.dashboard.getOverview, {}),
    async getTodayTotals() {
      const { date } = await staff.call(api.dashboard.getOverview, {});
      return (await shop.owner.call(api.analytics.getReport, { from: date, to: date })).current;
    },
  };
}
