import type { Door } from '@grocer/core/tracking/door-privacy';
import type { RiderLocation } from '@grocer/core/tracking/location';
import { foreignKey, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { sessions } from './auth';
import { orders } from './orders';
import { memberships } from './team';

/** The door of a stop that has left the run. `deliveredAt` is null if it left undelivered. */
interface PastDoor extends Door {
  deliveredAt: string | null;
}

/** A row exists only while its run is active, so no position outlives the run or the session. */
export const runs = pgTable(
  'runs',
  {
    storeId: uuid().notNull(),
    riderId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    startedAt: instantColumn().notNull(),
    location: jsonb().$type<RiderLocation>(),
    pastDoors: jsonb().$type<PastDoor[]>().notNull().default([]),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.riderId] }),
    foreignKey({
      name: 'runs_rider',
      columns: [t.storeId, t.riderId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    index('runs_by_session').on(t.sessionId),
  ],
);
export type RunRow = typeof runs.$inferSelect;

/** One row for each order that a rider has still to deliver. `syncStop` maintains it. */
export const stops = pgTable(
  'stops',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    riderId: uuid().notNull(),
    /** The planned index among the rider's stops in the same slot. Unplanned stops come last. */
    sequence: integer(),
    seenAt: instantColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.orderId] }),
    foreignKey({
      name: 'stops_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
    index('stops_by_rider').on(t.storeId, t.riderId),
  ],
);
