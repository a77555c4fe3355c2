import { type Page, wholeList } from '@grocer/core/page';
import type { TeamMember } from '@grocer/core/team/api';
import { RIDERS } from '@grocer/core/team/roles';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { users } from '../../db/tables/auth';
import type { StoreRow } from '../../db/tables/stores';
import { memberships } from '../../db/tables/team';

export async function listTeam({ db, store }: { db: Db; store: StoreRow }): Promise<Page<TeamMember>> {
  return wholeList(
    await db
      .select({ userId: users.id, name: users.name, email: users.email, role: memberships.role })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(eq(memberships.storeId, store.id), inArray(memberships.role, RIDERS), memberships.active))
      .orderBy(users.name),
  );
}
