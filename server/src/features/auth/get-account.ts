import type { Account } from '@grocer/core/auth/api';
import { and, eq, gt } from 'drizzle-orm';
import { canCreateStore } from '../../access/store-creators';
import type { UserContext } from '../../context';
import { one } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { stores } from '../../db/tables/stores';
import { invitations, memberships } from '../../db/tables/team';

export async function getAccount({ db, clock, settings, userId }: UserContext): Promise<Account> {
  const user = one(await db.select().from(users).where(eq(users.id, userId)));
  return {
    ...user,
    hasPassword: user.passwordHash !== null,
    canCreateStore: canCreateStore(settings, user.email),
    memberships: await db
      .select({
        storeId: stores.id,
        storeName: stores.name,
        logoUrl: stores.logoUrl,
        primaryColor: stores.primaryColor,
        role: memberships.role,
      })
      .from(memberships)
      .innerJoin(stores, eq(stores.id, memberships.storeId))
      .where(and(eq(memberships.userId, userId), memberships.active))
      .orderBy(stores.name),
    invitations: await db
      .select({ id: invitations.id, storeName: stores.name, role: invitations.role })
      .from(invitations)
      .innerJoin(stores, eq(stores.id, invitations.storeId))
      .where(and(eq(invitations.email, user.email), gt(invitations.expiresAt, clock.now())))
      .orderBy(stores.name),
  };
}
