import type { Input } from '@grocer/core/endpoint';
import type { ordersApi } from '@grocer/core/orders/api';
import type { Order } from '@grocer/core/orders/order';
import { getStatusLabel, isCancellable } from '@grocer/core/orders/status';
import { getSuppliedDemand } from '@grocer/core/orders/supply';
import { Refusal } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import type { Actor, Member, MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { returnPayment } from '../billing/refund-lines';
import { releaseSlot } from '../delivery/book-slot';
import { releaseCode } from '../offers/code-uses';
import { moveOrderStock } from './change-items';
import { lockOrder } from './find-order';
import { listItems, presentOrder } from './present-order';
import { changeOrder } from './record-change';

export function cancelOrder(
  ctx: MemberContext,
  { orderId, reason }: Input<typeof ordersApi.cancel>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrder(tx, ctx, orderId);
    checkMayCancel(ctx, order);
    return presentOrder(tx, ctx, await cancelLockedOrder(tx, ctx, order, reason));
  });
}

export async function cancelLockedOrder(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  reason: string,
): Promise<OrderRow> {
  const cancelled = await returnPayment(tx, actor, { ...order, status: 'cancelled' }, reason);
  const deltas = getSuppliedDemand(await listItems(tx, order.storeId, [order.id]));
  await moveOrderStock(tx, actor, order, { deltas, reason: 'cancel' });
  await releaseSlot(tx, order);
  await releaseCode(tx, order);
  return changeOrder(tx, actor, order, {
    kind: 'status',
    note: reason,
    set: { ...cancelled, cancelReason: reason },
  });
}

function checkMayCancel({ role, userId }: Member, order: OrderRow): void {
  if (!isStaff(role) && order.customerId !== userId) {
    throw new Refusal('forbidden', 'Ask the shop to cancel this order.');
  }
  if (!isCancellable(order.status)) {
    throw new Refusal('wrong_state', `This order is already ${getStatusLabel(order).toLowerCase()}.`);
  }
  if (!isStaff(role) && order.status !== 'new') {
    throw new Refusal('wrong_state', 'The shop has started on this order. Ask them to cancel it.');
  }
}
