import type { Money } from '../money';
import { addQuantities, type Quantity } from '../quantity';
import { type BillLine, sumLineTotals } from './bill-line';
import { creditAmount, creditQuantity, getRefundableLines } from './credit-lines';

/** A refund in terms that stay valid while picking and refusals change the bill. */
export type Refund = { reason: string } & ({ amount: Money } | { lines: RefundedLine[] });

export interface RefundedLine {
  itemId: BillLine['itemId'];
  /** The quantity that is not refunded. Units that turn out to be missing count as the refunded ones. */
  payableQty: Quantity;
}

/** The content of a credit note. */
export interface Credit {
  lines: BillLine[];
  reason: string;
  isWriteOff?: boolean;
}

/** Prices each refund against what the previous ones left of `billLines`. */
export function priceRefunds(billLines: readonly BillLine[], refunds: readonly Refund[]): Credit[] {
  let refundableLines = billLines;
  return refunds.map((refund) => {
    const lines = priceRefund(refundableLines, refund);
    refundableLines = getRefundableLines(refundableLines, lines);
    return { lines, reason: refund.reason };
  });
}

/** Returns the lines that `refund` credits, which never exceed `refundableLines`. */
export function priceRefund(refundableLines: readonly BillLine[], refund: Refund): BillLine[] {
  if ('amount' in refund)
    return creditAmount(refundableLines, Math.min(refund.amount, sumLineTotals(refundableLines)));

  return refund.lines.flatMap(({ itemId, payableQty }) => {
    const line = refundableLines.find((candidate) => candidate.itemId === itemId);
    return line && line.qty > payableQty ? [creditQuantity(line, addQuantities(line.qty, -payableQty))] : [];
  });
}
