import type { ProductType } from '@grocer/core/catalog/product-type';
import { type Page, wholeList } from '@grocer/core/page';
import { and, eq, not } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { productTypes } from '../../db/tables/catalog';

export async function listProductTypes({ db, store }: MemberContext): Promise<Page<ProductType>> {
  return wholeList(
    await db
      .select()
      .from(productTypes)
      .where(and(eq(productTypes.storeId, store.id), not(productTypes.archived)))
      .orderBy(productTypes.sort, productTypes.id),
  );
}
