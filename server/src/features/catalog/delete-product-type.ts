import type { catalogApi } from '@grocer/core/catalog/api';
import type { Input, Output } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { plural } from '@grocer/core/words';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { productTypes } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { countProductsOfType, lockProductType } from './lock-product-type';

/** Archives the row, which archived products may still reference. */
export function deleteProductType(
  ctx: MemberContext,
  { typeId }: Input<typeof catalogApi.deleteType>,
): Promise<Output<typeof catalogApi.deleteType>> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    await lockProductType(tx, storeId, typeId, 'no key update');
    const productCount = await countProductsOfType(tx, storeId, typeId);
    if (productCount > 0) {
      throw new Refusal(
        'in_use',
        `This type is used by ${plural(productCount, 'product')}, so it can't be deleted.`,
      );
    }
    await tx
      .update(productTypes)
      .set({ archived: true })
      .where(and(eq(productTypes.storeId, storeId), eq(productTypes.id, typeId)));
    announceChange(tx, storeId, 'catalog');
    return {};
  });
}
