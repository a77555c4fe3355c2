import type { DeviceToken } from '@grocer/core/notices/api';
import { foreignKey, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './auth';
import { memberships } from './team';

/** One token per membership and session. The cascade deletes it at sign-out. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    storeId: uuid().notNull(),
    userId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    endpoint: text().notNull(),
    keys: jsonb().$type<DeviceToken['keys']>().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.userId, t.sessionId] }),
    foreignKey({
      name: 'device_tokens_membership',
      columns: [t.storeId, t.userId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    index().on(t.sessionId),
    // An endpoint can exceed the maximum size of a B-tree entry.
    index().using('hash', t.endpoint),
  ],
);

/** New orders that staff have seen. `markOrdersSeen` prunes the rows of orders that are no longer new. */
export const seenOrders = pgTable(
  'seen_orders',
  { storeId: uuid().notNull(), orderId: uuid().notNull() },
  (t) => [primaryKey({ columns: [t.storeId, t.orderId] })],
);
