import type { checkoutApi } from '@grocer/core/checkout/api';
import { priceOrder } from '@grocer/core/checkout/price-order';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { isAwaitingCardPayment } from '@grocer/core/payments/payment-state';
import type { MemberContext } from '../../context';
import { inserter } from '../../db/inserter';
import { one } from '../../db/rows';
import { orderItems, orders } from '../../db/tables/orders';
import { transact } from '../../db/transact';
import { createPaymentPage } from '../cards/create-charge';
import { findOrderCharge } from '../cards/get-charge';
import { bookSlot, getOfferedWindow } from '../delivery/book-slot';
import { findZone } from '../delivery/find-zone';
import { orderAsSeenBy } from '../orders/present-order';
import { recordPlacement } from '../orders/record-change';
import { nextOrderNumber } from '../stores/order-numbers';
import { checkTotals } from './check-totals';
import { freezeLines } from './freeze-lines';
import { selectPaymentMethod } from './select-payment-method';
import { getInitialPaymentColumns, startPayment } from './start-payment';
import { takeStock } from './take-stock';

const insertOrders = inserter(orders);
const insertItems = inserter(orderItems);

type OrderInput = Input<typeof checkoutApi.placeOrder>;

export async function placeOrder(ctx: MemberContext, input: OrderInput): Promise<Order> {
  const order = await createOrder(ctx, input);
  if (isAwaitingCardPayment(order)) await createPaymentPage(ctx, await findOrderCharge(ctx, order.id));
  return order;
}

function createOrder(ctx: MemberContext, input: OrderInput): Promise<Order> {
  const { store } = ctx;
  const storeId = store.id;

  return transact(ctx, async (tx) => {
    const now = ctx.clock.now();
    const zone = await findZone(tx, storeId, input);
    const { branchId, minOrder } = zone;
    const method = await selectPaymentMethod(tx, ctx, input.paymentMethodId);
    const frozenLines = await freezeLines(tx, { storeId, branchId }, input.items);
    const { lines, ...totals } = priceOrder(frozenLines, zone, store.billing);
    const window = await getOfferedWindow(tx, store, { ...input, branchId }, now);
    checkTotals(totals, { currency: store.currency, minOrder, expectedTotal: input.expectedTotal });

    const order = one(
      await insertOrders(tx, [
        {
          ...input,
          ...totals,
          ...getInitialPaymentColumns(method, totals.total),
          estimatedTotal: totals.total,
          storeId,
          branchId,
          zoneId: zone.id,
          number: await nextOrderNumber(tx, storeId),
          customerId: ctx.userId,
          slotStart: window.slot.start,
          slotEnd: window.slot.end,
          slotStartsAt: window.startsAt,
          slotEndsAt: window.endsAt,
          createdAt: now,
        },
      ]),
    );
    const items = await insertItems(
      tx,
      lines.map((line) => ({
        ...line,
        storeId,
        orderId: order.id,
        suppliedQty: line.qty,
        billedQty: line.qty,
      })),
    );
    await recordPlacement(tx, ctx, order);
    await startPayment(tx, ctx, order, input.returnTo);

    // What other shoppers also want is locked last, so that it is held for the shortest time.
    await takeStock(tx, order, lines);
    await bookSlot(tx, window);
    return orderAsSeenBy(ctx, order, items);
  });
}
