import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';

/** A row exists only once its address has been proved by a code. */
export const users = pgTable(
  'users',
  {
    id: idColumn().primaryKey(),
    email: text().notNull().unique(),
    name: text().notNull(),
    passwordHash: text(),
    createdAt: instantColumn().notNull(),
    /** A deleted account keeps its row, without personal details, for the books that reference it. */
    deletedAt: instantColumn(),
    /** When the stores' copies of a deleted account's details were erased. */
    erasedAt: instantColumn(),
  },
  (t) => [
    index('users_to_erase')
      .on(t.deletedAt)
      .where(sql`${t.deletedAt} is not null and ${t.erasedAt} is null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instantColumn().notNull(),
  },
  (t) => [index().on(t.userId), index().on(t.expiresAt)],
);

export const signInChallenges = pgTable(
  'sign_in_challenges',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    codeHash: text(),
    attempts: integer().notNull().default(0),
    expiresAt: instantColumn().notNull(),
  },
  (t) => [index().on(t.email)],
);
