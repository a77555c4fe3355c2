import { and, eq } from 'drizzle-orm';
import { found } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { memberships } from '../../db/tables/team';
import type { Tx } from '../../db/transact';

/** Serializes the transactions that concern one member, active or not. */
export async function lockMembership(tx: Tx, storeId: string, userId: string): Promise<{ name: string }> {
  const rows = await tx
    .select({ name: users.name })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.storeId, storeId), eq(memberships.userId, userId)))
    .for('no key update', { of: memberships });
  return found(rows, 'member');
}
