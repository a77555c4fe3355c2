import type { ProductType } from '@grocer/core/catalog/api';
import { type Page, wholeList } from '@grocer/core/page';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { productTypes } from '../../db/tables/catalog';

export async function listProductTypes({ db, store }: MemberContext): Promise<Page<ProductType>> {
  return wholeList(
    await db.select().from(productTypes).where(eq(productTypes.storeId, store.id)).orderBy(productTypes.id),
  );
}
