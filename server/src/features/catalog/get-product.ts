import type { catalogApi } from '@grocer/core/catalog/api';
import type { Product } from '@grocer/core/catalog/product';
import type { Input } from '@grocer/core/endpoint';
import { notFound } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import { flatMapAsync, groupBy } from 'es-toolkit';
import type { MemberContext } from '../../context';
import { createBatchLoader } from '../../db/batch-loader';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { chooseBranch } from '../stores/branches';
import { productAsSeenBy, selectProductsById } from './select-products';

interface ProductKey {
  storeId: string;
  branchId: string;
  productId: string;
}

/** Concurrent requests share one query for each branch, since starting it costs far more than one more row. */
const findProduct = createBatchLoader<ProductKey, Product | undefined>(async (db, keys) => {
  const keysByBranch = groupBy(keys, ({ branchId }) => branchId);
  const rows = await flatMapAsync(Object.values(keysByBranch), (branchKeys) => {
    const { storeId, branchId } = one(branchKeys);
    return selectProductsById(db, { storeId, branchId, productIds: branchKeys.map((key) => key.productId) });
  });
  return keys.map((key) => rows.find((row) => row.id === key.productId && row.branchId === key.branchId));
});

export async function getProduct(
  { db, store, role, branches }: Pick<MemberContext, 'store' | 'role' | 'branches'> & { db: Db },
  { productId, branchId }: Input<typeof catalogApi.getProduct>,
): Promise<Product> {
  const branch = chooseBranch(branches, branchId);
  const product = await findProduct(db, { storeId: store.id, branchId: branch.id, productId });
  if (!product || !(product.active || isStaff(role))) throw notFound('product');
  return productAsSeenBy(role, product);
}
