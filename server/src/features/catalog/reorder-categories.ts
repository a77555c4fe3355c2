import type { catalogApi } from '@grocer/core/catalog/api';
import type { Category } from '@grocer/core/catalog/category';
import type { Input } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import type { MemberContext } from '../../context';
import { categories } from '../../db/tables/catalog';
import { listCategories } from './list-categories';
import { setSortOrder } from './sort-order';

export async function reorderCategories(
  ctx: MemberContext,
  { ids }: Input<typeof catalogApi.reorderCategories>,
): Promise<Page<Category>> {
  await setSortOrder(ctx, categories, ids);
  return listCategories(ctx);
}
