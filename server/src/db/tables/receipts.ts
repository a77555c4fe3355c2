import type { BillLine, TaxTotal } from '@grocer/core/billing/bill-line';
import { RECEIPT_KINDS } from '@grocer/core/receipts/receipt';
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, isOneOf, moneyColumn } from '../columns';
import { orders } from './orders';
import { stores } from './stores';

/** A counter row rolls back with its transaction, so unlike a sequence it leaves no gaps. */
export const receiptCounters = pgTable('receipt_counters', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  receiptCount: integer().notNull().default(0),
  creditNoteCount: integer().notNull().default(0),
});

/** The predicate of `receipts_credit_notes`. */
export function isCreditNote(t: { kind: AnyPgColumn }): SQL {
  return sql`${t.kind} = 'credit_note'`;
}

/** Receipts and credit notes. Their numbers, lines and totals are immutable. */
export const receipts = pgTable(
  'receipts',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    id: idColumn(),
    kind: text({ enum: RECEIPT_KINDS }).notNull(),
    number: integer().notNull(),
    reason: text().notNull(),
    isWriteOff: boolean().notNull().default(false),
    sellerDetails: text().notNull(),
    paymentLabel: text().notNull(),
    total: moneyColumn().notNull(),
    /** Derived from `lines`, so that the accounts export does not read every line. */
    taxTotals: jsonb().$type<TaxTotal[]>().notNull(),
    lines: jsonb().$type<BillLine[]>().notNull(),
    issuedAt: instantColumn().notNull(),
    /** Null when the server issued it by itself. */
    issuedBy: uuid(),
    /** Set once `enqueueReceiptMails` has processed the row. */
    notified: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.orderId, t.id] }),
    unique('receipts_number').on(t.storeId, t.kind, t.number),
    foreignKey({
      name: 'receipts_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
    index('receipts_by_time').on(t.storeId, t.issuedAt),
    index('receipts_credit_notes').on(t.storeId, t.issuedAt).where(isCreditNote(t)),
    index('receipts_unnotified')
      .on(t.id)
      .where(sql`not ${t.notified}`),
    check('receipts_kind', isOneOf(t.kind, RECEIPT_KINDS)),
  ],
);
export type ReceiptRow = typeof receipts.$inferSelect;
