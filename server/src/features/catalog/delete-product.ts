import type { catalogApi } from '@grocer/core/catalog/api';
import type { Input, Output } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, not } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { bundleItems, products } from '../../db/tables/catalog';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { releaseImages } from '../images/release-images';
import { indexBarcodes } from './index-barcodes';

/** Archives the row, which orders and movements still reference, and releases its SKU, barcodes and images. */
export function deleteProduct(
  ctx: MemberContext,
  { productId }: Input<typeof catalogApi.deleteProduct>,
): Promise<Output<typeof catalogApi.deleteProduct>> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    const archivedRows = await tx
      .update(products)
      .set({ archived: true, updatedAt: ctx.clock.now() })
      .where(and(eq(products.storeId, storeId), eq(products.id, productId), not(products.archived)))
      .returning();
    const product = found(archivedRows, 'product');

    // The row lock taken above conflicts with the one in `setBundleItems`, so this check cannot race.
    const [bundle] = await tx
      .select({ name: products.name })
      .from(bundleItems)
      .innerJoin(products, and(eq(products.storeId, storeId), eq(products.id, bundleItems.bundleId)))
      .where(and(eq(bundleItems.storeId, storeId), eq(bundleItems.productId, productId)))
      .limit(1);
    if (bundle) throw new Refusal('in_use', `Take ${product.name} out of the bundle ${bundle.name} first.`);

    await tx
      .delete(bundleItems)
      .where(and(eq(bundleItems.storeId, storeId), eq(bundleItems.bundleId, productId)));
    await releaseImages(tx, storeId, product.images, ctx.clock.now());
    await indexBarcodes(tx, product, []);
    announceChange(tx, storeId, 'catalog');
    return {};
  });
}
