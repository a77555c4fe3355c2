import type { catalogApi } from '@grocer/core/catalog/api';
import type { Category } from '@grocer/core/catalog/category';
import type { Input } from '@grocer/core/endpoint';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { categories } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { refuseDuplicate } from '../../db/violations';
import { announceChange } from '../../live/publish';

export function createCategory(
  ctx: MemberContext,
  input: Input<typeof catalogApi.createCategory>,
): Promise<Category> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    const last = sql`(select coalesce(max(sort), 0) + 1 from ${categories} where store_id = ${storeId})`;
    const rows = await tx
      .insert(categories)
      .values({ ...input, storeId, sort: last })
      .returning()
      .catch(refuseDuplicate('categories_name', 'You already have a category with this name.', 'name'));
    announceChange(tx, storeId, 'catalog');
    return one(rows);
  });
}
