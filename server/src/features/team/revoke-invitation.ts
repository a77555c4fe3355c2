import type { Input } from '@grocer/core/endpoint';
import type { Invitation, teamApi } from '@grocer/core/team/api';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { invitations } from '../../db/tables/team';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { presentInvitation } from './list-invitations';

export function revokeInvitation(
  ctx: MemberContext,
  { invitationId }: Input<typeof teamApi.revokeInvitation>,
): Promise<Invitation> {
  return transact(ctx, async (tx) => {
    const rows = await tx
      .delete(invitations)
      .where(and(eq(invitations.storeId, ctx.store.id), eq(invitations.id, invitationId)))
      .returning();
    announceChange(tx, ctx.store.id, 'team');
    return presentInvitation(found(rows, 'invitation'));
  });
}
