import type { Condition, Effect } from '@grocer/core/rules/rule';
import { boolean, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { idColumn } from '../columns';
import { stores } from './stores';

export const rules = pgTable(
  'rules',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    conditions: jsonb().$type<Condition[]>().notNull(),
    effect: jsonb().$type<Effect>().notNull(),
    active: boolean().notNull(),
  },
  (t) => [primaryKey({ columns: [t.storeId, t.id] })],
);
