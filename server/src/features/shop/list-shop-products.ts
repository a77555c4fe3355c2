import type { Input } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import type { shopApi } from '@grocer/core/shop/api';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { PublicContext } from '../../context';
import type { Json } from '../../json';
import { listPublicProducts } from '../catalog/list-products';
import { findOfferProducts } from '../offers/find-offer-products';

export function listShopProducts(
  ctx: PublicContext,
  { storeId, offer, ...query }: Input<typeof shopApi.listProducts>,
): Promise<Page<Json<ShopProduct>>> {
  if (offer) return findOfferProducts(ctx, { storeId, offerId: offer === 'any' ? undefined : offer }, query);
  return listPublicProducts(ctx, storeId, query);
}
