import type { Input } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import type { shopApi } from '@grocer/core/shop/api';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { PublicContext } from '../../context';
import { findProducts } from '../catalog/list-products';

export function listShopProducts(
  ctx: PublicContext,
  { storeId, ...query }: Input<typeof shopApi.listProducts>,
): Promise<Page<ShopProduct>> {
  return findProducts(ctx, { storeId, role: 'customer' }, query);
}
