import type { Input } from '@grocer/core/endpoint';
import type { teamApi, TeamMember } from '@grocer/core/team/api';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { updateMembership } from './update-membership';

export function changeRole(
  ctx: MemberContext,
  { userId, role }: Input<typeof teamApi.changeRole>,
): Promise<TeamMember> {
  return transact(ctx, (tx) => updateMembership(tx, { storeId: ctx.store.id, userId }, { role }));
}
