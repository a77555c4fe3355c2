import type { amendmentsApi } from '@grocer/core/amendments/api';
import { isWithinHoldLifetime, MAX_CARD_LEAD_DAYS } from '@grocer/core/cards/charge';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { Refusal } from '@grocer/core/refusal';
import { isStaff } from '@grocer/core/team/roles';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { checkRestrictions } from '../checkout/check-restrictions';
import { formatSlot } from '../delivery/format-slot';
import { moveSlotBooking } from '../delivery/move-slot-booking';
import { orderAsSeenBy } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { compareRuleOutcomes } from './compare-rule-outcomes';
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

    const amended = { order: { ...order, ...slot }, items };
    const { addedRestrictions, minimumAge, addedSurcharges, losesFreeDelivery } = await compareRuleOutcomes(
      tx,
      ctx.store,
      { order, items },
      amended,
    );
    checkRestrictions(addedRestrictions, order.paymentMethodId);
    // A move never changes the total. Staff may waive the difference, and a customer may not.
    if ((addedSurcharges.length > 0 || losesFreeDelivery) && !isStaff(ctx.role)) {
      const message = 'That time costs more than the one you booked. Choose another, or ask the shop.';
      throw new Refusal('slot_unavailable', message, 'slotId');
    }

    const movedOrder = await changeOrder(tx, ctx, order, {
      kind: 'amended',
      note: `Moved to ${formatSlot(slot, ctx.store.units)}`,
      // The rider was planned for the previous slot.
      set: { ...slot, minimumAge, riderId: null, riderName: null },
    });
    return orderAsSeenBy(ctx, movedOrder, items);
  });
}
