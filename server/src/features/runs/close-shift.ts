import { STAFF } from '@grocer/core/team/roles';
import { and, eq, isNull } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { shifts } from '../../db/tables/shifts';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';

/** Does nothing if the rider has no open shift. */
export async function closeShift(
  tx: Tx,
  { store, clock }: Pick<MemberContext, 'store' | 'clock'>,
  riderId: string,
): Promise<void> {
  await tx
    .update(shifts)
    .set({ endedAt: clock.now() })
    .where(and(eq(shifts.storeId, store.id), eq(shifts.riderId, riderId), isNull(shifts.endedAt)));
  publish(tx, { storeId: store.id, roles: STAFF }, { type: 'changed', topic: 'runs' });
}
