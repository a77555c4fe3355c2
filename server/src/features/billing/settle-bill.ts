import { creditQuantity } from '@grocer/core/billing/credit-lines';
import { isPicked } from '@grocer/core/orders/status';
import { isBillFinal } from '@grocer/core/payments/payment-state';
import { addQuantities } from '@grocer/core/quantity';
import type { Actor } from '../../context';
import { listOrderItems } from '../../db/order-items';
import type { OrderItemRow, OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { listUncreditedLines } from './bill-lines';
import { refundLines } from './refund-lines';
import { repriceOrder } from './reprice-order';
import { settleWallet } from './wallet-payment';

/**
 * Brings the bill and the money in line with the `suppliedQty` of the order's items. Call it after changing or
 * adding items and before moving stock, then save the result with `changeOrder`.
 *
 * Until the order leaves `preparing`, totals change but no money moves. A final bill does not change:
 * what was not supplied is refunded, with `reason` on the credit note.
 */
export async function settleBill(tx: Tx, actor: Actor, order: OrderRow, reason: string): Promise<OrderRow> {
  const items = await listOrderItems(tx, order);
  if (isBillFinal(order))
    return isPicked(order.status) ? refundUnsuppliedItems(tx, actor, order, { items, reason }) : order;

  const repriced = await repriceOrder(tx, order, items);
  return isPicked(order.status) ? settleWallet(tx, actor, repriced) : repriced;
}

async function refundUnsuppliedItems(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  { items, reason }: { items: OrderItemRow[]; reason: string },
): Promise<OrderRow> {
  const lines = (await listUncreditedLines(tx, order)).flatMap((line) => {
    const item = items.find(({ id }) => id === line.itemId);
    const unsuppliedQty = item ? addQuantities(line.qty, -item.suppliedQty) : 0;
    return unsuppliedQty > 0 ? [creditQuantity(line, unsuppliedQty)] : [];
  });
  return refundLines(tx, actor, order, { lines, reason });
}
