import type { ProductType } from '@grocer/core/catalog/product-type';
import { and, eq, not } from 'drizzle-orm';
import { found } from '../../db/rows';
import { products, productTypes } from '../../db/tables/catalog';
import type { Tx } from '../../db/transact';

/** Use `share` to assign the type to a product, and `no key update` to change the type itself. */
export async function lockProductType(
  tx: Tx,
  storeId: string,
  typeId: string,
  strength: 'share' | 'no key update',
): Promise<ProductType> {
  const rows = await tx
    .select()
    .from(productTypes)
    .where(and(eq(productTypes.storeId, storeId), eq(productTypes.id, typeId), not(productTypes.archived)))
    .for(strength);
  return found(rows, 'product type');
}

export function countProductsOfType(tx: Tx, storeId: string, typeId: string): Promise<number> {
  return tx.$count(
    products,
    and(eq(products.storeId, storeId), eq(products.typeId, typeId), not(products.archived)),
  );
}
