import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { lockOrder } from '../orders/find-order';

/** Locks an order whose money the caller wants to change. Only an owner may do that for their own order. */
export async function lockOrderForPayment(tx: Tx, ctx: MemberContext, orderId: string): Promise<OrderRow> {
  const order = await lockOrder(tx, ctx, orderId);
  if (order.customerId === ctx.userId && ctx.role !== 'owner') {
    throw new Refusal('forbidden', 'This is your own order. Ask a colleague to do this.');
  }
  return order;
}
