import { sumLineTotals } from '@grocer/core/billing/bill-line';
import { priceRefund, type Refund } from '@grocer/core/billing/refund';
import { isOpen } from '@grocer/core/orders/status';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { listUnrefundedLines } from './bill-lines';
import { cancelCardCharge, refundToCard } from './card-payment';
import { closeBill, issueCreditNote } from './issue-receipt';
import { updatePaymentSummary } from './ledger';
import { settleWallet } from './wallet-payment';

/** Adds `refund` to `refunded`, and moves no money. An open order's bill can still change, so its credit note waits. */
export async function recordRefund(tx: Tx, actor: Actor, order: OrderRow, refund: Refund): Promise<OrderRow> {
  if (isOpen(order.status))
    return repricePendingRefunds(tx, { ...order, pendingRefunds: [...order.pendingRefunds, refund] });

  const lines = priceRefund(await listUnrefundedLines(tx, order), refund);
  return issueCreditNote(tx, actor, order, { lines, reason: refund.reason });
}

/** Call it after any change to the bill, so that `refunded` is what it would be had the refunds come last. */
export async function repricePendingRefunds(tx: Tx, order: OrderRow): Promise<OrderRow> {
  if (order.pendingRefunds.length === 0) return order;
  const refunded = order.total - sumLineTotals(await listUnrefundedLines(tx, order));
  return updatePaymentSummary({ ...order, refunded });
}

/** Returns what was refunded since `before` to the card or the wallet. Other methods are left with `toRepay`. */
export function payRefund(tx: Tx, actor: Actor, before: OrderRow, order: OrderRow): Promise<OrderRow> {
  if (order.paymentKind !== 'card') return settleWallet(tx, actor, order);
  // `toRepay` can include an earlier card refund that failed, which must not be sent again.
  return refundToCard(tx, actor, order, Math.min(order.refunded - before.refunded, order.toRepay));
}

/** Returns all prepaid money of an order that will not be delivered. `order.status` must be its final status. */
export async function returnPayment(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  reason: string,
): Promise<OrderRow> {
  const needsCreditNote = order.receiptNumber !== null || (order.paid > 0 && order.total > 0);
  if (!needsCreditNote) {
    const unbilled = updatePaymentSummary({ ...order, refunded: 0, pendingRefunds: [] });
    return order.paymentKind === 'card'
      ? cancelCardCharge(tx, actor, unbilled)
      : settleWallet(tx, actor, unbilled);
  }

  const closed = await closeBill(tx, actor, order);
  const refunded = await recordRefund(tx, actor, closed, { amount: closed.total - closed.refunded, reason });
  return payRefund(tx, actor, order, refunded);
}
