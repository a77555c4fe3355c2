import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, writerColumn } from '../columns';
import { stores } from './stores';

export const searchSynonyms = pgTable('search_synonyms', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  groups: jsonb().$type<string[][]>().notNull(),
  writer: writerColumn(),
});

/** Shoppers' queries that matched no product. */
export const searchMisses = pgTable(
  'search_misses',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    query: text().notNull(),
    searchCount: integer().notNull(),
    lastSearchedAt: instantColumn().notNull(),
  },
  (t) => [primaryKey({ columns: [t.storeId, t.query] }), index().on(t.lastSearchedAt)],
);
