import { notFound } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { products } from '../../db/tables/catalog';

export async function checkProductExists(db: Db, storeId: string, productId: string): Promise<void> {
  const rowCount = await db.$count(products, and(eq(products.storeId, storeId), eq(products.id, productId)));
  if (rowCount === 0) throw notFound('product');
}
