import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { branches } from './stores';
import { memberships } from './team';

export const shifts = pgTable(
  'shifts',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    riderId: uuid().notNull(),
    branchId: uuid().notNull(),
    loadLimit: integer().notNull(),
    startedAt: instantColumn().notNull(),
    endedAt: instantColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    foreignKey({
      name: 'shifts_rider',
      columns: [t.storeId, t.riderId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    foreignKey({
      name: 'shifts_branch',
      columns: [t.storeId, t.branchId],
      foreignColumns: [branches.storeId, branches.id],
    }),
    uniqueIndex('shifts_open')
      .on(t.storeId, t.riderId)
      .where(sql`${t.endedAt} is null`),
    index('shifts_by_rider').on(t.storeId, t.riderId, t.startedAt),
    check('shifts_load_limit', sql`${t.loadLimit} > 0`),
  ],
);
export type ShiftRow = typeof shifts.$inferSelect;
