import type { Input } from '@grocer/core/endpoint';
import type { DeliverySummary, shopApi } from '@grocer/core/shop/api';
import { and, eq, not } from 'drizzle-orm';
import type { PublicContext } from '../../context';
import { zones } from '../../db/tables/delivery';
import { listAvailableSlots } from '../delivery/list-available-slots';
import { branchToShow } from '../stores/branches';
import { loadStore } from '../stores/load-store';

export async function getDeliverySummary(
  { db, clock }: PublicContext,
  { storeId, branchId }: Input<typeof shopApi.getDeliverySummary>,
): Promise<DeliverySummary> {
  const store = await loadStore(db, storeId);
  const branch = await branchToShow(db, storeId, branchId);
  const slots = await listAvailableSlots({ db, store, clock }, { branchId: branch.id });
  const slot = slots.items.find(({ full }) => !full);
  const [cheapestTerms = null] = await db
    .select({ fee: zones.fee, minOrder: zones.minOrder, freeAbove: zones.freeAbove })
    .from(zones)
    .where(and(eq(zones.storeId, storeId), eq(zones.branchId, branch.id), zones.active, not(zones.archived)))
    .orderBy(zones.fee, zones.id)
    .limit(1);

  return {
    nextSlot: slot ? { slotDate: slot.date, slotStart: slot.start, slotEnd: slot.end } : null,
    cheapestTerms,
  };
}
