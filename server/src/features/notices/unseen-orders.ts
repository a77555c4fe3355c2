import type { Input } from '@grocer/core/endpoint';
import type { noticesApi, UnseenOrders } from '@grocer/core/notices/api';
import { STAFF } from '@grocer/core/team/roles';
import { and, count, eq, isNotNull, lte, max, not, notExists, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { isAwaitingCard } from '../../db/order-conditions';
import { one } from '../../db/rows';
import { seenOrders } from '../../db/tables/notices';
import { orders } from '../../db/tables/orders';
import { transact } from '../../db/transact';
import { publish } from '../../live/publish';
import { lockStore } from '../stores/lock-store';

const isSameOrder = and(eq(seenOrders.storeId, orders.storeId), eq(seenOrders.orderId, orders.id));
const isNew = eq(orders.status, 'new');

export async function countUnseenOrders({ db, store }: MemberContext): Promise<UnseenOrders> {
  return one(
    await db
      .select({ count: count(), latestNumber: max(orders.number) })
      .from(orders)
      .where(matchUnseen(db, store.id)),
  );
}

export async function markOrdersSeen(
  ctx: MemberContext,
  { latestNumber }: Input<typeof noticesApi.markOrdersSeen>,
): Promise<UnseenOrders> {
  const storeId = ctx.store.id;
  await transact(ctx, async (tx) => {
    await lockStore(tx, storeId);
    await tx
      .delete(seenOrders)
      .where(
        and(
          eq(seenOrders.storeId, storeId),
          notExists(tx.select({ id: orders.id }).from(orders).where(and(isSameOrder, isNew))),
        ),
      );
    await tx.insert(seenOrders).select(
      tx
        .select({ storeId: orders.storeId, orderId: orders.id })
        .from(orders)
        .where(and(matchUnseen(tx, storeId), lte(orders.number, latestNumber))),
    );
    publish(tx, { storeId, roles: STAFF }, { type: 'changed', topic: 'unseen-orders' });
  });
  return countUnseenOrders(ctx);
}

function matchUnseen(db: Db, storeId: string): SQL | undefined {
  return and(
    eq(orders.storeId, storeId),
    isNew,
    not(isAwaitingCard),
    // An order without `customerId` was taken by phone, so staff have seen it.
    isNotNull(orders.customerId),
    notExists(db.select().from(seenOrders).where(isSameOrder)),
  );
}
