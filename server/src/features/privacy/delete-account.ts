import type { Input } from '@grocer/core/endpoint';
import type { privacyApi } from '@grocer/core/privacy/api';
import { Refusal } from '@grocer/core/refusal';
import { STAFF } from '@grocer/core/team/roles';
import { eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../context';
import { one } from '../../db/rows';
import { auditEvents } from '../../db/tables/audit';
import { signInChallenges, users } from '../../db/tables/auth';
import { invitations, memberships } from '../../db/tables/team';
import { transact, type Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { sendMail } from '../../mail/send-mail';
import { recordAuditEvent } from '../audit/record-audit-event';
import { endSessions } from '../auth/end-sessions';
import { closeShift } from '../runs/close-shift';
import { lockStore } from '../stores/lock-store';
import { DELETED_NAME } from './erase-store-data';
import { listDeletionBlockers } from './list-deletion-blockers';
import { listMemberships } from './memberships';

/** Closes the account and erases its name and email. `eraseDeletedAccounts` then erases what the stores hold. */
export function deleteAccount(
  ctx: UserContext,
  { email }: Input<typeof privacyApi.deleteAccount>,
): Promise<Record<string, never>> {
  const { userId } = ctx;
  return transact(ctx, async (tx) => {
    const user = one(await tx.select().from(users).where(eq(users.id, userId)));
    if (user.email !== email)
      throw new Refusal('invalid_input', "That isn't this account's email address.", 'email');

    const members = await listMemberships(tx, userId);
    // The store lock serializes two owners who both leave. The membership lock excludes a new assignment.
    for (const { store } of members) await lockStore(tx, store.id);
    await tx.select().from(memberships).where(eq(memberships.userId, userId)).for('no key update');
    const [blocker] = (await listDeletionBlockers({ db: tx, userId })).items;
    if (blocker) throw new Refusal('in_use', `${blocker.store.name}: ${blocker.message}`);

    await tx.update(memberships).set({ active: false }).where(eq(memberships.userId, userId));
    for (const { store, role, active } of members) {
      publish(tx, { storeId: store.id, roles: STAFF }, { type: 'changed', topic: 'team' });
      if (role === 'customer' || !active) continue;
      await closeShift(tx, { ...ctx, store }, userId);
      await recordAuditEvent(tx, { ...ctx, store }, { type: 'member_left', role });
    }
    await tx.delete(invitations).where(eq(invitations.invitedBy, userId));
    await endSessions(tx, userId);

    await eraseEmail(tx, ctx, email);
    await tx
      .update(users)
      .set({
        name: DELETED_NAME,
        email: `${userId}@deleted.invalid`,
        passwordHash: null,
        deletedAt: ctx.clock.now(),
      })
      .where(eq(users.id, userId));
    return {};
  });
}

/** Erases the rows that reference the user by `email` and not by id. */
async function eraseEmail(tx: Tx, { jobs }: UserContext, email: string): Promise<void> {
  await tx.delete(signInChallenges).where(eq(signInChallenges.email, email));
  await tx.delete(invitations).where(eq(invitations.email, email));
  await tx
    .update(auditEvents)
    .set({ event: sql`${auditEvents.event} || '{"email": null}'` })
    .where(eq(sql`${auditEvents.event} ->> 'email'`, email));
  await jobs.deleteMatching(tx, sendMail, { to: email });
}
