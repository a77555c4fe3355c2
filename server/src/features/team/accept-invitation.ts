import type { Input } from '@grocer/core/endpoint';
import type { Store } from '@grocer/core/stores/api';
import type { teamApi } from '@grocer/core/team/api';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { found, one } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { stores } from '../../db/tables/stores';
import { invitations, memberships } from '../../db/tables/team';
import { transact } from '../../db/transact';
import { announceChange, disconnect } from '../../live/publish';
import { recordAuditEvent } from '../audit/record-audit-event';
import { getStore } from '../stores/get-store';

export function acceptInvitation(
  ctx: UserContext,
  { invitationId }: Input<typeof teamApi.acceptInvitation>,
): Promise<Store> {
  const { userId } = ctx;
  return transact(ctx, async (tx) => {
    const { email } = one(await tx.select().from(users).where(eq(users.id, userId)));
    const { storeId, role } = found(
      await tx
        .delete(invitations)
        .where(
          and(
            eq(invitations.email, email),
            eq(invitations.id, invitationId),
            gt(invitations.expiresAt, ctx.clock.now()),
          ),
        )
        .returning(),
      'invitation',
    );
    // An invitation never changes the role of someone on the team, so it cannot demote the last owner.
    await tx
      .insert(memberships)
      .values({ storeId, userId, role })
      .onConflictDoUpdate({
        target: [memberships.storeId, memberships.userId],
        set: { role, active: true, blocked: false },
        setWhere: sql`${memberships.role} = 'customer' or not ${memberships.active}`,
      });
    disconnect(tx, { userId, storeId });
    announceChange(tx, storeId, 'team');
    const store = one(await tx.select().from(stores).where(eq(stores.id, storeId)));
    await recordAuditEvent(tx, { ...ctx, store }, { type: 'member_joined', role });
    return getStore({ db: tx, store });
  });
}
