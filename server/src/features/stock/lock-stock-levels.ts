import type { Quantity } from '@grocer/core/quantity';
import { sql } from 'drizzle-orm';
import { stockLevels } from '../../db/tables/stock';
import type { Tx } from '../../db/transact';
import type { BranchKey } from './move-stock';

/** Locks the levels in id order and returns the stock by product id. The upsert also locks absent rows. */
export async function lockStockLevels(
  tx: Tx,
  { storeId, branchId }: BranchKey,
  productIds: readonly string[],
): Promise<Map<string, Quantity>> {
  const levels = await tx
    .insert(stockLevels)
    .select(
      sql`select ${storeId}::uuid, ${branchId}::uuid, product_id, 0, 0
        from unnest(${sql.param(productIds)}::uuid[]) as product_id order by product_id`,
    )
    .onConflictDoUpdate({
      target: [stockLevels.storeId, stockLevels.branchId, stockLevels.productId],
      set: { version: sql`${stockLevels.version}` },
    })
    .returning();
  return new Map(levels.map(({ productId, stock }) => [productId, stock]));
}
