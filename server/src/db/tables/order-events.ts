import { TIMELINE_KINDS } from '@grocer/core/orders/order';
import { ORDER_STATUSES } from '@grocer/core/orders/status';
import { sql } from 'drizzle-orm';
import { boolean, foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { orders } from './orders';

export const orderEvents = pgTable(
  'order_events',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    id: idColumn(),
    kind: text({ enum: TIMELINE_KINDS }).notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    note: text().notNull().default(''),
    /** Set on `assigned` and `unassigned` events, whose `note` is this rider's name. */
    riderId: uuid(),
    /** Null when the server acted by itself. */
    userId: uuid(),
    at: instantColumn().notNull(),
    /** Set once the event's mail and push jobs, if it has any, are enqueued. */
    notified: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.orderId, t.id] }),
    index('order_events_unnotified')
      .on(t.id)
      .where(sql`not ${t.notified}`),
    index('order_events_by_rider')
      .on(t.storeId, t.riderId)
      .where(sql`${t.riderId} is not null`),
    foreignKey({
      name: 'order_events_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
  ],
);
