import { after, DAY } from '@grocer/core/clock';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { type Invitation, INVITATION_DAYS, type teamApi } from '@grocer/core/team/api';
import { and, eq, ne } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { invitations } from '../../db/tables/team';
import { transact, type Tx } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { sendMail } from '../../mail/send-mail';
import { recordAuditEvent } from '../audit/record-audit-event';
import { lockStore } from '../stores/lock-store';
import { composeInvitationMail } from './invitation-mail';
import { presentInvitation } from './list-invitations';
import { listTeam } from './list-team';

const INVITATIONS_PER_OWNER: RateLimit = { name: 'invitations', tries: 50, perMinutes: 60 };
const MAX_TEAM_SIZE = 500;

export async function inviteMember(
  ctx: MemberContext,
  { email, role }: Input<typeof teamApi.invite>,
): Promise<Invitation> {
  await spendTry(ctx, INVITATIONS_PER_OWNER, ctx.userId);
  return transact(ctx, async (tx) => {
    await checkCanInvite(tx, ctx, email);
    const values = { role, invitedBy: ctx.userId, expiresAt: getExpiry(ctx) };
    const rows = await tx
      .insert(invitations)
      .values({ storeId: ctx.store.id, email, ...values })
      .onConflictDoUpdate({ target: [invitations.storeId, invitations.email], set: values })
      .returning();
    await recordAuditEvent(tx, ctx, { type: 'member_invited', email, role });
    return sendInvitation(tx, ctx, presentInvitation(one(rows)));
  });
}

/** Also renews an invitation that has expired. */
export async function resendInvitation(
  ctx: MemberContext,
  { invitationId }: Input<typeof teamApi.resendInvitation>,
): Promise<Invitation> {
  await spendTry(ctx, INVITATIONS_PER_OWNER, ctx.userId);
  return transact(ctx, async (tx) => {
    const rows = await tx
      .update(invitations)
      .set({ invitedBy: ctx.userId, expiresAt: getExpiry(ctx) })
      .where(and(eq(invitations.storeId, ctx.store.id), eq(invitations.id, invitationId)))
      .returning();
    return sendInvitation(tx, ctx, presentInvitation(found(rows, 'invitation')));
  });
}

async function checkCanInvite(tx: Tx, { store }: MemberContext, email: string): Promise<void> {
  await lockStore(tx, store.id);
  const team = await listTeam({ db: tx, store });
  if (team.items.some((member) => member.email === email)) {
    throw new Refusal('duplicate', 'This person is already on the team.', 'email');
  }
  const invitationCount = await tx.$count(
    invitations,
    and(eq(invitations.storeId, store.id), ne(invitations.email, email)),
  );
  if (team.items.length + invitationCount >= MAX_TEAM_SIZE) {
    throw new Refusal(
      'limit_reached',
      `A team can have up to ${MAX_TEAM_SIZE} people, counting invitations.`,
    );
  }
}

function getExpiry({ clock }: MemberContext): Date {
  return after(clock.now(), INVITATION_DAYS * DAY);
}

async function sendInvitation(tx: Tx, ctx: MemberContext, invitation: Invitation): Promise<Invitation> {
  await ctx.jobs.enqueue(tx, sendMail, composeInvitationMail(ctx, invitation));
  announceChange(tx, ctx.store.id, 'team');
  return invitation;
}
