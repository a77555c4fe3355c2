import type { Access } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { checkMembership, checkSession, requireClaims } from '../access/check-access';
import { readClientAddress } from '../access/client-address';
import { limitPublicRequests } from '../access/public-rate-limit';
import type { SessionClaims } from '../access/session-tokens';
import { authenticateTill } from '../access/till-keys';
import type { MemberContext, PublicContext, Services, TillContext, UserContext } from '../context';
import { readPathId } from './read-input';

/** What is known of a caller without a database query. */
export interface Credentials {
  clientAddress: string;
  token: string;
  /** Set if `token` is a session token with a valid signature. */
  claims: SessionClaims | undefined;
}

export function readCredentials(
  c: Context<{ Bindings: HttpBindings }>,
  { settings, tokens }: Services,
): Credentials {
  const token = c.req.header('Authorization')?.replace(/^Bearer /i, '') ?? '';
  return {
    clientAddress: readClientAddress(c.env.incoming, settings.proxyHops),
    token,
    claims: token ? tokens.verify(token) : undefined,
  };
}

export async function identifyCaller(
  c: Context,
  access: Access,
  services: Services,
  credentials: Credentials,
): Promise<PublicContext | TillContext | UserContext | MemberContext> {
  const { clientAddress, token } = credentials;
  if (access === 'public') {
    await limitPublicRequests(clientAddress);
    return { ...services, clientAddress };
  }

  if (access === 'till') {
    const tillKey = await authenticateTill(services, readPathId(c, 'storeId'), token);
    return { ...services, clientAddress, tillKey };
  }

  const claims = requireClaims(credentials.claims);
  if (access === 'user') {
    await checkSession(services, claims);
    return { ...services, ...claims, clientAddress };
  }
  const { role, store, branches } = await checkMembership(services, claims, readPathId(c, 'storeId'), access);
  if (store.closed && c.req.method !== 'GET') {
    throw new Refusal('wrong_state', "This store has closed for good, so it can't be changed.");
  }
  return { ...services, ...claims, clientAddress, role, store, branches };
}
