import type { Product } from '@grocer/core/catalog/product';
import type { ProductQuery, ProductSort } from '@grocer/core/catalog/product-query';
import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import type { StockStatus } from '@grocer/core/stock/stock-status';
import { and, asc, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import type { Db } from '../../db/connect';
import { preparedColumnarJson } from '../../db/json-rows';
import { INLINE_PAGE_LIMIT } from '../../db/paging';
import { createOpaquePlaceholder, toArrayLiteral } from '../../db/prepared';
import { products, productTypes } from '../../db/tables/catalog';
import { parseJson } from '../../json';
import { loadProducts, PRODUCT_VIEWS, type ProductVersion } from './load-products';
import {
  containedAllergens,
  joinStockLevels,
  PRODUCT_VERSION_FIELDS,
  sellableStock,
} from './select-products';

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

/** The value of the sort column, and the product's id. */
export type SortKey = [value: string, id: string];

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
  kind: sql`${products.typeId} = any(${placeholder('typeIds')})`,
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

const SORTS: Record<ProductSort, { column: AnyPgColumn; isDescending: boolean }> = {
  name: { column: products.sortName, isDescending: false },
  'price-low': { column: products.price, isDescending: false },
  'price-high': { column: products.price, isDescending: true },
  newest: { column: products.id, isDescending: true },
};

// oxlint-disable-next-line typescript/explicit-function-return-type -- A query's type exists only by inference.
function buildQuery(db: Db, { filterNames, stockStatus, sort, hasCursor }: QueryShape) {
  const { column, isDescending } = SORTS[sort ?? 'newest'];
  const sortColumns = [column, products.id];
  const comparison = isDescending ? sql`<` : sql`>`;
  const lastKey = [
    createOpaquePlaceholder('lastValue', column.getSQLType()),
    createOpaquePlaceholder('lastId', 'uuid'),
  ];
  const fields = { ...PRODUCT_VERSION_FIELDS, sortValue: sql<string>`${column}::text` };
  const query = joinStockLevels(db.select(fields).from(products).$dynamic(), [
    ...filterNames.map((name) => FILTERS[name]),
    stockStatus && STOCK_FILTERS[stockStatus],
    hasCursor ? sql`${sortColumns} ${comparison} ${lastKey}` : undefined,
  ]);
  if (!sort) return query;

  // Few products are low or out, so filtering and then sorting is faster than a lookup for each product in
  // index order. No index has this order of nulls, and the columns have none.
  const nullOrder =
    stockStatus === 'low' || stockStatus === 'out'
      ? sql.raw(isDescending ? 'nulls last' : 'nulls first')
      : undefined;
  const sortTerms = sortColumns.map(isDescending ? desc : asc).map((term) => sql`${term} ${nullOrder}`);
  return query.orderBy(...sortTerms).limit(INLINE_PAGE_LIMIT);
}

const getStatement = memoize(
  (shape: QueryShape) =>
    preparedColumnarJson((db) => buildQuery(db, shape), {
      // These can match a few products or most of them, so no one cached plan suits all their values.
      cachePlan: !shape.filterNames.includes('kind') && !shape.filterNames.includes('selection'),
    }),
  { getCacheKey: (shape) => JSON.stringify(shape) },
);

/** With `paging`, at most `PAGE_LIMIT` sorted rows after `lastKey`. Without it, every match, unsorted. */
export async function findProductVersions(
  db: Db,
  filters: ProductFilters,
  paging?: { sort: ProductSort; lastKey: SortKey | undefined },
): Promise<(ProductVersion & { sortValue: string })[]> {
  const { storeId, productIds, kind, selection, stockStatus } = filters;
  const shape: QueryShape = {
    filterNames: FILTER_NAMES.filter((name) => filters[name] !== undefined),
    stockStatus,
    sort: paging?.sort,
    hasCursor: paging?.lastKey !== undefined,
  };
  const [lastValue, lastId] = paging?.lastKey ?? [];
  const values = {
    ...filters,
    productIds: productIds && toArrayLiteral(productIds),
    lastValue,
    lastId,
    typeIds: kind && (await listTypeIds(db, storeId, kind)),
    selectedProductIds: selection?.productIds,
    selectedCategoryIds: selection?.categoryIds,
  };
  return getStatement(shape)(db, values);
}

/** The planner can estimate how many products have given type ids, but not how many join to a kind. */
async function listTypeIds(db: Db, storeId: string, kind: Product['baseKind']): Promise<string[]> {
  const types = await db
    .select({ id: productTypes.id })
    .from(productTypes)
    .where(and(eq(productTypes.storeId, storeId), eq(productTypes.baseKind, kind)));
  return types.map(({ id }) => id);
}

/** Every match, unsorted. */
export async function filterProducts(db: Db, filters: ProductFilters): Promise<Product[]> {
  const versions = await findProductVersions(db, filters);
  return (await loadProducts(db, filters, versions, PRODUCT_VIEWS.staff)).map(parseJson);
}
