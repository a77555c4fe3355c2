import { listDates } from '@grocer/core/date-range';
import type { AvailableSlot, deliveryApi } from '@grocer/core/delivery/api';
import { getEffectiveCapacity } from '@grocer/core/delivery/slot';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { MemberContext } from '../../context';
import { branchToShow } from '../stores/branches';
import { selectUpcomingClosures } from './list-closures';
import { findOpenWindow, getBookableRange } from './slot-calendar';
import { selectSlotUsage } from './slot-usage';

export async function listAvailableSlots(
  { db, store, clock }: Pick<MemberContext, 'db' | 'store' | 'clock'>,
  { branchId }: Input<typeof deliveryApi.listAvailableSlots>,
): Promise<Page<AvailableSlot>> {
  const branch = await branchToShow(db, store.id, branchId);
  if (!branch.open) return wholeList([]);

  const now = clock.now();
  const closures = await selectUpcomingClosures(db, store, now);
  const datedSlots = await selectSlotUsage(db, branch, listDates(getBookableRange(store, now)));

  return wholeList(
    datedSlots.flatMap((slot) => {
      const { id: slotId, date, start, end } = slot;
      const window = findOpenWindow(slot, date, { store, closures, now });
      if (!window) return [];
      const full = slot.booked >= getEffectiveCapacity(slot);
      return {
        slotId,
        date,
        start,
        end,
        startsAt: window.startsAt.toISOString(),
        endsAt: window.endsAt.toISOString(),
        full,
      };
    }),
  );
}
