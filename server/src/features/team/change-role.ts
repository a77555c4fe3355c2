import type { Input } from '@grocer/core/endpoint';
import type { teamApi, TeamMember } from '@grocer/core/team/api';
import { isStaff } from '@grocer/core/team/roles';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { recordAuditEvent } from '../audit/record-audit-event';
import { releaseAllClaims } from '../picking/release-order';
import { updateMembership } from './update-membership';

export function changeRole(
  ctx: MemberContext,
  { userId, role }: Input<typeof teamApi.changeRole>,
): Promise<TeamMember> {
  return transact(ctx, async (tx) => {
    const member = await updateMembership(tx, { storeId: ctx.store.id, userId }, { role });
    if (!isStaff(role)) await releaseAllClaims(tx, ctx, userId);
    if (member.role !== role) {
      await recordAuditEvent(tx, ctx, {
        type: 'role_changed',
        memberId: userId,
        oldRole: member.role,
        newRole: role,
      });
    }
    return { ...member, role };
  });
}
