import type { TeamMember } from '@grocer/core/team/api';
import { RIDERS } from '@grocer/core/team/roles';
import { and, eq, inArray } from 'drizzle-orm';
import { found } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { memberships } from '../../db/tables/team';
import type { Tx } from '../../db/transact';

/** Call before locking an order to assign it, so that the member cannot be removed until the commit. */
export async function lockTeamMember(tx: Tx, storeId: string, userId: string): Promise<TeamMember> {
  const rows = await tx
    .select({ userId: users.id, name: users.name, email: users.email, role: memberships.role })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.storeId, storeId),
        eq(memberships.userId, userId),
        inArray(memberships.role, RIDERS),
        memberships.active,
      ),
    )
    .for('share', { of: memberships });
  return found(rows, 'team member');
}
