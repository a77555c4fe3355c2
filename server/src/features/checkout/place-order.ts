import type { checkoutApi } from '@grocer/core/checkout/api';
import { priceOrder } from '@grocer/core/checkout/price-order';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import type { MemberContext } from '../../context';
import { inserter } from '../../db/inserter';
import { one } from '../../db/rows';
import { orderItems, orders } from '../../db/tables/orders';
import { transact } from '../../db/transact';
import { bookSlot, offeredWindow } from '../delivery/book-slot';
import { findZone } from '../delivery/find-zone';
import { orderAsSeenBy } from '../orders/present-order';
import { recordPlacement } from '../orders/record-change';
import { offeredMethod } from '../payments/offered-method';
import { nextOrderNumber } from '../stores/order-numbers';
import { checkTotals } from './check-totals';
import { freezeLines } from './freeze-lines';
import { takeStock } from './take-stock';

const insertOrders = inserter(orders);
const insertItems = inserter(orderItems);

export function placeOrder(ctx: MemberContext, input: Input<typeof checkoutApi.placeOrder>): Promise<Order> {
  const { store } = ctx;
  const storeId = store.id;

  return transact(ctx, async (tx) => {
    const now = ctx.clock.now();
    const zone = await findZone(tx, storeId, input);
    const { branchId, minOrder } = zone;
    const method = await offeredMethod(tx, storeId, input.paymentMethodId);
    const { lines, ...totals } = priceOrder(await freezeLines(tx, { storeId, branchId }, input.items), zone);
    const window = await offeredWindow(tx, store, { ...input, branchId }, now);
    checkTotals(totals, { currency: store.currency, minOrder, expectedTotal: input.expectedTotal });

    const order = one(
      await insertOrders(tx, [
        {
          ...input,
          ...totals,
          storeId,
          branchId,
          zoneId: zone.id,
          number: await nextOrderNumber(tx, storeId),
          customerId: ctx.userId,
          paymentKind: method.kind,
          paymentLabel: method.label,
          paymentState: 'cod_due',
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
      lines.map((line) => ({ ...line, storeId, orderId: order.id })),
    );
    await recordPlacement(tx, ctx, order);

    // What other shoppers also want is locked last, so that it is held for the shortest time.
    await takeStock(tx, order, lines);
    await bookSlot(tx, window);
    return orderAsSeenBy(ctx, order, items);
  });
}
