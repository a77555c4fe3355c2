import { and, eq, getTableColumns } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { type OrderRow, orders } from '../../db/tables/orders';
import { stops } from '../../db/tables/runs';
import type { Tx } from '../../db/transact';
import { stopMatchesOrder } from '../runs/list-stops';

/** Locks every order that the caller has still to deliver. */
export function lockAssignedOrders(tx: Tx, { store, userId }: MemberContext): Promise<OrderRow[]> {
  return (
    tx
      .select(getTableColumns(orders))
      .from(stops)
      .innerJoin(orders, stopMatchesOrder)
      // After a lock wait only the order row is read again, so `orders.riderId` detects a reassignment.
      .where(and(eq(stops.storeId, store.id), eq(stops.riderId, userId), eq(orders.riderId, userId)))
      .orderBy(orders.id)
      .for('no key update', { of: orders })
  );
}
