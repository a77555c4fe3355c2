import type { Product } from '@grocer/core/catalog/product';
import type { ProductQuery, ProductSort } from '@grocer/core/catalog/product-query';
import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import type { StockStatus } from '@grocer/core/stock/stock-status';
import { asc, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import type { Db } from '../../db/connect';
import { PAGE_LIMIT } from '../../db/paging';
import { prepared } from '../../db/prepared';
import { products, productTypes } from '../../db/tables/catalog';
import { containedAllergens, selectProducts, sellableStock } from './select-products';

export interface ProductFilters extends Pick<
  ProductQuery,
  'categoryId' | 'kind' | 'stockStatus' | 'excludeAllergens'
> {
  storeId: string;
  branchId: string;
  active?: boolean | undefined;
  productIds?: string[] | undefined;
  selection?: ProductSelection | undefined;
}

/** The columns of a row that any sort order depends on. */
export interface SortKey {
  id: string;
  sortName: string;
  price: number;
}

/** What decides a query's SQL text. Each distinct shape is prepared once. */
interface QueryShape {
  filterNames: FilterName[];
  stockStatus: StockStatus | undefined;
  sort: ProductSort | undefined;
  hasCursor: boolean;
}

type FilterName = keyof typeof FILTERS;

const { placeholder } = sql;

const FILTERS = {
  active: eq(products.active, placeholder('active')),
  categoryId: eq(products.categoryId, placeholder('categoryId')),
  kind: eq(productTypes.baseKind, placeholder('kind')),
  excludeAllergens: sql`not ${containedAllergens} && ${placeholder('excludeAllergens')}`,
  productIds: sql`${products.id} = any(${placeholder('productIds')})`,
  selection: sql`(${products.id} = any(${placeholder('selectedProductIds')})
    or ${products.categoryId} = any(${placeholder('selectedCategoryIds')}))`,
};
const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

export const STOCK_FILTERS: Record<StockStatus, SQL> = {
  in: sql`${sellableStock} > 0`,
  low: sql`${sellableStock} <= ${products.lowStock}`,
  out: sql`${sellableStock} <= 0`,
};

const SORTS: Record<ProductSort, { key: keyof SortKey; isDescending: boolean }> = {
  name: { key: 'sortName', isDescending: false },
  'price-low': { key: 'price', isDescending: false },
  'price-high': { key: 'price', isDescending: true },
  newest: { key: 'id', isDescending: true },
};

const getStatement = memoize(
  ({ filterNames, stockStatus, sort, hasCursor }: QueryShape) =>
    prepared((db) => {
      const conditions = [
        ...filterNames.map((name) => FILTERS[name]),
        stockStatus && STOCK_FILTERS[stockStatus],
      ];
      if (!sort) return selectProducts(db, ...conditions);

      const { key, isDescending } = SORTS[sort];
      const columns: AnyPgColumn[] = [products[key], products.id];
      const afterCursor = sql`${columns} ${isDescending ? sql`<` : sql`>`} (${placeholder(key)}, ${placeholder('id')})`;
      return selectProducts(db, ...conditions, hasCursor ? afterCursor : undefined)
        .orderBy(...columns.map((column) => (isDescending ? desc(column) : asc(column))))
        .limit(PAGE_LIMIT);
    }),
  { getCacheKey: (shape) => JSON.stringify(shape) },
);

/** With `paging`, at most `PAGE_LIMIT` sorted rows after `lastKey`. Without it, every match, unsorted. */
export function filterProducts(
  db: Db,
  filters: ProductFilters,
  paging?: { sort: ProductSort; lastKey: SortKey | undefined },
): Promise<(Product & SortKey)[]> {
  const executeStatement = getStatement({
    filterNames: FILTER_NAMES.filter((name) => filters[name] !== undefined),
    stockStatus: filters.stockStatus,
    sort: paging?.sort,
    hasCursor: paging?.lastKey !== undefined,
  });
  return executeStatement(db, {
    ...filters,
    ...paging?.lastKey,
    selectedProductIds: filters.selection?.productIds,
    selectedCategoryIds: filters.selection?.categoryIds,
  });
}
