import { notFound, Refusal } from '@grocer/core/refusal';
import type { Role } from '@grocer/core/team/roles';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { BranchState, MemberContext, Services } from '../context';
import { prepared } from '../db/prepared';
import { sessions } from '../db/tables/auth';
import { branches, stores } from '../db/tables/stores';
import { memberships } from '../db/tables/team';
import type { SessionClaims } from './session-tokens';
import { loadStoreAtVersion, storeRowVersion } from './store-cache';

const branchStates = sql<BranchState[]>`(
  select json_agg(branch order by id) from (select id, open from ${branches} where store_id = ${stores.id}) branch)`;

const selectSession = prepared((db) =>
  db
    .select({
      expiresAt: sessions.expiresAt,
      role: memberships.role,
      storeVersion: storeRowVersion,
      branches: branchStates,
    })
    .from(sessions)
    .leftJoin(
      memberships,
      and(
        eq(memberships.storeId, sql.placeholder('storeId')),
        eq(memberships.userId, sessions.userId),
        memberships.active,
      ),
    )
    .leftJoin(stores, eq(stores.id, memberships.storeId))
    .where(
      and(eq(sessions.id, sql.placeholder('sessionId')), gt(sessions.expiresAt, sql.placeholder('now'))),
    ),
);

function notSignedIn(): Refusal {
  return new Refusal('not_signed_in', 'Please sign in.');
}

export function requireClaims(claims: SessionClaims | undefined): SessionClaims {
  if (!claims) throw notSignedIn();
  return claims;
}

export async function checkSession({ db, clock }: Services, { sessionId }: SessionClaims): Promise<void> {
  const [session] = await selectSession(db, { sessionId, storeId: null, now: clock.now() });
  if (!session) throw notSignedIn();
}

/** To anyone but a member, a store does not exist. */
export async function checkMembership(
  { db, clock }: Services,
  { sessionId }: SessionClaims,
  storeId: string,
  allowed: readonly Role[],
): Promise<Pick<MemberContext, 'role' | 'store' | 'branches'> & { expiresAt: Date }> {
  const [session] = await selectSession(db, { sessionId, storeId, now: clock.now() });
  if (!session) throw notSignedIn();
  const { role, storeVersion } = session;
  if (!role) throw notFound('store');
  if (!allowed.includes(role)) throw new Refusal('forbidden', "Your role doesn't allow this.");
  return { ...session, role, store: await loadStoreAtVersion(db, { id: storeId, version: storeVersion }) };
}
