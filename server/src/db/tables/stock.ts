import { MOVE_REASONS } from '@grocer/core/stock/move-reasons';
import { check, foreignKey, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, isOneOf, quantityColumn } from '../columns';
import { products } from './catalog';
import { branches } from './stores';

/** What can still be sold: always the sum of the movements. No row means none. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    storeId: uuid().notNull(),
    branchId: uuid().notNull(),
    productId: uuid().notNull(),
    stock: quantityColumn().notNull(),
    version: integer().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.branchId, t.productId] }),
    foreignKey({
      name: 'stock_levels_branch',
      columns: [t.storeId, t.branchId],
      foreignColumns: [branches.storeId, branches.id],
    }),
    foreignKey({
      name: 'stock_levels_product',
      columns: [t.storeId, t.productId],
      foreignColumns: [products.storeId, products.id],
    }),
  ],
);

/** Written only by the statement that changes the level, whose foreign keys vouch for both. */
export const stockMoves = pgTable(
  'stock_moves',
  {
    storeId: uuid().notNull(),
    branchId: uuid().notNull(),
    productId: uuid().notNull(),
    /** The level's version after this movement, so each product's history is numbered from 1. */
    version: integer().notNull(),
    delta: quantityColumn().notNull(),
    stockAfter: quantityColumn().notNull(),
    reason: text({ enum: MOVE_REASONS }).notNull(),
    note: text().notNull(),
    orderId: uuid(),
    userId: uuid(),
    at: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.branchId, t.productId, t.version] }),
    check('stock_moves_reason', isOneOf(t.reason, MOVE_REASONS)),
  ],
);
