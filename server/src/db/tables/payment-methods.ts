import { PAYMENT_KINDS } from '@grocer/core/payments/payment-state';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, isOneOf } from '../columns';
import { stores } from './stores';

export const paymentMethods = pgTable(
  'payment_methods',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    label: text().notNull(),
    instructions: text().notNull().default(''),
    enabled: boolean().notNull(),
    /** Set on the card method after a gateway failure, and cleared once the gateway responds again. */
    gatewayFailing: boolean().notNull().default(false),
    /** Deleted, but still referenced by orders. */
    archived: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    uniqueIndex('payment_methods_label')
      .on(t.storeId, sql`lower(${t.label})`)
      .where(sql`not ${t.archived}`),
    index('payment_methods_failing')
      .on(t.storeId)
      .where(sql`${t.gatewayFailing}`),
    check('payment_methods_kind', isOneOf(t.kind, PAYMENT_KINDS)),
  ],
);
export type PaymentMethodRow = typeof paymentMethods.$inferSelect;
