import { z } from 'zod';
import { category } from '../catalog/category';
import { productQuery } from '../catalog/product-query';
import { MAX_ORDER_LINES } from '../checkout/api';
import { download, endpoint, nothing } from '../endpoint';
import { calendarDate, id, timeOfDay } from '../fields';
import { pageOf } from '../page';
import { storesApi } from '../stores/api';
import { MEMBERS, STAFF } from '../team/roles';
import { publicStore } from './public-store';
import { shopProduct } from './shop-product';

const MAX_LOOKUP_IDS = MAX_ORDER_LINES;
export const MAX_FAVOURITES = MAX_LOOKUP_IDS;

const branchQuery = z.object({ branchId: id.optional() });

const productIdList = z.object({ productIds: z.array(id) });
export type ProductIdList = z.output<typeof productIdList>;

const shopCategory = category.pick({ id: true, name: true, icon: true }).extend({
  image: z.string().nullable(),
});
export type ShopCategory = z.output<typeof shopCategory>;

const deliverySummary = z.object({
  nextSlot: z.object({ slotDate: calendarDate, slotStart: timeOfDay, slotEnd: timeOfDay }).nullable(),
  /** The terms of the branch's cheapest zone, which apply until the customer gives an address. */
  cheapestTerms: z.object({ fee: z.int(), minOrder: z.int(), freeAbove: z.int().nullable() }).nullable(),
});
export type DeliverySummary = z.output<typeof deliverySummary>;

export const shopApi = {
  findStore: endpoint({
    summary: 'Get the store that has this code',
    method: 'GET',
    path: '/shop',
    access: 'public',
    input: storesApi.join.input,
    output: publicStore,
  }),
  listCategories: endpoint({
    summary: 'List the categories that have products on sale, each with a picture',
    method: 'GET',
    path: '/stores/:storeId/shop/categories',
    access: 'public',
    input: nothing,
    output: pageOf(shopCategory),
  }),
  listProducts: endpoint({
    summary: 'List or search the products on sale',
    method: 'GET',
    path: '/stores/:storeId/shop/products',
    access: 'public',
    input: productQuery.omit({ state: true, stockStatus: true }).extend({
      /** Only the products that this offer, or `any` offer, applies to today. */
      offer: id.or(z.literal('any')).optional(),
    }),
    output: pageOf(shopProduct),
  }),
  getProduct: endpoint({
    summary: 'Get a product that is on sale',
    method: 'GET',
    path: '/stores/:storeId/shop/products/:productId',
    access: 'public',
    input: branchQuery,
    output: shopProduct,
  }),
  lookUpProducts: endpoint({
    summary: 'Get many products by id, in the order given. It is a POST only because the ids overflow a URL',
    method: 'POST',
    path: '/stores/:storeId/shop/product-lookup',
    access: 'public',
    input: branchQuery.extend({ productIds: z.array(id).max(MAX_LOOKUP_IDS) }),
    output: z.object({ items: z.array(shopProduct), unavailableIds: z.array(id) }),
  }),
  listBestSellers: endpoint({
    summary: "List the products in the store's recent orders, most often bought first",
    method: 'GET',
    path: '/stores/:storeId/shop/best-sellers',
    access: 'public',
    input: nothing,
    output: productIdList,
  }),
  getDeliverySummary: endpoint({
    summary: "Get a branch's next free slot and cheapest delivery terms",
    method: 'GET',
    path: '/stores/:storeId/shop/delivery',
    access: 'public',
    input: branchQuery,
    output: deliverySummary,
  }),
  getLink: endpoint({
    summary: "Get the shop's link and its QR code",
    method: 'GET',
    path: '/stores/:storeId/shop/link',
    access: STAFF,
    input: nothing,
    output: z.object({ url: z.string(), qrCodeSvg: z.string() }),
  }),
  getPoster: endpoint({
    summary: "Get a printable page with the shop's QR code",
    method: 'GET',
    path: '/stores/:storeId/shop/poster',
    access: STAFF,
    input: nothing,
    output: download,
  }),
  listPurchased: endpoint({
    summary: "List the products in the caller's recent orders, most often bought first",
    method: 'GET',
    path: '/stores/:storeId/purchased-products',
    access: MEMBERS,
    input: nothing,
    output: productIdList,
  }),
  listFavourites: endpoint({
    summary: "List the caller's favourite products, newest first",
    method: 'GET',
    path: '/stores/:storeId/favourites',
    access: MEMBERS,
    input: nothing,
    output: productIdList,
  }),
  setFavourite: endpoint({
    summary: "Add a product to the caller's favourites, or remove it",
    method: 'PUT',
    path: '/stores/:storeId/favourites/:productId',
    access: MEMBERS,
    input: z.object({ isFavourite: z.boolean() }),
    output: productIdList,
  }),
};
