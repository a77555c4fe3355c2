import type { Input, Output } from '@grocer/core/endpoint';
import type { shopApi } from '@grocer/core/shop/api';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { eq, sql } from 'drizzle-orm';
import type { PublicContext } from '../../context';
import { prepared } from '../../db/prepared';
import { found } from '../../db/rows';
import { products } from '../../db/tables/catalog';
import { selectProducts } from '../catalog/select-products';
import { chooseBranch } from '../stores/branches';
import { loadStoreBranches } from '../stores/load-store';

const selectActiveProducts = prepared((db) =>
  selectProducts(db, eq(products.active, true), sql`${products.id} = any(${sql.placeholder('productIds')})`),
);

export async function lookUpProducts(
  { db }: PublicContext,
  { storeId, branchId, productIds }: Input<typeof shopApi.lookUpProducts>,
): Promise<Output<typeof shopApi.lookUpProducts>> {
  const branch = chooseBranch(await loadStoreBranches(db, storeId), branchId);
  const rows = await selectActiveProducts(db, { storeId, branchId: branch.id, productIds });
  const productsById = new Map(rows.map((product) => [product.id, product]));
  return {
    items: productIds.flatMap((productId) => productsById.get(productId) ?? []),
    unavailableIds: productIds.filter((productId) => !productsById.has(productId)),
  };
}

export async function getShopProduct(
  ctx: PublicContext,
  { productId, ...location }: Input<typeof shopApi.getProduct>,
): Promise<ShopProduct> {
  const { items } = await lookUpProducts(ctx, { ...location, productIds: [productId] });
  return found(items, 'product');
}
