import { notFound, Refusal } from '@grocer/core/refusal';
import type { Role } from '@grocer/core/team/roles';
import type { MemberContext, Services } from '../context';
import { findSession, type SessionAccess } from './find-session';
import type { SessionClaims } from './session-tokens';
import { loadStoreAtVersion } from './store-cache';

function notSignedIn(): Refusal {
  return new Refusal('not_signed_in', 'Please sign in.');
}

export function requireClaims(claims: SessionClaims | undefined): SessionClaims {
  if (!claims) throw notSignedIn();
  return claims;
}

export async function checkSession(
  { db, clock }: Services,
  { sessionId }: SessionClaims,
  storeId: string | null = null,
): Promise<SessionAccess> {
  const session = await findSession(db, { sessionId, storeId });
  if (session && new Date(session.expiresAt) > clock.now()) return session;
  throw notSignedIn();
}

/** To anyone but a member, a store does not exist. */
export async function checkMembership(
  services: Services,
  claims: SessionClaims,
  storeId: string,
  allowed: readonly Role[],
): Promise<Pick<MemberContext, 'role' | 'store' | 'branches'> & { expiresAt: Date }> {
  const session = await checkSession(services, claims, storeId);
  if (!session.role) throw notFound('store');
  const { role, branches, storeVersion, expiresAt } = session;
  if (!allowed.includes(role)) throw new Refusal('forbidden', "Your role doesn't allow this.");
  const store = await loadStoreAtVersion(services.db, { id: storeId, version: storeVersion });
  return { role, store, branches, expiresAt: new Date(expiresAt) };
}
