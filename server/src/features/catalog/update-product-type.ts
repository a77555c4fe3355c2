import type { catalogApi } from '@grocer/core/catalog/api';
import { isBundle } from '@grocer/core/catalog/kinds';
import type { ProductType } from '@grocer/core/catalog/product-type';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { productTypes } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { incrementCatalogRevision } from './catalog-revision';
import { countProductsOfType, lockProductType } from './lock-product-type';

export function updateProductType(
  ctx: MemberContext,
  { typeId, ...fields }: Input<typeof catalogApi.updateType>,
): Promise<ProductType> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    await incrementCatalogRevision(tx, storeId);
    const type = await lockProductType(tx, storeId, typeId, 'no key update');
    // Either change would reinterpret the price, unit and stock of every product of this type.
    const changesSaleMode = isBundle(type) !== isBundle(fields) || type.sellByWeight !== fields.sellByWeight;
    if (changesSaleMode && (await countProductsOfType(tx, storeId, typeId)) > 0) {
      throw new Refusal(
        'in_use',
        "Products use this type, so the way it is sold can't change. Add a new type instead.",
      );
    }
    await tx
      .update(productTypes)
      .set(fields)
      .where(and(eq(productTypes.storeId, storeId), eq(productTypes.id, typeId)));
    announceChange(tx, storeId, 'catalog');
    return { ...type, ...fields };
  });
}
