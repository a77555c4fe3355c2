import type { Input } from '@grocer/core/endpoint';
import type { ordersApi } from '@grocer/core/orders/api';
import type { Order } from '@grocer/core/orders/order';
import { getNextStatus, getStatusLabel, type OrderStatus } from '@grocer/core/orders/status';
import { isClaimed } from '@grocer/core/picking/walk';
import { Refusal } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { settleStatusChange } from '../billing/settle-status-change';
import { checkHandover } from '../handover/check-handover';
import { countPinAttempt } from '../handover/delivery-pin';
import { enqueueShortageMail } from './enqueue-shortage-mail';
import { lockOrder } from './find-order';
import { isOwnOrderRestricted } from './lock-order-for-payment';
import { presentOrder } from './present-order';
import { changeOrder } from './record-change';

type Step = Omit<Input<typeof ordersApi.advance>, 'orderId'>;

export async function advanceOrder(
  ctx: MemberContext,
  { orderId, ...step }: Input<typeof ordersApi.advance>,
): Promise<Order> {
  if (step.pin !== undefined) await countPinAttempt(ctx, orderId);
  return transact(ctx, async (tx) => {
    const order = await lockOrder(tx, ctx, orderId);
    return presentOrder(tx, ctx, await advanceLockedOrder(tx, ctx, order, step));
  });
}

export async function advanceLockedOrder(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  { status, cashCollected, ...checks }: Step,
): Promise<OrderRow> {
  checkStep(ctx, order, status);
  if (order.status === 'new' && order.paymentKind === 'card' && order.due > 0) {
    throw new Refusal('wrong_state', "This card order hasn't been paid yet, so it can't be accepted.");
  }
  if (cashCollected) refuseOwnUncountedCash(ctx, order);
  await enqueueShortageMail(tx, ctx, order);
  const note = status === 'delivered' ? await checkHandover(tx, ctx, order, checks) : '';
  const settled = await settleStatusChange(tx, ctx, order, { status, cashCollected });
  const deliveredAt = status === 'delivered' ? ctx.clock.now() : null;
  return changeOrder(tx, ctx, order, {
    kind: 'status',
    note,
    set: { ...settled, deliveredAt, failedAttemptReason: null },
  });
}

function checkStep({ role, userId, store }: MemberContext, order: OrderRow, status: OrderStatus): void {
  const isOwnRide = order.riderId === userId && (status === 'out' || status === 'delivered');
  if (!isStaff(role) && !isOwnRide) {
    throw new Refusal('forbidden', 'A rider can only take out and deliver their own orders.');
  }
  if (!isStaff(role) && isClaimed(order))
    throw new Refusal('wrong_state', `Order #${order.number} is still being picked.`);
  if (status !== getNextStatus(order, store)) {
    const [from, to] = [getStatusLabel(order), getStatusLabel({ ...order, status })];
    throw new Refusal(
      'wrong_state',
      from === to ? `This order is already marked "${to}".` : `An order can't go from "${from}" to "${to}".`,
    );
  }
}

/** The order's rider is exempt, because the cash goes into their own cash-up. */
function refuseOwnUncountedCash(ctx: MemberContext, order: OrderRow): void {
  if (isOwnOrderRestricted(ctx, order) && order.riderId !== ctx.userId) {
    throw new Refusal('forbidden', 'This is your own order. Ask a colleague to take the cash.');
  }
}
