import { foreignKey, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { branches } from './stores';

export const tillKeys = pgTable(
  'till_keys',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    branchId: uuid().notNull(),
    name: text().notNull(),
    secretHash: text().notNull(),
    createdAt: instantColumn().notNull(),
    lastUsedAt: instantColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    unique('till_keys_secret').on(t.storeId, t.secretHash),
    foreignKey({
      name: 'till_keys_branch',
      columns: [t.storeId, t.branchId],
      foreignColumns: [branches.storeId, branches.id],
    }),
  ],
);
export type TillKeyRow = typeof tillKeys.$inferSelect;
