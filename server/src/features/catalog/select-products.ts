import type { Product } from '@grocer/core/catalog/product';
import { isStaff, type Role } from '@grocer/core/team/roles';
import { and, eq, getTableColumns, not, type SQL, sql } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { mapValues, omit } from 'es-toolkit';
import type { Db } from '../../db/connect';
import { preparedJson } from '../../db/json-rows';
import { createOpaquePlaceholder } from '../../db/prepared';
import { bundleItems, categories, products, productTypes } from '../../db/tables/catalog';
import { stockLevels } from '../../db/tables/stock';
import { stores } from '../../db/tables/stores';

const storeId = sql.placeholder('storeId');
const branchId = sql.placeholder('branchId');

const isBundle = sql`${products.typeId} = any(array(
  select id from ${productTypes} where store_id = ${storeId} and base_kind = 'bundle'))`;

/** An aggregate over a bundle's items, or null for any other product. */
function overBundleItems(aggregate: SQL, joins?: SQL): SQL {
  return sql`case when ${isBundle} then (
    select ${aggregate}
    from ${bundleItems} item ${joins}
    left join ${stockLevels} level
      on (level.store_id, level.branch_id, level.product_id) = (item.store_id, ${branchId}, item.product_id)
    where (item.store_id, item.bundle_id) = (${products.storeId}, ${products.id})) end`;
}

/** A bundle's stock is the number of whole bundles that its items make. */
export const sellableStock = sql`coalesce(
  ${overBundleItems(sql`greatest(0, min(floor(coalesce(level.stock, 0) / item.qty)))`)},
  ${stockLevels.stock}, 0)`;

const bundleContents = overBundleItems(
  sql`json_agg(json_build_object(
    'productId', part.id, 'categoryId', part.category_id, 'qty', item.qty, 'name', part.name, 'unit', part.unit,
    'sellByWeight', part_type.sell_by_weight, 'stock', coalesce(level.stock, 0),
    'stockVersion', coalesce(level.version, 0)) order by part.name)`,
  sql`join ${products} part on (part.store_id, part.id) = (item.store_id, item.product_id)
    join ${productTypes} part_type on (part_type.store_id, part_type.id) = (part.store_id, part.type_id)`,
);

export const containedAllergens = sql<Product['allergens']>`case when ${isBundle} then array(
    select unnest(${products.allergens})
    union
    select unnest(part.allergens)
    from ${bundleItems} item
    join ${products} part on (part.store_id, part.id) = (item.store_id, item.product_id)
    where (item.store_id, item.bundle_id) = (${products.storeId}, ${products.id})
    order by 1) else ${products.allergens} end`;

/** `xmin` is the transaction that wrote a row. A bundle also depends on its items, so it has no version. */
const version = sql<string | null>`case when not ${isBundle}
  then ${products}.xmin || (select ':' || catalog_revision from ${stores} where id = ${storeId}) end`;

export const PRODUCT_VERSION_FIELDS = {
  id: products.id,
  version,
  stock: sql`${sellableStock}`.mapWith(Number),
  stockVersion: sql<number>`coalesce(${stockLevels.version}, 0)`,
};

const PRODUCT_FIELDS = {
  ...omit(getTableColumns(products), ['storeId', 'sortName', 'archived', 'updatedAt', 'writer']),
  ...PRODUCT_VERSION_FIELDS,
  baseKind: productTypes.baseKind,
  sellByWeight: productTypes.sellByWeight,
  step: sql`case when ${productTypes.sellByWeight} then ${products.step} else 1 end`.mapWith(Number),
  containedAllergens,
  categoryIcon: categories.icon,
  branchId: sql<string>`${branchId}::uuid`,
  bundleItems: sql<Product['bundleItems']>`coalesce(${bundleContents}, '[]')`,
};

/** A store's products with their stock at one branch. Fill the placeholders `storeId` and `branchId`. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- A query's type exists only by inference.
export function selectProducts(db: Db, ...conditions: (SQL | undefined)[]) {
  return joinTypesAndCategories(
    joinStockLevels(db.select(PRODUCT_FIELDS).from(products).$dynamic(), conditions),
  );
}

/** Like `selectProducts`, for those in the placeholder `productIds`. */
export const selectProductsById = preparedJson((db) =>
  selectProducts(db, sql`${products.id} = any(${createOpaquePlaceholder('productIds', 'uuid[]')}::uuid[])`),
);

// oxlint-disable-next-line typescript/explicit-function-return-type -- A query's type exists only by inference.
export function joinTypesAndCategories<Query extends PgSelect>(query: Query) {
  return query
    .innerJoin(
      productTypes,
      and(eq(productTypes.storeId, products.storeId), eq(productTypes.id, products.typeId)),
    )
    .leftJoin(
      categories,
      and(eq(categories.storeId, products.storeId), eq(categories.id, products.categoryId)),
    );
}

/** Joins only what `PRODUCT_VERSION_FIELDS` needs. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- A query's type exists only by inference.
export function joinStockLevels<Query extends PgSelect>(query: Query, conditions: (SQL | undefined)[]) {
  return query
    .where(and(eq(products.storeId, storeId), not(products.archived), ...conditions))
    .leftJoin(
      stockLevels,
      and(
        eq(stockLevels.storeId, products.storeId),
        eq(stockLevels.branchId, branchId),
        eq(stockLevels.productId, products.id),
      ),
    );
}

export const STAFF_ONLY_FIELDS = { lowStock: true, cost: true, shelf: true } as const;

export function productAsSeenBy(role: Role, product: Product): Product {
  return isStaff(role) ? product : { ...product, ...mapValues(STAFF_ONLY_FIELDS, () => undefined) };
}
