import { type BillLine, sumLineTotals } from '@grocer/core/billing/bill-line';
import { priceRefund, type Refund, type RefundedLine } from '@grocer/core/billing/refund';
import type { Input } from '@grocer/core/endpoint';
import { type Money, moneyFormatter } from '@grocer/core/money';
import type { Order } from '@grocer/core/orders/order';
import { isOpen } from '@grocer/core/orders/status';
import { type Page, wholeList } from '@grocer/core/page';
import type { paymentsApi } from '@grocer/core/payments/api';
import { isRefundedAutomatically } from '@grocer/core/payments/method-rules';
import { getRefundableAmount } from '@grocer/core/payments/payment-state';
import { addQuantities, formatQuantity, refuseFraction } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import { transact } from '../../db/transact';
import { recordAuditEvent } from '../audit/record-audit-event';
import { listUnrefundedLines } from '../billing/bill-lines';
import { recordCounterEntry } from '../billing/collect-cash';
import { payRefund, recordRefund } from '../billing/refunds';
import { findOrder } from '../orders/find-order';
import { lockOrderForPayment } from '../orders/lock-order-for-payment';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { checkRefundLimit } from './refund-limit';

export function refundOrder(ctx: MemberContext, input: Input<typeof paymentsApi.refund>): Promise<Order> {
  const { orderId, lines = [], reason, isRepaidInCash } = input;

  return transact(ctx, async (tx) => {
    const order = await lockOrderForPayment(tx, ctx, orderId);
    if (isRepaidInCash && isRefundedAutomatically(order.paymentKind)) {
      throw new Refusal(
        'invalid_input',
        `This refund goes back to the customer's ${order.paymentKind}.`,
        'isRepaidInCash',
      );
    }
    const refundableLines = await listUnrefundedLines(tx, order);
    const refund: Refund = input.amount
      ? { amount: input.amount, reason }
      : { lines: lines.map((selection) => toRefundedLine(refundableLines, selection)), reason };
    const amount = input.amount ?? sumLineTotals(priceRefund(refundableLines, refund));
    checkRefundAmount(ctx, order, amount);

    let set = await recordRefund(tx, ctx, order, refund);
    set = isRepaidInCash
      ? await recordCounterEntry(tx, ctx, set, { kind: 'refunded', amount: set.toRepay - order.toRepay })
      : await payRefund(tx, ctx, order, set);
    if (isOpen(order.status))
      await recordAuditEvent(tx, ctx, {
        type: 'open_order_refunded',
        orderId,
        orderNumber: order.number,
        amount,
        reason,
      });
    const note = `${moneyFormatter(ctx.store.currency, 'en')(amount)} refunded: ${reason}`;
    return presentOrder(tx, ctx, await changeOrder(tx, ctx, order, { kind: 'payment', note, set }));
  });
}

export async function listRefundableLines(
  ctx: MemberContext,
  { orderId }: Input<typeof paymentsApi.listRefundableLines>,
): Promise<Page<BillLine>> {
  return wholeList(await listUnrefundedLines(ctx.db, await findOrder(ctx, orderId)));
}

function checkRefundAmount(ctx: MemberContext, order: OrderRow, amount: Money): void {
  const maxAmount = getRefundableAmount(order);
  if (amount > maxAmount) {
    const remainder =
      maxAmount === 0 ? 'nothing' : `only ${moneyFormatter(ctx.store.currency, 'en')(maxAmount)}`;
    throw new Refusal('refund_too_large', `There is ${remainder} to refund.`, 'amount');
  }
  if (amount === 0) throw new Refusal('invalid_input', 'That is too little to refund.', 'lines');
  checkRefundLimit(ctx, order, amount, 'refund');
}

function toRefundedLine(
  refundableLines: BillLine[],
  { itemId, qty }: Pick<BillLine, 'itemId' | 'qty'>,
): RefundedLine {
  const line = refundableLines.find((candidate) => candidate.itemId === itemId);
  if (!line) throw new Refusal('not_found', "That item isn't on the bill, or is already refunded.", 'lines');
  refuseFraction(qty, line, 'lines');
  if (qty > line.qty) {
    const message = `Only ${formatQuantity(line.qty, line)} of ${line.name} can be refunded.`;
    throw new Refusal('refund_too_large', message, 'lines');
  }
  return { itemId, payableQty: addQuantities(line.qty, -qty) };
}
