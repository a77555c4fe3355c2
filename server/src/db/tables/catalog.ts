import { ALLERGENS } from '@grocer/core/catalog/allergens';
import { CATEGORY_ICONS } from '@grocer/core/catalog/category';
import { BASE_KINDS } from '@grocer/core/catalog/kinds';
import type { PackSize } from '@grocer/core/catalog/pack-size';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  idColumn,
  instantColumn,
  isOneOf,
  moneyColumn,
  percentColumn,
  quantityColumn,
  writerColumn,
} from '../columns';
import { stores } from './stores';

export const productTypes = pgTable(
  'product_types',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    name: text().notNull(),
    baseKind: text({ enum: BASE_KINDS }).notNull(),
    sellByWeight: boolean().notNull().default(false),
    sort: integer().notNull().default(0),
    archived: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    check('product_types_kind', isOneOf(t.baseKind, BASE_KINDS)),
  ],
);

export const categories = pgTable(
  'categories',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    name: text().notNull(),
    icon: text({ enum: CATEGORY_ICONS }).notNull().default('basket'),
    sort: integer().notNull(),
    writer: writerColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    uniqueIndex('categories_name').on(t.storeId, sql`lower(${t.name})`),
    index('categories_by_writer').on(t.storeId, t.writer),
  ],
);

export const products = pgTable(
  'products',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    typeId: uuid().notNull(),
    categoryId: uuid(),
    name: text().notNull(),
    sku: text().notNull(),
    price: moneyColumn().notNull(),
    /** Null selects the store's default rate. */
    taxRate: percentColumn(),
    unit: text().notNull(),
    step: quantityColumn().notNull().default(0.25),
    lowStock: quantityColumn().notNull().default(0),
    images: text().array().notNull().default([]),
    active: boolean().notNull().default(true),
    description: text().notNull().default(''),
    brand: text().notNull().default(''),
    packSize: jsonb().$type<PackSize>(),
    allergens: text({ enum: ALLERGENS }).array().notNull().default([]),
    cost: moneyColumn(),
    shelf: text().notNull().default(''),
    barcodes: text().array().notNull().default([]),
    /** The folded name: the sort key of lists. */
    sortName: text().notNull(),
    /** Deleted, but kept for the orders and movements that name it. */
    archived: boolean().notNull().default(false),
    updatedAt: instantColumn().notNull(),
    writer: writerColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    foreignKey({
      name: 'products_type',
      columns: [t.storeId, t.typeId],
      foreignColumns: [productTypes.storeId, productTypes.id],
    }),
    foreignKey({
      name: 'products_category',
      columns: [t.storeId, t.categoryId],
      foreignColumns: [categories.storeId, categories.id],
    }),
    uniqueIndex('products_sku')
      .on(t.storeId, sql`lower(${t.sku})`)
      .where(sql`not ${t.archived}`),
    index('products_by_name').on(t.storeId, t.sortName, t.id),
    index('products_by_category').on(t.storeId, t.categoryId, t.sortName, t.id),
    index('products_by_type').on(t.storeId, t.typeId),
    index('products_by_price').on(t.storeId, t.price, t.id),
    index('products_by_writer').on(t.storeId, t.writer),
    check('products_price', sql`${t.price} > 0`),
  ],
);
export type ProductRow = typeof products.$inferSelect;

export const bundleItems = pgTable(
  'bundle_items',
  {
    storeId: uuid().notNull(),
    bundleId: uuid().notNull(),
    productId: uuid().notNull(),
    qty: quantityColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.bundleId, t.productId] }),
    foreignKey({
      name: 'bundle_items_bundle',
      columns: [t.storeId, t.bundleId],
      foreignColumns: [products.storeId, products.id],
    }),
    foreignKey({
      name: 'bundle_items_product',
      columns: [t.storeId, t.productId],
      foreignColumns: [products.storeId, products.id],
    }),
    index().on(t.storeId, t.productId),
    check('bundle_items_qty', sql`${t.qty} > 0`),
  ],
);
