import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { bookSlot, getOfferedWindow, lockSlot, releaseSlot } from './book-slot';
import type { SlotWindow } from './slot-calendar';

type SlotChoice = Pick<OrderRow, 'slotId' | 'slotDate'>;
type SlotColumns = SlotChoice & Pick<OrderRow, 'slotStart' | 'slotEnd' | 'slotStartsAt' | 'slotEndsAt'>;

/**
 * Moves a locked order's booking to another slot of its branch, under the cut-off, closure and capacity
 * rules of checkout. Returns the columns to save with `changeOrder`.
 */
export async function moveSlotBooking(
  tx: Tx,
  { store, clock }: Pick<MemberContext, 'store' | 'clock'>,
  order: OrderRow,
  choice: SlotChoice,
): Promise<SlotColumns> {
  const window = getOfferedWindow(await lockSlot(tx, store.id, choice), store, order.branchId, clock.now());
  // Bookings are locked in key order, so that two orders that swap slots cannot deadlock.
  if (getBookingKey(order) <= getBookingKey(choice)) {
    await releaseSlot(tx, order);
    await bookSlot(tx, window);
  } else {
    await bookSlot(tx, window);
    await releaseSlot(tx, order);
  }
  return getSlotColumns(window);
}

export function getSlotColumns({ slot, date, startsAt, endsAt }: SlotWindow): SlotColumns {
  return {
    slotId: slot.id,
    slotDate: date,
    slotStart: slot.start,
    slotEnd: slot.end,
    slotStartsAt: startsAt,
    slotEndsAt: endsAt,
  };
}

function getBookingKey({ slotDate, slotId }: SlotChoice): string {
  return `${slotDate} ${slotId}`;
}
