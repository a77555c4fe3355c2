import type { Input } from '@grocer/core/endpoint';
import { moneyFormatter } from '@grocer/core/money';
import type { Order } from '@grocer/core/orders/order';
import type { paymentsApi } from '@grocer/core/payments/api';
import { getManualSettlement } from '@grocer/core/payments/manual-settlement';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { recordCounterEntry } from '../billing/collect-cash';
import { type EntryMethod, recordEntry } from '../billing/ledger';
import { lockOrderForPayment } from '../orders/lock-order-for-payment';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';

type ManualEntry = Input<typeof paymentsApi.recordPayment>;

/** For money that moved neither in cash nor by the order's own method. */
const OTHER_METHOD: EntryMethod = { paymentKind: 'custom', paymentLabel: 'Other' };

const DIRECTIONS = {
  payment: { kind: 'collected', limit: 'due', limitLabel: 'to record as paid', note: 'received' },
  repayment: { kind: 'refunded', limit: 'toRepay', limitLabel: 'to repay', note: 'repaid' },
} as const;

export function recordPayment(ctx: MemberContext, input: ManualEntry): Promise<Order> {
  return recordManualEntry(ctx, 'payment', input);
}

export function recordRepayment(ctx: MemberContext, input: ManualEntry): Promise<Order> {
  return recordManualEntry(ctx, 'repayment', input);
}

function recordManualEntry(
  ctx: MemberContext,
  direction: keyof typeof DIRECTIONS,
  { orderId, amount, isCash }: ManualEntry,
): Promise<Order> {
  const { kind, limit, limitLabel, note } = DIRECTIONS[direction];
  const formatMoney = moneyFormatter(ctx.store.currency, 'en');

  return transact(ctx, async (tx) => {
    const order = await lockOrderForPayment(tx, ctx, orderId);
    const maxAmount = getManualSettlement(order)[limit];
    if (amount > maxAmount) {
      const remainder = maxAmount === 0 ? 'nothing' : `only ${formatMoney(maxAmount)}`;
      throw new Refusal('wrong_state', `There is ${remainder} ${limitLabel}.`, 'amount');
    }

    const method = order.paymentKind === 'custom' ? order : OTHER_METHOD;
    const isAtCounter = isCash ?? order.paymentKind === 'cod';
    const set = isAtCounter
      ? await recordCounterEntry(tx, ctx, order, { kind, amount })
      : await recordEntry(tx, ctx, order, { kind, amount, method });
    const saved = await changeOrder(tx, ctx, order, {
      kind: 'payment',
      note: `${formatMoney(amount)} ${note}`,
      set,
    });
    return presentOrder(tx, ctx, saved);
  });
}
