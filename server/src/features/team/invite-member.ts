import { after, DAY } from '@grocer/core/clock';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { Invitation, teamApi } from '@grocer/core/team/api';
import { ROLE_LABELS } from '@grocer/core/team/roles';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { invitations } from '../../db/tables/team';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { sendMail } from '../../mail/send-mail';
import { listTeam } from './list-team';

const INVITATION_DAYS = 14;
const INVITATIONS_PER_OWNER: RateLimit = { name: 'invitations', tries: 50, perMinutes: 60 };

export async function inviteMember(
  ctx: MemberContext,
  { email, role }: Input<typeof teamApi.invite>,
): Promise<Invitation> {
  const { store, settings } = ctx;
  await spendTry(ctx, INVITATIONS_PER_OWNER, ctx.userId);

  return transact(ctx, async (tx) => {
    const team = await listTeam({ db: tx, store });
    if (team.items.some((member) => member.email === email)) {
      throw new Refusal('duplicate', 'This person is already on the team.', 'email');
    }
    const terms = { role, expiresAt: after(ctx.clock.now(), INVITATION_DAYS * DAY) };
    const invitation = one(
      await tx
        .insert(invitations)
        .values({ storeId: store.id, email, ...terms })
        .onConflictDoUpdate({ target: [invitations.storeId, invitations.email], set: terms })
        .returning(),
    );
    await ctx.jobs.enqueue(tx, sendMail, {
      to: email,
      subject: `Join the team at ${store.name}`,
      text: `${store.name} has invited you to its team. Your role: ${ROLE_LABELS[role]}.\n\nTo accept, sign in with this email address within ${INVITATION_DAYS} days:\n${settings.publicUrl}`,
    });
    announceChange(tx, store.id, 'team');
    return invitation;
  });
}
