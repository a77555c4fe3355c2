import { OPEN_STATUSES } from '@grocer/core/orders/status';
import { and, eq, inArray, ne, notInArray, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Database } from '../../db/connect';
import { one } from '../../db/rows';
import {
  customerDeliveries,
  fulfilmentRollups,
  placementRollups,
  productRollups,
  rollupQueue,
  rollupStates,
  salesRollups,
} from '../../db/tables/analytics';
import { orders } from '../../db/tables/orders';
import { stores } from '../../db/tables/stores';
import { transact, type Tx } from '../../db/transact';
import { applyRollupChanges, type RollupChange } from './apply-rollup-changes';

const BATCH_SIZE = 1000;
const ROLLUP_TABLES = [placementRollups, salesRollups, fulfilmentRollups, productRollups, customerDeliveries];

/** The sweep that keeps the queue short, so that a report has little left to apply. */
export async function refreshAllRollups({ db }: { db: Database }): Promise<void> {
  const rows = await db.selectDistinct({ storeId: rollupQueue.storeId }).from(rollupQueue);
  for (const { storeId } of rows) await refreshRollups(db, storeId);
}

/** Applies every change that was committed before the call, each exactly once. */
export async function refreshRollups(db: Database, storeId: string): Promise<void> {
  let changeCount: number;
  do {
    changeCount = await transact({ db }, async (tx) => {
      const timeZone = await lockRollups(tx, storeId);
      const changes = await dequeueChanges(tx, storeId);
      if (changes.length > 0) await applyRollupChanges(tx, { storeId, timeZone }, changes);
      return changes.length;
    });
  } while (changeCount === BATCH_SIZE);
}

/** Returns the store's time zone. Resets the rollups if they were never built, or were built for another. */
async function lockRollups(tx: Tx, storeId: string): Promise<string> {
  const { timeZone } = one(
    await tx.select({ timeZone: stores.timeZone }).from(stores).where(eq(stores.id, storeId)),
  );
  // `on conflict do update` locks the row even when `setWhere` is false.
  const writtenRows = await tx
    .insert(rollupStates)
    .values({ storeId, timeZone })
    .onConflictDoUpdate({
      target: rollupStates.storeId,
      set: { timeZone },
      setWhere: ne(rollupStates.timeZone, timeZone),
    })
    .returning();
  if (writtenRows.length > 0) await resetRollups(tx, storeId);
  return timeZone;
}

async function resetRollups(tx: Tx, storeId: string): Promise<void> {
  for (const table of ROLLUP_TABLES) await tx.delete(table).where(eq(table.storeId, storeId));
  // One statement has one snapshot, so a concurrent change is either in `orders` here or stays in the queue.
  await tx.execute(sql`
    with discarded as (delete from ${rollupQueue} where store_id = ${storeId})
    insert into ${rollupQueue} (store_id, order_id, is_closing, revenue_delta, refunded_delta)
    select store_id, id, true, total - refunded, refunded - written_off
    from ${orders}
    where store_id = ${storeId} and ${notInArray(orders.status, OPEN_STATUSES)}
    order by number`);
}

/** Uses no join, because the queue is usually empty when analyzed and a join's plan is then quadratic. */
async function dequeueChanges(tx: Tx, storeId: string): Promise<RollupChange[]> {
  const isInStore = eq(rollupQueue.storeId, storeId);
  const changes = await tx
    .select()
    .from(rollupQueue)
    .where(isInStore)
    .orderBy(rollupQueue.id)
    .limit(BATCH_SIZE);
  if (changes.length === 0) return [];
  const changeIds = changes.map((change) => change.id);
  await tx.delete(rollupQueue).where(and(isInStore, inArray(rollupQueue.id, changeIds)));

  const changesByOrderId = groupBy(changes, ({ orderId }) => orderId);
  const { id, status, branchId, fulfilment, customerId, riderId, createdAt, slotEndsAt, deliveredAt } =
    orders;
  const changedOrders = await tx
    .select({
      orderId: id,
      status,
      branchId,
      fulfilment,
      customerId,
      riderId,
      createdAt,
      slotEndsAt,
      deliveredAt,
    })
    .from(orders)
    .where(and(eq(orders.storeId, storeId), inArray(id, Object.keys(changesByOrderId))));
  return changedOrders.flatMap(
    (order) => changesByOrderId[order.orderId]?.map((change) => ({ ...change, ...order })) ?? [],
  );
}
