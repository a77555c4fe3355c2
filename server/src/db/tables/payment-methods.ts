import { PAYMENT_KINDS } from '@grocer/core/payments/payment-state';
import { boolean, check, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    check('payment_methods_kind', isOneOf(t.kind, PAYMENT_KINDS)),
  ],
);
export type PaymentMethodRow = typeof paymentMethods.$inferSelect;
