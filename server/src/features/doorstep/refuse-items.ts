import { toProportionalDiscounts } from '@grocer/core/checkout/discounts';
import type { doorstepApi } from '@grocer/core/doorstep/api';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { formatItem } from '@grocer/core/picking/item-changes';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { getItemById, listOrderItems, matchOrderItem } from '../../db/order-items';
import { refusedItems } from '../../db/tables/doorstep';
import { orderItems, type OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { priceSuppliedItems } from '../billing/reprice-order';
import { lockOrderForPayment } from '../orders/lock-order-for-payment';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { reduceItems } from '../orders/reduce-items';
import { checkAtHandover } from './check-state';

/** Moves no stock, because the goods are still with the rider. `resolveRefusedItem` does that. */
export function refuseItems(
  ctx: MemberContext,
  { orderId, lines, reason }: Input<typeof doorstepApi.refuseItems>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrderForPayment(tx, ctx, orderId);
    checkAtHandover(ctx, order);

    await spreadFixedDiscount(tx, order);
    const quantities = new Map(lines.map(({ itemId, qty }) => [itemId, qty]));
    const { set } = await reduceItems(tx, ctx, order, { quantities, reason: `Refused (${reason})` });
    const items = await listOrderItems(tx, order);
    if (items.every(({ suppliedQty }) => suppliedQty === 0)) {
      const remedy = order.status === 'out' ? `Use "Can't deliver"` : 'Cancel the order';
      throw new Refusal('invalid_input', `That leaves nothing to hand over. ${remedy} instead.`, 'lines');
    }

    const { storeId, branchId } = order;
    const refusedAt = ctx.clock.now();
    await tx
      .insert(refusedItems)
      .values(lines.map((line) => ({ ...line, storeId, branchId, orderId, reason, refusedAt })));
    const goods = lines.map(({ itemId, qty }) => formatItem(qty, getItemById(items, itemId))).join(', ');
    const note = `Refused ${goods}: ${reason}`;
    return presentOrder(tx, ctx, await changeOrder(tx, ctx, order, { kind: 'doorstep', note, set }));
  });
}

/** It is the customer who takes less, so from now on each item's share of a fixed discount shrinks with the item. */
async function spreadFixedDiscount(tx: Tx, order: OrderRow): Promise<void> {
  const items = await listOrderItems(tx, order);
  if (!items.some(({ discounts }) => discounts.some(({ orderAmount }) => orderAmount))) return;
  for (const item of priceSuppliedItems(order, items).lines) {
    await tx
      .update(orderItems)
      .set({ discounts: toProportionalDiscounts(item) })
      .where(matchOrderItem(item));
  }
}
