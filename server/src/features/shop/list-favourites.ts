import { MAX_FAVOURITES, type ProductIdList } from '@grocer/core/shop/api';
import { and, desc, eq, not } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { isOwnedBy } from '../../db/ownership';
import { products } from '../../db/tables/catalog';
import { favourites } from '../../db/tables/shoppers';

export async function listFavourites(
  ctx: Pick<MemberContext, 'store' | 'userId'> & { db: Db },
): Promise<ProductIdList> {
  const rows = await ctx.db
    .select({ productId: favourites.productId })
    .from(favourites)
    .innerJoin(products, and(eq(products.storeId, favourites.storeId), eq(products.id, favourites.productId)))
    .where(and(isOwnedBy(favourites, ctx), not(products.archived)))
    .orderBy(desc(favourites.createdAt))
    .limit(MAX_FAVOURITES);
  return { productIds: rows.map((row) => row.productId) };
}
