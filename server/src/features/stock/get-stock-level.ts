import type { Input } from '@grocer/core/endpoint';
import type { BranchStock, stockApi } from '@grocer/core/stock/api';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { stockLevels } from '../../db/tables/stock';
import { branchToShow } from '../stores/branches';
import { checkProductExists } from './check-product-exists';
import { getUnpickedDemand } from './get-unpicked-demand';

export async function getStockLevel(
  { db, store }: MemberContext,
  { productId, ...input }: Input<typeof stockApi.getLevel>,
): Promise<BranchStock> {
  const storeId = store.id;
  const { id: branchId } = await branchToShow(db, storeId, input.branchId);
  await checkProductExists(db, storeId, productId);
  const [level] = await db
    .select()
    .from(stockLevels)
    .where(
      and(
        eq(stockLevels.storeId, storeId),
        eq(stockLevels.branchId, branchId),
        eq(stockLevels.productId, productId),
      ),
    );
  const unpicked = await getUnpickedDemand(db, { storeId, branchId }, [productId]);
  return { branchId, stock: level?.stock ?? 0, unpicked: unpicked.get(productId) ?? 0 };
}
