import type { ProductQuery } from '@grocer/core/catalog/product-query';
import type { Offer } from '@grocer/core/offers/offer';
import { getProductOffers } from '@grocer/core/offers/offer-index';
import { type Page, wholeList } from '@grocer/core/page';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { Services } from '../../context';
import { type Json, parseJson } from '../../json';
import { listPublicProducts } from '../catalog/list-products';
import { loadStore } from '../stores/load-store';
import { loadRunningOffers } from './load-running-offers';

/** Lists for a shopper the products that a running offer applies to. An undefined `offerId` matches any offer. */
export async function findOfferProducts(
  services: Services,
  { storeId, offerId }: { storeId: string; offerId: string | undefined },
  query: ProductQuery,
): Promise<Page<Json<ShopProduct>>> {
  const { db, clock } = services;
  const { items, index } = await loadRunningOffers(db, { store: await loadStore(db, storeId), clock });
  const isMatch = (offer: Offer | undefined): boolean =>
    offer !== undefined && (!offerId || offer.id === offerId);
  const offers = items.filter(isMatch);
  if (offers.length === 0) return wholeList([]);

  const selection = {
    productIds: offers.flatMap((offer) => offer.selection.productIds),
    categoryIds: offers.flatMap((offer) => offer.selection.categoryIds),
  };
  const page = await listPublicProducts(services, storeId, { ...query, selection });
  // An offer can name a product that it does not apply to, such as a weighed one in a multibuy's category.
  const productsOnOffer = page.items.filter((json) => {
    const product = parseJson(json);
    const { sale, multibuy } = getProductOffers(index, { ...product, productId: product.id });
    return isMatch(sale) || isMatch(multibuy);
  });
  return { ...page, items: productsOnOffer };
}
