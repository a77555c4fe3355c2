import { normalizeBarcode } from '@grocer/core/catalog/barcode';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { productBarcodes } from '../../db/tables/barcodes';
import { type ProductRow, products } from '../../db/tables/catalog';
import type { Tx } from '../../db/transact';

/** Replaces the product's rows in `product_barcodes`. Refuses a barcode that another product has. */
export async function indexBarcodes(
  tx: Tx,
  { storeId, id: productId }: Pick<ProductRow, 'storeId' | 'id'>,
  barcodes: readonly string[],
): Promise<void> {
  const isInStore = eq(productBarcodes.storeId, storeId);
  await tx.delete(productBarcodes).where(and(isInStore, eq(productBarcodes.productId, productId)));
  const codes = [...new Set(barcodes.map(normalizeBarcode))].sort();
  if (codes.length === 0) return;

  const { rowCount } = await tx
    .insert(productBarcodes)
    .values(codes.map((code) => ({ storeId, code, productId })))
    .onConflictDoNothing();
  if (rowCount === codes.length) return;

  const [otherProduct] = await tx
    .select({ name: products.name })
    .from(productBarcodes)
    .innerJoin(products, and(eq(products.storeId, storeId), eq(products.id, productBarcodes.productId)))
    .where(and(isInStore, inArray(productBarcodes.code, codes), ne(productBarcodes.productId, productId)));
  const name = otherProduct?.name ?? 'Another product';
  throw new Refusal('duplicate', `${name} already has this barcode.`, 'barcodes');
}
