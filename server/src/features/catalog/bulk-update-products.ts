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

    const pricesById = Object.fromEntries(
      rows.map((row) => [row.id, price ?? applyPricePercent(row.price, pricePercent)]),
    );
    if (Object.values(pricesById).some((amount) => amount > MAX_MONEY)) {
      throw new Refusal('invalid_input', 'That would make a price too large.', 'pricePercent');
    }
    const newPrice = sql`(${JSON.stringify(pricesById)}::jsonb ->> ${products.id}::text)::bigint`;
    await tx
      .update(products)
      .set({ ...changes, price: newPrice, updatedAt: ctx.clock.now() })
      .where(isSelected);
    announceChange(tx, storeId, 'catalog');
    return { updatedCount: rows.length };
  });
}
