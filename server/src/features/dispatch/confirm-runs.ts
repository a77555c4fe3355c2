import { type dispatchApi, MAX_PLANNED_ORDERS } from '@grocer/core/dispatch/api';
import type { Input } from '@grocer/core/endpoint';
import { isOpen, STATUS_LABELS } from '@grocer/core/orders/status';
import { notFound, Refusal } from '@grocer/core/refusal';
import type { TeamMember } from '@grocer/core/team/api';
import { STAFF } from '@grocer/core/team/roles';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { type OrderRow, orders } from '../../db/tables/orders';
import { stops } from '../../db/tables/runs';
import { transact, type Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { lockOrders } from '../orders/find-order';
import { setRider } from '../orders/set-rider';
import { lockTeamMember } from '../stores/lock-team-member';

export function confirmRuns(
  ctx: MemberContext,
  { runs, unplannedOrderIds }: Input<typeof dispatchApi.confirmRuns>,
): Promise<Record<string, never>> {
  const { store } = ctx;
  const orderIds = [...runs.flatMap((run) => run.orderIds), ...unplannedOrderIds];
  if (new Set(orderIds).size < orderIds.length || orderIds.length > MAX_PLANNED_ORDERS) {
    throw new Refusal('invalid_input', `A plan holds up to ${MAX_PLANNED_ORDERS} orders, each once.`, 'runs');
  }

  return transact(ctx, async (tx) => {
    const ridersByOrderId = new Map<string, TeamMember>();
    for (const run of runs) {
      const rider = await lockTeamMember(tx, store.id, run.riderId);
      for (const orderId of run.orderIds) ridersByOrderId.set(orderId, rider);
    }
    for (const order of await lockWaitingOrders(tx, store.id, orderIds)) {
      await setRider(tx, ctx, order, ridersByOrderId.get(order.id));
    }
    await tx
      .update(stops)
      .set({ sequence: sql`array_position(${sql.param(orderIds)}::uuid[], ${stops.orderId})` })
      .where(and(eq(stops.storeId, store.id), inArray(stops.orderId, orderIds)));

    const userIds = runs.map((run) => run.riderId);
    publish(tx, { storeId: store.id, roles: STAFF, userIds }, { type: 'changed', topic: 'runs' });
    return {};
  });
}

async function lockWaitingOrders(tx: Tx, storeId: string, orderIds: string[]): Promise<OrderRow[]> {
  const rows = await lockOrders(
    tx,
    storeId,
    and(eq(orders.fulfilment, 'delivery'), inArray(orders.id, orderIds)),
  );
  if (rows.length < orderIds.length) throw notFound('order');

  const staleOrder = rows.find(({ status }) => status === 'out' || !isOpen(status));
  if (staleOrder) {
    const statusLabel = STATUS_LABELS[staleOrder.status].toLowerCase();
    throw new Refusal(
      'wrong_state',
      `Order #${staleOrder.number} is now ${statusLabel}. Plan the runs again.`,
    );
  }
  return rows;
}
