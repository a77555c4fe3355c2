import { getOrderLinkPath } from '@grocer/core/notices/notice';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import { prepared } from '../db/prepared';
import { users } from '../db/tables/auth';
import { type OrderRow, orders } from '../db/tables/orders';
import { type StoreRow, stores } from '../db/tables/stores';
import type { Settings } from '../settings';
import { getMailBrand } from './compose-mail';
import type { MailBrand } from './mail-content';

/** What every mail about an order needs. */
interface OrderRecipient {
  email: string;
  order: OrderRow;
  store: StoreRow;
  brand: MailBrand;
  /** Opens the order in the app. */
  url: string;
}

const selectRecipient = prepared((db) =>
  db
    .select({ order: orders, store: stores, email: users.email })
    .from(orders)
    .innerJoin(stores, eq(stores.id, orders.storeId))
    .innerJoin(users, and(eq(users.id, orders.customerId), isNull(users.deletedAt)))
    .where(and(eq(orders.storeId, sql.placeholder('storeId')), eq(orders.id, sql.placeholder('orderId')))),
);

/** Returns undefined for an order that has no account to mail. */
export async function findOrderRecipient(
  db: Db,
  settings: Settings,
  { storeId, orderId }: Record<'storeId' | 'orderId', string>,
): Promise<OrderRecipient | undefined> {
  const [row] = await selectRecipient(db, { storeId, orderId });
  const url = new URL(getOrderLinkPath(storeId, orderId), settings.publicUrl).href;
  return row && { ...row, url, brand: getMailBrand(row.store, settings) };
}
