import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { lockOrder } from './find-order';

/** Only an owner may change the money of an order that they placed. */
export function isOwnOrderRestricted({ role, userId }: MemberContext, order: OrderRow): boolean {
  return order.customerId === userId && role !== 'owner';
}

/** Locks an order for a change to its money. */
export async function lockOrderForPayment(tx: Tx, ctx: MemberContext, orderId: string): Promise<OrderRow> {
  const order = await lockOrder(tx, ctx, orderId);
  if (isOwnOrderRestricted(ctx, order)) {
    throw new Refusal('forbidden', 'This is your own order. Ask a colleague to do this.');
  }
  return order;
}
