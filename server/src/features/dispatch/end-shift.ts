import type { dispatchApi } from '@grocer/core/dispatch/api';
import type { Input } from '@grocer/core/endpoint';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { closeShift } from '../runs/close-shift';
import { lockTeamMember } from '../stores/lock-team-member';

export function endShift(
  ctx: MemberContext,
  { riderId }: Input<typeof dispatchApi.endShift>,
): Promise<Record<string, never>> {
  const { store } = ctx;
  return transact(ctx, async (tx) => {
    const rider = await lockTeamMember(tx, store.id, riderId);
    await closeShift(tx, ctx, rider.userId);
    return {};
  });
}
