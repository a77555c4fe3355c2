import { formatTimeRange } from '@grocer/core/stores/format-time';
import type { StoreUnits } from '@grocer/core/stores/units';
import { DateTime } from 'luxon';
import type { OrderRow } from '../../db/tables/orders';

/** "Saturday 9 January, 10:00–12:00" */
export function formatSlot(
  slot: Pick<OrderRow, 'slotDate' | 'slotStart' | 'slotEnd'>,
  units: StoreUnits,
): string {
  const day = DateTime.fromISO(slot.slotDate, { locale: 'en' }).toFormat('cccc d LLLL');
  return `${day}, ${formatTimeRange(slot.slotStart, slot.slotEnd, units)}`;
}
