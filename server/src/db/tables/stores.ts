import type { Layout } from '@grocer/core/stores/layout';
import {
  boolean,
  doublePrecision,
  jsonb,
  pgSchema,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';

export const stores = pgTable('stores', {
  id: idColumn().primaryKey(),
  name: text().notNull(),
  code: text().notNull().unique(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  logoUrl: text(),
  primaryColor: text().notNull(),
  layout: jsonb().$type<Layout>().notNull(),
  workflowSkipReady: boolean().notNull().default(false),
  createdAt: instantColumn().notNull(),
});
export type StoreRow = typeof stores.$inferSelect;

export const branches = pgTable(
  'branches',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    open: boolean().notNull().default(true),
  },
  (t) => [primaryKey({ columns: [t.storeId, t.id] })],
);
export type BranchRow = typeof branches.$inferSelect;

/** Holds one sequence for each store. */
export const orderNumbers = pgSchema('order_numbers');
