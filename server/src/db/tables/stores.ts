import { type BillingSettings, DEFAULT_BILLING_SETTINGS } from '@grocer/core/billing/settings';
import { DELIVERY_PROOFS } from '@grocer/core/orders/handover';
import type { Layout } from '@grocer/core/stores/layout';
import { DEFAULT_UNITS, type StoreUnits } from '@grocer/core/stores/units';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgSchema,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, moneyColumn } from '../columns';

export const stores = pgTable('stores', {
  id: idColumn().primaryKey(),
  name: text().notNull(),
  code: text().notNull().unique(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  units: jsonb().$type<StoreUnits>().notNull().default(DEFAULT_UNITS),
  logoUrl: text(),
  primaryColor: text().notNull(),
  layout: jsonb().$type<Layout>().notNull(),
  billing: jsonb().$type<BillingSettings>().notNull().default(DEFAULT_BILLING_SETTINGS),
  /** Whether an owner has saved `billing`, even unchanged. */
  billingConfirmed: boolean().notNull().default(false),
  /** Replaced whenever an offer or a rule changes, which invalidates every server's cache of them. */
  pricingRevision: uuid(),
  /** Rises whenever a category or a product type is edited, which invalidates every server's cache of products. */
  catalogRevision: integer().notNull().default(0),
  /** Null means no limit. */
  staffRefundLimit: moneyColumn(),
  workflowSkipReady: boolean().notNull().default(false),
  deliveryProof: text({ enum: DELIVERY_PROOFS }).notNull().default('none'),
  cutOffMinutes: integer().notNull().default(30),
  bookingDaysAhead: integer().notNull().default(7),
  /** Measured along a straight line, for estimates when there is no road router. */
  ridingSpeedKmh: integer().notNull().default(15),
  stopMinutes: integer().notNull().default(4),
  contactPhone: text().notNull().default(''),
  contactEmail: text().notNull().default(''),
  /** Permanent. A closed store is read-only, and visible only to its owners. */
  closed: boolean().notNull().default(false),
  createdAt: instantColumn().notNull(),
});
export type StoreRow = typeof stores.$inferSelect;

/** Separate from `stores`, whose row is read by every request. */
export const storePolicies = pgTable('store_policies', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  terms: text().notNull().default(''),
  privacyNotice: text().notNull().default(''),
});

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
    offersCollection: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    uniqueIndex('branches_name').on(t.storeId, sql`lower(${t.name})`),
  ],
);
export type BranchRow = typeof branches.$inferSelect;

/** Holds one sequence for each store. */
export const orderNumbers = pgSchema('order_numbers');
