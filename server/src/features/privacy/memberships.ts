import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Member } from '../../context';
import type { Db } from '../../db/connect';
import { orders } from '../../db/tables/orders';
import { type StoreRow, stores } from '../../db/tables/stores';
import { memberships } from '../../db/tables/team';

export interface Membership extends Member {
  store: StoreRow;
  active: boolean;
  blocked: boolean;
}

/** Includes inactive memberships, because those stores still hold the user's data. */
export function listMemberships(db: Db, userId: string): Promise<Membership[]> {
  const { role, active, blocked } = memberships;
  return db
    .select({ store: stores, userId: memberships.userId, role, active, blocked })
    .from(memberships)
    .innerJoin(stores, eq(stores.id, memberships.storeId))
    .where(eq(memberships.userId, userId))
    .orderBy(stores.id);
}

export function isPlacedBy({ store, userId }: Membership): SQL | undefined {
  return and(eq(orders.storeId, store.id), eq(orders.customerId, userId));
}

/** Matches the rows of `table` that belong to an order that `member` placed. */
export function isOnOrderOf(
  db: Db,
  table: Record<'storeId' | 'orderId', AnyPgColumn>,
  member: Membership,
): SQL | undefined {
  const orderIds = db.select({ id: orders.id }).from(orders).where(isPlacedBy(member));
  return and(eq(table.storeId, member.store.id), inArray(table.orderId, orderIds));
}

export function hasRider(
  table: Record<'storeId' | 'riderId', AnyPgColumn>,
  { store, userId }: Membership,
): SQL | undefined {
  return and(eq(table.storeId, store.id), eq(table.riderId, userId));
}
