import { getSuppliedDemand } from '@grocer/core/orders/supply';
import type { Quantity } from '@grocer/core/quantity';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { isAwaitingPacking } from '../../db/order-conditions';
import { toArrayLiteral } from '../../db/prepared';
import { orderItems, orders } from '../../db/tables/orders';
import type { BranchKey } from './move-stock';

/** Returns, by product id, the quantity that orders have taken from stock but that is still on the shelf. */
export async function getUnpickedDemand(
  db: Db,
  { storeId, branchId }: BranchKey,
  productIds: readonly string[],
): Promise<Map<string, Quantity>> {
  const lines = await db
    .select({
      productId: orderItems.productId,
      suppliedQty: orderItems.suppliedQty,
      components: orderItems.components,
    })
    .from(orders)
    .innerJoin(orderItems, and(eq(orderItems.storeId, storeId), eq(orderItems.orderId, orders.id)))
    .where(
      and(
        eq(orders.storeId, storeId),
        eq(orders.branchId, branchId),
        isAwaitingPacking,
        isNull(orderItems.pickedQty),
        or(
          sql`${orderItems.productId} = any(${toArrayLiteral(productIds)})`,
          sql`${orderItems.components} <> '[]'`,
        ),
      ),
    );
  const demand = getSuppliedDemand(lines);
  return new Map(productIds.map((productId) => [productId, demand.get(productId) ?? 0]));
}
