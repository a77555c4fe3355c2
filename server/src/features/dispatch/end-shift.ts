import type { dispatchApi } from '@grocer/core/dispatch/api';
import type { Input } from '@grocer/core/endpoint';
import { STAFF } from '@grocer/core/team/roles';
import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { shifts } from '../../db/tables/shifts';
import { transact, type Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { lockTeamMember } from '../stores/lock-team-member';

export function endShift(
  ctx: MemberContext,
  { riderId }: Input<typeof dispatchApi.endShift>,
): Promise<Record<string, never>> {
  const { store } = ctx;
  return transact(ctx, async (tx) => {
    const rider = await lockTeamMember(tx, store.id, riderId);
    await closeShift(tx, ctx, rider.userId);
    publish(tx, { storeId: store.id, roles: STAFF }, { type: 'changed', topic: 'runs' });
    return {};
  });
}

/** Does nothing if the rider has no open shift. */
export async function closeShift(tx: Tx, { store, clock }: MemberContext, riderId: string): Promise<void> {
  await tx
    .update(shifts)
    .set({ endedAt: clock.now() })
    .where(and(eq(shifts.storeId, store.id), eq(shifts.riderId, riderId), isNull(shifts.endedAt)));
}
