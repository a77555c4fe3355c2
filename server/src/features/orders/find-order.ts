import { and, eq, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { type OrderRow, orders } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { visibleOrders } from './visibility';

export async function findOrder(ctx: MemberContext, orderId: string): Promise<OrderRow> {
  return found(
    await ctx.db
      .select()
      .from(orders)
      .where(and(visibleOrders(ctx), eq(orders.id, orderId))),
    'order',
  );
}

/** Whatever changes an order, its lines or its money starts here. */
export async function lockOrder(tx: Tx, ctx: MemberContext, orderId: string): Promise<OrderRow> {
  return found(
    await tx
      .select()
      .from(orders)
      .where(and(visibleOrders(ctx), eq(orders.id, orderId)))
      .for('no key update'),
    'order',
  );
}

/** For jobs and sweeps, which have no caller whose access could be checked. */
export async function lockOrderById(tx: Tx, storeId: string, orderId: string): Promise<OrderRow> {
  return one(await lockOrders(tx, storeId, eq(orders.id, orderId)));
}

/** Locks the store's orders that match `condition`, in id order. It checks no caller's access. */
export function lockOrders(tx: Tx, storeId: string, condition: SQL | undefined): Promise<OrderRow[]> {
  return tx
    .select()
    .from(orders)
    .where(and(eq(orders.storeId, storeId), condition))
    .orderBy(orders.id)
    .for('no key update');
}
