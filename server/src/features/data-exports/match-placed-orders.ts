import type { DateRange } from '@grocer/core/date-range';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';
import { isWithinDates } from '../../calendar';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { isClosedOrOpen, orders } from '../../db/tables/orders';

/** Matches the store's orders placed in `range`. It bounds their numbers, so that paging by number reads no others. */
export async function matchPlacedOrders(
  { db, store }: MemberContext,
  range: DateRange,
): Promise<SQL | undefined> {
  const isPlacedInRange = and(
    eq(orders.storeId, store.id),
    isWithinDates(orders.createdAt, range, store.timeZone),
  );
  // With the bare column, PostgreSQL looks for each bound by scanning the whole history in number order.
  const orderNumber = sql`${orders.number} + 0`;
  const { firstNumber, lastNumber } = one(
    await db
      .select({
        firstNumber: sql<number>`coalesce(min(${orderNumber}), 0)`,
        lastNumber: sql<number>`coalesce(max(${orderNumber}), 0)`,
      })
      .from(orders)
      .where(and(isPlacedInRange, isClosedOrOpen)),
  );
  return and(isPlacedInRange, between(orders.number, firstNumber, lastNumber));
}
