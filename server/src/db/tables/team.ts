import { ROLES } from '@grocer/core/team/roles';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, isOneOf } from '../columns';
import { users } from './auth';
import { stores } from './stores';

export const memberships = pgTable(
  'memberships',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ROLES }).notNull(),
    active: boolean().notNull().default(true),
    /** Prevents an inactive customer from rejoining. */
    blocked: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.userId] }),
    index().on(t.userId),
    index().on(t.storeId, t.role),
    check('memberships_role', isOneOf(t.role, ROLES)),
    check('memberships_blocked', sql`not (${t.blocked} and ${t.active})`),
  ],
);

export const invitations = pgTable(
  'invitations',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    unique().on(t.storeId, t.email),
    index().on(t.email),
    index().on(t.invitedBy),
  ],
);
