import type { catalogApi } from '@grocer/core/catalog/api';
import { MAX_PRODUCT_TYPES, type ProductType } from '@grocer/core/catalog/product-type';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, not } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { productTypes } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { lockStore } from '../stores/lock-store';
import { getNextSort } from './sort-order';

export function createProductType(
  ctx: MemberContext,
  fields: Input<typeof catalogApi.createType>,
): Promise<ProductType> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    await lockStore(tx, storeId);
    const typeCount = await tx.$count(
      productTypes,
      and(eq(productTypes.storeId, storeId), not(productTypes.archived)),
    );
    if (typeCount >= MAX_PRODUCT_TYPES) {
      throw new Refusal('limit_reached', `A store can have at most ${MAX_PRODUCT_TYPES} product types.`);
    }
    const rows = await tx
      .insert(productTypes)
      .values({ ...fields, storeId, sort: getNextSort(productTypes, storeId) })
      .returning();
    announceChange(tx, storeId, 'catalog');
    return one(rows);
  });
}
