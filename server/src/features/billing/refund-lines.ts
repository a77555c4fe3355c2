import { type BillLine, sumLineTotals } from '@grocer/core/billing/bill-line';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { listUncreditedLines } from './bill-lines';
import { cancelCardCharge, captureCardHold, refundToCard } from './card-payment';
import { issueCreditNote, issueReceipt } from './issue-receipt';
import { updatePaymentSummary } from './ledger';
import { settleWallet } from './wallet-payment';

/**
 * Issues a credit note for `lines`, and returns the money to the card or wallet. Other methods are left with
 * `toRepay`. A credit note refers to a receipt, so the first refund of an order also makes its bill final.
 */
export async function refundLines(
  tx: Tx,
  actor: Actor,
  lockedOrder: OrderRow,
  credit: { lines: BillLine[]; reason: string },
): Promise<OrderRow> {
  const amount = sumLineTotals(credit.lines);
  if (amount === 0) return updatePaymentSummary(lockedOrder);

  let order = await captureCardHold(tx, actor, lockedOrder);
  order = await issueReceipt(tx, actor, order);
  order = await issueCreditNote(tx, actor, order, credit);
  // `toRepay` can include an earlier card refund that failed, which must not be sent again.
  if (order.paymentKind === 'card') return refundToCard(tx, actor, order, Math.min(amount, order.toRepay));
  return settleWallet(tx, actor, order);
}

/** Returns all prepaid money of an order that will not be delivered. `order.status` must be its final status. */
export async function returnPayment(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  reason: string,
): Promise<OrderRow> {
  if (order.paid > 0 || order.receiptNumber !== null) {
    const refunded = await refundLines(tx, actor, order, {
      lines: await listUncreditedLines(tx, order),
      reason,
    });
    // A bill that picking reduced to 0 has no lines to credit, but its wallet payment is still unsettled.
    return settleWallet(tx, actor, refunded);
  }
  return order.paymentKind === 'card' ? cancelCardCharge(tx, actor, order) : updatePaymentSummary(order);
}
