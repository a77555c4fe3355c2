import { isAmendable } from '@grocer/core/amendments/amendment-rules';
import { isOpen } from '@grocer/core/orders/status';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { listOrderItems } from '../../db/order-items';
import type { OrderItemRow, OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { lockOrder } from '../orders/find-order';
import { isStaffOrCustomer } from '../orders/visibility';

export interface AmendableOrder {
  order: OrderRow;
  items: OrderItemRow[];
}

export async function lockAmendableOrder(
  tx: Tx,
  ctx: MemberContext,
  orderId: string,
): Promise<AmendableOrder> {
  const order = await lockOrder(tx, ctx, orderId);
  if (!isStaffOrCustomer(ctx, order)) throw new Refusal('forbidden', 'Ask the shop to change this order.');
  if (!isOpen(order.status))
    throw new Refusal('wrong_state', "This order is finished, so it can't be changed.");

  const items = await listOrderItems(tx, order);
  if (!isAmendable({ ...order, items }, ctx.role))
    throw new Refusal('wrong_state', "The shop has started on this order, so it can't be changed.");
  return { order, items };
}
