import { foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { products } from './catalog';

/** A unique index of `products.barcodes`, which holds them as typed. Archived products have no rows. */
export const productBarcodes = pgTable(
  'product_barcodes',
  {
    storeId: uuid().notNull(),
    /** The result of `normalizeBarcode`. */
    code: text().notNull(),
    productId: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.code] }),
    foreignKey({
      name: 'product_barcodes_product',
      columns: [t.storeId, t.productId],
      foreignColumns: [products.storeId, products.id],
    }),
    index().on(t.storeId, t.productId),
  ],
);
