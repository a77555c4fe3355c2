import { type BillLine, sumLineTotals } from '@grocer/core/billing/bill-line';
import { creditAmount, creditQuantity } from '@grocer/core/billing/credit-lines';
import type { Input } from '@grocer/core/endpoint';
import { moneyFormatter } from '@grocer/core/money';
import type { Order } from '@grocer/core/orders/order';
import { type Page, wholeList } from '@grocer/core/page';
import type { paymentsApi } from '@grocer/core/payments/api';
import { getRefundableAmount } from '@grocer/core/payments/payment-state';
import { formatQuantity, refuseFraction } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { listUncreditedLines } from '../billing/bill-lines';
import { refundLines } from '../billing/refund-lines';
import { findOrder } from '../orders/find-order';
import { lockOrderForPayment } from '../orders/lock-order-for-payment';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { checkRefundLimit } from './refund-limit';

export function refundOrder(ctx: MemberContext, input: Input<typeof paymentsApi.refund>): Promise<Order> {
  const { orderId, reason } = input;
  const formatMoney = moneyFormatter(ctx.store.currency, 'en');

  return transact(ctx, async (tx) => {
    const order = await lockOrderForPayment(tx, ctx, orderId);
    const refundableLines = await listUncreditedLines(tx, order);
    const selectedLines = input.lines?.map((selection) => creditSelection(refundableLines, selection));
    const amount = input.amount ?? sumLineTotals(selectedLines ?? []);

    const maxAmount = getRefundableAmount(order);
    if (amount > maxAmount) {
      const remainder = maxAmount === 0 ? 'nothing' : `only ${formatMoney(maxAmount)}`;
      throw new Refusal('refund_too_large', `There is ${remainder} to refund.`, 'amount');
    }
    if (amount === 0) throw new Refusal('invalid_input', 'That is too little to refund.', 'lines');
    checkRefundLimit(ctx, order, amount);

    const lines = selectedLines ?? creditAmount(refundableLines, amount);
    const set = await refundLines(tx, ctx, order, { lines, reason });
    const note = `${formatMoney(amount)} refunded: ${reason}`;
    return presentOrder(tx, ctx, await changeOrder(tx, ctx, order, { kind: 'payment', note, set }));
  });
}

export async function listRefundableLines(
  ctx: MemberContext,
  { orderId }: Input<typeof paymentsApi.listRefundableLines>,
): Promise<Page<BillLine>> {
  return wholeList(await listUncreditedLines(ctx.db, await findOrder(ctx, orderId)));
}

function creditSelection(
  refundableLines: BillLine[],
  { itemId, qty }: Pick<BillLine, 'itemId' | 'qty'>,
): BillLine {
  const line = refundableLines.find((candidate) => candidate.itemId === itemId);
  if (!line) throw new Refusal('not_found', "That item isn't on the bill, or is already refunded.", 'lines');
  refuseFraction(qty, line, 'lines');
  if (qty > line.qty) {
    const message = `Only ${formatQuantity(line.qty, line)} of ${line.name} can be refunded.`;
    throw new Refusal('refund_too_large', message, 'lines');
  }
  return creditQuantity(line, qty);
}
