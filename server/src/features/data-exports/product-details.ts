import type { ProductQuantity } from '@grocer/core/catalog/product';
import { addQuantities, type Quantity } from '@grocer/core/quantity';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { toArrayLiteral } from '../../db/prepared';
import { bundleItems, products } from '../../db/tables/catalog';
import { stockLevels } from '../../db/tables/stock';
import { getUnpickedDemand } from '../stock/get-unpicked-demand';
import type { BranchKey } from '../stock/move-stock';

export interface BundleItemSku extends ProductQuantity {
  bundleId: string;
  sku: string;
}

export function listBundleItemSkus(db: Db, storeId: string, bundleIds: string[]): Promise<BundleItemSku[]> {
  const { bundleId, productId, qty } = bundleItems;
  return db
    .select({ bundleId, productId, qty, sku: products.sku })
    .from(bundleItems)
    .innerJoin(products, and(eq(products.storeId, storeId), eq(products.id, productId)))
    .where(and(eq(bundleItems.storeId, storeId), sql`${bundleId} = any(${toArrayLiteral(bundleIds)})`))
    .orderBy(productId);
}

/** Returns, by product id, what a shelf count should find: the stock plus what is ordered but not yet picked. */
export async function getShelfQuantities(
  db: Db,
  branch: BranchKey,
  productIds: string[],
): Promise<Map<string, Quantity>> {
  const levels = await db
    .select({ productId: stockLevels.productId, stock: stockLevels.stock })
    .from(stockLevels)
    .where(
      and(
        eq(stockLevels.storeId, branch.storeId),
        eq(stockLevels.branchId, branch.branchId),
        sql`${stockLevels.productId} = any(${toArrayLiteral(productIds)})`,
      ),
    );
  const stockByProduct = new Map(levels.map(({ productId, stock }) => [productId, stock]));
  const unpicked = await getUnpickedDemand(db, branch, productIds);
  return new Map(
    productIds.map((id) => [id, addQuantities(stockByProduct.get(id) ?? 0, unpicked.get(id) ?? 0)]),
  );
}
