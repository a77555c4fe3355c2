import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import type { CodeDeal, OfferDeal } from '@grocer/core/offers/deal';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, moneyColumn } from '../columns';
import { orders } from './orders';
import { stores } from './stores';

export const offers = pgTable(
  'offers',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    name: text().notNull(),
    deal: jsonb().$type<OfferDeal>().notNull(),
    selection: jsonb().$type<ProductSelection>().notNull(),
    startDate: date().notNull(),
    endDate: date(),
  },
  (t) => [primaryKey({ columns: [t.storeId, t.id] }), index('offers_by_end').on(t.storeId, t.endDate)],
);

export const discountCodes = pgTable(
  'discount_codes',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    /** Upper case. */
    code: text().notNull(),
    deal: jsonb().$type<CodeDeal>().notNull(),
    minSubtotal: moneyColumn(),
    maxUses: integer(),
    maxUsesPerCustomer: integer(),
    /** The number of its rows in `discount_code_uses`. */
    useCount: integer().notNull().default(0),
    startDate: date().notNull(),
    endDate: date(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    unique('discount_codes_code').on(t.storeId, t.code),
    check('discount_codes_use_count', sql`${t.useCount} >= 0`),
  ],
);
export type DiscountCodeRow = typeof discountCodes.$inferSelect;

/** One row for each order that used a code and was not cancelled. */
export const discountCodeUses = pgTable(
  'discount_code_uses',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    codeId: uuid().notNull(),
    customerId: uuid(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.orderId] }),
    foreignKey({
      name: 'discount_code_uses_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
    foreignKey({
      name: 'discount_code_uses_code',
      columns: [t.storeId, t.codeId],
      foreignColumns: [discountCodes.storeId, discountCodes.id],
    }).onDelete('cascade'),
    index('discount_code_uses_by_customer').on(t.storeId, t.codeId, t.customerId),
  ],
);
