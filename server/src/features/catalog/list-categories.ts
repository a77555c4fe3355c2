import type { Category } from '@grocer/core/catalog/category';
import { type Page, wholeList } from '@grocer/core/page';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { categories } from '../../db/tables/catalog';

export async function listCategories({ db, store }: MemberContext): Promise<Page<Category>> {
  return wholeList(
    await db
      .select()
      .from(categories)
      .where(eq(categories.storeId, store.id))
      .orderBy(categories.sort, categories.id),
  );
}
