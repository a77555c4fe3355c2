import type { catalogApi } from '@grocer/core/catalog/api';
import type { Product } from '@grocer/core/catalog/product';
import type { Input } from '@grocer/core/endpoint';
import { refuseFraction } from '@grocer/core/quantity';
import type { MemberContext } from '../../context';
import { inserter } from '../../db/inserter';
import { one } from '../../db/rows';
import { products } from '../../db/tables/catalog';
import { fold } from '../../db/text-match';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { retainImages } from '../images/retain-images';
import { moveStock } from '../stock/move-stock';
import { refuseBundle } from '../stock/stock-lines';
import { branchToChange } from '../stores/branches';
import { getProduct } from './get-product';
import { indexBarcodes } from './index-barcodes';
import { lockProductType } from './lock-product-type';
import { refuseDuplicateSku } from './refuse-duplicates';
import { setBundleItems } from './set-bundle-items';

const insertProducts = inserter(products);

export function createProduct(
  ctx: MemberContext,
  { stock = 0, branchId, bundleItems = [], ...fields }: Input<typeof catalogApi.createProduct>,
): Promise<Product> {
  const storeId = ctx.store.id;
  const at = ctx.clock.now();

  return transact(ctx, async (tx) => {
    const type = await lockProductType(tx, storeId, fields.typeId, 'share');
    const row = { ...fields, storeId, sortName: fold(fields.name), updatedAt: at };
    const product = one(await insertProducts(tx, [row]).catch(refuseDuplicateSku));
    await setBundleItems(tx, product, type, bundleItems);
    await retainImages(tx, storeId, product.images);
    if (fields.barcodes) await indexBarcodes(tx, product, fields.barcodes);

    if (stock > 0) {
      refuseBundle(type, 'stock');
      refuseFraction(stock, { ...type, name: product.name }, 'stock');
      await moveStock(tx, {
        storeId,
        branchId: (await branchToChange(tx, storeId, branchId)).id,
        deltas: new Map([[product.id, stock]]),
        reason: 'restock',
        note: 'Opening stock',
        userId: ctx.userId,
        at,
      });
    }
    announceChange(tx, storeId, 'catalog');
    return getProduct({ ...ctx, db: tx }, { productId: product.id, branchId });
  });
}
