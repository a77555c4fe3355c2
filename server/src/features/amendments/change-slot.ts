import type { amendmentsApi } from '@grocer/core/amendments/api';
import { isWithinHoldLifetime, MAX_CARD_LEAD_DAYS } from '@grocer/core/cards/charge';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { formatSlot } from '../delivery/format-slot';
import { moveSlotBooking } from '../delivery/move-slot-booking';
import { orderAsSeenBy } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { lockAmendableOrder } from './lock-amendable-order';

export function changeSlot(
  ctx: MemberContext,
  { orderId, ...choice }: Input<typeof amendmentsApi.changeSlot>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const { order, items } = await lockAmendableOrder(tx, ctx, orderId);
    if (order.slotId === choice.slotId && order.slotDate === choice.slotDate)
      return orderAsSeenBy(ctx, order, items);

    const slot = await moveSlotBooking(tx, ctx, order, choice);
    if (order.paymentKind === 'card' && !isWithinHoldLifetime(slot.slotEndsAt, order.createdAt)) {
      const message = `A card order must be due within ${MAX_CARD_LEAD_DAYS} days of ordering. Choose an earlier time.`;
      throw new Refusal('payment_unavailable', message, 'slotId');
    }

    const movedOrder = await changeOrder(tx, ctx, order, {
      kind: 'amended',
      note: `Moved to ${formatSlot(slot)}`,
      // The rider was planned for the previous slot.
      set: { ...slot, riderId: null, riderName: null },
    });
    return orderAsSeenBy(ctx, movedOrder, items);
  });
}
