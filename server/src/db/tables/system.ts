import { bigint, index, integer, json, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { instantColumn, writerColumn } from '../columns';

/** One row for each transaction that has something to tell connected clients. */
export const liveEvents = pgTable(
  'live_events',
  {
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    writer: writerColumn(),
    events: json().notNull(),
    createdAt: instantColumn().notNull().defaultNow(),
  },
  (t) => [primaryKey({ columns: [t.writer, t.id] })],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    callerId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    answer: json(),
    createdAt: instantColumn().notNull().defaultNow(),
  },
  (t) => [primaryKey({ columns: [t.callerId, t.key] }), index().on(t.createdAt)],
);

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
