import { isBundle } from '@grocer/core/catalog/kinds';
import type { ProductQuantity } from '@grocer/core/catalog/product';
import type { ProductType } from '@grocer/core/catalog/product-type';
import { refuseFraction } from '@grocer/core/quantity';
import { notFound, Refusal } from '@grocer/core/refusal';
import { sumByProduct } from '@grocer/core/stock/demand';
import { and, eq } from 'drizzle-orm';
import { bundleItems, type ProductRow } from '../../db/tables/catalog';
import type { Tx } from '../../db/transact';
import { lockStockProducts } from '../stock/stock-lines';

export async function setBundleItems(
  tx: Tx,
  { storeId, id: bundleId }: Pick<ProductRow, 'storeId' | 'id'>,
  type: ProductType,
  items: ProductQuantity[],
): Promise<void> {
  if (!isBundle(type)) {
    if (items.length > 0) throw refusal('Only a bundle can hold other products.');
    return;
  }
  if (items.length === 0) throw refusal('Add at least one product to the bundle.');

  const quantities = sumByProduct(items);
  const parts = await lockStockProducts(tx, storeId, [...quantities.keys()]);
  const rows = [...quantities].map(([productId, qty]) => {
    const part = parts.find((candidate) => candidate.productId === productId);
    if (!part) throw notFound('product');
    if (isBundle(part)) throw refusal("A bundle can't hold another bundle.");
    refuseFraction(qty, part, 'bundleItems');
    return { storeId, bundleId, productId, qty };
  });
  await tx
    .delete(bundleItems)
    .where(and(eq(bundleItems.storeId, storeId), eq(bundleItems.bundleId, bundleId)));
  await tx.insert(bundleItems).values(rows);
}

function refusal(message: string): Refusal {
  return new Refusal('invalid_input', message, 'bundleItems');
}
