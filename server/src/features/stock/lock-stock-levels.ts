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
    .values(
      productIds.toSorted().map((productId) => ({ storeId, branchId, productId, stock: 0, version: 0 })),
    )
    .onConflictDoUpdate({
      target: [stockLevels.storeId, stockLevels.branchId, stockLevels.productId],
      set: { version: sql`${stockLevels.version}` },
    })
    .returning();
  return new Map(levels.map(({ productId, stock }) => [productId, stock]));
}
