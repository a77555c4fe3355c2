import { WALLET_ENTRY_KINDS } from '@grocer/core/wallet/api';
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
import { memberships } from './team';

/** `balance` equals the sum of the wallet's entries. A member without a row has a balance of 0. */
export const wallets = pgTable(
  'wallets',
  {
    storeId: uuid().notNull(),
    userId: uuid().notNull(),
    balance: moneyColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.userId] }),
    foreignKey({
      name: 'wallets_member',
      columns: [t.storeId, t.userId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    check('wallets_balance', sql`${t.balance} >= 0`),
  ],
);

/** A credit or withdrawal that an owner recorded. The predicate of `wallet_entries_manual`. */
export function isManualEntry(t: Record<'kind' | 'createdBy', AnyPgColumn>): SQL {
  return sql`(${t.kind} in ('topup', 'withdrawal') and ${t.createdBy} is not null)`;
}

/** Append-only. */
export const walletEntries = pgTable(
  'wallet_entries',
  {
    storeId: uuid().notNull(),
    userId: uuid().notNull(),
    id: idColumn(),
    kind: text({ enum: WALLET_ENTRY_KINDS }).notNull(),
    amount: moneyColumn().notNull(),
    balanceAfter: moneyColumn().notNull(),
    orderId: uuid(),
    note: text().notNull(),
    /** Null for an entry made by a job. */
    createdBy: uuid(),
    at: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.userId, t.id] }),
    foreignKey({
      name: 'wallet_entries_wallet',
      columns: [t.storeId, t.userId],
      foreignColumns: [wallets.storeId, wallets.userId],
    }),
    index('wallet_entries_by_time').on(t.storeId, t.at),
    index('wallet_entries_manual').on(t.storeId, t.at).where(isManualEntry(t)),
    check('wallet_entries_kind', isOneOf(t.kind, WALLET_ENTRY_KINDS)),
  ],
);
