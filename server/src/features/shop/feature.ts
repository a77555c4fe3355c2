import { shopApi } from '@grocer/core/shop/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { findStore } from './find-store';
import { getDeliverySummary } from './get-delivery-summary';
import { getPoster } from './get-poster';
import { getShopLink } from './get-shop-link';
import { listFavourites } from './list-favourites';
import { listBestSellers, listPurchased } from './list-most-ordered';
import { listShopCategories } from './list-shop-categories';
import { listShopProducts } from './list-shop-products';
import { getShopProduct, lookUpProducts } from './look-up-products';
import { setFavourite } from './set-favourite';

export const shop: Feature = {
  routes: [
    route(shopApi.findStore, findStore),
    route(shopApi.listCategories, listShopCategories),
    route(shopApi.listProducts, listShopProducts),
    route(shopApi.getProduct, getShopProduct),
    route(shopApi.lookUpProducts, lookUpProducts),
    route(shopApi.listBestSellers, listBestSellers),
    route(shopApi.getDeliverySummary, getDeliverySummary),
    route(shopApi.getLink, getShopLink),
    route(shopApi.getPoster, getPoster),
    route(shopApi.listPurchased, listPurchased),
    route(shopApi.listFavourites, listFavourites),
    route(shopApi.setFavourite, setFavourite),
  ],
};
