import type { GoodsOutcome } from '@grocer/core/doorstep/api';
import { sql } from 'drizzle-orm';
import { check, foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, quantityColumn } from '../columns';
import { bytea } from './images';
import { orderItems, orders } from './orders';

/** Separate from `images`, whose rows anyone may fetch. */
export const proofPhotos = pgTable(
  'proof_photos',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    contentType: text().notNull(),
    bytes: bytea().notNull(),
    takenAt: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.orderId] }),
    foreignKey({
      name: 'proof_photos_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
    index('proof_photos_by_time').on(t.takenAt),
  ],
);

/** Goods refused at a handover. They are off the bill, and not in stock while `outcome` is null. */
export const refusedItems = pgTable(
  'refused_items',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    orderId: uuid().notNull(),
    itemId: uuid().notNull(),
    branchId: uuid().notNull(),
    qty: quantityColumn().notNull(),
    reason: text().notNull(),
    refusedAt: instantColumn().notNull(),
    outcome: text().$type<GoodsOutcome>(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    foreignKey({
      name: 'refused_items_item',
      columns: [t.storeId, t.orderId, t.itemId],
      foreignColumns: [orderItems.storeId, orderItems.orderId, orderItems.id],
    }),
    index('refused_items_by_order').on(t.storeId, t.orderId),
    index('refused_items_pending')
      .on(t.storeId, t.branchId)
      .where(sql`${t.outcome} is null`),
    check('refused_items_qty', sql`${t.qty} > 0`),
  ],
);
