import { and, eq } from 'drizzle-orm';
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
  return one(
    await tx
      .select()
      .from(orders)
      .where(and(eq(orders.storeId, storeId), eq(orders.id, orderId)))
      .for('no key update'),
  );
}
