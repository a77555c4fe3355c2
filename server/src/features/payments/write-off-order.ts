import { creditAmount } from '@grocer/core/billing/credit-lines';
import type { Input } from '@grocer/core/endpoint';
import { moneyFormatter } from '@grocer/core/money';
import type { Order } from '@grocer/core/orders/order';
import type { paymentsApi } from '@grocer/core/payments/api';
import { getWriteOffAmount } from '@grocer/core/payments/payment-state';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { listUncreditedLines } from '../billing/bill-lines';
import { issueCreditNote } from '../billing/issue-receipt';
import { lockOrderForPayment } from '../orders/lock-order-for-payment';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { checkRefundLimit } from './refund-limit';

/** Issues a credit note for the order's `due`. No money moves, so the ledger gets no entry. */
export function writeOffOrder(
  ctx: MemberContext,
  { orderId, reason }: Input<typeof paymentsApi.writeOff>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrderForPayment(tx, ctx, orderId);
    const amount = getWriteOffAmount(order);
    if (amount === 0) {
      throw new Refusal('wrong_state', 'Only money still owed on a delivered order can be written off.');
    }
    checkRefundLimit(ctx, order, amount, 'write off');

    const lines = creditAmount(await listUncreditedLines(tx, order), amount);
    const writtenOffOrder = { ...order, writtenOff: order.writtenOff + amount };
    const set = await issueCreditNote(tx, ctx, writtenOffOrder, { lines, reason, isWriteOff: true });
    const note = `${moneyFormatter(ctx.store.currency, 'en')(amount)} written off: ${reason}`;
    return presentOrder(tx, ctx, await changeOrder(tx, ctx, order, { kind: 'payment', note, set }));
  });
}
