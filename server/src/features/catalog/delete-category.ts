import type { catalogApi } from '@grocer/core/catalog/api';
import type { Input, Output } from '@grocer/core/endpoint';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { categories, products } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';

export function deleteCategory(
  ctx: MemberContext,
  { categoryId }: Input<typeof catalogApi.deleteCategory>,
): Promise<Output<typeof catalogApi.deleteCategory>> {
  const storeId = ctx.store.id;
  const isInCategory = and(eq(products.storeId, storeId), eq(products.categoryId, categoryId));

  return transact(ctx, async (tx) => {
    // An UPDATE locks rows in scan order, which could deadlock with a checkout.
    await tx
      .select({ id: products.id })
      .from(products)
      .where(isInCategory)
      .orderBy(products.id)
      .for('no key update');
    await tx.update(products).set({ categoryId: null, updatedAt: ctx.clock.now() }).where(isInCategory);
    const deletedRows = await tx
      .delete(categories)
      .where(and(eq(categories.storeId, storeId), eq(categories.id, categoryId)))
      .returning();
    found(deletedRows, 'category');
    announceChange(tx, storeId, 'catalog');
    return {};
  });
}
