import type { CartItem } from '@grocer/core/cart/api';
import {
  doublePrecision,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { products } from './catalog';
import { memberships } from './team';

export const carts = pgTable(
  'carts',
  {
    storeId: uuid().notNull(),
    userId: uuid().notNull(),
    items: jsonb().$type<CartItem[]>().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.userId] }),
    foreignKey({
      name: 'carts_member',
      columns: [t.storeId, t.userId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
  ],
);

export const favourites = pgTable(
  'favourites',
  {
    storeId: uuid().notNull(),
    userId: uuid().notNull(),
    productId: uuid().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.userId, t.productId] }),
    foreignKey({
      name: 'favourites_member',
      columns: [t.storeId, t.userId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    foreignKey({
      name: 'favourites_product',
      columns: [t.storeId, t.productId],
      foreignColumns: [products.storeId, products.id],
    }).onDelete('cascade'),
    index('favourites_by_product').on(t.storeId, t.productId),
  ],
);

export const savedAddresses = pgTable(
  'saved_addresses',
  {
    storeId: uuid().notNull(),
    userId: uuid().notNull(),
    id: idColumn(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    doorNote: text().notNull().default(''),
    lastUsedAt: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.userId, t.id] }),
    unique('saved_addresses_address').on(t.storeId, t.userId, t.address),
    foreignKey({
      name: 'saved_addresses_member',
      columns: [t.storeId, t.userId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
  ],
);
