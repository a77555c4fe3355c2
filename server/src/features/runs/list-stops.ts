import { MAX_LISTED_STOPS } from '@grocer/core/riders/api';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { orders } from '../../db/tables/orders';
import { stops } from '../../db/tables/runs';
import { type DeliveryOrderRow, toDeliveryOrder } from './delivery-order';
import type { RunKey } from './find-run';

export interface StopRow {
  order: DeliveryOrderRow;
  isUnseen: boolean;
}

const MAX_STORE_STOPS = 2000;

/** The join condition between `stops` and `orders`. */
export const stopMatchesOrder = and(eq(stops.storeId, orders.storeId), eq(stops.orderId, orders.id));

export function listStops(db: Db, { storeId, riderId }: RunKey): Promise<StopRow[]> {
  return selectStops(db, and(eq(stops.storeId, storeId), eq(stops.riderId, riderId)), MAX_LISTED_STOPS);
}

export function listStoreStops(db: Db, storeId: string): Promise<StopRow[]> {
  return selectStops(db, eq(stops.storeId, storeId), MAX_STORE_STOPS);
}

/** The orders that the rider is carrying, which are the stops of their run while it is active. */
export function getCarriedOrders(riderStops: StopRow[]): DeliveryOrderRow[] {
  return riderStops.map(({ order }) => order).filter(({ status }) => status === 'out');
}

/** Sorts in visiting order: orders that are out first, then by slot and planned sequence. */
async function selectStops(db: Db, condition: SQL | undefined, limit: number): Promise<StopRow[]> {
  const rows = await db
    .select({ order: orders, isUnseen: isNull(stops.seenAt).mapWith(Boolean) })
    .from(stops)
    .innerJoin(orders, stopMatchesOrder)
    .where(condition)
    .orderBy(
      desc(eq(orders.status, 'out')),
      orders.slotStartsAt,
      orders.slotId,
      stops.sequence,
      orders.number,
    )
    .limit(limit);
  return rows.map((row) => ({ ...row, order: toDeliveryOrder(row.order) }));
}
