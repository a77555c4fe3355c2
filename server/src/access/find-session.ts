import type { Role } from '@grocer/core/team/roles';
import { and, eq, sql } from 'drizzle-orm';
import type { BranchState } from '../context';
import { createBatchLoader } from '../db/batch-loader';
import { createOpaquePlaceholder, preparedTuples } from '../db/prepared';
import { sessions } from '../db/tables/auth';
import { branches, stores } from '../db/tables/stores';
import { memberships } from '../db/tables/team';
import { storeRowVersion } from './store-cache';

interface SessionKey {
  sessionId: string;
  storeId: string | null;
}

export type SessionAccess = { expiresAt: string } & (
  { role: null } | { role: Role; storeVersion: string; branches: BranchState[] }
);

const branchStates = sql`(
  select json_agg(branch order by id) from (select id, open from ${branches} where store_id = ${stores.id}) branch)`;

const selectSessions = preparedTuples<[SessionAccess | null]>((db) => {
  const session = db
    .select({
      json: sql`json_build_object('expiresAt', ${sessions.expiresAt}, 'role', ${memberships.role},
        'storeVersion', ${storeRowVersion}, 'branches', ${branchStates})`,
    })
    .from(sessions)
    .leftJoin(
      memberships,
      and(
        eq(memberships.storeId, sql`keys.store_id`),
        eq(memberships.userId, sessions.userId),
        memberships.active,
      ),
    )
    .leftJoin(stores, eq(stores.id, memberships.storeId))
    .where(eq(sessions.id, sql`keys.session_id`));
  const idArrays = ['sessionIds', 'storeIds'].map((name) => createOpaquePlaceholder(name, 'uuid[]'));
  return db
    .select({ session: sql`${session}` })
    .from(sql`unnest${idArrays} with ordinality as keys (session_id, store_id, index)`)
    .orderBy(sql`keys.index`);
});

/** Requests that arrive together share a query. */
export const findSession = createBatchLoader<SessionKey, SessionAccess | null>(async (db, keys) => {
  const sessionIds = keys.map(({ sessionId }) => sessionId);
  const storeIds = keys.map(({ storeId }) => storeId);
  return (await selectSessions(db, { sessionIds, storeIds })).map(([session]) => session);
});
