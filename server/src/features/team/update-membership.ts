import { Refusal } from '@grocer/core/refusal';
import type { TeamMember } from '@grocer/core/team/api';
import type { Role } from '@grocer/core/team/roles';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { invitations, memberships } from '../../db/tables/team';
import type { Tx } from '../../db/transact';
import { announceChange, disconnect } from '../../live/publish';
import { lockStore } from '../stores/lock-store';
import { lockTeamMember } from '../stores/lock-team-member';

/**
 * Changes or ends a team membership, closes its sockets, and refuses to leave the store without an owner.
 * Returns the member as they were before the change.
 */
export async function updateMembership(
  tx: Tx,
  { storeId, userId }: { storeId: string; userId: string },
  changes: { role: Role } | { active: false },
): Promise<TeamMember> {
  await lockStore(tx, storeId);
  const member = await lockTeamMember(tx, storeId, userId);
  await tx
    .update(memberships)
    .set(changes)
    .where(and(eq(memberships.storeId, storeId), eq(memberships.userId, userId)));

  if ((await countOwners(tx, storeId)) === 0)
    throw new Refusal('last_owner', 'A store needs an owner. Make someone else an owner first.');

  // A former owner could otherwise regain the role through an invitation sent to a second address.
  const isOwner = 'role' in changes && changes.role === 'owner';
  if (!isOwner) {
    await tx
      .delete(invitations)
      .where(and(eq(invitations.storeId, storeId), eq(invitations.invitedBy, userId)));
  }

  disconnect(tx, { userId, storeId });
  announceChange(tx, storeId, 'team');
  return member;
}

export async function countOwners(db: Db, storeId: string): Promise<number> {
  return db.$count(
    memberships,
    and(eq(memberships.storeId, storeId), eq(memberships.role, 'owner'), memberships.active),
  );
}
