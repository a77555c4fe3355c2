import { isOpen } from '@grocer/core/orders/status';
import { and, eq } from 'drizzle-orm';
import type { OrderRow } from '../../db/tables/orders';
import { runs, stops } from '../../db/tables/runs';
import type { Tx } from '../../db/transact';
import { toDeliveryOrder } from './delivery-order';
import { endRuns } from './end-runs';
import { lockRun, matchRun, type RunKey } from './find-run';
import { getCarriedOrders, listStops } from './list-stops';
import { publishRunChange } from './publish-run-change';

/** Keeps `stops` consistent with a locked order that changed from `before` to `order`. */
export async function syncStop(tx: Tx, before: OrderRow, order: OrderRow): Promise<void> {
  const previousRiderId = getStopRiderId(before);
  const riderId = getStopRiderId(order);
  if (riderId === previousRiderId) return;

  const { storeId, id: orderId } = order;
  if (previousRiderId) {
    await tx.delete(stops).where(and(eq(stops.storeId, storeId), eq(stops.orderId, orderId)));
    if (before.status === 'out') await removeFromRun(tx, { storeId, riderId: previousRiderId }, order);
  }
  if (riderId) await tx.insert(stops).values({ storeId, orderId, riderId });
}

function getStopRiderId({ status, riderId }: OrderRow): string | null {
  return isOpen(status) ? riderId : null;
}

/** Ends the run if `order`, whose stop is already deleted, was the last on it. */
async function removeFromRun(tx: Tx, key: RunKey, order: OrderRow): Promise<void> {
  // The lock serialises concurrent deliveries, so the second of the last two sees that none remain.
  const run = await lockRun(tx, key);
  if (!run) return;
  if (getCarriedOrders(await listStops(tx, key)).length === 0) return endRuns(tx, key);

  // The rider may still be at this door, so it stays private until the run ends.
  const { customerId, lat, lng, deliveredAt } = toDeliveryOrder(order);
  const door = { customerId, lat, lng, deliveredAt: deliveredAt?.toISOString() ?? null };
  await tx
    .update(runs)
    .set({ pastDoors: [...run.pastDoors, door] })
    .where(matchRun(key));
  await publishRunChange(tx, key);
}
