import type { Output } from '@grocer/core/endpoint';
import type { rulesApi } from '@grocer/core/rules/api';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { orders } from '../../db/tables/orders';
import { memberships } from '../../db/tables/team';
import type { Tx } from '../../db/transact';

const selectEarlierOrder = prepared((db) =>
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
  await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.storeId, storeId), eq(memberships.userId, customerId)))
    .for('no key update');
  return !(await hasEarlierOrder(tx, storeId, customerId));
}

async function hasEarlierOrder(db: Db, storeId: string, customerId: string): Promise<boolean> {
  return (await selectEarlierOrder(db, { storeId, customerId })).length > 0;
}
