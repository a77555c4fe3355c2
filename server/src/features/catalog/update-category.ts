import type { catalogApi } from '@grocer/core/catalog/api';
import type { Category } from '@grocer/core/catalog/category';
import type { Input } from '@grocer/core/endpoint';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { categories } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { incrementCatalogRevision } from './catalog-revision';
import { refuseDuplicateCategoryName } from './refuse-duplicates';

export function updateCategory(
  ctx: MemberContext,
  { categoryId, ...fields }: Input<typeof catalogApi.updateCategory>,
): Promise<Category> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    await incrementCatalogRevision(tx, storeId);
    const rows = await tx
      .update(categories)
      .set(fields)
      .where(and(eq(categories.storeId, storeId), eq(categories.id, categoryId)))
      .returning()
      .catch(refuseDuplicateCategoryName);
    announceChange(tx, storeId, 'catalog');
    return found(rows, 'category');
  });
}
