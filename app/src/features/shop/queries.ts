import type { Allergen } from '@grocer/core/catalog/allergens';
import type { Args } from '@grocer/core/endpoint';
import { shopApi, type ShopCategory } from '@grocer/core/shop/api';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';
import { useSaved } from '../../data/use-saved';
import { useCurrentDeliveryArea } from '../cart/DeliveryAreaProvider';
import { useOpenedProduct } from '../catalog/use-open-product';

export type ProductFilters = Pick<
  Args<typeof shopApi.listProducts>,
  'q' | 'sort' | 'categoryId' | 'kind' | 'offer'
>;

const LIVE_CATALOG: QueryOptions = { refetchOn: ['catalog'] };

/** Collections are short, ranked lists of product ids. */
const COLLECTIONS = {
  BestSellers: { endpoint: shopApi.listBestSellers, refetchOn: [] },
  BuyAgain: { endpoint: shopApi.listPurchased, refetchOn: ['order_status'] },
  Favourites: { endpoint: shopApi.listFavourites, refetchOn: ['favourites'] },
} satisfies Record<string, QueryOptions & { endpoint: unknown }>;
export type CollectionName = keyof typeof COLLECTIONS;

/** The allergens to hide. The choice is kept on the device, and applies to every product list. */
export function useExcludedAllergens(): ReturnType<typeof useSaved<Allergen[]>> {
  return useSaved<Allergen[]>('excluded-allergens', []);
}

export function useShopCategories(): Query<ShopCategory[]> {
  const query = useQuery(shopApi.listCategories, {}, LIVE_CATALOG);
  return { ...query, data: query.data?.items };
}

export function useShopProducts(filters: ProductFilters): PagedQuery<ShopProduct> {
  const { branchArgs } = useCurrentDeliveryArea();
  const [allergens] = useExcludedAllergens();
  const args =
    branchArgs && allergens ? { ...filters, ...branchArgs, excludeAllergens: allergens.join() } : null;
  return usePagedQuery(shopApi.listProducts, args, {
    refetchOn: filters.offer ? ['catalog', 'pricing'] : ['catalog'],
    keepPrevious: Boolean(filters.q),
  });
}

export function useShopProduct(productId: string): Query<ShopProduct> {
  const { branchArgs } = useCurrentDeliveryArea();
  return useQuery(shopApi.getProduct, branchArgs && { ...branchArgs, productId }, {
    ...LIVE_CATALOG,
    fallbackData: useOpenedProduct(productId),
  });
}

export function useCollectionIds(name: CollectionName): Query<string[]> {
  const { endpoint, refetchOn } = COLLECTIONS[name];
  const query = useQuery(endpoint, {}, { refetchOn });
  return { ...query, data: query.data?.productIds };
}

export function useCollection(name: CollectionName): Query<ShopProduct[]> {
  const { branchArgs } = useCurrentDeliveryArea();
  const [allergens] = useExcludedAllergens();
  const ids = useCollectionIds(name);
  const args = branchArgs && ids.data ? { ...branchArgs, productIds: ids.data } : null;
  const lookup = useQuery(shopApi.lookUpProducts, args, { ...LIVE_CATALOG, keepPrevious: true });

  if (!ids.data || !allergens) return { ...ids, data: undefined };
  const isAllowed = (product: ShopProduct): boolean =>
    !product.containedAllergens.some((allergen) => allergens.includes(allergen));
  return { ...lookup, data: lookup.data?.items.filter(isAllowed) };
}
