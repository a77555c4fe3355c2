import type { Input } from '@grocer/core/endpoint';
import type { ordersApi } from '@grocer/core/orders/api';
import type { Order } from '@grocer/core/orders/order';
import { getStatusLabel, isCancellable } from '@grocer/core/orders/status';
import { getSuppliedDemand } from '@grocer/core/orders/supply';
import { Refusal } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import type { Actor, Member, MemberContext } from '../../context';
import { listOrderItems } from '../../db/order-items';
import type { OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { returnPayment } from '../billing/refunds';
import { releaseSlot } from '../delivery/book-slot';
import { releaseCode } from '../offers/code-uses';
import { lockOrder } from './find-order';
import { moveOrderStock } from './move-order-stock';
import { presentOrder } from './present-order';
import { changeOrder } from './record-change';
import { isStaffOrCustomer } from './visibility';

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
  const deltas = getSuppliedDemand(await listOrderItems(tx, order));
  await moveOrderStock(tx, actor, order, { deltas, reason: 'cancel' });
  await releaseSlot(tx, order);
  await releaseCode(tx, order);
  return changeOrder(tx, actor, order, {
    kind: 'status',
    note: reason,
    set: { ...cancelled, cancelReason: reason },
  });
}

function checkMayCancel(member: Member, order: OrderRow): void {
  if (!isStaffOrCustomer(member, order)) {
    throw new Refusal('forbidden', 'Ask the shop to cancel this order.');
  }
  if (!isCancellable(order.status)) {
    throw new Refusal('wrong_state', `This order is already ${getStatusLabel(order).toLowerCase()}.`);
  }
  if (!isStaff(member.role) && order.status !== 'new') {
    throw new Refusal('wrong_state', 'The shop has started on this order. Ask them to cancel it.');
  }
}
