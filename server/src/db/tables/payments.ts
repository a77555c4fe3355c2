import { LEDGER_KINDS } from '@grocer/core/payments/payment-state';
import { sql } from 'drizzle-orm';
import { check, foreignKey, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, isOneOf, moneyColumn } from '../columns';
import { orders } from './orders';

/** Every movement of an order's money. Rows are only ever added. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    id: idColumn(),
    kind: text({ enum: LEDGER_KINDS }).notNull(),
    amount: moneyColumn().notNull(),
    userId: uuid(),
    at: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.orderId, t.id] }),
    foreignKey({
      name: 'ledger_entries_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
    check('ledger_entries_kind', isOneOf(t.kind, LEDGER_KINDS)),
    check('ledger_entries_amount', sql`${t.amount} >= 0`),
  ],
);
