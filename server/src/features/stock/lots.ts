import type { ProductQuantity } from '@grocer/core/catalog/product';
import { addQuantities } from '@grocer/core/quantity';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { stockLevels, stockLots } from '../../db/tables/stock';
import type { Tx } from '../../db/transact';
import { lockStockLevels } from './lock-stock-levels';
import type { BranchKey } from './move-stock';

export interface Lot extends ProductQuantity {
  useBy: string;
}

/**
 * The estimated remainder of a `stock_lots` row. Sales do not track lots, so the current stock is
 * attributed to the latest use-by dates: undated stock sells first, then the earliest date.
 */
export const remainingLotQuantity = sql`greatest(0, least(stock_lots.qty, (
  select level.stock from ${stockLevels} level
  where (level.store_id, level.branch_id, level.product_id)
    = (stock_lots.store_id, stock_lots.branch_id, stock_lots.product_id)
) - (
  select coalesce(sum(later.qty), 0) from ${stockLots} later
  where (later.store_id, later.branch_id, later.product_id)
    = (stock_lots.store_id, stock_lots.branch_id, stock_lots.product_id)
    and later.use_by > stock_lots.use_by
)))`.mapWith(Number);

/**
 * Locks the products' levels, reduces their lots to `remainingLotQuantity`, and returns the reductions.
 * Call it before new goods arrive, or their quantity would be attributed to lots that have sold out.
 */
export async function settleLots(tx: Tx, branch: BranchKey, productIds: readonly string[]): Promise<Lot[]> {
  await lockStockLevels(tx, branch, productIds);
  const isInScope = and(
    eq(stockLots.storeId, branch.storeId),
    eq(stockLots.branchId, branch.branchId),
    inArray(stockLots.productId, productIds),
  );
  const reductions = tx
    .select({
      id: stockLots.id,
      reduction: sql`${stockLots.qty} - ${remainingLotQuantity}`.mapWith(Number).as('reduction'),
    })
    .from(stockLots)
    .where(and(isInScope, lt(remainingLotQuantity, stockLots.qty)))
    .as('reductions');

  const reducedLots = await tx
    .update(stockLots)
    .set({ qty: sql`${stockLots.qty} - ${reductions.reduction}` })
    .from(reductions)
    .where(and(eq(stockLots.storeId, branch.storeId), eq(stockLots.id, reductions.id)))
    .returning({ productId: stockLots.productId, useBy: stockLots.useBy, qty: reductions.reduction });
  await tx.delete(stockLots).where(and(isInScope, eq(stockLots.qty, 0)));
  return reducedLots;
}

/** Adds `lots`, merging those that share a product and a use-by date. */
export async function addLots(tx: Tx, { storeId, branchId }: BranchKey, lots: readonly Lot[]): Promise<void> {
  if (lots.length === 0) return;
  const mergedLots = new Map<string, Lot>();
  for (const lot of lots) {
    const key = `${lot.productId}:${lot.useBy}`;
    mergedLots.set(key, { ...lot, qty: addQuantities(lot.qty, mergedLots.get(key)?.qty ?? 0) });
  }
  await tx
    .insert(stockLots)
    .values([...mergedLots.values()].map((lot) => ({ ...lot, storeId, branchId })))
    .onConflictDoUpdate({
      target: [stockLots.storeId, stockLots.branchId, stockLots.productId, stockLots.useBy],
      set: { qty: sql`${stockLots.qty} + excluded.qty` },
    });
}
