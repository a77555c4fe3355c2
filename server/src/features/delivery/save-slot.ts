import type { deliveryApi, Slot } from '@grocer/core/delivery/api';
import { MAX_SLOTS_PER_DAY } from '@grocer/core/delivery/slot';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { type SlotRow, slots } from '../../db/tables/delivery';
import { refuseDuplicate } from '../../db/violations';
import { branchToChange } from '../stores/branches';
import { changeDeliverySetup } from './change-delivery-setup';
import { matchSlots, selectWeeklySlots } from './slot-storage';
import { hasSameTimes, upsertSlots } from './upsert-slots';

const DUPLICATE_MESSAGE = 'That day already has a slot at these times.';

export function createSlot(ctx: MemberContext, input: Input<typeof deliveryApi.createSlot>): Promise<Slot> {
  return changeDeliverySetup(ctx, async (tx) => {
    const branch = await branchToChange(tx, ctx.store.id, input.branchId);
    const daySlots = (await selectWeeklySlots(tx, branch)).filter(({ weekday }) => weekday === input.weekday);
    if (daySlots.some((slot) => hasSameTimes(slot, input)))
      throw new Refusal('duplicate', DUPLICATE_MESSAGE, 'start');
    if (daySlots.length >= MAX_SLOTS_PER_DAY) {
      throw new Refusal('limit_reached', `A day can have up to ${MAX_SLOTS_PER_DAY} slots.`);
    }
    return one(await upsertSlots(tx, branch, [input]));
  });
}

/** Existing orders keep their own times, and still count against the slot. */
export function updateSlot(
  ctx: MemberContext,
  { slotId, ...settings }: Input<typeof deliveryApi.updateSlot>,
): Promise<Slot> {
  return setSlotColumns(ctx, slotId, settings);
}

/** Archives the slot, because orders refer to it. */
export function deleteSlot(
  ctx: MemberContext,
  { slotId }: Input<typeof deliveryApi.deleteSlot>,
): Promise<Slot> {
  return setSlotColumns(ctx, slotId, { archived: true });
}

function setSlotColumns(ctx: MemberContext, slotId: string, values: Partial<SlotRow>): Promise<Slot> {
  return changeDeliverySetup(ctx, async (tx) => {
    const rows = await tx
      .update(slots)
      .set(values)
      .where(and(matchSlots(ctx.store.id), eq(slots.id, slotId)))
      .returning()
      .catch(refuseDuplicate('slots_times', DUPLICATE_MESSAGE, 'start'));
    return found(rows, 'slot');
  });
}
