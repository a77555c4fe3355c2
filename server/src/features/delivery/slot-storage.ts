import { and, eq, not, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { type SlotRow, slots } from '../../db/tables/delivery';

/** Matches the store's slots that are not archived. */
export function matchSlots(storeId: string): SQL | undefined {
  return and(eq(slots.storeId, storeId), not(slots.archived));
}

export function selectWeeklySlots(db: Db, branch: { storeId: string; id: string }): Promise<SlotRow[]> {
  return db
    .select()
    .from(slots)
    .where(and(matchSlots(branch.storeId), eq(slots.branchId, branch.id)))
    .orderBy(slots.weekday, slots.start, slots.end);
}
