import { DEFAULT_LOAD_LIMIT, type dispatchApi, type Shift } from '@grocer/core/dispatch/api';
import type { Input } from '@grocer/core/endpoint';
import { STAFF } from '@grocer/core/team/roles';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { shifts } from '../../db/tables/shifts';
import { transact } from '../../db/transact';
import { publish } from '../../live/publish';
import { branchToChange } from '../stores/branches';
import { lockTeamMember } from '../stores/lock-team-member';
import { toShift } from './present';

export function startShift(ctx: MemberContext, input: Input<typeof dispatchApi.startShift>): Promise<Shift> {
  const { store } = ctx;
  return transact(ctx, async (tx) => {
    const { userId: riderId } = await lockTeamMember(tx, store.id, input.riderId);
    const branch = await branchToChange(tx, store.id, input.branchId);
    const [latestShift] = await tx
      .select()
      .from(shifts)
      .where(and(eq(shifts.storeId, store.id), eq(shifts.riderId, riderId)))
      .orderBy(desc(shifts.startedAt))
      .limit(1);

    const set = {
      branchId: branch.id,
      loadLimit: input.loadLimit ?? latestShift?.loadLimit ?? DEFAULT_LOAD_LIMIT,
    };
    const shift = one(
      await tx
        .insert(shifts)
        .values({ ...set, storeId: store.id, riderId, startedAt: ctx.clock.now() })
        .onConflictDoUpdate({
          target: [shifts.storeId, shifts.riderId],
          targetWhere: isNull(shifts.endedAt),
          set,
        })
        .returning(),
    );
    publish(tx, { storeId: store.id, roles: STAFF }, { type: 'changed', topic: 'runs' });
    return toShift(shift);
  });
}
