import { type CashCollection, MAX_LISTED_COLLECTIONS } from '@grocer/core/cash-up/api';
import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { cashCollections } from '../../db/tables/cash';
import { isUnsettled, orders } from '../../db/tables/orders';

interface CollectionFilter {
  storeId: string;
  riderId: string;
  /** Null selects the collections that are not counted yet. */
  cashUpId: string | null;
}

export function matchCollections({ storeId, riderId, cashUpId }: CollectionFilter): SQL | undefined {
  return and(
    eq(cashCollections.storeId, storeId),
    eq(cashCollections.riderId, riderId),
    cashUpId === null ? isNull(cashCollections.cashUpId) : eq(cashCollections.cashUpId, cashUpId),
  );
}

export async function listCollections(db: Db, filter: CollectionFilter): Promise<CashCollection[]> {
  const latest = db
    .select()
    .from(cashCollections)
    .where(matchCollections(filter))
    .orderBy(desc(cashCollections.collectedAt))
    .limit(MAX_LISTED_COLLECTIONS)
    .as('latest');
  const { orderId, due, amount, collectedAt } = latest;
  const rows = await db
    .select({
      orderId,
      due,
      amount,
      collectedAt,
      orderNumber: orders.number,
      isUnsettled: sql<boolean>`${amount} <> ${due} and ${isUnsettled(orders)}`,
    })
    .from(latest)
    .innerJoin(orders, and(eq(orders.storeId, latest.storeId), eq(orders.id, orderId)))
    .orderBy(desc(collectedAt));
  return rows.map((row) => ({ ...row, collectedAt: row.collectedAt.toISOString() }));
}
