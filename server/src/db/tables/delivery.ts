import type { ZoneShape } from '@grocer/core/delivery/zone-shape';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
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
import { idColumn, moneyColumn } from '../columns';
import { branches, stores } from './stores';

export const zones = pgTable(
  'zones',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    branchId: uuid().notNull(),
    name: text().notNull(),
    polygon: jsonb().$type<ZoneShape>().notNull(),
    polygonHash: text().notNull(),
    vertexCount: integer().notNull(),
    // The polygon's bounds, so that checkout reads only the outlines that could hold an address.
    west: doublePrecision().notNull(),
    south: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
    fee: moneyColumn().notNull(),
    minOrder: moneyColumn().notNull(),
    freeAbove: moneyColumn(),
    active: boolean().notNull().default(true),
    archived: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    foreignKey({
      name: 'zones_branch',
      columns: [t.storeId, t.branchId],
      foreignColumns: [branches.storeId, branches.id],
    }),
    check('zones_amounts', sql`${t.fee} >= 0 and ${t.minOrder} >= 0`),
  ],
);
export type ZoneRow = typeof zones.$inferSelect;

export const slots = pgTable(
  'slots',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    branchId: uuid().notNull(),
    weekday: integer().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    capacity: integer().notNull(),
    archived: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    foreignKey({
      name: 'slots_branch',
      columns: [t.storeId, t.branchId],
      foreignColumns: [branches.storeId, branches.id],
    }),
    uniqueIndex('slots_times')
      .on(t.storeId, t.branchId, t.weekday, t.start, t.end)
      .where(sql`not ${t.archived}`),
    check('slots_shape', sql`${t.weekday} between 0 and 6 and ${t.start} < ${t.end} and ${t.capacity} > 0`),
  ],
);
export type SlotRow = typeof slots.$inferSelect;

/** How many orders that are not cancelled hold a slot on one date. */
export const slotBookings = pgTable(
  'slot_bookings',
  {
    storeId: uuid().notNull(),
    date: date().notNull(),
    slotId: uuid().notNull(),
    booked: integer().notNull(),
    /** Overrides the slot's capacity on this date. */
    dateCapacity: integer(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.date, t.slotId] }),
    foreignKey({
      name: 'slot_bookings_slot',
      columns: [t.storeId, t.slotId],
      foreignColumns: [slots.storeId, slots.id],
    }),
    check('slot_bookings_booked', sql`${t.booked} >= 0`),
  ],
);

/** Dates and times are in the store's time zone. A null branch means every branch. */
export const closures = pgTable(
  'closures',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    branchId: uuid(),
    startDate: date().notNull(),
    startTime: text(),
    endDate: date().notNull(),
    endTime: text(),
    reason: text().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    foreignKey({
      name: 'closures_branch',
      columns: [t.storeId, t.branchId],
      foreignColumns: [branches.storeId, branches.id],
    }),
    index('closures_by_end_date').on(t.storeId, t.endDate),
    check('closures_dates', sql`${t.startDate} <= ${t.endDate}`),
  ],
);
export type ClosureRow = typeof closures.$inferSelect;
