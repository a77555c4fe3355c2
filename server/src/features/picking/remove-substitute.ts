import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { isBillFinal } from '@grocer/core/payments/payment-state';
import type { pickingApi } from '@grocer/core/picking/api';
import { DECLINED_REASON, isDeclinable } from '@grocer/core/picking/substitutes';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { getItemById, listOrderItems, matchOrderItem } from '../../db/order-items';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { lockOrder } from '../orders/find-order';
import { moveOrderStock } from '../orders/move-order-stock';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { reduceItems } from '../orders/reduce-items';
import { isStaffOrCustomer } from '../orders/visibility';
import { lockOrderForPicking } from './claim-orders';
import { getMinimumAge } from './get-minimum-age';

export function declineSubstitute(
  ctx: MemberContext,
  { orderId, substituteId }: Input<typeof pickingApi.declineSubstitute>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrder(tx, ctx, orderId);
    if (!isStaffOrCustomer(ctx, order)) {
      throw new Refusal('forbidden', 'Only the customer or the shop can decline a substitute.');
    }
    if (!isDeclinable(order.status)) {
      throw new Refusal('wrong_state', "This order is no longer in the shop, so it can't be changed.");
    }
    const substitute = await getSuppliedSubstitute(tx, order, substituteId);
    return presentOrder(
      tx,
      ctx,
      await restockSubstitute(tx, ctx, order, { substitute, reason: DECLINED_REASON }),
    );
  });
}

export function removeSubstitute(
  ctx: MemberContext,
  { orderId, substituteId }: Input<typeof pickingApi.removeSubstitute>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrderForPicking(tx, ctx, orderId);
    const substitute = await getSuppliedSubstitute(tx, order, substituteId);
    const changedOrder = await restockSubstitute(tx, ctx, order, {
      substitute,
      reason: 'Substitute removed',
    });
    // A final bill keeps its lines, and a credit note refunds this one when picking ends.
    if (!isBillFinal(order)) await tx.delete(orderItems).where(matchOrderItem(substitute));
    return presentOrder(tx, ctx, changedOrder);
  });
}

async function getSuppliedSubstitute(tx: Tx, order: OrderRow, substituteId: string): Promise<OrderItemRow> {
  const substitutes = (await listOrderItems(tx, order)).filter((item) => item.substituteForId !== null);
  const substitute = getItemById(substitutes, substituteId);
  if (substitute.suppliedQty === 0)
    throw new Refusal('wrong_state', `${substitute.name} is already off this order.`);
  return substitute;
}

async function restockSubstitute(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  { substitute, reason }: { substitute: OrderItemRow; reason: string },
): Promise<OrderRow> {
  const previousItems = await listOrderItems(tx, order);
  const quantities = new Map([[substitute.id, substitute.suppliedQty]]);
  const { set, removedStock } = await reduceItems(tx, ctx, order, { quantities, reason });
  const minimumAge = await getMinimumAge(tx, ctx, order, previousItems);
  await moveOrderStock(tx, ctx, order, { deltas: removedStock, reason: 'cancel', note: reason });
  return changeOrder(tx, ctx, order, {
    kind: 'picking',
    note: `${reason}: ${substitute.name}`,
    set: { ...set, minimumAge },
  });
}
