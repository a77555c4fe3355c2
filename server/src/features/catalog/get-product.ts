import type { catalogApi } from '@grocer/core/catalog/api';
import type { Product } from '@grocer/core/catalog/product';
import type { Input } from '@grocer/core/endpoint';
import { notFound } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import { eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { products } from '../../db/tables/catalog';
import { chooseBranch } from '../stores/branches';
import { productAsSeenBy, selectProducts } from './select-products';

const selectProduct = prepared((db) => selectProducts(db, eq(products.id, sql.placeholder('productId'))));

export async function getProduct(
  { db, store, role, branches }: Pick<MemberContext, 'store' | 'role' | 'branches'> & { db: Db },
  { productId, branchId }: Input<typeof catalogApi.getProduct>,
): Promise<Product> {
  const branch = chooseBranch(branches, branchId);
  const [product] = await selectProduct(db, { storeId: store.id, branchId: branch.id, productId });
  if (!product || !(product.active || isStaff(role))) throw notFound('product');
  return productAsSeenBy(role, product);
}
