import { type dispatchApi, MAX_PLANNED_ORDERS, type SlotKey } from '@grocer/core/dispatch/api';
import type { Draft, DraftOrder, DraftRun } from '@grocer/core/dispatch/draft';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { difference } from 'es-toolkit';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';
import type { BranchRow } from '../../db/tables/stores';
import { branchToShow } from '../stores/branches';
import { getTravelTimes } from '../tracking/get-travel-times';
import { getAvailableTime } from './get-available-time';
import { listRiders } from './list-riders';
import { listSlotOrders } from './list-slot-orders';
import { optimizeDraft } from './optimize-draft';

const DRAFTS: RateLimit = { name: 'dispatch-drafts', tries: 30, perMinutes: 1 };

export async function draftRuns(
  ctx: MemberContext,
  { arrangement, ...slot }: Input<typeof dispatchApi.draftRuns>,
): Promise<Draft> {
  await spendTry(ctx, DRAFTS, ctx.store.id);
  const orders = (await listSlotOrders(ctx, slot)).items
    .filter(({ status }) => status !== 'out')
    .map((order, index) => ({ ...order, matrixIndex: index + 1 }));
  const [firstOrder] = orders;
  if (!firstOrder) throw new Refusal('wrong_state', 'This slot has no orders left to plan.');
  if (orders.length > MAX_PLANNED_ORDERS) {
    throw new Refusal('limit_reached', `At most ${MAX_PLANNED_ORDERS} orders can be planned at once.`);
  }

  const branch = await branchToShow(ctx.db, ctx.store.id, firstOrder.branchId);
  const [runs, travelTimes] = await Promise.all([
    listCurrentRuns(ctx, branch, slot, orders),
    getTravelTimes(ctx, [branch, ...orders]),
  ]);
  if (runs.length === 0) throw new Refusal('wrong_state', `Put a rider on shift at ${branch.name} first.`);

  const draft = {
    travelTimes,
    runs,
    unplanned: difference(
      orders,
      runs.flatMap((run) => run.orders),
    ),
  };
  return arrangement === 'optimized' ? optimizeDraft(ctx.routeSolver, draft, orders) : draft;
}

/** One run for each rider on shift at `branch`, with those of `orders` that are assigned to them now. */
async function listCurrentRuns(
  ctx: MemberContext,
  branch: BranchRow,
  slot: SlotKey,
  orders: DraftOrder[],
): Promise<DraftRun[]> {
  const ridersOnShift = (await listRiders(ctx)).items.flatMap((rider) =>
    rider.shift?.branchId === branch.id ? [{ ...rider, loadLimit: rider.shift.loadLimit }] : [],
  );
  return Promise.all(
    ridersOnShift.map(async (rider) => ({
      ...rider,
      availableAt: (await getAvailableTime(ctx, rider, branch, slot)).toISOString(),
      orders: rider.stops.flatMap((stop) => orders.filter(({ id }) => id === stop.order.id)),
    })),
  );
}
