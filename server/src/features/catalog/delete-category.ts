import type { catalogApi } from '@grocer/core/catalog/api';
import type { Input, Output } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { listReferences } from '@grocer/core/rules/references';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { categories, products } from '../../db/tables/catalog';
import { rules } from '../../db/tables/rules';
import { transact, type Tx } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { lockStore } from '../stores/lock-store';

export function deleteCategory(
  ctx: MemberContext,
  { categoryId }: Input<typeof catalogApi.deleteCategory>,
): Promise<Output<typeof catalogApi.deleteCategory>> {
  const storeId = ctx.store.id;
  const isInCategory = and(eq(products.storeId, storeId), eq(products.categoryId, categoryId));

  return transact(ctx, async (tx) => {
    await refuseCategoryInRule(tx, storeId, categoryId);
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

/** The category's products stay on sale, and would no longer get the rule's age check or limit. */
async function refuseCategoryInRule(tx: Tx, storeId: string, categoryId: string): Promise<void> {
  await lockStore(tx, storeId);
  const activeRules = await tx
    .select()
    .from(rules)
    .where(and(eq(rules.storeId, storeId), rules.active));
  if (listReferences(activeRules).category.includes(categoryId)) {
    throw new Refusal(
      'in_use',
      'A rule uses this category. An owner needs to change or pause that rule first.',
    );
  }
}
