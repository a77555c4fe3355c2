import type { Input } from '@grocer/core/endpoint';
import { notFound, Refusal } from '@grocer/core/refusal';
import type { Deliveries, ridersApi } from '@grocer/core/riders/api';
import { isReadyToDepart } from '@grocer/core/riders/departure';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import { runs } from '../../db/tables/runs';
import { transact } from '../../db/transact';
import { lockForSettlement } from '../billing/lock-for-settlement';
import { advanceLockedOrder } from '../orders/advance-order';
import { publishRunChange } from '../runs/publish-run-change';
import { getDeliveries } from './get-deliveries';
import { lockAssignedOrders } from './lock-assigned-orders';
import { markStopsSeen } from './mark-seen';

/** During an active run, this adds the ready orders to it and transfers it to the caller's session. */
export async function startRun(
  ctx: MemberContext,
  { orderIds }: Input<typeof ridersApi.startRun>,
): Promise<Deliveries> {
  const key = { storeId: ctx.store.id, riderId: ctx.userId };
  await transact(ctx, async (tx) => {
    const assignedOrders = await lockAssignedOrders(tx, ctx);
    const departingOrders = orderIds
      ? selectOrders(assignedOrders, orderIds).filter(({ status }) => status !== 'out')
      : assignedOrders.filter((order) => isReadyToDepart(order, ctx.store));
    const runOrders = [...assignedOrders.filter(({ status }) => status === 'out'), ...departingOrders];
    if (runOrders.length === 0) throw new Refusal('wrong_state', 'None of your orders is ready to go yet.');

    await lockForSettlement(tx, ctx.store.id, departingOrders);
    for (const order of departingOrders) await advanceLockedOrder(tx, ctx, order, { status: 'out' });
    await markStopsSeen(
      tx,
      ctx,
      runOrders.map(({ id }) => id),
    );
    await tx
      .insert(runs)
      .values({ ...key, sessionId: ctx.sessionId, startedAt: ctx.clock.now() })
      .onConflictDoUpdate({ target: [runs.storeId, runs.riderId], set: { sessionId: ctx.sessionId } });
    await publishRunChange(tx, key);
    return {};
  });
  return getDeliveries(ctx);
}

function selectOrders(assignedOrders: OrderRow[], orderIds: string[]): OrderRow[] {
  const selectedOrders = assignedOrders.filter(({ id }) => orderIds.includes(id));
  if (selectedOrders.length < new Set(orderIds).size) throw notFound('order');
  return selectedOrders;
}
