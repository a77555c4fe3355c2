import { MOVE_REASONS } from '@grocer/core/stock/move-reasons';
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, isOneOf, moneyColumn, quantityColumn } from '../columns';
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

/** A movement that a person made, other than by placing or cancelling an order. The predicate of `stock_moves_manual`. */
export function isManualMove(t: Record<'userId' | 'reason', AnyPgColumn>): SQL {
  return sql`(${t.userId} is not null and ${t.reason} not in ('sale', 'cancel'))`;
}

/** An order's goods that came back, with a note. The predicate of `stock_moves_return_notes`. */
export function hasReturnNote(t: Record<'orderId' | 'reason' | 'note', AnyPgColumn>): SQL {
  return sql`(${t.note} <> '' and ${t.orderId} is not null and ${t.reason} in ('cancel', 'waste'))`;
}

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
    /** The total value of waste at cost price. Null for other reasons, or if the product had no cost. */
    cost: moneyColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.branchId, t.productId, t.version] }),
    index('stock_moves_waste')
      .on(t.storeId, t.at)
      .where(sql`${t.reason} = 'waste'`),
    index('stock_moves_manual').on(t.storeId, t.at).where(isManualMove(t)),
    index('stock_moves_return_notes').on(t.storeId, t.orderId).where(hasReturnNote(t)),
    check('stock_moves_reason', isOneOf(t.reason, MOVE_REASONS)),
  ],
);

/** The goods of one product that were received with one use-by date. */
export const stockLots = pgTable(
  'stock_lots',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    branchId: uuid().notNull(),
    productId: uuid().notNull(),
    useBy: date().notNull(),
    /** An upper bound on what remains, because sales do not update it. */
    qty: quantityColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    unique('stock_lots_product_date').on(t.storeId, t.branchId, t.productId, t.useBy),
    foreignKey({
      name: 'stock_lots_level',
      columns: [t.storeId, t.branchId, t.productId],
      foreignColumns: [stockLevels.storeId, stockLevels.branchId, stockLevels.productId],
    }),
    index('stock_lots_by_date').on(t.storeId, t.branchId, t.useBy, t.id),
    check('stock_lots_qty', sql`${t.qty} >= 0`),
  ],
);
