import type { deliveryApi, Slot } from '@grocer/core/delivery/api';
import type { Input } from '@grocer/core/endpoint';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { slots } from '../../db/tables/delivery';
import { transact } from '../../db/transact';
import { refuseDuplicate } from '../../db/violations';
import { announceChange } from '../../live/publish';
import { branchToChange } from '../stores/branches';

export function createSlot(ctx: MemberContext, input: Input<typeof deliveryApi.createSlot>): Promise<Slot> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    const branch = await branchToChange(tx, storeId, input.branchId);
    const rows = await tx
      .insert(slots)
      .values({ ...input, storeId, branchId: branch.id })
      .returning()
      .catch(refuseDuplicate('slots_times', 'That day already has a slot at these times.', 'start'));
    announceChange(tx, storeId, 'delivery');
    return one(rows);
  });
}
