import { allocateProportionally, scaleHalfUp, sum } from '../decimal';
import type { Money } from '../money';
import { addQuantities, type Quantity, toThousandths } from '../quantity';
import { type BillLine, sumLineTotals } from './bill-line';

// Each credit is a share of what remains of a line, so the credits of a line add up to it exactly.

/** Returns what remains of `billedLines` after `creditedLines`. Fully credited lines are omitted. */
export function getRefundableLines(
  billedLines: readonly BillLine[],
  creditedLines: readonly BillLine[],
): BillLine[] {
  return billedLines
    .map((line) => {
      const credits = creditedLines.filter((credit) => credit.itemId === line.itemId);
      return {
        ...line,
        qty: addQuantities(line.qty, ...credits.map((credit) => -credit.qty)),
        tax: line.tax - sum(credits.map((credit) => credit.tax)),
        total: line.total - sumLineTotals(credits),
      };
    })
    .filter((line) => line.total > 0);
}

/** `qty` must not exceed `refundableLine.qty`. */
export function creditQuantity(refundableLine: BillLine, qty: Quantity): BillLine {
  const total = scaleHalfUp(refundableLine.total, toThousandths(qty), toThousandths(refundableLine.qty));
  return createCreditLine(refundableLine, qty, total);
}

/** Spreads `amount` over the lines in proportion to their totals, which it must not exceed. */
export function creditAmount(refundableLines: readonly BillLine[], amount: Money): BillLine[] {
  return allocateProportionally(amount, refundableLines, (line) => line.total)
    .map(([line, share]) => createCreditLine(line, share === line.total ? line.qty : 0, share))
    .filter((line) => line.total > 0);
}

function createCreditLine(refundableLine: BillLine, qty: Quantity, total: Money): BillLine {
  return { ...refundableLine, qty, total, tax: scaleHalfUp(refundableLine.tax, total, refundableLine.total) };
}
