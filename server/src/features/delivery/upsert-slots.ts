import { and, eq, sql } from 'drizzle-orm';
import { type SlotRow, slots } from '../../db/tables/delivery';
import type { BranchRow } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';

type WeeklySlot = Pick<SlotRow, 'weekday' | 'start' | 'end' | 'capacity'>;

export function hasSameTimes(first: WeeklySlot, second: WeeklySlot): boolean {
  return first.weekday === second.weekday && first.start === second.start && first.end === second.end;
}

/** Reuses the row of a slot with the same times, even an archived one, so that its bookings still count. */
export async function upsertSlots(tx: Tx, branch: BranchRow, weeklySlots: WeeklySlot[]): Promise<SlotRow[]> {
  const { storeId, id: branchId } = branch;
  const existingSlots = await tx
    .select()
    .from(slots)
    .where(and(eq(slots.storeId, storeId), eq(slots.branchId, branchId)))
    .orderBy(slots.archived, slots.id);
  const rows = weeklySlots.map((slot) => {
    const id = existingSlots.find((existing) => hasSameTimes(existing, slot))?.id;
    return { ...slot, storeId, branchId, id };
  });
  return tx
    .insert(slots)
    .values(rows)
    .onConflictDoUpdate({
      target: [slots.storeId, slots.id],
      set: { capacity: sql`excluded.capacity`, archived: false },
    })
    .returning();
}
