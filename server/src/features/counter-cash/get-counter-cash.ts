import { type cashUpApi, type CounterCash, MAX_LISTED_COLLECTIONS } from '@grocer/core/cash-up/api';
import type { Input } from '@grocer/core/endpoint';
import { and, desc, eq, sql } from 'drizzle-orm';
import { isWithinDates } from '../../calendar';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { counterCashEntries as entries } from '../../db/tables/cash';
import { orders } from '../../db/tables/orders';
import { branchToShow } from '../stores/branches';

export async function getCounterCash(
  { db, store }: MemberContext,
  { branchId, from, to }: Input<typeof cashUpApi.getCounterCash>,
): Promise<CounterCash> {
  const branch = await branchToShow(db, store.id, branchId);
  const { id, orderId, amount, at } = entries;
  const isSelected = and(
    eq(entries.storeId, store.id),
    eq(entries.branchId, branch.id),
    isWithinDates(at, { from, to }, store.timeZone),
  );

  const totals = await db
    .select({
      takenIn: sql`coalesce(sum(greatest(${amount}, 0)), 0)`.mapWith(Number),
      paidOut: sql`coalesce(sum(greatest(-${amount}, 0)), 0)`.mapWith(Number),
    })
    .from(entries)
    .where(isSelected);
  const rows = await db
    .select({ id, orderId, amount, at, orderNumber: orders.number, userName: users.name })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .leftJoin(orders, and(eq(orders.storeId, entries.storeId), eq(orders.id, orderId)))
    .where(isSelected)
    .orderBy(desc(at), desc(id))
    .limit(MAX_LISTED_COLLECTIONS);
  return { ...one(totals), entries: rows.map((row) => ({ ...row, at: row.at.toISOString() })) };
}
