import type { Output } from '@grocer/core/endpoint';
import type { rulesApi } from '@grocer/core/rules/api';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { type OrderRow, orders } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { lockMembership } from '../stores/lock-membership';

const selectFirstOrder = prepared((db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.storeId, sql.placeholder('storeId')),
        eq(orders.customerId, sql.placeholder('customerId')),
        ne(orders.status, 'cancelled'),
      ),
    )
    .orderBy(orders.number)
    .limit(1),
);

export async function getCustomerFacts({
  db,
  store,
  userId,
}: MemberContext): Promise<Output<typeof rulesApi.getCustomerFacts>> {
  return { isFirstOrder: !(await hasEarlierOrder(db, store.id, userId)) };
}

/**
 * Returns whether the order that `tx` places is the customer's first. A new customer's membership is locked,
 * so that only one of their simultaneous orders is. A returning customer costs one query and no lock.
 */
export async function claimFirstOrder(tx: Tx, storeId: string, customerId: string): Promise<boolean> {
  if (await hasEarlierOrder(tx, storeId, customerId)) return false;
  await lockMembership(tx, storeId, customerId);
  return !(await hasEarlierOrder(tx, storeId, customerId));
}

export async function isCustomersFirstOrder(db: Db, { storeId, customerId, id }: OrderRow): Promise<boolean> {
  const [firstOrder] = await selectFirstOrder(db, { storeId, customerId });
  return firstOrder?.id === id;
}

async function hasEarlierOrder(db: Db, storeId: string, customerId: string): Promise<boolean> {
  return (await selectFirstOrder(db, { storeId, customerId })).length > 0;
}
