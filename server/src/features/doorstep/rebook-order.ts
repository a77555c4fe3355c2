import type { doorstepApi } from '@grocer/core/doorstep/api';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { formatSlot } from '../delivery/format-slot';
import { moveSlotBooking } from '../delivery/move-slot-booking';
import { lockOrder } from '../orders/find-order';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { checkAttemptFailed } from './check-state';
import { notifyRebooking } from './send-notices';

/** The order stays packed, so its stock and its money do not move. */
export function rebookOrder(
  ctx: MemberContext,
  { orderId, ...slotChoice }: Input<typeof doorstepApi.rebook>,
): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrder(tx, ctx, orderId);
    checkAttemptFailed(order);

    const slot = await moveSlotBooking(tx, ctx, order, slotChoice);
    const slotLabel = formatSlot(slot, ctx.store.units);
    const rebooked = await changeOrder(tx, ctx, order, {
      kind: 'doorstep',
      note: `Rebooked for ${slotLabel}`,
      set: { ...slot, status: 'ready', failedAttemptReason: null },
    });
    await notifyRebooking(tx, ctx, order, slotLabel);
    return presentOrder(tx, ctx, rebooked);
  });
}
