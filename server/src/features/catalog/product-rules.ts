import type { ProductType } from '@grocer/core/catalog/api';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { found } from '../../db/rows';
import { productTypes } from '../../db/tables/catalog';
import { fold } from '../../db/text-match';
import { refuseDuplicate } from '../../db/violations';

export const refuseDuplicateSku = refuseDuplicate(
  'products_sku',
  'Another product already has this SKU.',
  'sku',
);

export function searchTextOf({ name, sku }: { name: string; sku: string }): string {
  return fold(`${name}  ${sku}`);
}

export async function findProductType(db: Db, storeId: string, typeId: string): Promise<ProductType> {
  return found(
    await db
      .select()
      .from(productTypes)
      .where(and(eq(productTypes.storeId, storeId), eq(productTypes.id, typeId))),
    'product type',
  );
}
