import type { BillLine } from '@grocer/core/billing/bill-line';
import { getRefundableLines } from '@grocer/core/billing/credit-lines';
import { isPicked } from '@grocer/core/orders/status';
import { isBillFinal } from '@grocer/core/payments/payment-state';
import type { Actor } from '../../context';
import { listOrderItems } from '../../db/order-items';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { listUncreditedLines } from './bill-lines';
import { issueCreditNote, issueReceipt } from './issue-receipt';
import { payRefund, recordRefund, repricePendingRefunds } from './refunds';
import { priceSuppliedItems, repriceOrder } from './reprice-order';
import { settleWallet } from './wallet-payment';

/**
 * Brings the bill and the money in line with the `suppliedQty` of the order's items. Call it after changing or
 * adding items and before moving stock, then save the result with `changeOrder`.
 *
 * Until the order leaves `preparing`, totals change but no money moves. A final bill does not change:
 * what was not supplied is refunded, with `reason` on the credit note.
 */
export async function settleBill(tx: Tx, actor: Actor, order: OrderRow, reason: string): Promise<OrderRow> {
  if (isBillFinal(order))
    return isPicked(order.status) ? refundUnsuppliedItems(tx, actor, order, reason) : order;

  let repriced = await repriceOrder(tx, order, await listOrderItems(tx, order));
  repriced = await repricePendingRefunds(tx, repriced);
  return isPicked(order.status) ? settleWallet(tx, actor, repriced) : repriced;
}

async function refundUnsuppliedItems(
  tx: Tx,
  actor: Actor,
  before: OrderRow,
  reason: string,
): Promise<OrderRow> {
  const lines = await listUnsuppliedLines(tx, before);
  if (lines.length === 0) return before;

  let order = await issueReceipt(tx, actor, before);
  order = await issueCreditNote(tx, actor, order, { lines, reason });
  order = await repricePendingRefunds(tx, order);
  // A credit note that replaces a pending refund of the same units can round lower, and a card is captured only once.
  const roundingLoss = before.refunded - order.refunded;
  if (roundingLoss > 0) order = await recordRefund(tx, actor, order, { amount: roundingLoss, reason });
  return payRefund(tx, actor, before, order);
}

/** Returns the part of each billed line that exceeds its price as supplied, and has no credit note yet. */
async function listUnsuppliedLines(tx: Tx, order: OrderRow): Promise<BillLine[]> {
  const suppliedItems = priceSuppliedItems(order, await listOrderItems(tx, order)).lines;
  const itemLines = (await listUncreditedLines(tx, order)).filter((line) => !line.isFee);
  return getRefundableLines(
    itemLines,
    suppliedItems.map((item) => ({ ...item, itemId: item.id })),
  );
}
