import type { catalogApi } from '@grocer/core/catalog/api';
import { type Category, MAX_CATEGORIES } from '@grocer/core/catalog/category';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { categories } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { lockStore } from '../stores/lock-store';
import { refuseDuplicateCategoryName } from './refuse-duplicates';
import { getNextSort } from './sort-order';

export function createCategory(
  ctx: MemberContext,
  input: Input<typeof catalogApi.createCategory>,
): Promise<Category> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    await lockStore(tx, storeId);
    if ((await tx.$count(categories, eq(categories.storeId, storeId))) >= MAX_CATEGORIES) {
      throw new Refusal('limit_reached', `A store can have at most ${MAX_CATEGORIES} categories.`);
    }
    const rows = await tx
      .insert(categories)
      .values({ ...input, storeId, sort: getNextSort(categories, storeId) })
      .returning()
      .catch(refuseDuplicateCategoryName);
    announceChange(tx, storeId, 'catalog');
    return one(rows);
  });
}
