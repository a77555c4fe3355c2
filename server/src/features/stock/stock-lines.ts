import { type BaseKind, isBundle } from '@grocer/core/catalog/kinds';
import type { ProductQuantity } from '@grocer/core/catalog/product';
import { refuseFraction } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import { sumByProduct } from '@grocer/core/stock/demand';
import { and, eq, inArray, not } from 'drizzle-orm';
import { products, productTypes } from '../../db/tables/catalog';
import type { Tx } from '../../db/transact';

export interface StockLine extends ProductQuantity {
  name: string;
  unit: string;
  sellByWeight: boolean;
}

/**
 * Returns one line per product, with quantities summed. Refuses unknown products, bundles, and fractions
 * of counted goods; `getField` gives the input path to report for the item at an index.
 */
export async function resolveStockLines(
  tx: Tx,
  storeId: string,
  items: readonly ProductQuantity[],
  getField = (index: number): string => `items.${index}.qty`,
): Promise<StockLine[]> {
  const quantities = sumByProduct(items);
  const rows = await lockStockProducts(tx, storeId, [...quantities.keys()]);
  const productsById = new Map(rows.map((row) => [row.productId, row]));

  for (const [index, { productId, qty }] of items.entries()) {
    const product = productsById.get(productId);
    if (!product) throw new Refusal('not_found', "We couldn't find that product.", getField(index));
    refuseBundle(product, getField(index));
    refuseFraction(qty, product, getField(index));
  }
  return rows.map((row) => ({ ...row, qty: quantities.get(row.productId) ?? 0 }));
}

/** Share-locks the products that are not archived, so that none is deleted or retyped before the commit. */
export function lockStockProducts(
  tx: Tx,
  storeId: string,
  productIds: string[],
): Promise<(Omit<StockLine, 'qty'> & { baseKind: BaseKind })[]> {
  return tx
    .select({
      productId: products.id,
      name: products.name,
      unit: products.unit,
      baseKind: productTypes.baseKind,
      sellByWeight: productTypes.sellByWeight,
    })
    .from(products)
    .innerJoin(productTypes, and(eq(productTypes.storeId, storeId), eq(productTypes.id, products.typeId)))
    .where(and(eq(products.storeId, storeId), inArray(products.id, productIds), not(products.archived)))
    .orderBy(products.id)
    .for('share', { of: products });
}

export function refuseBundle(product: { baseKind: BaseKind }, field: string): void {
  if (isBundle(product)) {
    throw new Refusal('invalid_input', "A bundle's stock comes from the products in it.", field);
  }
}
