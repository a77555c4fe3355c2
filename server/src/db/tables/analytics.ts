import { ORDER_STATUSES } from '@grocer/core/orders/status';
import {
  bigserial,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { moneyColumn, quantityColumn } from '../columns';
import { stores } from './stores';

// Everything here is derived from closed orders, and `refreshRollups` can rebuild it.

export const ROLLUP_PERIODS = ['day', 'month'] as const;

/** Its row is the lock on a store's rollups. Deleting it makes the next refresh rebuild them. */
export const rollupStates = pgTable('rollup_states', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  /** The time zone of the dates in the rollups. */
  timeZone: text().notNull(),
});

/** Changes to closed orders that are not in the rollups yet. Writers only insert, so they never contend. */
export const rollupQueue = pgTable(
  'rollup_queue',
  {
    storeId: uuid().notNull(),
    id: bigserial({ mode: 'number' }),
    orderId: uuid().notNull(),
    /** True for the change that closed the order, and false for a later one, such as a refund. */
    isClosing: boolean().notNull(),
    revenueDelta: moneyColumn().notNull(),
    refundedDelta: moneyColumn().notNull(),
  },
  (t) => [primaryKey({ columns: [t.storeId, t.id] })],
);

/** Closed orders by the hour in which they were placed. */
export const placementRollups = pgTable(
  'placement_rollups',
  {
    storeId: uuid().notNull(),
    date: date().notNull(),
    hour: integer().notNull(),
    branchId: uuid().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    orderCount: integer().notNull(),
  },
  (t) => [
    primaryKey({ name: 'placement_rollups_pk', columns: [t.storeId, t.date, t.hour, t.branchId, t.status] }),
  ],
);

/** Delivered orders by the date of delivery. */
export const salesRollups = pgTable(
  'sales_rollups',
  {
    storeId: uuid().notNull(),
    date: date().notNull(),
    branchId: uuid().notNull(),
    orderCount: integer().notNull(),
    revenue: moneyColumn().notNull(),
    refunded: moneyColumn().notNull(),
  },
  (t) => [primaryKey({ columns: [t.storeId, t.date, t.branchId] })],
);

/** Delivered orders by date and rider. `riderId` is null for orders that were handed over without one. */
export const fulfilmentRollups = pgTable(
  'fulfilment_rollups',
  {
    storeId: uuid().notNull(),
    date: date().notNull(),
    branchId: uuid().notNull(),
    riderId: uuid(),
    deliveryCount: integer().notNull(),
    onTimeCount: integer().notNull(),
    lineCount: integer().notNull(),
    fullLineCount: integer().notNull(),
  },
  (t) => [unique('fulfilment_rollups_key').on(t.storeId, t.date, t.branchId, t.riderId).nullsNotDistinct()],
);

/** Each delivered line is counted twice: in its day's row and in its month's. `date` starts the period. */
export const productRollups = pgTable(
  'product_rollups',
  {
    storeId: uuid().notNull(),
    productId: uuid().notNull(),
    period: text({ enum: ROLLUP_PERIODS }).notNull(),
    date: date().notNull(),
    branchId: uuid().notNull(),
    qty: quantityColumn().notNull(),
    amount: moneyColumn().notNull(),
  },
  (t) => [
    primaryKey({
      name: 'product_rollups_pk',
      columns: [t.storeId, t.productId, t.period, t.date, t.branchId],
    }),
    index('product_rollups_by_amount').on(t.storeId, t.period, t.date, t.branchId, t.amount),
  ],
);

/** One row for each customer and branch, so that a report of any length reads each customer once. */
export const customerDeliveries = pgTable(
  'customer_deliveries',
  {
    storeId: uuid().notNull(),
    customerId: uuid().notNull(),
    branchId: uuid().notNull(),
    /** The date of each delivered order, in ascending order. */
    dates: date().array().notNull(),
  },
  (t) => [primaryKey({ columns: [t.storeId, t.customerId, t.branchId] })],
);
