import { catalogApi } from '@grocer/core/catalog/api';
import { MAX_BULK_PRODUCTS } from '@grocer/core/catalog/bulk-update';
import type { Category } from '@grocer/core/catalog/category';
import type { Product } from '@grocer/core/catalog/product';
import type { ProductType } from '@grocer/core/catalog/product-type';
import type { Args } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import { useThrottledCallback } from 'use-debounce';
import { useWhenStale } from '../../data/live';
import { type Action, useAction } from '../../data/use-action';
import { useApi } from '../../data/use-api';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

export type ProductFilters = Pick<
  Args<typeof catalogApi.listProducts>,
  'q' | 'categoryId' | 'kind' | 'stockStatus' | 'state' | 'branchId'
>;

const LIVE: QueryOptions = { refetchOn: ['catalog'] };
const STOCK_FILTER_REFETCH_MS = 10_000;

/** Rows get current stock from `useLiveStock`, so sales refetch only a list that is filtered by stock. */
export function useProducts(filters: ProductFilters): PagedQuery<Product> {
  const query = usePagedQuery(catalogApi.listProducts, filters, { ...LIVE, keepPrevious: true });
  const refetchThrottled = useThrottledCallback(query.refetch, STOCK_FILTER_REFETCH_MS);
  useWhenStale(['products'], () => {
    if (filters.stockStatus) void refetchThrottled();
  });
  return query;
}

export function useProduct(productId: string, branchId: string): Query<Product> {
  return useQuery(catalogApi.getProduct, { productId, branchId }, { ...LIVE, keepPrevious: true });
}

/** Returns a function that finds the product with a barcode or SKU, or null. */
export function useProductLookup(): (code: string, branchId?: string) => Promise<Product | null> {
  const call = useApi();
  return async (code, branchId) => (await call(catalogApi.lookUpProduct, { code, branchId })).product;
}

/** Returns a function that fetches the ids of the first `MAX_BULK_PRODUCTS` matches of `filters`. */
export function useMatchingProductIds(filters: ProductFilters): () => Promise<string[]> {
  const call = useApi();
  return async () => {
    const productIds: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await call(catalogApi.listProducts, { ...filters, cursor });
      productIds.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor ?? undefined;
    } while (cursor && productIds.length < MAX_BULK_PRODUCTS);
    return productIds.slice(0, MAX_BULK_PRODUCTS);
  };
}

export function useCreateProduct(): Action<typeof catalogApi.createProduct> {
  return useAction(catalogApi.createProduct, ['catalog']);
}

export function useUpdateProduct(): Action<typeof catalogApi.updateProduct> {
  return useAction(catalogApi.updateProduct, ['catalog']);
}

export function useBulkUpdateProducts(): Action<typeof catalogApi.bulkUpdateProducts> {
  return useAction(catalogApi.bulkUpdateProducts, ['catalog']);
}

export function useDeleteProduct(): Action<typeof catalogApi.deleteProduct> {
  return useAction(catalogApi.deleteProduct, ['catalog']);
}

export function useCategories(): Query<Page<Category>> {
  return useQuery(catalogApi.listCategories, {}, LIVE);
}

export function useCreateCategory(): Action<typeof catalogApi.createCategory> {
  return useAction(catalogApi.createCategory, ['catalog']);
}

export function useUpdateCategory(): Action<typeof catalogApi.updateCategory> {
  return useAction(catalogApi.updateCategory, ['catalog']);
}

export function useReorderCategories(): Action<typeof catalogApi.reorderCategories> {
  return useAction(catalogApi.reorderCategories, ['catalog']);
}

export function useDeleteCategory(): Action<typeof catalogApi.deleteCategory> {
  return useAction(catalogApi.deleteCategory, ['catalog']);
}

export function useProductTypes(): Query<Page<ProductType>> {
  return useQuery(catalogApi.listTypes, {}, LIVE);
}

export function useCreateProductType(): Action<typeof catalogApi.createType> {
  return useAction(catalogApi.createType, ['catalog']);
}

export function useUpdateProductType(): Action<typeof catalogApi.updateType> {
  return useAction(catalogApi.updateType, ['catalog']);
}

export function useReorderProductTypes(): Action<typeof catalogApi.reorderTypes> {
  return useAction(catalogApi.reorderTypes, ['catalog']);
}

export function useDeleteProductType(): Action<typeof catalogApi.deleteType> {
  return useAction(catalogApi.deleteType, ['catalog']);
}
