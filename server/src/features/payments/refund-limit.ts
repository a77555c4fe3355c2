import type { Input } from '@grocer/core/endpoint';
import { type Money, moneyFormatter } from '@grocer/core/money';
import type { paymentsApi } from '@grocer/core/payments/api';
import { getRefundAllowance, type RefundLimit } from '@grocer/core/payments/refund-limit';
import { Refusal } from '@grocer/core/refusal';
import { STAFF } from '@grocer/core/team/roles';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import { stores } from '../../db/tables/stores';
import { transact } from '../../db/transact';
import { publish } from '../../live/publish';
import { recordAuditEvent } from '../audit/record-audit-event';

export function getRefundLimit({ store }: MemberContext): Promise<RefundLimit> {
  return Promise.resolve({ staffRefundLimit: store.staffRefundLimit });
}

export function setRefundLimit(
  ctx: MemberContext,
  { staffRefundLimit }: Input<typeof paymentsApi.setRefundLimit>,
): Promise<RefundLimit> {
  const { store } = ctx;
  return transact(ctx, async (tx) => {
    await tx.update(stores).set({ staffRefundLimit }).where(eq(stores.id, store.id));
    if (staffRefundLimit !== store.staffRefundLimit) {
      await recordAuditEvent(tx, ctx, { type: 'refund_limit_changed', limit: staffRefundLimit });
    }
    publish(tx, { storeId: store.id, roles: STAFF }, { type: 'changed', topic: 'store' });
    return { staffRefundLimit };
  });
}

/** `order` must be locked, so that concurrent refunds are checked one after the other. */
export function checkRefundLimit(
  { role, store }: MemberContext,
  order: OrderRow,
  amount: Money,
  verb: 'refund' | 'write off',
): void {
  const allowance = getRefundAllowance(role, store, order);
  if (amount <= allowance) return;
  const message =
    allowance === 0
      ? `Only an owner can ${verb} this order.`
      : `You can ${verb} up to ${moneyFormatter(store.currency, 'en')(allowance)} on this order. Ask an owner for more.`;
  throw new Refusal('forbidden', message, 'amount');
}
