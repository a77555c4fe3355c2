import type { deliveryApi, Slot } from '@grocer/core/delivery/api';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { branchToChange } from '../stores/branches';
import { changeDeliverySetup } from './change-delivery-setup';
import { selectWeeklySlots } from './slot-storage';
import { upsertSlots } from './upsert-slots';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
const DAY_SLOTS = [
  { start: '10:00', end: '12:00', capacity: 10 },
  { start: '12:00', end: '14:00', capacity: 10 },
  { start: '14:00', end: '16:00', capacity: 10 },
  { start: '16:00', end: '18:00', capacity: 10 },
];

export function createStandardSlots(
  ctx: MemberContext,
  { branchId }: Input<typeof deliveryApi.createStandardSlots>,
): Promise<Page<Slot>> {
  return changeDeliverySetup(ctx, async (tx) => {
    const branch = await branchToChange(tx, ctx.store.id, branchId);
    const existingSlots = await selectWeeklySlots(tx, branch);
    if (existingSlots.length > 0) throw new Refusal('wrong_state', 'This branch already has slots.');

    const weeklySlots = MONDAY_TO_SATURDAY.flatMap((weekday) =>
      DAY_SLOTS.map((slot) => ({ ...slot, weekday })),
    );
    return wholeList(await upsertSlots(tx, branch, weeklySlots));
  });
}
