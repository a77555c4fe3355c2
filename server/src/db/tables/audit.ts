import type { Money } from '@grocer/core/money';
import type { Role } from '@grocer/core/team/roles';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, moneyColumn } from '../columns';
import { stores } from './stores';

export const PRICE_CHANGE_SOURCES = ['edit', 'bulk', 'import'] as const;

/** Append-only. The rows of one bulk change or import share their `at`. */
export const priceChanges = pgTable(
  'price_changes',
  {
    storeId: uuid().notNull(),
    productId: uuid().notNull(),
    id: idColumn(),
    oldPrice: moneyColumn().notNull(),
    newPrice: moneyColumn().notNull(),
    source: text({ enum: PRICE_CHANGE_SOURCES }).notNull(),
    userId: uuid().notNull(),
    at: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.productId, t.id] }),
    index('price_changes_by_time').on(t.storeId, t.at),
  ],
);
export type PriceChangeRow = typeof priceChanges.$inferSelect;

/** People are referenced by `memberId` and never by name, so deleting an account leaves no name here. */
export type AuditEvent =
  /** `description` is a noun phrase, such as `the offer "3 for 2 on yoghurt"`. */
  | { type: 'offer'; action: 'created' | 'changed' | 'ended' | 'deleted'; description: string }
  | { type: 'member_invited'; email: string | null; role: Role }
  | { type: 'member_joined' | 'member_left'; role: Role }
  | { type: 'role_changed'; memberId: string; oldRole: Role; newRole: Role }
  | { type: 'member_removed'; memberId: string }
  | { type: 'customer_blocked' | 'customer_unblocked'; memberId: string }
  | { type: 'open_order_refunded'; orderId: string; orderNumber: number; amount: Money; reason: string }
  | { type: 'refund_limit_changed'; limit: Money | null }
  | { type: 'store_closed' }
  | { type: 'card_account'; action: 'connected' | 'disconnected' };

/** Changes that no stock, ledger, wallet or price row records. */
export const auditEvents = pgTable(
  'audit_events',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    event: jsonb().$type<AuditEvent>().notNull(),
    userId: uuid().notNull(),
    at: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.at, t.id] }),
    index('audit_events_by_email').on(sql`(${t.event} ->> 'email')`),
  ],
);
