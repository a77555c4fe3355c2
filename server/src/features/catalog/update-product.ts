import type { catalogApi } from '@grocer/core/catalog/api';
import { isBundle } from '@grocer/core/catalog/kinds';
import type { Product } from '@grocer/core/catalog/product';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, not } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { products } from '../../db/tables/catalog';
import { fold } from '../../db/text-match';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { recordPriceChanges } from '../audit/record-price-changes';
import { releaseImages } from '../images/release-images';
import { retainImages } from '../images/retain-images';
import { getProduct } from './get-product';
import { indexBarcodes } from './index-barcodes';
import { lockProductType } from './lock-product-type';
import { refuseDuplicateSku } from './refuse-duplicates';
import { setBundleItems } from './set-bundle-items';

export function updateProduct(
  ctx: MemberContext,
  { productId, branchId, bundleItems, ...changes }: Input<typeof catalogApi.updateProduct>,
): Promise<Product> {
  const storeId = ctx.store.id;
  const thisProduct = and(eq(products.storeId, storeId), eq(products.id, productId), not(products.archived));

  return transact(ctx, async (tx) => {
    const product = found(
      await tx.select().from(products).where(thisProduct).for('no key update'),
      'product',
    );
    const oldType = await lockProductType(tx, storeId, product.typeId, 'share');
    const type = changes.typeId ? await lockProductType(tx, storeId, changes.typeId, 'share') : oldType;
    if (isBundle(type) !== isBundle(oldType)) {
      throw new Refusal('invalid_input', "A product can't become a bundle, or stop being one.", 'typeId');
    }

    const now = ctx.clock.now();
    await tx
      .update(products)
      .set({ ...changes, sortName: fold(changes.name ?? product.name), updatedAt: now })
      .where(thisProduct)
      .catch(refuseDuplicateSku);
    await recordPriceChanges(tx, { storeId, userId: ctx.userId, source: 'edit', at: now }, [
      { productId, oldPrice: product.price, newPrice: changes.price ?? product.price },
    ]);
    if (bundleItems) await setBundleItems(tx, product, type, bundleItems);
    if (changes.images) {
      await releaseImages(tx, storeId, product.images, now);
      await retainImages(tx, storeId, changes.images);
    }
    if (changes.barcodes) await indexBarcodes(tx, product, changes.barcodes);
    announceChange(tx, storeId, 'catalog');
    return getProduct({ ...ctx, db: tx }, { productId, branchId });
  });
}
