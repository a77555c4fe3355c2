import type { ProductQuantity } from '@grocer/core/catalog/product';
import type { ProductType } from '@grocer/core/catalog/product-type';
import { refuseFraction } from '@grocer/core/quantity';
import { notFound, Refusal } from '@grocer/core/refusal';
import { sumByProduct } from '@grocer/core/stock/demand';
import { and, eq, inArray, not } from 'drizzle-orm';
import { bundleItems, type ProductRow, products, productTypes } from '../../db/tables/catalog';
import type { Tx } from '../../db/transact';

export async function setBundleItems(
  tx: Tx,
  { storeId, id: bundleId }: Pick<ProductRow, 'storeId' | 'id'>,
  type: ProductType,
  items: ProductQuantity[],
): Promise<void> {
  if (type.baseKind !== 'bundle') {
    if (items.length > 0) throw refusal('Only a bundle can hold other products.');
    return;
  }
  if (items.length === 0) throw refusal('Add at least one product to the bundle.');

  const quantities = sumByProduct(items);
  const parts = await tx
    .select({
      id: products.id,
      name: products.name,
      baseKind: productTypes.baseKind,
      sellByWeight: productTypes.sellByWeight,
    })
    .from(products)
    .innerJoin(productTypes, and(eq(productTypes.storeId, storeId), eq(productTypes.id, products.typeId)))
    .where(
      and(
        eq(products.storeId, storeId),
        inArray(products.id, [...quantities.keys()]),
        not(products.archived),
      ),
    )
    .orderBy(products.id)
    .for('share', { of: products });

  const rows = [...quantities].map(([productId, qty]) => {
    const part = parts.find(({ id }) => id === productId);
    if (!part) throw notFound('product');
    if (part.baseKind === 'bundle') throw refusal("A bundle can't hold another bundle.");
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
