import type { deliveryApi, Slot } from '@grocer/core/delivery/api';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { slots } from '../../db/tables/delivery';
import { branchToChange } from '../stores/branches';
import { changeDeliverySetup } from './change-delivery-setup';
import { matchSlots, selectWeeklySlots } from './slot-storage';
import { upsertSlots } from './upsert-slots';

export function copySlots(
  ctx: MemberContext,
  { branchId, fromWeekday, toWeekdays }: Input<typeof deliveryApi.copySlots>,
): Promise<Page<Slot>> {
  const storeId = ctx.store.id;
  return changeDeliverySetup(ctx, async (tx) => {
    const branch = await branchToChange(tx, storeId, branchId);
    const sourceSlots = (await selectWeeklySlots(tx, branch)).filter(
      ({ weekday }) => weekday === fromWeekday,
    );
    if (sourceSlots.length === 0) throw new Refusal('wrong_state', 'That day has no slots to copy.');

    const copies = [...new Set(toWeekdays)].flatMap((weekday) =>
      sourceSlots.map((slot) => ({ ...slot, weekday })),
    );
    const savedSlots = await upsertSlots(tx, branch, copies);
    const savedIds = savedSlots.map(({ id }) => id);
    await tx
      .update(slots)
      .set({ archived: true })
      .where(
        and(
          matchSlots(storeId),
          eq(slots.branchId, branch.id),
          inArray(slots.weekday, toWeekdays),
          notInArray(slots.id, savedIds),
        ),
      );
    return wholeList(savedSlots);
  });
}
