import type { catalogApi } from '@grocer/core/catalog/api';
import { applyPricePercent } from '@grocer/core/catalog/bulk-update';
import type { Input, Output } from '@grocer/core/endpoint';
import { MAX_MONEY } from '@grocer/core/money';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { products } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { recordPriceChanges } from '../audit/record-price-changes';

export function bulkUpdateProducts(
  ctx: MemberContext,
  { productIds, price, pricePercent = 0, ...changes }: Input<typeof catalogApi.bulkUpdateProducts>,
): Promise<Output<typeof catalogApi.bulkUpdateProducts>> {
  const storeId = ctx.store.id;
  const isSelected = and(eq(products.storeId, storeId), inArray(products.id, productIds));

  return transact(ctx, async (tx) => {
    const rows = await tx
      .select({ id: products.id, price: products.price })
      .from(products)
      .where(and(isSelected, not(products.archived)))
      .orderBy(products.id)
      .for('no key update');
    if (rows.length < new Set(productIds).size) {
      throw new Refusal('not_found', 'One of these products has been deleted. Select them again.');
    }

    const priceChanges = rows.map((row) => ({
      productId: row.id,
      oldPrice: row.price,
      newPrice: price ?? applyPricePercent(row.price, pricePercent),
    }));
    if (priceChanges.some((change) => change.newPrice > MAX_MONEY)) {
      throw new Refusal('invalid_input', 'That would make a price too large.', 'pricePercent');
    }
    const now = ctx.clock.now();
    const pricesById = Object.fromEntries(priceChanges.map((change) => [change.productId, change.newPrice]));
    const newPrice = sql`(${JSON.stringify(pricesById)}::jsonb ->> ${products.id}::text)::bigint`;
    await tx
      .update(products)
      .set({ ...changes, price: newPrice, updatedAt: now })
      .where(isSelected);
    await recordPriceChanges(tx, { storeId, userId: ctx.userId, source: 'bulk', at: now }, priceChanges);
    announceChange(tx, storeId, 'catalog');
    return { updatedCount: rows.length };
  });
}
