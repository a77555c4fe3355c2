import { sql } from 'drizzle-orm';
import { check, foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, moneyColumn } from '../columns';
import { orders } from './orders';
import { branches } from './stores';
import { memberships } from './team';

/** The float that a rider holds now. Their next cash-up deletes the row. */
export const riderFloats = pgTable(
  'rider_floats',
  { storeId: uuid().notNull(), riderId: uuid().notNull(), amount: moneyColumn().notNull() },
  (t) => [
    primaryKey({ columns: [t.storeId, t.riderId] }),
    foreignKey({
      name: 'rider_floats_rider',
      columns: [t.storeId, t.riderId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    check('rider_floats_amount', sql`${t.amount} >= 0`),
  ],
);

/** Append-only. */
export const cashUps = pgTable(
  'cash_ups',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    riderId: uuid().notNull(),
    float: moneyColumn().notNull(),
    collected: moneyColumn().notNull(),
    counted: moneyColumn().notNull(),
    note: text().notNull(),
    countedById: uuid().notNull(),
    countedAt: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    foreignKey({
      name: 'cash_ups_rider',
      columns: [t.storeId, t.riderId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
  ],
);
export type CashUpRow = typeof cashUps.$inferSelect;

/** The cash that a rider took at a door. `cashUpId` is null until it is counted. */
export const cashCollections = pgTable(
  'cash_collections',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    riderId: uuid().notNull(),
    due: moneyColumn().notNull(),
    amount: moneyColumn().notNull(),
    collectedAt: instantColumn().notNull(),
    cashUpId: uuid(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.orderId] }),
    foreignKey({
      name: 'cash_collections_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
    foreignKey({
      name: 'cash_collections_cash_up',
      columns: [t.storeId, t.cashUpId],
      foreignColumns: [cashUps.storeId, cashUps.id],
    }),
    index('cash_collections_by_cash_up').on(t.storeId, t.cashUpId, t.riderId, t.collectedAt),
  ],
);

/** Cash that went into or out of a branch's drawer. Append-only. */
export const counterCashEntries = pgTable(
  'counter_cash_entries',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    branchId: uuid().notNull(),
    /** Null for cash that was paid into or out of a wallet. */
    orderId: uuid(),
    /** Negative for cash that was paid out. */
    amount: moneyColumn().notNull(),
    userId: uuid().notNull(),
    at: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.at, t.id] }),
    foreignKey({
      name: 'counter_cash_entries_branch',
      columns: [t.storeId, t.branchId],
      foreignColumns: [branches.storeId, branches.id],
    }),
    foreignKey({
      name: 'counter_cash_entries_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
  ],
);
