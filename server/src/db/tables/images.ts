import { sql } from 'drizzle-orm';
import { customType, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { stores } from './stores';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const images = pgTable(
  'images',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    contentType: text().notNull(),
    small: bytea().notNull(),
    large: bytea().notNull(),
    /** Null while a product, the logo or an order line is known to reference the image. */
    expiresAt: instantColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    index('images_by_expiry')
      .on(t.expiresAt)
      .where(sql`${t.expiresAt} is not null`),
  ],
);
