import { LEDGER_KINDS } from '@grocer/core/payments/ledger';
import { PAYMENT_KINDS } from '@grocer/core/payments/payment-state';
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, isOneOf, moneyColumn } from '../columns';
import { orders } from './orders';

/** Money paid back outside the gateway and the wallet. The predicate of `ledger_entries_repayments`. */
export function isManualRepayment(t: Record<'kind' | 'paymentKind', AnyPgColumn>): SQL {
  return sql`(${t.kind} = 'refunded' and ${t.paymentKind} in ('cod', 'custom'))`;
}

/** Every movement of an order's money. Append-only. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    id: idColumn(),
    kind: text({ enum: LEDGER_KINDS }).notNull(),
    amount: moneyColumn().notNull(),
    paymentKind: text({ enum: PAYMENT_KINDS }).notNull(),
    paymentLabel: text().notNull(),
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
    index('ledger_entries_by_time').on(t.storeId, t.at),
    index('ledger_entries_repayments').on(t.storeId, t.at).where(isManualRepayment(t)),
    check('ledger_entries_kind', isOneOf(t.kind, LEDGER_KINDS)),
    check('ledger_entries_amount', sql`${t.amount} > 0`),
  ],
);
